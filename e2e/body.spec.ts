import {expect, test} from './support/test'

test('a weight is logged, edited and deleted', async ({page, openApp}) => {
  await openApp('/metrics/weight', {scenario: 'empty'})

  await page.getByRole('button', {name: 'Log weight'}).click()
  await page.getByTestId('measurement-input').fill('72,5')
  await page.getByTestId('measurement-save').click()
  await expect(page.getByTestId('latest-value')).toHaveText('72.5 kg')

  await page.getByTestId('entry-row').click()
  await page.getByRole('button', {name: 'Edit entry'}).click()
  await page.getByRole('button', {name: 'Increase'}).click()
  await page.getByTestId('measurement-save').click()
  await expect(page.getByTestId('latest-value')).toHaveText('72.6 kg')

  await page.getByTestId('entry-row').click()
  await page.getByRole('button', {name: 'Delete entry'}).click()
  await page.getByRole('button', {name: 'Delete', exact: true}).click()
  await expect(page.getByTestId('latest-value')).toHaveText('No data recorded')
})
