import type {Page} from '@playwright/test'

import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const RUN_PATH = '/workouts/run-2027-01-10'

async function declineRouteConsent(page: Page): Promise<void> {
  await page.evaluate('services.healthStore.configure({grantsRouteConsent: false})')
  await page.getByTestId('route-consent').click()
}

export const screenshots: Screenshot[] = [
  {name: 'workout-run', path: RUN_PATH},
  {name: 'workout-run-whole', path: RUN_PATH, height: 2700, prepare: clickAll('split-3', 'workout-chart')},
  {name: 'workout-ride', path: '/workouts/ride-2027-01-09', height: 1900, prepare: clickAll('chart-type-power')},
  {name: 'workout-swim', path: '/workouts/swim-2027-01-08', height: 1600},
  {name: 'workout-treadmill', path: '/workouts/treadmill-2027-01-07', height: 1900},
  {name: 'workout-strength', path: '/workouts/strength-2027-01-06', height: 1300},
  {name: 'workout-no-heart-rate', path: '/workouts/walk-2027-01-06', height: 1500},
  {name: 'workout-route-consent', path: RUN_PATH, parameters: {scenario: 'android'}},
  {name: 'workout-route-declined', path: RUN_PATH, parameters: {scenario: 'android'}, prepare: declineRouteConsent},
  {name: 'workout-effort', path: RUN_PATH, prepare: clickAll('rate-effort', 'effort-7')},
  {name: 'workout-effort-in-app', path: RUN_PATH, parameters: {scenario: 'android'}, prepare: clickAll('rate-effort')},
  {
    name: 'workout-effort-failed',
    path: RUN_PATH,
    parameters: {scenario: 'failingWrites'},
    prepare: clickAll('rate-effort', 'effort-7', 'effort-save')
  },
  {name: 'workout-loading', path: RUN_PATH, parameters: {scenario: 'slow'}},
  {name: 'workout-deleted', path: '/workouts/deleted'},
  {name: 'workout-error', path: RUN_PATH, parameters: {scenario: 'failingReads'}},
  {name: 'workout-not-granted', path: RUN_PATH, parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'workout-map', path: `${RUN_PATH}/map`, prepare: clickAll('workout-chart')},
  {
    name: 'workout-map-pace',
    path: '/workouts/intervals-2027-01-05/map',
    parameters: {units: 'imperial'},
    prepare: clickAll('chart-type-speed')
  },
  {name: 'workout-map-elevation', path: `${RUN_PATH}/map`, prepare: clickAll('chart-type-elevation')},
  {name: 'workout-map-no-route', path: '/workouts/strength-2027-01-06/map'}
]
