import {createRangeReads} from '../common/createRangeReads'
import {createVersionCounter} from '../common/createVersionCounter'
import type {HealthStore} from '../HealthStore'
import {HealthStoreError} from '../HealthStoreError'
import {getAccessStatus, openAccessSettings, requestAccess, requestBackgroundAccess} from './access'
import {HealthConnectClient} from './HealthConnectClient'
import type {HealthConnectDependencies} from './HealthConnectLibrary'
import {getHistoryStart} from './historyLimit'
import {getRoute, requestRoute} from './routes'
import {getLatestSample, readSamples} from './samples'
import {listSleepIntervals} from './sleep'
import {listSources} from './sources'
import {queryStatistics} from './statistics'
import {getWorkout, getWorkoutTotals, hasWorkoutBefore, listWorkouts} from './workouts'
import {getWorkoutSeries} from './workoutSeries'
import {deleteSample, saveSample} from './writes'

export function createHealthConnectStore(dependencies: HealthConnectDependencies): HealthStore {
  const client = new HealthConnectClient(dependencies)
  const getNextVersion = createVersionCounter(dependencies.clock)

  return {
    ...createRangeReads(client, {readSamples, queryStatistics, listSleepIntervals, listWorkouts, getWorkoutSeries}),
    requestAccess: types => requestAccess(client, types),
    requestBackgroundAccess: () => requestBackgroundAccess(client),
    getAccessStatus: () => getAccessStatus(client),
    openAccessSettings: () => openAccessSettings(client),
    // Health Connect has neither a birth date nor goals.
    getProfile: async () => ({ringGoals: {}}),
    getHistoryStart: () => getHistoryStart(client),
    listSources: type => listSources(client, type),
    getLatestSample: (type, before, sourceIds) => getLatestSample(client, type, before, sourceIds),
    saveSample: sample => saveSample(client, sample, getNextVersion()),
    deleteSample: (type, id) => deleteSample(client, type, id),
    hasWorkoutBefore: time => hasWorkoutBefore(client, time),
    getWorkout: id => getWorkout(client, id),
    getWorkoutTotals: id => getWorkoutTotals(client, id),
    getRoute: id => getRoute(client, id),
    requestRoute: id => requestRoute(client, id),
    saveEffort: () => Promise.reject(new HealthStoreError('unavailable', 'Health Connect has no effort type'))
  }
}
