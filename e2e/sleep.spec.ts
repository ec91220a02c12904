import {expect, test} from './support/test'

test('a tap on an earlier night shows its stages', async ({page, openApp}) => {
  await openApp('/metrics/sleep')
  const stages = page.getByTestId('sleep-stages')
  await expect(stages).toContainText('Last night')

  await page.getByTestId('metric-chart').click({position: {x: 20, y: 100}})

  await expect(stages).toContainText('4 Jan')
})
