import type {Page} from '@playwright/test'

import {DAY_MS} from '../../src/data/models/time'
import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const SETTINGS = {path: '/settings'}
const PAYWALL = {path: '/paywall', height: 844}
const ZONES = {path: '/settings/zones', height: 900}
const ACCESS = {path: '/settings/access', height: 1000}

async function importTextFile(page: Page): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser')
  await page.getByTestId('settings-import').click()
  await (await fileChooserPromise).setFiles({name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes')})
}

async function importExportedFile(page: Page): Promise<void> {
  const downloadPromise = page.waitForEvent('download')
  await page.getByTestId('settings-export').click()
  const filePath = await (await downloadPromise).path()
  const fileChooserPromise = page.waitForEvent('filechooser')
  await page.getByTestId('settings-import').click()
  await (await fileChooserPromise).setFiles(filePath)
}

/** The 7-day trial ends while the store is unreachable. */
async function enterGracePeriod(page: Page): Promise<void> {
  await clickAll('settings-pro', 'paywall-purchase')(page)
  await page.getByRole('alert').waitFor()
  await page.evaluate(`services.billing.configure({isReachable: false}); services.clock.advance(${8 * DAY_MS})`)
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await page.getByTestId('settings-pro').click()
}

async function leaveWithUnsavedInput(page: Page): Promise<void> {
  await page.getByTestId('max-hr-input').fill('190')
  await page.getByTestId('header-back').click()
}

export const screenshots: Screenshot[] = [
  {name: 'settings', ...SETTINGS, height: 1320},
  {name: 'settings-pro', ...SETTINGS, parameters: {pro: '1'}},
  {
    name: 'settings-store-missing',
    ...SETTINGS,
    parameters: {scenario: 'healthConnectMissing', onboarding: '0', units: 'imperial'}
  },
  {name: 'settings-units', ...SETTINGS, prepare: clickAll('settings-units')},
  {name: 'settings-language', ...SETTINGS, prepare: clickAll('settings-language')},
  {name: 'settings-appearance', ...SETTINGS, prepare: clickAll('settings-appearance')},
  {name: 'settings-import-rejected', ...SETTINGS, prepare: importTextFile},
  {name: 'settings-imported', ...SETTINGS, parameters: {pro: '1'}, prepare: importExportedFile},
  {name: 'paywall', ...PAYWALL},
  {name: 'paywall-returning', ...PAYWALL, parameters: {billing: 'returning'}},
  {name: 'paywall-loading', ...PAYWALL, parameters: {billing: 'slow'}},
  {name: 'paywall-unavailable', ...PAYWALL, parameters: {billing: 'unavailable'}},
  {name: 'paywall-cancelled', ...PAYWALL, parameters: {billing: 'cancelled'}, prepare: clickAll('paywall-purchase')},
  {name: 'paywall-refused', ...PAYWALL, parameters: {billing: 'refused'}, prepare: clickAll('paywall-purchase')},
  {name: 'paywall-nothing-to-restore', ...PAYWALL, prepare: clickAll('paywall-restore')},
  {name: 'paywall-already-pro', ...PAYWALL, parameters: {pro: '1'}},
  {name: 'paywall-family', ...PAYWALL, prepare: clickAll('plan-family')},
  {name: 'paywall-subscriber', ...SETTINGS, prepare: clickAll('settings-pro', 'paywall-purchase', 'settings-pro')},
  {name: 'paywall-grace-period', ...SETTINGS, prepare: enterGracePeriod},
  {name: 'zones', ...ZONES},
  {name: 'zones-android', ...ZONES, parameters: {scenario: 'android'}},
  {name: 'zones-empty', ...ZONES, parameters: {scenario: 'empty'}},
  {name: 'zones-invalid', ...ZONES, prepare: page => page.getByTestId('max-hr-input').fill('300')},
  {name: 'zones-discard', path: ZONES.path, prepare: leaveWithUnsavedInput},
  {name: 'access', ...ACCESS},
  {name: 'access-partial', ...ACCESS, parameters: {scenario: 'partial'}},
  {name: 'access-denied', ...ACCESS, parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'access-missing', ...ACCESS, parameters: {scenario: 'healthConnectMissing', onboarding: '0'}},
  {name: 'about', path: '/about', height: 844},
  {name: 'privacy', path: '/privacy', height: 1500},
  {name: 'licenses', path: '/licenses'},
  {name: 'licenses-expanded', path: '/licenses', prepare: clickAll('license-ISC')}
]
