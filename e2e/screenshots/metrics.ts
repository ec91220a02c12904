import type {Page} from '@playwright/test'

import type {Screenshot} from '../support/Screenshot'

function tapInOrder(...testIds: string[]): (page: Page) => Promise<void> {
  return async page => {
    for (const testId of testIds) await page.getByTestId(testId).click()
  }
}

const PRO = {pro: '1'} as const

export const screenshots: Screenshot[] = [
  {name: 'metric-steps', path: '/metrics/steps'},
  {name: 'metric-steps-year', path: '/metrics/steps', parameters: PRO, prepare: tapInOrder('segment-year')},
  {name: 'metric-hrv-selected', path: '/metrics/hrv', prepare: tapInOrder('segment-month', 'metric-chart')},
  {name: 'metric-heart-rate', path: '/metrics/heartRate', prepare: tapInOrder('segment-month')},
  {name: 'metric-skin-temperature', path: '/metrics/skinTempDelta', prepare: tapInOrder('segment-month')},
  {name: 'metric-cardio-fitness', path: '/metrics/vo2max', parameters: PRO, prepare: tapInOrder('segment-sixMonths')},
  {name: 'metric-earlier-period', path: '/metrics/restingHR', prepare: tapInOrder('previous-period')},
  {name: 'metric-source-picker', path: '/metrics/steps', prepare: tapInOrder('source-picker')},
  {
    name: 'metric-comparison',
    path: '/metrics/hrv',
    parameters: PRO,
    prepare: tapInOrder('segment-month', 'compare-source')
  },
  {name: 'metric-comparison-unavailable', path: '/metrics/spo2', prepare: tapInOrder('compare-source')},
  {name: 'metric-empty', path: '/metrics/hrv', parameters: {scenario: 'empty'}},
  {name: 'metric-denied', path: '/metrics/steps', parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'metric-failed', path: '/metrics/steps', parameters: {scenario: 'failingReads'}},
  {name: 'metric-unsupported', path: '/metrics/daylightMin', parameters: {scenario: 'android'}},
  {
    name: 'metric-limited-history',
    path: '/metrics/steps',
    parameters: {...PRO, scenario: 'limitedHistory'},
    height: 1100,
    prepare: tapInOrder('segment-sixMonths')
  }
]
