import {expect, test} from './support/test'

test('onboarding leads to a dashboard with a Readiness score', async ({page, openApp}) => {
  await openApp('/', {scenario: 'firstLaunch'})
  await page.getByRole('button', {name: 'Connect health data'}).click()
  await expect(page.getByTestId('readiness-value')).toHaveText(/^\d+$/)
})

test('a dragged card keeps its position after a reload', async ({page, openApp}) => {
  await page.setViewportSize({width: 390, height: 2000})
  await openApp('/')
  await expect(page.getByTestId(/^change-/)).toHaveCount(3)
  const firstCard = page.getByTestId(/^metric-card-/).first()
  const source = await page.getByTestId('metric-card-steps').boundingBox()
  const target = await firstCard.boundingBox()
  await page.mouse.move(source.x + 40, source.y + 40)
  await page.mouse.down()
  await page.waitForTimeout(1500)
  await page.mouse.move(source.x + 40, target.y + 20, {steps: 20})
  await page.mouse.up()
  await expect(firstCard).toContainText('Steps')
  await page.waitForTimeout(500)
  await page.reload()
  await expect(firstCard).toContainText('Steps')
})
