import type {Page} from '@playwright/test'

import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const STEPS_PATH = '/settings/sources/steps'

async function turnOffSourceAndGoBack(page: Page): Promise<void> {
  await clickAll('data-sources-skinTempDelta', 'source-switch-watch')(page)
  await page.getByTestId('header-back').last().click()
}

export const screenshots: Screenshot[] = [
  {name: 'data-sources', path: '/settings/sources', height: 1400},
  {name: 'data-sources-partial', path: '/settings/sources', height: 1400, parameters: {scenario: 'partial'}},
  {name: 'data-sources-custom', path: '/settings/sources', height: 1400, prepare: turnOffSourceAndGoBack},
  {name: 'source-priority', path: '/settings/sources/sleep'},
  {name: 'source-priority-custom', path: STEPS_PATH, prepare: clickAll('source-switch-phone')},
  {name: 'source-priority-reset', path: STEPS_PATH, prepare: clickAll('source-switch-phone', 'reset-sources')},
  {
    name: 'source-priority-all-off',
    path: '/settings/sources/bodyFat',
    prepare: clickAll('source-switch-scale')
  },
  {name: 'source-priority-loading', path: STEPS_PATH, parameters: {scenario: 'slow'}},
  {name: 'source-priority-unknown', path: '/settings/sources/unknown'},
  {name: 'source-priority-empty', path: STEPS_PATH, parameters: {scenario: 'empty'}},
  {name: 'source-priority-failed', path: STEPS_PATH, parameters: {scenario: 'failingReads'}},
  {name: 'source-priority-denied', path: STEPS_PATH, parameters: {scenario: 'denied', onboarding: '0'}}
]
