import {expect, test} from './support/test'

test('a drag across the chart moves the readout to the first day', async ({page, openApp}) => {
  await openApp('/metrics/steps')
  const chart = page.getByTestId('metric-chart')
  await chart.hover({position: {x: 200, y: 80}})
  await page.mouse.down()
  await chart.hover({position: {x: 100, y: 80}})
  await chart.hover({position: {x: 5, y: 80}})
  await page.mouse.up()

  await expect(page.getByText('Mon 4 Jan', {exact: true})).toBeVisible()
  await expect(page.getByTestId('readout-caption')).toHaveText('Total for the day')
})

test('a picked source becomes the first side of a comparison', async ({page, openApp}) => {
  await openApp('/metrics/hrv', {pro: '1'})
  await page.getByTestId('source-picker').click()
  await page.getByRole('radio', {name: 'Ring'}).click()
  await page.getByTestId('compare-source').click()

  await expect(page.getByText('The difference is Ring minus Watch')).toBeVisible()
})
