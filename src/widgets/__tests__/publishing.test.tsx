import {act, screen} from '@testing-library/react-native'

import {HOUR_MS} from '@data/models/time'
import {decodeOutline} from '@domain/workouts/outline'
import {updateConfig} from '@store/configSlice'
import {setEntitlement} from '@store/entitlementSlice'
import {createSample} from '@test/healthRecords'
import {advanceTime, relaunchApp, renderApp, returnToForeground} from '@test/renderApp'
import {createStressBaseline} from '@test/stressData'

import {REFERENCE_TIME} from '../../../dev/fakes/createFakeServices'
import {LIFETIME_ENTITLEMENT} from '../../../dev/fakes/FakeBilling'
import {GeneratedHistory} from '../../../dev/generator/GeneratedHistory'

const config = {starMetric: 'hrv'}

function createData() {
  return {samples: [...createStressBaseline(), createSample('hrv', 62, REFERENCE_TIME - HOUR_MS)]}
}

function getSnapshot(services) {
  return services.snapshotPublisher.snapshots.at(-1)
}

async function dispatchAction(store, action) {
  act(() => void store.dispatch(action))
  await advanceTime()
}

it('publishes nothing before onboarding', async () => {
  const {services} = await renderApp({isFirstLaunch: true, data: createData()})
  expect(services.snapshotPublisher.snapshots).toEqual([])
})

it('publishes new values after a refresh', async () => {
  const {services} = await renderApp({config, data: createData()})
  services.healthStore.addData({samples: [createSample('hrv', 70, REFERENCE_TIME - 1000)]})
  await returnToForeground()
  expect(getSnapshot(services).star.value).toBe(66)
})

it('publishes again in a new language', async () => {
  const {services, store} = await renderApp({data: createData()})
  await dispatchAction(store, updateConfig({language: 'de'}))
  expect(getSnapshot(services).texts.today).toBe('Heute')
})

it('unlocks the widgets after a purchase', async () => {
  const {services, store} = await renderApp({data: createData()})
  expect(getSnapshot(services).isPro).toBe(false)
  await dispatchAction(store, setEntitlement(LIFETIME_ENTITLEMENT))
  expect(getSnapshot(services).isPro).toBe(true)
})

it('keeps the previous snapshot and its time when a read fails', async () => {
  const {services} = await renderApp({config, data: createData()})
  services.healthStore.configure({readError: 'failed', failingTypes: ['steps']})
  services.clock.advance(HOUR_MS)
  await returnToForeground()
  expect(getSnapshot(services)).toMatchObject({updatedAt: REFERENCE_TIME, star: {value: 62}})
})

it('withdraws the stress thresholds even while reads fail', async () => {
  const {services} = await renderApp({config: {...config, stressAlerts: true}, data: createData()})
  expect(getSnapshot(services).stressThresholds).toBeDefined()
  services.healthStore.configure({readError: 'failed'})
  const {store} = await relaunchApp(services)
  await dispatchAction(store, updateConfig({stressAlerts: false}))
  expect(getSnapshot(services)).toMatchObject({stressThresholds: undefined, star: {value: 62}})
})

it('clears the value of a type whose access was revoked', async () => {
  const {services} = await renderApp({config, data: createData()})
  services.healthStore.configure({deniedReadTypes: ['hrv']})
  await returnToForeground()
  expect(getSnapshot(services).star).toMatchObject({value: undefined, parts: [], caption: 'Access not granted'})
})

it('clears a value that the store no longer returns', async () => {
  const {services} = await renderApp({config, data: createData()})
  services.healthStore.removeSamples(sample => sample.type === 'hrv')
  await returnToForeground()
  expect(getSnapshot(services).star).toMatchObject({value: undefined, caption: 'No data recorded'})
})

it('publishes the route without its location', async () => {
  const {services} = await renderApp({isPro: true, history: new GeneratedHistory(REFERENCE_TIME, 40)})
  const [[firstPoint]] = decodeOutline(getSnapshot(services).lastWorkout.routeOutline)
  expect(firstPoint).toEqual({lat: 0, lon: 0})
})

it('fills in the distance that Health Connect leaves out of its list', async () => {
  const workout = {id: 'run', activityType: 'running', start: REFERENCE_TIME - HOUR_MS, end: REFERENCE_TIME}
  const data = {workouts: [{...workout, distanceM: 9240, sourceId: 'watch'}]}
  const {services} = await renderApp({data, behavior: {platform: 'healthConnect'}})
  expect(getSnapshot(services).lastWorkout.distanceM).toBe(9240)
})

it('acceptance 3: with HRV as the Star Metric, the top tile and the Today widget show HRV', async () => {
  const {services, store} = await renderApp({data: createData()})
  await dispatchAction(store, updateConfig({starMetric: 'hrv'}))
  expect(screen.getByTestId('star-metric-value')).toHaveTextContent('62 ms')
  expect(getSnapshot(services).star).toMatchObject({type: 'hrv', label: 'HRV', parts: [{value: '62', unit: 'ms'}]})
})

describe('a Star Metric that the platform lacks', () => {
  const options = {config: {starMetric: 'standHours'}, behavior: {platform: 'healthConnect'}}

  it('falls back to sleep on the top tile', async () => {
    await renderApp({data: createData(), ...options})
    expect(screen.getByTestId('star-tile')).toHaveTextContent(/Sleep/)
  })

  it('falls back to sleep in the snapshot', async () => {
    const {services} = await renderApp({data: createData(), ...options})
    expect(getSnapshot(services).star.type).toBe('sleep')
  })
})
