import {max} from 'd3-array'

import type {WorkoutHeartRate} from '@data/models/scores'
import {DAY_MS} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {toDayKey} from '@domain/time/days'
import type {HealthContext} from '@queries/core/healthContext'
import type {HealthReader} from '@queries/core/healthReader'
import {createReadCache, type ReadCache} from '@queries/core/readCache'
import {loadWorkoutSeries} from '@queries/workoutDetail/loadWorkoutSeries'

import type {HeartRateBucketLookup} from './loadHeartRateBuckets'
import {loadThroughCache} from './scoreCache'

/** A route is saved after its workout, and no cheap read reveals its arrival. */
const ROUTE_SYNC_WINDOW_MS = 2 * DAY_MS

const routeFlagReadsByReader = new WeakMap<HealthReader, ReadCache>()

/**
 * HealthKit stores heart rate statistics with a workout, and they outlast its samples, which get condensed or deleted.
 * Health Connect computes them from the samples, so reading them would only cost quota.
 */
export async function loadHasStoredStatistics({reader}: HealthContext): Promise<boolean> {
  return (await reader.getAccessStatus()).platform === 'healthKit'
}

async function computeWorkoutHeartRate(context: HealthContext, workoutId: string): Promise<WorkoutHeartRate> {
  const points = await loadWorkoutSeries(context, workoutId, 'heartRate')
  const workout = (await loadHasStoredStatistics(context)) ? await context.reader.getWorkout(workoutId) : null
  const peakBpm = workout?.maxHR || max(points, point => point.value) || null
  return {isRecorded: peakBpm !== null || Boolean(workout?.avgHR), peakBpm}
}

export function loadWorkoutHeartRates(
  context: HealthContext,
  workouts: readonly Workout[],
  getBuckets: HeartRateBucketLookup
): Promise<WorkoutHeartRate[]> {
  return loadThroughCache(
    context,
    'workoutHeartRates',
    workouts.map(workout => ({
      key: workout.id,
      day: toDayKey(workout.start),
      inputs: [workout.start, workout.end, getBuckets(workout)],
      compute: () => computeWorkoutHeartRate(context, workout.id)
    }))
  )
}

/** The reader does not keep routes, so the loaders of one refresh share the answer here. */
function readRouteFlag(reader: HealthReader, workoutId: string): Promise<boolean> {
  const readOnce = routeFlagReadsByReader.get(reader) ?? createReadCache()
  routeFlagReadsByReader.set(reader, readOnce)
  return readOnce([workoutId], async () => (await reader.getRoute(workoutId)).status !== 'none')
}

/** Whether each workout has a route. One that awaits the user's consent counts. */
export function loadRouteFlags(context: HealthContext, workouts: readonly Workout[]): Promise<boolean[]> {
  return loadThroughCache(
    context,
    'workoutRouteFlags',
    workouts.map(workout => ({
      key: workout.id,
      day: toDayKey(workout.start),
      inputs: [workout.start, workout.end],
      compute: () => readRouteFlag(context.reader, workout.id),
      shouldStore: hasRoute => hasRoute || context.now - workout.end > ROUTE_SYNC_WINDOW_MS
    }))
  )
}
