import type {Page} from '@playwright/test'

import {METRIC_TYPES} from '../../src/data/models/metric'
import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

async function chooseEarlierDay(page: Page) {
  await page.getByTestId('open-calendar').click()
  await page.getByTestId('calendar-day-2027-01-06').click()
}

async function selectHrvAsStarMetric(page: Page) {
  await clickAll('open-customize', 'star-metric-row', 'option-hrv')(page)
  await page.goBack()
}

async function hideEveryCard(page: Page) {
  await page.getByTestId('open-customize').click()
  for (const type of METRIC_TYPES) await page.getByTestId(`card-switch-${type}`).click()
  await page.goBack()
}

async function causeRenderError(page: Page) {
  await page.evaluate(() => Object.defineProperty(Intl.NumberFormat.prototype, 'format', {value: null}))
  await page.getByTestId('open-calendar').click()
}

async function typeInvalidGoal(page: Page) {
  await page.getByTestId('ring-goal-steps').click()
  await page.getByTestId('ring-goal-input').fill('20')
}

export const screenshots: Screenshot[] = [
  {name: 'onboarding', path: '/', parameters: {scenario: 'firstLaunch'}},
  {name: 'onboarding-install', path: '/', parameters: {scenario: 'healthConnectMissing'}},
  {name: 'onboarding-unavailable', path: '/', parameters: {scenario: 'healthConnectUnavailable'}},
  {name: 'dashboard', path: '/'},
  {name: 'dashboard-cards', path: '/', height: 2800},
  {name: 'dashboard-denied', path: '/', parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'dashboard-partial', path: '/', parameters: {scenario: 'partial'}, height: 1400},
  {name: 'dashboard-empty', path: '/', parameters: {scenario: 'empty'}},
  {name: 'dashboard-calibrating', path: '/', parameters: {scenario: 'calibrating'}},
  {name: 'dashboard-loading', path: '/', parameters: {scenario: 'slow'}},
  {name: 'dashboard-failed', path: '/', parameters: {scenario: 'failingReads'}},
  {name: 'dashboard-calendar', path: '/', prepare: page => page.getByTestId('open-calendar').click()},
  {name: 'dashboard-earlier-day', path: '/', prepare: chooseEarlierDay},
  {name: 'dashboard-star-hrv', path: '/', parameters: {units: 'imperial'}, prepare: selectHrvAsStarMetric},
  {name: 'dashboard-no-cards', path: '/', height: 1400, prepare: hideEveryCard},
  {name: 'dashboard-install', path: '/', parameters: {scenario: 'healthConnectMissing', onboarding: '0'}},
  {name: 'dashboard-morning', path: '/', parameters: {time: '2027-01-10T05:00:00Z'}, height: 1400},
  {name: 'recovery', path: '/', prepare: causeRenderError},
  {name: 'customize', path: '/customize', height: 1500},
  {name: 'customize-star-metric', path: '/customize', prepare: page => page.getByTestId('star-metric-row').click()},
  {name: 'customize-goal-error', path: '/customize', parameters: {scenario: 'android'}, prepare: typeInvalidGoal}
]
