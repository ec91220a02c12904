import {expect, test} from './support/test'

const RUN_PATH = '/workouts/run-2027-01-10'

test('rates the effort of a run', async ({page, openApp}) => {
  await openApp(RUN_PATH)

  await page.getByTestId('rate-effort').click()
  await page.getByTestId('effort-7').click()
  await page.getByTestId('effort-save').click()

  await expect(page.getByTestId('saved-effort')).toHaveText('7 Hard')
})

test('a drag across the chart moves the marker on the full-screen map', async ({page, openApp}) => {
  await openApp(`${RUN_PATH}/map`)
  const marker = page.getByTestId('route-marker-cursor')
  await page.getByTestId('workout-chart').hover({position: {x: 20, y: 40}})
  const {x, y} = await page.getByTestId('workout-chart').boundingBox()

  await page.mouse.down()
  await page.mouse.move(x + 80, y + 40, {steps: 5})
  const firstBox = await marker.boundingBox()
  await page.mouse.move(x + 200, y + 40, {steps: 5})

  await expect.poll(() => marker.boundingBox()).not.toEqual(firstBox)
})
