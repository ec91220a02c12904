import {READ_TYPES} from '@data/models/access'
import {DAY_MS, MINUTE_MS} from '@data/models/time'
import {createHealthConnectError} from '@test/healthLibraries/healthConnect/createHealthConnectDouble'
import {parseTime} from '@test/healthRecords'

import appConfig from '../../../../../app.config'
import {clock, createHealthConnect, createStoreSample, getWeek} from '../../__tests__/fixtures'
import {createHealthConnectStore} from '../createHealthConnectStore'

/** The permission names that are not the record type in upper snake case. */
const PERMISSION_NAMES = {
  ExerciseSession: 'EXERCISE',
  SleepSession: 'SLEEP',
  HeartRateVariabilityRmssd: 'HEART_RATE_VARIABILITY',
  ReadHealthDataHistory: 'HEALTH_DATA_HISTORY',
  BackgroundAccessPermission: 'HEALTH_DATA_IN_BACKGROUND'
}

function toManifestPermission({accessType, recordType}) {
  const name = PERMISSION_NAMES[recordType] ?? recordType.replace(/(?!^)[A-Z]/g, '_$&')
  return `android.permission.health.${`${accessType}_${name}`.toUpperCase()}`
}

it('declares exactly the permissions that it requests, and the one for routes', async () => {
  const {store, library} = createHealthConnect()
  const request = jest.spyOn(library, 'requestPermission')
  await store.requestAccess(READ_TYPES)
  await store.requestBackgroundAccess()
  const requested = request.mock.calls.flatMap(([permissions]) => permissions.map(toManifestPermission))
  const declared = appConfig.android.permissions.filter(name => name.includes('.health.'))
  expect(declared.sort()).toEqual([...requested, 'android.permission.health.READ_EXERCISE_ROUTES'].sort())
})

it('shows one dialog at a time', async () => {
  const {store, library} = createHealthConnect()
  let openCount = 0
  const openCounts = []
  jest.spyOn(library, 'requestPermission').mockImplementation(async () => {
    openCounts.push(++openCount)
    await new Promise(resolve => setTimeout(resolve))
    openCount -= 1
    return []
  })
  await Promise.all([store.requestAccess(READ_TYPES), store.requestBackgroundAccess()])
  expect(openCounts).toEqual([1, 1])
})

it('sees a revoked permission in the next status', async () => {
  const {store, state} = createHealthConnect()
  await store.getAccessStatus()
  state.deniedReadTypes = ['ExerciseSession']
  expect((await store.getAccessStatus()).deniedReadTypes).toEqual(['exerciseMin', 'workouts'])
})

describe('when Health Connect needs an install', () => {
  it('opens its store page, and not its settings', async () => {
    const {store, state, linking, usage} = createHealthConnect()
    state.sdkStatus = 2
    await store.openAccessSettings()
    expect(linking.openURL).toHaveBeenCalledWith(expect.stringContaining('com.google.android.apps.healthdata'))
    expect(usage.calls).not.toContain('openHealthConnectSettings')
  })

  it('reads once it is installed', async () => {
    const {store, state} = createHealthConnect()
    state.sdkStatus = 2
    expect(await store.getAccessStatus()).toMatchObject({availability: 'installRequired'})
    await expect(store.query('hrv', ...getWeek())).rejects.toMatchObject({code: 'unavailable'})
    state.sdkStatus = 3
    expect(await store.query('hrv', ...getWeek())).toEqual([])
  })
})

it('backs off after a rate limit, and then reads again', async () => {
  const {dependencies, library} = createHealthConnect()
  let now = clock.now()
  const store = createHealthConnectStore({...dependencies, clock: {now: () => now}})
  const quotaError = createHealthConnectError('UNDERLYING_ERROR', 'API call quota exceeded')
  const read = jest.spyOn(library, 'readRecords').mockRejectedValueOnce(quotaError)

  await expect(store.query('hrv', ...getWeek())).rejects.toMatchObject({code: 'rateLimited'})
  await expect(store.query('hrv', ...getWeek())).rejects.toMatchObject({code: 'rateLimited'})
  expect(read).toHaveBeenCalledTimes(1)
  now += MINUTE_MS
  expect(await store.query('hrv', ...getWeek())).toEqual([])
})

describe('history', () => {
  const getYear = () => [parseTime('2026-01-11'), parseTime('01-11')]

  function createLimited() {
    const samples = [createStoreSample('steps', 10, '2026-06-01 08:00'), createStoreSample('steps', 20, '01-09 08:00')]
    const double = createHealthConnect({samples})
    double.state.historyStart = clock.now() - 30 * DAY_MS
    return double
  }

  it('is unlimited when an old record is readable, although the library does not report the permission', async () => {
    const {store} = createHealthConnect({samples: [createStoreSample('steps', 10, '2026-06-01 08:00')]})
    expect(await store.getHistoryStart()).toBeNull()
  })

  it('starts 30 days before the first grant, also in a later launch', async () => {
    const {store, dependencies} = createLimited()
    await store.requestAccess(READ_TYPES)
    const laterStore = createHealthConnectStore({...dependencies, clock: {now: () => clock.now() + 90 * DAY_MS}})
    await laterStore.getAccessStatus()
    expect(await laterStore.getHistoryStart()).toBe(parseTime('2026-12-12'))
  })

  it('yields the readable part of a range that the provider refuses', async () => {
    expect(await createLimited().store.queryStatistics('steps', ...getYear(), 'day')).toMatchObject([{value: 20}])
  })

  it('is empty before its start', async () => {
    expect(await createLimited().store.query('steps', getYear()[0], parseTime('2026-07-01'))).toEqual([])
  })

  it('does not hide a denied type', async () => {
    const {store, state} = createLimited()
    state.deniedReadTypes = ['Steps']
    await expect(store.query('steps', getYear()[0], parseTime('2026-07-01'))).rejects.toMatchObject({
      code: 'notGranted'
    })
  })
})
