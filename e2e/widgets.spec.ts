import {expect, test} from './support/test'

test('the gallery shows the three widgets and the watch pages', async ({page, openApp}) => {
  await openApp('/settings/widgets', {pro: '1'})
  await expect(page.getByTestId('widget-today')).toContainText('Sleep')
  await expect(page.getByTestId('widget-last-workout').getByTestId('route-line').first()).toBeVisible()
  await expect(page.getByTestId('widget-trends')).toContainText('Latest Trends')
  await expect(page.getByTestId('watch-vitals')).toContainText('Blood oxygen')
})

test('stress alerts stay on after a reload', async ({page, openApp}) => {
  await openApp('/settings/stress-alerts')
  await page.getByTestId('stress-alerts-switch').click()
  await expect(page.getByTestId('stress-alerts-switch')).toBeChecked()
  await expect.poll(() => page.evaluate(() => JSON.stringify({...sessionStorage}))).toMatch(/stressAlerts\W+true/)
  await page.reload()
  await expect(page.getByTestId('stress-alerts-switch')).toBeChecked()
})
