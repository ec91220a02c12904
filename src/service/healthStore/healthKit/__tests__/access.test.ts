import {READ_TYPES} from '@data/models/access'
import {createHealthKitError} from '@test/healthLibraries/healthKit/createHealthKitDouble'
import {parseTime} from '@test/healthRecords'

import {createHealthKit, createStoreSample, createStoreWorkout, getWeek} from '../../__tests__/fixtures'

const EFFORT = 'HKQuantityTypeIdentifierWorkoutEffortScore'
const DAYLIGHT = 'HKQuantityTypeIdentifierTimeInDaylight'

describe('before a permission request', () => {
  function createUnrequested() {
    const double = createHealthKit({samples: [createStoreSample('steps', 100, '01-09')]})
    double.state.isRequested = () => false
    return double
  }

  it('sends HealthKit no query', async () => {
    const {store, usage} = createUnrequested()
    await Promise.allSettled([
      store.getAccessStatus(),
      store.getProfile(),
      store.listSources('steps'),
      store.query('steps', ...getWeek()),
      store.listLatestSamples('weight', getWeek()[1]),
      store.queryStatistics('steps', ...getWeek(), 'day'),
      store.listSleepIntervals(...getWeek()),
      store.listWorkouts(...getWeek()),
      store.getWorkout('run'),
      store.getRoute('run')
    ])
    expect(usage.calls.filter(name => /^(query|list|getDateOfBirth)/.test(name))).toEqual([])
  })

  it('rejects a read as not granted, and reads after the request', async () => {
    const {store} = createUnrequested()
    await expect(store.query('steps', ...getWeek())).rejects.toMatchObject({code: 'notGranted'})
    await store.requestAccess(READ_TYPES)
    expect(await store.query('steps', ...getWeek())).toHaveLength(1)
  })

  it('opens the permission sheet in place of the Health app', async () => {
    const {store, usage, linking} = createUnrequested()
    await store.openAccessSettings()
    expect(usage.calls).toContain('requestAuthorization')
    expect(linking.openURL).not.toHaveBeenCalled()
  })
})

it('asks to share only weight, body fat, height and effort, and never wrist temperature', async () => {
  const {store, library} = createHealthKit()
  const request = jest.spyOn(library, 'requestAuthorization')
  await store.requestAccess(READ_TYPES)
  expect(request.mock.calls[0][0].toShare).toEqual([
    'HKQuantityTypeIdentifierBodyMass',
    'HKQuantityTypeIdentifierBodyFatPercentage',
    'HKQuantityTypeIdentifierHeight',
    EFFORT
  ])
})

it('does not gate reads on the write status', async () => {
  const {store, state} = createHealthKit({samples: [createStoreSample('hrv', 60, '01-09')]})
  state.isWriteDenied = true
  expect((await store.getAccessStatus()).deniedReadTypes).toEqual([])
})

it('treats the types that an older iOS lacks as unsupported and empty', async () => {
  const {store, state} = createHealthKit({workouts: [createStoreWorkout()]})
  state.missingIdentifiers = [EFFORT, DAYLIGHT]
  expect(await store.getAccessStatus()).toMatchObject({unsupportedTypes: ['daylightMin'], canSaveEffort: false})
  expect(await store.queryStatistics('daylightMin', ...getWeek(), 'day')).toEqual([])
  expect(await store.listWorkouts(...getWeek())).toHaveLength(1)
})

describe('after an iOS update added the effort type', () => {
  function createUpdated() {
    const double = createHealthKit({workouts: [createStoreWorkout()]})
    double.state.isRequested = identifier => identifier !== EFFORT
    return double.store
  }

  it('still lists workouts', async () => {
    expect(await createUpdated().listWorkouts(...getWeek())).toHaveLength(1)
  })

  it('asks for the type when the first rating is saved', async () => {
    const store = createUpdated()
    await store.saveEffort('run', 6)
    expect(await store.getWorkout('run')).toMatchObject({effortSaved: 6})
  })
})

it('falls back to the app settings when the Health app does not open', async () => {
  const {store, linking} = createHealthKit()
  linking.openURL.mockRejectedValue(new Error('No handler'))
  await store.openAccessSettings()
  expect(linking.openSettings).toHaveBeenCalled()
})

it('reports the start of a limited history', async () => {
  const {store, library} = createHealthKit()
  const dates = {HKQuantityTypeIdentifierStepCount: new Date(parseTime('01-02'))}
  jest.spyOn(library, 'getEarliestAuthorizedSampleDates').mockResolvedValue(dates)
  expect(await store.getHistoryStart()).toBe(parseTime('01-02'))
})

describe('errors', () => {
  afterEach(() => jest.useRealTimers())

  it('reports a locked phone', async () => {
    const {store, state} = createHealthKit()
    state.isLocked = true
    await expect(store.query('hrv', ...getWeek())).rejects.toMatchObject({code: 'locked'})
  })

  it('retries while the store reopens on an unlocked phone', async () => {
    jest.useFakeTimers()
    const {store, library} = createHealthKit({samples: [createStoreSample('hrv', 60, '01-09')]})
    jest.spyOn(library, 'queryQuantitySamples').mockRejectedValueOnce(createHealthKitError(6))
    const samples = store.query('hrv', ...getWeek())
    await jest.runAllTimersAsync()
    expect(await samples).toHaveLength(1)
  })

  it('keeps the native description, which can hold a value, out of the message', async () => {
    const {store, library} = createHealthKit()
    jest.spyOn(library, 'saveQuantitySample').mockRejectedValue(new Error('Invalid sample 72.5 kg'))
    await expect(store.saveSample({clientId: 'a', type: 'weight', value: 72.5, time: 0})).rejects.toMatchObject({
      code: 'failed',
      message: expect.not.stringContaining('72.5')
    })
  })
})
