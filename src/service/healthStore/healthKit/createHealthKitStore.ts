import {createAdapter} from '../common/createAdapter'
import type {HealthStore} from '../HealthStore'
import {getAccessStatus, getHistoryStart, openAccessSettings, requestAccess} from './access'
import {HealthKitClient} from './HealthKitClient'
import type {HealthKitDependencies} from './HealthKitLibrary'
import {getProfile} from './profile'
import {listLatestSamples, readSamples} from './samples'
import {listSleepIntervals} from './sleep'
import {listSources} from './sources'
import {queryStatistics} from './statistics'
import {getRoute, getWorkoutSeries} from './workoutRecordings'
import {getWorkout, getWorkoutTotals, hasWorkoutBefore, listWorkouts} from './workouts'
import {deleteSample, saveEffort, saveSample} from './writes'

export function createHealthKitStore(dependencies: HealthKitDependencies): HealthStore {
  return createAdapter(new HealthKitClient(dependencies), {
    requestAccess,
    // HealthKit has no separate permission for background reads.
    requestBackgroundAccess: async client => client.isAvailable(),
    getAccessStatus,
    openAccessSettings,
    getProfile,
    getHistoryStart,
    listSources,
    query: readSamples,
    listLatestSamples,
    queryStatistics,
    listSleepIntervals,
    saveSample,
    deleteSample,
    listWorkouts,
    hasWorkoutBefore,
    getWorkout,
    getWorkoutTotals,
    getWorkoutSeries,
    getRoute,
    requestRoute: getRoute,
    saveEffort
  })
}
