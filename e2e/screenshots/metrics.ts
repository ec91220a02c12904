import type {Page} from '@playwright/test'

import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'
import {waitUntilIdle} from '../support/waitUntilIdle'

const PRO = {pro: '1'} as const

/** A load without launch parameters keeps the stored settings. */
async function openWithSourceOff(page: Page): Promise<void> {
  await page.getByTestId('source-switch-scale').click()
  await waitUntilIdle(page)
  await page.goto('/metrics/bodyFat')
}

export const screenshots: Screenshot[] = [
  {name: 'metric-steps', path: '/metrics/steps'},
  {name: 'metric-steps-year', path: '/metrics/steps', parameters: PRO, prepare: clickAll('segment-year')},
  {name: 'metric-hrv-selected', path: '/metrics/hrv', prepare: clickAll('segment-month', 'metric-chart')},
  {name: 'metric-heart-rate', path: '/metrics/heartRate', prepare: clickAll('segment-month')},
  {name: 'metric-skin-temperature', path: '/metrics/skinTempDelta', prepare: clickAll('segment-month')},
  {name: 'metric-cardio-fitness', path: '/metrics/vo2max', parameters: PRO, prepare: clickAll('segment-sixMonths')},
  {name: 'metric-earlier-period', path: '/metrics/restingHR', prepare: clickAll('previous-period')},
  {name: 'metric-source-picker', path: '/metrics/steps', prepare: clickAll('source-picker')},
  {
    name: 'metric-comparison',
    path: '/metrics/hrv',
    parameters: PRO,
    height: 1000,
    prepare: clickAll('segment-month', 'compare-source')
  },
  {name: 'metric-comparison-unavailable', path: '/metrics/spo2', prepare: clickAll('compare-source')},
  {
    name: 'metric-empty-period',
    path: '/metrics/hrv',
    parameters: {scenario: 'calibrating'},
    prepare: clickAll('previous-period')
  },
  {name: 'metric-sources-off', path: '/settings/sources/bodyFat', prepare: openWithSourceOff},
  {name: 'metric-unknown', path: '/metrics/unknown'},
  {name: 'metric-empty', path: '/metrics/hrv', parameters: {scenario: 'empty'}},
  {name: 'metric-denied', path: '/metrics/steps', parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'metric-failed', path: '/metrics/steps', parameters: {scenario: 'failingReads'}},
  {name: 'metric-unsupported', path: '/metrics/daylightMin', parameters: {scenario: 'android'}},
  {
    name: 'metric-limited-history',
    path: '/metrics/steps',
    parameters: {...PRO, scenario: 'limitedHistory'},
    height: 1100,
    prepare: clickAll('segment-sixMonths')
  }
]
