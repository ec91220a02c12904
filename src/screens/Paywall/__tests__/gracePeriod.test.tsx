import {screen} from '@testing-library/react-native'

import {DAY_MS} from '@data/models/time'
import {pressTestId} from '@test/pressControl'
import {relaunchApp, renderApp, returnToForeground} from '@test/renderApp'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'

const EXPIRY_TIME = Date.parse('2027-01-20T12:00Z')

/** Caches a subscription, and launches again `elapsedMs` after its expiry. */
async function launchAfterExpiry(elapsedMs, isReachable) {
  const services = createFakeServices()
  services.billing.configure({entitlement: {pro: true, plan: 'monthly', expiresAt: EXPIRY_TIME}})
  await renderApp({path: '/settings', services})
  services.billing.configure({isReachable})
  services.clock.setTime(EXPIRY_TIME + elapsedMs)
  await relaunchApp(services, '/settings')
  return services
}

test('Pro holds at exactly 7 days past expiry while the store is unreachable', async () => {
  const services = await launchAfterExpiry(7 * DAY_MS, false)
  await pressTestId('settings-export')
  expect(services.fileSharing.sharedFiles).toHaveLength(1)
})

test.each([
  ['1 ms after the 7 days while the store is unreachable', 7 * DAY_MS + 1, false],
  ['1 ms after expiry while the store is reachable', 1, true]
])('Pro has ended %s', async (_, elapsedMs, isReachable) => {
  await launchAfterExpiry(elapsedMs, isReachable)
  await pressTestId('settings-export')
  expect(screen.getByText('See the whole year')).toBeOnTheScreen()
})

test('Pro ends when the 7 days pass while the app is in the background', async () => {
  const services = await launchAfterExpiry(7 * DAY_MS, false)
  services.clock.advance(1)
  await returnToForeground()
  await pressTestId('settings-export')
  expect(screen.getByText('See the whole year')).toBeOnTheScreen()
})

test('the grace period ends when the store answers', async () => {
  const services = await launchAfterExpiry(DAY_MS, false)
  services.billing.configure({isReachable: true})
  await returnToForeground()
  await pressTestId('settings-export')
  expect(screen.getByText('See the whole year')).toBeOnTheScreen()
})

test('the paywall explains the grace period', async () => {
  await launchAfterExpiry(DAY_MS, false)
  await pressTestId('settings-pro')
  expect(screen.getByText(/^The last period ended on 20 Jan 2027/)).toBeOnTheScreen()
})
