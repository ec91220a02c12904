import type {Page} from '@playwright/test'

import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const DETAIL_HEIGHT = 1900

async function saveMeasurement(page: Page, text: string): Promise<void> {
  await page.getByTestId('measurement-input').fill(text)
  await page.getByTestId('measurement-save').click()
}

async function enterGoal(page: Page): Promise<void> {
  await page.getByTestId('weight-goal').click()
  await page.getByTestId('measurement-input').fill('72')
}

/** The trend of a single entry is that entry. */
async function reachGoal(page: Page): Promise<void> {
  await saveMeasurement(page, '72')
  await enterGoal(page)
  await page.getByTestId('goal-save').click()
}

async function failWeightReads(page: Page): Promise<void> {
  await page.evaluate(`services.healthStore.configure({readError: 'failed', failingTypes: ['weight']})`)
  await page.getByTestId('segment-year').click()
}

async function enterFutureTime(page: Page): Promise<void> {
  await page.getByTestId('measurement-time').click()
  await page.getByTestId('date-time-picker').fill('23:59')
}

async function openOwnEntry(page: Page): Promise<void> {
  await saveMeasurement(page, '72.5')
  await page.getByTestId('entry-row').click()
}

export const screenshots: Screenshot[] = [
  {name: 'weight', path: '/metrics/weight', height: DETAIL_HEIGHT},
  {
    name: 'weight-year',
    path: '/metrics/weight',
    parameters: {pro: '1'},
    prepare: clickAll('segment-year')
  },
  {name: 'weight-imperial', path: '/metrics/weight', parameters: {units: 'imperial'}, height: DETAIL_HEIGHT},
  {name: 'weight-selected', path: '/metrics/weight', prepare: clickAll('chart')},
  {
    name: 'weight-empty-period',
    path: '/metrics/weight',
    parameters: {scenario: 'calibrating'},
    prepare: clickAll('previous-period')
  },
  {name: 'weight-goal-sheet', path: '/metrics/weight', prepare: enterGoal},
  {
    name: 'weight-goal',
    path: '/metrics/weight',
    height: DETAIL_HEIGHT,
    prepare: page => enterGoal(page).then(() => page.getByTestId('goal-save').click())
  },
  {name: 'weight-goal-reached', path: '/log/weight', parameters: {scenario: 'empty'}, height: 1400, prepare: reachGoal},
  {name: 'weight-empty', path: '/metrics/weight', parameters: {scenario: 'empty'}},
  {name: 'weight-loading', path: '/metrics/weight', parameters: {scenario: 'slow'}},
  {name: 'weight-failed', path: '/metrics/weight', parameters: {scenario: 'failingReads'}},
  {
    name: 'weight-first-entry',
    path: '/log/weight',
    parameters: {scenario: 'empty'},
    height: DETAIL_HEIGHT,
    prepare: page => saveMeasurement(page, '72.5')
  },
  {name: 'body-fat', path: '/metrics/bodyFat', height: DETAIL_HEIGHT},
  {
    name: 'body-fat-without-weight',
    path: '/log/bodyFat',
    parameters: {scenario: 'empty'},
    height: 1400,
    prepare: page => saveMeasurement(page, '18')
  },
  {
    name: 'body-fat-composition-failed',
    path: '/metrics/bodyFat',
    parameters: {pro: '1'},
    height: 1400,
    prepare: failWeightReads
  },
  {name: 'bmi', path: '/metrics/bmi', height: DETAIL_HEIGHT},
  {name: 'bmi-empty', path: '/metrics/bmi', parameters: {scenario: 'empty'}},
  {name: 'log-weight', path: '/log/weight'},
  {
    name: 'log-weight-out-of-range',
    path: '/log/weight',
    prepare: page => page.getByTestId('measurement-input').fill('900')
  },
  {
    name: 'log-weight-failed',
    path: '/log/weight',
    parameters: {scenario: 'failingWrites'},
    prepare: page => saveMeasurement(page, '72.5')
  },
  {
    name: 'log-weight-discard',
    path: '/log/weight',
    prepare: page =>
      page
        .getByTestId('measurement-input')
        .fill('72.5')
        .then(() => page.getByTestId('segment-height').click())
  },
  {name: 'log-weight-date', path: '/log/weight', prepare: clickAll('measurement-date')},
  {name: 'log-weight-future-time', path: '/log/weight', prepare: enterFutureTime},
  {name: 'log-weight-loading', path: '/log/weight', parameters: {scenario: 'slow'}},
  {name: 'log-body-fat-denied', path: '/log/bodyFat', parameters: {scenario: 'partial'}},
  {name: 'log-height-imperial', path: '/log/height', parameters: {units: 'imperial'}},
  {name: 'entries', path: '/entries/weight'},
  {name: 'entries-empty', path: '/entries/weight', parameters: {scenario: 'empty'}},
  {name: 'entries-loading', path: '/entries/weight', parameters: {scenario: 'slow'}},
  {name: 'entries-failed', path: '/entries/weight', parameters: {scenario: 'failingReads'}},
  {name: 'entries-height', path: '/entries/height'},
  {name: 'entry-not-found', path: '/log/weight?clientId=deleted&time=0'},
  {name: 'entry-of-other-app', path: '/entries/weight', prepare: page => page.getByTestId('entry-row').first().click()},
  {name: 'entry-own', path: '/log/weight', parameters: {scenario: 'empty'}, prepare: openOwnEntry},
  {
    name: 'entry-edit',
    path: '/log/weight',
    parameters: {scenario: 'empty'},
    prepare: page => openOwnEntry(page).then(() => page.getByTestId('edit-entry').click())
  },
  {
    name: 'entry-delete',
    path: '/log/weight',
    parameters: {scenario: 'empty'},
    prepare: page => openOwnEntry(page).then(() => page.getByTestId('delete-entry').click())
  }
]
