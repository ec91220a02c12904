import {createRangeReads} from '../common/createRangeReads'
import {createVersionCounter} from '../common/createVersionCounter'
import type {HealthStore} from '../HealthStore'
import {getAccessStatus, getHistoryStart, openAccessSettings, requestAccess} from './access'
import {HealthKitClient} from './HealthKitClient'
import type {HealthKitDependencies} from './HealthKitLibrary'
import {getProfile} from './profile'
import {getLatestSample, readSamples} from './samples'
import {listSleepIntervals} from './sleep'
import {listSources} from './sources'
import {queryStatistics} from './statistics'
import {getRoute, getWorkoutSeries} from './workoutRecordings'
import {getWorkout, hasWorkoutBefore, listWorkouts, visitWorkout} from './workouts'
import {deleteSample, saveEffort, saveSample} from './writes'

export function createHealthKitStore(dependencies: HealthKitDependencies): HealthStore {
  const client = new HealthKitClient(dependencies)
  const getNextVersion = createVersionCounter(dependencies.clock)

  return {
    ...createRangeReads(client, {readSamples, queryStatistics, listSleepIntervals, listWorkouts, getWorkoutSeries}),
    requestAccess: types => requestAccess(client, types),
    // HealthKit has no separate permission for background reads.
    requestBackgroundAccess: async () => client.isAvailable(),
    getAccessStatus: () => getAccessStatus(client),
    openAccessSettings: () => openAccessSettings(client),
    getProfile: () => getProfile(client),
    getHistoryStart: () => getHistoryStart(client),
    listSources: type => listSources(client, type),
    getLatestSample: (type, before, sourceIds) => getLatestSample(client, type, before, sourceIds),
    saveSample: sample => saveSample(client, sample, getNextVersion()),
    deleteSample: (type, id) => deleteSample(client, type, id),
    hasWorkoutBefore: time => hasWorkoutBefore(client, time),
    getWorkout: id => getWorkout(client, id),
    getWorkoutTotals: async id =>
      (await visitWorkout(client, id, ({distanceM, energyKcal}) => ({distanceM, energyKcal}))) ?? {},
    getRoute: id => getRoute(client, id),
    requestRoute: id => getRoute(client, id),
    saveEffort: (id, effort) => saveEffort(client, id, effort)
  }
}
