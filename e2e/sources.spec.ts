import {expect, test} from './support/test'

test('turning the watch off changes the steps card', async ({page, openApp}) => {
  await openApp('/')
  const steps = page.getByTestId('metric-value-steps')
  await expect(steps).toContainText(/\d/)
  const mergedTotal = await steps.innerText()

  await openApp('/settings/sources/steps')
  await page.getByTestId('source-switch-watch').click()
  await page.getByRole('button', {name: 'Back'}).click()

  await expect(steps).toContainText(/\d/)
  await expect(steps).not.toHaveText(mergedTotal)
})

test('a drag on the handle reorders the sources', async ({page, openApp}) => {
  await openApp('/settings/sources/sleep')
  const handles = page.getByTestId(/^source-handle-/)
  await page.getByTestId('source-handle-ring').hover()
  const {x, y} = await handles.first().boundingBox()

  await page.mouse.down()
  // The drag starts after a long press.
  await page.waitForTimeout(500)
  await page.mouse.move(x + 20, y, {steps: 10})
  await page.mouse.up()

  await expect(page.getByTestId('source-handle-ring')).toHaveAccessibleName(/position 1 of/)
})
