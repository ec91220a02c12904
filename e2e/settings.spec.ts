import {expect, test} from './support/test'

test('a purchase completes the export, and its file restores the settings', async ({page, openApp}) => {
  await openApp('/settings', {units: 'imperial'})
  await page.getByTestId('settings-export').click()
  const downloadPromise = page.waitForEvent('download')
  await page.getByTestId('paywall-purchase').click()
  const filePath = await (await downloadPromise).path()
  await page.getByTestId('settings-units').click()
  await page.getByTestId('option-metric').click()
  await expect(page.getByTestId('settings-units')).toContainText('Metric')

  const fileChooserPromise = page.waitForEvent('filechooser')
  await page.getByTestId('settings-import').click()
  await (await fileChooserPromise).setFiles(filePath)

  await expect(page.getByTestId('settings-units')).toContainText('Imperial')
})
