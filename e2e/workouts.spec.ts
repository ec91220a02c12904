import {readFile} from 'node:fs/promises'

import {expect, test} from './support/test'

/** The byte offset of the width in a PNG's header. */
const PNG_WIDTH_OFFSET = 16

test('searches for a workout and opens it', async ({page, openApp}) => {
  await openApp('/workouts')

  await page.getByTestId('workout-search').fill('SWIM')
  await expect(page.getByTestId('workout-row-run-2027-01-10')).toBeHidden()
  await page.getByTestId('workout-row-swim-2027-01-08').click()

  await expect(page.getByTestId('workout-pace')).toContainText('/100 m')
})

test('exports a share card that is 1080 px wide', async ({page, openApp}) => {
  await openApp('/workouts/run-2027-01-10', {pro: '1'})
  await page.getByTestId('share-workout').click()

  const download = page.waitForEvent('download')
  await page.getByTestId('card-share').click()

  const image = await readFile(await (await download).path())
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080)
})
