import {createAdapter} from '../common/createAdapter'
import type {HealthStore} from '../HealthStore'
import {HealthStoreError} from '../HealthStoreError'
import {getAccessStatus, openAccessSettings, requestAccess, requestBackgroundAccess} from './access'
import {HealthConnectClient} from './HealthConnectClient'
import type {HealthConnectDependencies} from './HealthConnectLibrary'
import {getHistoryStart} from './historyLimit'
import {getRoute, requestRoute} from './routes'
import {listLatestSamples, readSamples} from './samples'
import {listSleepIntervals} from './sleep'
import {listSources} from './sources'
import {queryStatistics} from './statistics'
import {getWorkout, getWorkoutTotals, hasWorkoutBefore, listWorkouts} from './workouts'
import {getWorkoutSeries} from './workoutSeries'
import {deleteSample, saveSample} from './writes'

export function createHealthConnectStore(dependencies: HealthConnectDependencies): HealthStore {
  return createAdapter(new HealthConnectClient(dependencies), {
    requestAccess,
    requestBackgroundAccess,
    getAccessStatus,
    openAccessSettings,
    // Health Connect has neither a birth date nor goals.
    getProfile: async () => ({ringGoals: {}}),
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
    requestRoute,
    saveEffort: () => Promise.reject(new HealthStoreError('unavailable', 'Health Connect has no effort type'))
  })
}
