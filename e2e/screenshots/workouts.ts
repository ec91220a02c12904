import type {Page} from '@playwright/test'

import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const path = '/workouts'
const CARD_WORKOUT_IDS = {
  run: 'run-2027-01-10',
  ride: 'ride-2027-01-09',
  swim: 'swim-2027-01-08',
  strength: 'strength-2027-01-06'
}

const typeSearch = (text: string) => (page: Page) => page.getByTestId('workout-search').fill(text)

async function failShare(page: Page): Promise<void> {
  await page.evaluate(
    `void (services.fileSharing.shareViewImage = () => Promise.reject(new Error('No share target.')))`
  )
  await page.getByTestId('card-share').click()
}

async function exceedTotalsLimit(page: Page): Promise<void> {
  await page.evaluate(`services.healthStore.configure({platform: 'healthConnect'})`)
  await clickAll('filter-dates', 'option-allTime')(page)
}

export const screenshots: Screenshot[] = [
  {name: 'workouts', path},
  {name: 'workouts-weekly', path, prepare: clickAll('workout-totals-running')},
  {name: 'workouts-calendar', path, prepare: clickAll('segment-calendar', 'calendar-day-2027-01-06')},
  {name: 'workouts-calendar-empty', path, parameters: {scenario: 'empty'}, prepare: clickAll('segment-calendar')},
  {name: 'workouts-search', path, prepare: typeSearch('easy')},
  {name: 'workouts-no-match', path, prepare: typeSearch('parachute')},
  {name: 'workouts-type-filter', path, prepare: clickAll('filter-type')},
  {name: 'workouts-date-filter', path, prepare: clickAll('filter-dates')},
  {name: 'workouts-custom-range', path, prepare: clickAll('filter-dates', 'option-custom')},
  {name: 'workouts-duration-filter', path, prepare: clickAll('filter-duration')},
  {
    name: 'workouts-totals-on-request',
    path,
    parameters: {scenario: 'android'},
    prepare: clickAll('filter-dates', 'option-last90Days')
  },
  {name: 'workouts-totals-over-limit', path, parameters: {scenario: 'tenYears'}, prepare: exceedTotalsLimit},
  {name: 'workouts-loading', path, parameters: {scenario: 'slow'}},
  {name: 'workouts-empty', path, parameters: {scenario: 'empty'}},
  {name: 'workouts-denied', path, parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'workouts-error', path, parameters: {scenario: 'failingReads'}},
  {name: 'card-locked', path: `/workouts/${CARD_WORKOUT_IDS.run}/card`},
  {
    name: 'card-share-failed',
    path: `/workouts/${CARD_WORKOUT_IDS.run}/card`,
    parameters: {pro: '1'},
    prepare: failShare
  },
  {
    name: 'card-without-map',
    path: `/workouts/${CARD_WORKOUT_IDS.run}/card`,
    parameters: {pro: '1', units: 'imperial'},
    height: 1000,
    prepare: clickAll('card-map')
  },
  ...Object.entries(CARD_WORKOUT_IDS).flatMap(([sport, workoutId]) =>
    ['route', 'bold', 'splits'].map(template => ({
      name: `card-${sport}-${template}`,
      path: `/workouts/${workoutId}/card`,
      parameters: {pro: '1'},
      height: 1000,
      prepare: clickAll(`segment-${template}`)
    }))
  )
]
