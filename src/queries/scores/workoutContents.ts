import {max} from 'd3-array'

import {DAY_MS} from '@data/models/time'
import type {SeriesPoint, Workout} from '@data/models/workout'
import {toDayKey} from '@domain/time/days'
import type {HealthContext} from '@queries/core/healthContext'
import type {HealthReader} from '@queries/core/healthReader'
import {loadIfGranted} from '@queries/core/loadIfGranted'
import {createReadCache, type ReadCache} from '@queries/core/readCache'

import type {HeartRateBucketLookup} from './heartRateBuckets'
import {loadThroughCache} from './scoreCache'

/** A route is saved after its workout, and no cheap read reveals its arrival. */
const ROUTE_SYNC_WINDOW_MS = 2 * DAY_MS

const routeFlagReadsByReader = new WeakMap<HealthReader, ReadCache>()

/** Without access to heart rate, a workout has none. */
export async function loadWorkoutHeartRate({reader}: HealthContext, workoutId: string): Promise<SeriesPoint[]> {
  return (await loadIfGranted(reader.getWorkoutSeries(workoutId, 'heartRate'))) ?? []
}

/** Each workout's highest heart rate sample, or null without one. */
export function loadPeakHeartRates(
  context: HealthContext,
  workouts: readonly Workout[],
  getBuckets: HeartRateBucketLookup
): Promise<(number | null)[]> {
  return loadThroughCache(
    context,
    'workoutPeakHeartRates',
    workouts.map(workout => ({
      key: workout.id,
      day: toDayKey(workout.start),
      inputs: [workout.start, workout.end, getBuckets(workout)],
      compute: async () => max(await loadWorkoutHeartRate(context, workout.id), point => point.value) ?? null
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
