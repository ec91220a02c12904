import {READ_TYPES} from '@data/models/access'

import {FakeHealthStore} from '../../../../dev/health/FakeHealthStore'
import {clock, createHealthConnect, createHealthKit, getWeek, STORES} from './fixtures'

function configureDouble({store, state}, changes) {
  Object.assign(state, changes)
  return store
}

const createFake = behavior => new FakeHealthStore({clock, behavior})

describe.each(STORES)('access to %s', (_, createStore) => {
  it('denies nothing once everything is granted', async () => {
    expect(await createStore().requestAccess(READ_TYPES)).toMatchObject({
      availability: 'available',
      deniedReadTypes: [],
      deniedWriteTypes: []
    })
  })

  it('reads stand hours and daylight as empty where there are none or the type is unsupported', async () => {
    const store = createStore()
    expect(await store.query('standHours', ...getWeek())).toEqual([])
    expect(await store.queryStatistics('daylightMin', ...getWeek(), 'day')).toEqual([])
    expect(await store.listSources('daylightMin')).toEqual([])
  })

  it('reads in the background once that is granted', async () => {
    const store = createStore()
    expect(await store.requestBackgroundAccess()).toBe(true)
    expect(await store.getAccessStatus()).toMatchObject({canReadInBackground: true})
  })
})

it.each([
  ['healthKit', () => createHealthKit().store],
  ['healthConnect', () => createHealthConnect().store]
])('the fake of %s reports the same access status as the adapter', async (platform, createStore) => {
  expect(await createFake({platform}).getAccessStatus()).toEqual(await createStore().getAccessStatus())
})

it.each([
  ['the fake', () => createFake({availability: 'unavailable'})],
  ['the HealthKit adapter', () => configureDouble(createHealthKit(), {isAvailable: false})],
  ['the Health Connect adapter', () => configureDouble(createHealthConnect(), {sdkStatus: 1})]
])('%s reports an unavailable store and rejects its reads', async (_, createStore) => {
  const store = createStore()
  expect(await store.requestAccess(READ_TYPES)).toMatchObject({availability: 'unavailable'})
  await expect(store.query('steps', ...getWeek())).rejects.toMatchObject({code: 'unavailable'})
})

it.each([
  ['the fake', () => createFake({deniedWriteTypes: 'all'})],
  ['the HealthKit adapter', () => configureDouble(createHealthKit(), {isWriteDenied: true})],
  ['the Health Connect adapter', () => configureDouble(createHealthConnect(), {isWriteDenied: true})]
])('%s reports a denied write and rejects it', async (_, createStore) => {
  const store = createStore()
  expect((await store.getAccessStatus()).deniedWriteTypes).toContain('weight')
  const sample = {clientId: 'entry', type: 'weight', value: 70, time: clock.now()}
  await expect(store.saveSample(sample)).rejects.toMatchObject({code: 'notGranted'})
})

it.each([
  ['the fake', () => createFake({platform: 'healthConnect', deniedReadTypes: ['steps']})],
  ['the adapter', () => configureDouble(createHealthConnect(), {deniedReadTypes: ['Steps']})]
])('%s of Health Connect reports a denied read and rejects it', async (_, createStore) => {
  const store = createStore()
  expect((await store.getAccessStatus()).deniedReadTypes).toEqual(['steps'])
  await expect(store.queryStatistics('steps', ...getWeek(), 'day')).rejects.toMatchObject({code: 'notGranted'})
})

it.each([
  ['the fake', () => createFake({deniedReadTypes: 'all', deniedWriteTypes: 'all'})],
  ['the adapter', () => configureDouble(createHealthKit(), {isReadDenied: true, isWriteDenied: true})]
])('%s of HealthKit reports a full denial and reads as empty', async (_, createStore) => {
  const store = createStore()
  expect(new Set((await store.getAccessStatus()).deniedReadTypes)).toEqual(new Set(READ_TYPES))
  expect(await store.query('steps', ...getWeek())).toEqual([])
})
