import {screen} from '@testing-library/react-native'

import {HOUR_MS} from '@data/models/time'
import {createDailySamples, createSample} from '@test/healthRecords'
import {pressTestId} from '@test/pressControl'
import {renderApp, returnToForeground} from '@test/renderApp'
import {createRecordedRun} from '@test/workoutScreens'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'

const DATA = {
  sources: [
    {id: 'watch', name: 'Watch'},
    {id: 'phone', name: 'Phone'}
  ],
  samples: [...createDailySamples('hrv', Array(10).fill(50)), createSample('hrv', 48, undefined, 'phone')],
  workouts: [createRecordedRun()]
}

async function renderAsSubscriber(path) {
  const services = createFakeServices({data: DATA})
  services.billing.configure({entitlement: {pro: true, plan: 'monthly', expiresAt: services.clock.now() + HOUR_MS}})
  await renderApp({path, services})
  return services
}

async function expireSubscription(services) {
  services.clock.advance(2 * HOUR_MS)
  await returnToForeground()
}

test.each(['/metrics/hrv', '/readiness', '/training-load'])('an expiry changes 6M to Month on %s', async path => {
  const services = await renderAsSubscriber(path)
  await pressTestId('segment-sixMonths')
  expect(screen.getByTestId('segment-sixMonths')).toBeSelected()

  await expireSubscription(services)

  expect(screen.getByTestId('segment-month')).toBeSelected()
})

test('an expiry ends an open comparison', async () => {
  const services = await renderAsSubscriber('/metrics/hrv')
  await pressTestId('compare-source')
  expect(screen.getByTestId('comparison-chart')).toBeOnTheScreen()

  await expireSubscription(services)

  expect(screen.getByTestId('metric-chart')).toBeOnTheScreen()
})
