import type {FilterForSamples, WorkoutRouteLocation} from '@kingstinct/react-native-healthkit'

import {MINUTE_MS} from '@data/models/time'
import type {RoutePoint, RouteResult, SeriesPoint, SeriesType, Workout} from '@data/models/workout'

import {pickSourceSeries, selectSeriesPoints, type SourceSeriesPoint, toRouteResult} from '../common/workouts'
import {readOptional} from '../HealthStoreError'
import {toDateFilter} from './dateFilter'
import type {HealthKitClient} from './HealthKitClient'
import {QUANTITIES, WORKOUT_ROUTE} from './identifiers'
import {toSampleOrigin} from './sources'
import {getSeriesQuantity} from './workoutQuantities'
import {visitWorkout} from './workouts'

function toStepsPerMinute(point: SourceSeriesPoint): SourceSeriesPoint {
  return {...point, value: (point.value * MINUTE_MS) / (point.end - point.start)}
}

async function readSeries(
  client: HealthKitClient,
  workout: Workout,
  seriesType: SeriesType,
  filter: FilterForSamples
): Promise<SeriesPoint[]> {
  const quantity = getSeriesQuantity(workout.activityType, seriesType)
  if (!quantity) return []
  const {identifier, unit} = quantity
  const samples = await readOptional(
    client.read(identifier, library => library.queryQuantitySamples(identifier, {filter, unit, limit: 0})),
    []
  )
  const points = samples.map(sample => ({...toSampleOrigin(sample), value: sample.quantity}))
  const seriesPoints = quantity === QUANTITIES.steps ? points.map(toStepsPerMinute) : points
  return pickSourceSeries(selectSeriesPoints(seriesPoints, seriesType, workout), workout.sourceId)
}

/**
 * Heart rate is read by time range, which also finds it for workouts that an app saved without related samples, and
 * needs no proxy when `listedWorkout` is known. The other series must be related, or a phone's pedometer would match.
 */
export async function getWorkoutSeries(
  client: HealthKitClient,
  workoutId: string,
  seriesType: SeriesType,
  listedWorkout?: Workout
): Promise<SeriesPoint[]> {
  const readHeartRate = (workout: Workout): Promise<SeriesPoint[]> =>
    readSeries(client, workout, 'heartRate', toDateFilter({start: workout.start, end: workout.end + 1}))

  if (seriesType === 'heartRate' && listedWorkout) return readHeartRate(listedWorkout)
  const points = await visitWorkout(client, workoutId, (workout, proxy) =>
    seriesType === 'heartRate' ? readHeartRate(workout) : readSeries(client, workout, seriesType, {workout: proxy})
  )
  return points ?? []
}

/** Core Location marks an invalid coordinate or altitude with a negative accuracy. */
function toRoutePoints(locations: readonly WorkoutRouteLocation[]): RoutePoint[] {
  return locations
    .filter(location => location.horizontalAccuracy >= 0)
    .map(location => ({
      lat: location.latitude,
      lon: location.longitude,
      altM: location.verticalAccuracy >= 0 ? location.altitude : undefined,
      t: location.date.getTime()
    }))
}

export async function getRoute(client: HealthKitClient, workoutId: string): Promise<RouteResult> {
  const routes = await visitWorkout(client, workoutId, (_, proxy) =>
    client.read(WORKOUT_ROUTE, () => proxy.getWorkoutRoutes())
  )
  return toRouteResult((routes ?? []).flatMap(route => toRoutePoints(route.locations)))
}
