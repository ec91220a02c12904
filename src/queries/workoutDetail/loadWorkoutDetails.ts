import {MINUTE_MS} from '@data/models/time'
import type {RoutePoint, RouteResult, Workout} from '@data/models/workout'
import {toDayKey} from '@domain/time/days'
import {analyzeWorkout, type WorkoutAnalysis} from '@domain/workouts/analyzeWorkout'
import type {HealthContext} from '@queries/core/healthContext'
import {loadIfGranted} from '@queries/core/loadIfGranted'
import {loadMeasurements} from '@queries/metrics/loadMeasurements'

import {loadWorkoutSeries} from './loadWorkoutSeries'

/** Watches write a workout's cardio fitness estimate shortly after it ends. */
const CARDIO_FITNESS_DELAY_MS = 15 * MINUTE_MS

export interface WorkoutDetails {
  workout: Workout
  analysis: WorkoutAnalysis
  /** True when the store has a route but releases it only after the user's consent. */
  needsRouteConsent: boolean
  vo2max?: number
}

async function loadCardioFitness(context: HealthContext, workout: Workout): Promise<number | undefined> {
  const latestTime = workout.end + CARDIO_FITNESS_DELAY_MS
  const range = {firstDay: toDayKey(workout.start), lastDay: toDayKey(latestTime)}
  const samples = (await loadIfGranted(loadMeasurements(context, 'vo2max', range))) ?? []
  return samples.find(({end}) => end > workout.start && end <= latestTime)?.value
}

/** Null when the store no longer has the workout. `consentedRoute` replaces the read of the route. */
export async function loadWorkoutDetails(
  context: HealthContext,
  workoutId: string,
  consentedRoute?: RoutePoint[]
): Promise<WorkoutDetails | null> {
  const {reader} = context
  const workout = await reader.getWorkout(workoutId)
  if (!workout) return null

  const loadRoute = async (): Promise<RouteResult | null> =>
    consentedRoute ? {status: 'available', points: consentedRoute} : loadIfGranted(reader.getRoute(workoutId))

  const [route, heartRate, distance, speed, cadence, power, vo2max] = await Promise.all([
    loadRoute(),
    loadWorkoutSeries(context, workoutId, 'heartRate'),
    loadWorkoutSeries(context, workoutId, 'distance'),
    loadWorkoutSeries(context, workoutId, 'speed'),
    loadWorkoutSeries(context, workoutId, 'cadence'),
    loadWorkoutSeries(context, workoutId, 'power'),
    loadCardioFitness(context, workout)
  ])
  const points = route?.status === 'available' ? route.points : []
  return {
    workout,
    analysis: analyzeWorkout({workout, route: points, series: {heartRate, distance, speed, cadence, power}}),
    needsRouteConsent: route?.status === 'consentRequired',
    vo2max
  }
}
