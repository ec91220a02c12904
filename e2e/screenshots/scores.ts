import type {Page} from '@playwright/test'

import type {Screenshot} from '../support/Screenshot'

const READINESS = '/readiness'
const TRAINING_LOAD = '/training-load'

function openExplanation(page: Page): Promise<void> {
  return page.getByTestId('about-button').click()
}

function selectYear(page: Page): Promise<void> {
  return page.getByTestId('segment-year').click()
}

export const screenshots: Screenshot[] = [
  {name: 'readiness', path: READINESS, height: 1650},
  {
    name: 'readiness-selected-day',
    path: READINESS,
    height: 1500,
    prepare: page => page.getByTestId('readiness-chart').click()
  },
  {name: 'readiness-year', path: READINESS, parameters: {pro: '1'}, height: 1100, prepare: selectYear},
  {name: 'readiness-about', path: READINESS, prepare: openExplanation},
  {name: 'readiness-provisional', path: READINESS, parameters: {time: '2027-01-10T08:00:00Z'}},
  {name: 'readiness-calibrating', path: READINESS, parameters: {scenario: 'calibrating'}},
  {name: 'readiness-no-hrv-today', path: READINESS, parameters: {time: '2026-12-17T17:00:00Z'}},
  {name: 'readiness-no-hrv-data', path: READINESS, parameters: {scenario: 'empty'}},
  {name: 'readiness-not-granted', path: READINESS, parameters: {scenario: 'partial'}},
  {name: 'readiness-failed', path: READINESS, parameters: {scenario: 'failingReads'}},
  {name: 'training-load', path: TRAINING_LOAD, height: 2400},
  {name: 'training-load-year', path: TRAINING_LOAD, parameters: {pro: '1'}, height: 1100, prepare: selectYear},
  {name: 'training-load-about', path: TRAINING_LOAD, prepare: openExplanation},
  {name: 'training-load-building-baseline', path: TRAINING_LOAD, parameters: {scenario: 'calibrating'}},
  {name: 'training-load-no-workouts', path: TRAINING_LOAD, parameters: {scenario: 'empty'}},
  {name: 'training-load-not-granted', path: TRAINING_LOAD, parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'training-load-failed', path: TRAINING_LOAD, parameters: {scenario: 'failingReads'}}
]
