import type {Page} from '@playwright/test'

import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const GALLERY = {path: '/settings/widgets', height: 1500}
const STRESS = {path: '/settings/stress-alerts', height: 1100}

async function refuseNotifications(page: Page): Promise<void> {
  await page.evaluate(`services.notifications.permission = 'denied'`)
  await page.getByTestId('stress-alerts-switch').click()
}

async function refuseBackgroundAccess(page: Page): Promise<void> {
  await page.evaluate('services.healthStore.configure({grantsBackgroundAccess: false})')
  await page.getByTestId('stress-alerts-switch').click()
}

export const screenshots: Screenshot[] = [
  {name: 'widgets', ...GALLERY, parameters: {pro: '1'}},
  {name: 'widgets-locked', ...GALLERY},
  {name: 'widgets-loading', ...GALLERY, parameters: {scenario: 'slow'}},
  {name: 'widgets-empty', ...GALLERY, parameters: {scenario: 'empty', pro: '1'}},
  {name: 'widgets-denied', ...GALLERY, parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'widgets-failed', ...GALLERY, parameters: {scenario: 'failingReads'}},
  {name: 'widgets-android', ...GALLERY, parameters: {scenario: 'android', pro: '1'}},
  {name: 'stress-alerts', ...STRESS},
  {name: 'stress-alerts-on', ...STRESS, prepare: clickAll('stress-alerts-switch')},
  {name: 'stress-alerts-no-notifications', ...STRESS, prepare: refuseNotifications},
  {name: 'stress-alerts-no-background', ...STRESS, parameters: {scenario: 'android'}, prepare: refuseBackgroundAccess},
  {name: 'stress-alerts-calibrating', ...STRESS, parameters: {scenario: 'calibrating'}},
  {name: 'stress-alerts-denied', ...STRESS, parameters: {scenario: 'partial'}}
]
