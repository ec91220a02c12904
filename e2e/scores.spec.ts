import {expect, test} from './support/test'

test("a tapped day in the Readiness history shows that day's points", async ({page, openApp}) => {
  await openApp('/readiness')
  await expect(page.getByTestId('readiness-readout')).toContainText('Today')

  await page.getByTestId('readiness-chart').click()

  await expect(page.getByTestId('readiness-readout')).toContainText('Dec')
  await expect(page.getByTestId('readiness-term-hrv')).toHaveCount(2)
})

test('a workout behind the Training Load opens with the same load', async ({page, openApp}) => {
  await openApp('/training-load')
  const dayLoad = await page.getByTestId('day-load').innerText()

  await page.getByRole('button', {name: /^Outdoor run Today/}).click()

  await expect(page.getByTestId('workout-load')).toContainText(dayLoad)
})
