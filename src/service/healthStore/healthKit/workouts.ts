import type {QueryStatisticsResponse, WorkoutProxyTyped, WorkoutQueryOptions} from '@kingstinct/react-native-healthkit'

import {MINUTE_MS, SECOND_MS, type TimeInterval} from '@data/models/time'
import type {SeriesType, Workout, WorkoutTotals} from '@data/models/workout'

import {omitZero, selectWorkoutsStartingIn} from '../common/workouts'
import {readOptional} from '../HealthStoreError'
import {toDateFilter} from './dateFilter'
import type {HealthKitClient} from './HealthKitClient'
import {EFFORT, WORKOUT} from './identifiers'
import {toWorkout} from './toWorkout'
import {getSeriesQuantity} from './workoutQuantities'

/** Each proxy holds native memory that the garbage collector is slow to free, so they are disposed after `visit`. */
async function visitWorkouts<T>(
  client: HealthKitClient,
  options: WorkoutQueryOptions,
  visit: (proxies: readonly WorkoutProxyTyped[]) => Promise<T> | T
): Promise<T> {
  const proxies = await client.read(WORKOUT, library => library.queryWorkoutSamples(options))
  try {
    return await visit(proxies)
  } finally {
    proxies.forEach(proxy => proxy.dispose())
  }
}

/** Resolves to null when the store has no such workout. With `uuid`, a malformed id would match every workout. */
export function visitWorkout<T>(
  client: HealthKitClient,
  workoutId: string,
  visit: (workout: Workout, proxy: WorkoutProxyTyped) => Promise<T> | T
): Promise<T | null> {
  return visitWorkouts(client, {filter: {uuids: [workoutId]}, limit: 1}, ([proxy]) =>
    proxy ? visit(toWorkout(proxy.toJSON()), proxy) : null
  )
}

/** The ratings of the workouts that overlap `range`, by workout id. */
async function readEfforts(client: HealthKitClient, range: TimeInterval): Promise<Map<string, number>> {
  const {effortModule} = client.dependencies
  const ratings = await readOptional(
    client.read(EFFORT, () => effortModule.listEfforts(range.start, range.end)),
    []
  )
  return new Map(ratings.map(({workoutId, effort}) => [workoutId, Math.round(effort)]))
}

export async function listWorkouts(client: HealthKitClient, range: TimeInterval): Promise<Workout[]> {
  const workouts = await visitWorkouts(client, {filter: toDateFilter(range), limit: 0}, proxies =>
    proxies.map(proxy => toWorkout(proxy.toJSON()))
  )
  if (workouts.length === 0) return []
  const efforts = await readEfforts(client, range)
  return selectWorkoutsStartingIn(workouts, range, client.getTime()).map(workout => ({
    ...workout,
    effortSaved: efforts.get(workout.id)
  }))
}

export function hasWorkoutBefore(client: HealthKitClient, time: number): Promise<boolean> {
  return visitWorkouts(client, {filter: {date: {endDate: new Date(time)}}, limit: 1}, proxies => proxies.length > 0)
}

export async function getWorkoutTotals(client: HealthKitClient, workoutId: string): Promise<WorkoutTotals> {
  return (await visitWorkout(client, workoutId, ({distanceM, energyKcal}) => ({distanceM, energyKcal}))) ?? {}
}

export function getWorkout(client: HealthKitClient, workoutId: string): Promise<Workout | null> {
  return visitWorkout(client, workoutId, async (workout, proxy) => {
    // getAllStatistics() would answer in the user's preferred units.
    async function readStatistic(seriesType: SeriesType): Promise<QueryStatisticsResponse | undefined> {
      const quantity = getSeriesQuantity(workout.activityType, seriesType)
      if (!quantity) return undefined
      const {identifier, unit} = quantity
      const rows = client.read(identifier, async () => [await proxy.getStatistic(identifier, unit)])
      return (await readOptional(rows, []))[0]
    }

    const [heartRate, cadence, power, efforts] = await Promise.all([
      readStatistic('heartRate'),
      readStatistic('cadence'),
      readStatistic('power'),
      readEfforts(client, workout)
    ])
    const activeMinutes = (workout.durationS * SECOND_MS) / MINUTE_MS
    const stepsPerMinute = cadence?.sumQuantity && cadence.sumQuantity.quantity / activeMinutes
    return {
      ...workout,
      effortSaved: efforts.get(workout.id),
      avgHR: omitZero(heartRate?.averageQuantity?.quantity),
      maxHR: omitZero(heartRate?.maximumQuantity?.quantity),
      avgCadence: omitZero(stepsPerMinute ?? cadence?.averageQuantity?.quantity),
      avgPowerW: omitZero(power?.averageQuantity?.quantity)
    }
  })
}
