import {MINUTE_MS} from '@data/models/time'
import {createHealthConnectError} from '@test/healthLibraries/healthConnect/createHealthConnectDouble'
import {parseTime} from '@test/healthRecords'

import {createHealthConnect, createStoreSample, createStoreWorkout, getWeek, WATCH} from '../../__tests__/fixtures'
import {toSource} from '../sourceNames'

const createStepsAt = (hour, sourceId) =>
  createStoreSample('steps', 100, `01-09 ${hour}:00`, `01-09 ${hour}:30`, sourceId)

it.each([null, ''])('reads every page until the token is %j', async lastPageToken => {
  const samples = Array.from({length: 5001}, (_, index) => {
    const start = getWeek()[0] + index * MINUTE_MS
    return {type: 'spo2', value: 97, start, end: start, sourceId: WATCH}
  })
  const {store, state} = createHealthConnect({samples})
  state.lastPageToken = lastPageToken
  expect(await store.query('spo2', ...getWeek())).toHaveLength(5001)
})

it('treats a heart rate aggregate of 0 as a day without data', async () => {
  const {store} = createHealthConnect({samples: [createStoreSample('heartRate', 60, '01-09 08:00')]})
  expect(await store.queryStatistics('heartRate', ...getWeek(), 'day')).toMatchObject([{value: 60}])
})

it('finds the sources when an aggregate names no origin', async () => {
  const {store, library} = createHealthConnect({samples: [createStepsAt('08')]})
  jest.spyOn(library, 'aggregateRecord').mockResolvedValue({COUNT_TOTAL: 100, dataOrigins: []})
  expect(await store.queryStatistics('steps', ...getWeek(), 'day', 'all')).toMatchObject([{sourceId: WATCH}])
  expect(await store.listSources('steps')).toMatchObject([{id: WATCH}])
})

it('buckets the raw records when the aggregate is empty', async () => {
  const {store, library} = createHealthConnect({samples: [createStepsAt('08'), createStepsAt('10')]})
  jest.spyOn(library, 'aggregateGroupByPeriod').mockResolvedValue([])
  expect(await store.queryStatistics('steps', ...getWeek(), 'day')).toMatchObject([{value: 200}])
})

it('keeps a record for the whole day that ends in the future', async () => {
  const {store} = createHealthConnect({samples: [createStoreSample('steps', 4000, '01-10', '01-10 23:59')]})
  expect(await store.queryStatistics('steps', ...getWeek(), 'day')).toMatchObject([{value: expect.closeTo(4000)}])
})

it('places an hour of steps by its returned start', async () => {
  const {store, library} = createHealthConnect()
  const row = {startTime: '2027-01-09T07:00:00Z', endTime: '2027-01-09T08:00:00Z', result: {COUNT_TOTAL: 5}}
  jest.spyOn(library, 'aggregateGroupByDuration').mockResolvedValue([row])
  expect(await store.queryStatistics('steps', ...getWeek(), 'hour')).toMatchObject([{start: parseTime('01-09 08:00')}])
})

it('derives exercise minutes from the active time of sessions', async () => {
  const pauses = [{start: parseTime('01-09 08:20'), end: parseTime('01-09 08:30')}]
  const {store} = createHealthConnect({workouts: [createStoreWorkout({pauses})]})
  expect(await store.query('exerciseMin', ...getWeek())).toMatchObject([{value: 50}])
  expect(await store.queryStatistics('exerciseMin', ...getWeek(), 'day')).toMatchObject([{value: 50}])
})

it.each([
  ['SDK_VERSION_ERROR', 'Unsupported operation'],
  ['ARGUMENT_VALIDATION_ERROR', 'Unsupported record type class SkinTemperatureRecord']
])('reads skin temperature as empty on a provider that rejects it with %s', async (code, message) => {
  const {store, library} = createHealthConnect()
  jest.spyOn(library, 'readRecords').mockRejectedValue(createHealthConnectError(code, message))
  expect(await store.query('skinTempDelta', ...getWeek())).toEqual([])
})

describe('after the user left the app', () => {
  it('rejects a read that was in progress, whose result would lack other apps’ records', async () => {
    const {store, appState} = createHealthConnect()
    const read = store.query('hrv', ...getWeek())
    appState.currentState = 'background'
    await expect(read).rejects.toMatchObject({code: 'locked'})
  })

  it('does not report a refused aggregate as a denied permission', async () => {
    const {store, library, appState} = createHealthConnect()
    appState.currentState = 'background'
    jest.spyOn(library, 'aggregateGroupByPeriod').mockRejectedValue(createHealthConnectError('PERMISSION_ERROR'))
    await expect(store.queryStatistics('steps', ...getWeek(), 'day')).rejects.toMatchObject({code: 'locked'})
  })

  it('reads with the background permission', async () => {
    const {store, state, appState} = createHealthConnect({samples: [createStepsAt('08', 'android')]})
    state.hasBackgroundAccess = true
    appState.currentState = 'background'
    await store.getAccessStatus()
    expect(await store.query('steps', ...getWeek())).toHaveLength(1)
  })
})

it.each([
  [0, 'asleep'],
  [3, 'awake'],
  [7, 'awake']
])('reads sleep stage %i as %s', async (stage, expectedStage) => {
  const {store, library} = createHealthConnect()
  const times = {startTime: '2027-01-09T01:00:00Z', endTime: '2027-01-09T02:00:00Z'}
  jest.spyOn(library, 'readRecords').mockResolvedValue({records: [{...times, stages: [{...times, stage}]}]})
  expect(await store.listSleepIntervals(...getWeek())).toMatchObject([{stage: expectedStage}])
})

describe('sources', () => {
  it.each([
    ['com.sec.android.app.shealth', 'Samsung Health'],
    ['org.example.tracker', 'org.example.tracker']
  ])('names %s %s', (origin, expectedName) => {
    expect(toSource(origin)).toEqual({id: origin, name: expectedName})
  })

  it("treats the phone's origins as one source", async () => {
    const samples = [createStepsAt('08', 'android'), createStepsAt('10', 'com.android.healthconnect.phone.a1b2')]
    const {store} = createHealthConnect({samples})
    expect(await store.listSources('steps')).toEqual([{id: 'android', name: 'Android'}])
    expect(await store.queryStatistics('steps', ...getWeek(), 'day', ['android'])).toMatchObject([
      {sourceId: 'android', value: 200}
    ])
  })
})
