import type {AccessStatus, ReadType} from '@data/models/access'
import type {HealthStore} from '@service/healthStore/HealthStore'
import {HealthStoreError} from '@service/healthStore/HealthStoreError'

import {createReadCache} from './readCache'

/** The store's read calls. Equal calls share one result, which callers must not mutate. */
export type HealthReader = Omit<
  HealthStore,
  | 'requestAccess'
  | 'requestBackgroundAccess'
  | 'requestRoute'
  | 'openAccessSettings'
  | 'saveSample'
  | 'deleteSample'
  | 'saveEffort'
>

/** A reader never re-reads what it holds: a refresh replaces it with a new one. */
export function createHealthReader(store: HealthStore): HealthReader {
  const readOnce = createReadCache()

  function getAccessStatus(): Promise<AccessStatus> {
    return readOnce(['getAccessStatus'], () => store.getAccessStatus())
  }

  // HealthKit answers a denied read with an empty list, so the access status decides.
  async function assertAccess(type: ReadType): Promise<void> {
    const {availability, deniedReadTypes} = await getAccessStatus()
    if (availability !== 'available') throw new HealthStoreError('unavailable', `Availability is ${availability}.`)
    if (deniedReadTypes.includes(type)) throw new HealthStoreError('notGranted', `Read access to ${type} is denied.`)
  }

  async function readType<Result>(type: ReadType, key: unknown[], read: () => Promise<Result>): Promise<Result> {
    await assertAccess(type)
    return readOnce(key, read)
  }

  return {
    getAccessStatus,
    getProfile: () => readOnce(['getProfile'], () => store.getProfile()),
    getHistoryStart: () => readOnce(['getHistoryStart'], () => store.getHistoryStart()),
    listSources: type => readType(type, ['listSources', type], () => store.listSources(type)),
    query: (...args) => readType(args[0], ['query', args], () => store.query(...args)),
    listLatestSamples: (...args) =>
      readType(args[0], ['listLatestSamples', args], () => store.listLatestSamples(...args)),
    queryStatistics: (...args) => readType(args[0], ['queryStatistics', args], () => store.queryStatistics(...args)),
    listSleepIntervals: (...args) =>
      readType('sleep', ['listSleepIntervals', args], () => store.listSleepIntervals(...args)),
    listWorkouts: (...args) => readType('workouts', ['listWorkouts', args], () => store.listWorkouts(...args)),
    hasWorkoutBefore: time => readType('workouts', ['hasWorkoutBefore', time], () => store.hasWorkoutBefore(time)),
    getWorkout: id => readType('workouts', ['getWorkout', id], () => store.getWorkout(id)),
    getWorkoutTotals: id => readType('workouts', ['getWorkoutTotals', id], () => store.getWorkoutTotals(id)),
    getWorkoutSeries: (...args) =>
      readType('workouts', ['getWorkoutSeries', args], () => store.getWorkoutSeries(...args)),
    // A route is large and has one consumer, so it stays out of the cache.
    getRoute: id => assertAccess('workouts').then(() => store.getRoute(id))
  }
}
