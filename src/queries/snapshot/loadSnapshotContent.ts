import type {MetricType} from '@data/models/metric'
import type {StressThresholds} from '@data/models/stress'
import type {Workout} from '@data/models/workout'
import {resolveStarMetric} from '@domain/metrics/metricTypes'
import type {MetricChange} from '@domain/metrics/summary'
import type {Readiness} from '@domain/readiness/readiness'
import {getTrailingRange} from '@domain/time/days'
import {encodeOutline} from '@domain/workouts/outline'
import {cleanRoute} from '@domain/workouts/track'

import type {HealthContext} from '../core/healthContext'
import {loadIfGranted} from '../core/loadIfGranted'
import {type ActivityRing, loadActivityRings} from '../metrics/loadActivityRings'
import {type DayReading, loadMetricOverview} from '../metrics/loadMetricOverview'
import {loadRecentChanges} from '../metrics/loadRecentChanges'
import {loadReadiness} from '../scores/loadReadiness'
import {loadStressThresholds} from '../stress/loadStressInputs'
import {loadWorkouts} from '../workoutList/loadWorkouts'
import {loadWorkoutTotals} from '../workoutList/loadWorkoutTotals'

const VITAL_TYPES: MetricType[] = ['spo2', 'hrv', 'restingHR', 'heartRate', 'respRate']
const WORKOUT_DAY_COUNT = 30
const RECENT_WORKOUT_COUNT = 3

export interface MetricContent {
  type: MetricType
  reading: DayReading | null
}

/** The health values of a snapshot, before formatting. Null means a type that the user denied. */
export interface SnapshotContent {
  loadedAt: number
  star: MetricContent
  steps: MetricContent
  vitals: MetricContent[]
  rings: ActivityRing[] | null
  changes: MetricChange[]
  readiness: Readiness | null
  /** Newest first. */
  workouts: Workout[] | null
  /** Of the newest workout. */
  routeOutline: string[]
  stressThresholds: StressThresholds | null
}

async function loadMetric(context: HealthContext, type: MetricType): Promise<MetricContent> {
  const overview = await loadIfGranted(loadMetricOverview(context, type, context.today))
  return {type, reading: overview?.reading ?? null}
}

async function loadRecentWorkouts(context: HealthContext): Promise<Workout[]> {
  const workouts = await loadWorkouts(context, getTrailingRange(context.today, WORKOUT_DAY_COUNT))
  const recentWorkouts = workouts.slice(-RECENT_WORKOUT_COUNT).reverse()
  return Promise.all(
    recentWorkouts.map(async workout => (await loadIfGranted(loadWorkoutTotals(context, workout))) ?? workout)
  )
}

async function loadRouteOutline(context: HealthContext, workout: Workout): Promise<string[]> {
  if (workout.hasRoute === false) return []
  const route = await loadIfGranted(context.reader.getRoute(workout.id))
  const track = route?.status === 'available' && cleanRoute(workout, route.points)
  return track ? encodeOutline(track) : []
}

/**
 * Uses the dashboard's reads. Only the route, which the Pro widget alone shows, and Health Connect's workout totals
 * cost further store calls. Rejects when a read fails for any reason but denied access.
 */
export async function loadSnapshotContent(
  context: HealthContext,
  starMetric: MetricType,
  isPro: boolean
): Promise<SnapshotContent> {
  const {unsupportedTypes} = await context.reader.getAccessStatus()
  const [star, steps, vitals, rings, changes, readiness, workouts, stressThresholds] = await Promise.all([
    loadMetric(context, resolveStarMetric(starMetric, unsupportedTypes)),
    loadMetric(context, 'steps'),
    Promise.all(VITAL_TYPES.map(type => loadMetric(context, type))),
    loadIfGranted(loadActivityRings(context, context.today)),
    loadRecentChanges(context, context.today),
    loadIfGranted(loadReadiness(context, context.today)),
    loadIfGranted(loadRecentWorkouts(context)),
    loadIfGranted(loadStressThresholds(context, context.today))
  ])
  const lastWorkout = workouts?.at(0)
  const routeOutline = isPro && lastWorkout ? await loadRouteOutline(context, lastWorkout) : []
  return {
    loadedAt: context.now,
    star,
    steps,
    vitals,
    rings,
    changes,
    readiness,
    workouts,
    routeOutline,
    stressThresholds
  }
}
