import type {WorkoutLoad} from '@data/models/scores'
import type {DayRange} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {toDayKey} from '@domain/time/days'
import type {ScoredWorkout} from '@domain/trainingLoad/trainingLoad'
import {calculateWorkoutLoad, hasHeartRateCoverage} from '@domain/trainingLoad/workoutLoad'
import {calculateZoneDurations} from '@domain/trainingLoad/zones'
import type {HealthContext} from '@queries/core/healthContext'
import {loadWorkoutSeries} from '@queries/workoutDetail/loadWorkoutSeries'
import {loadWorkouts} from '@queries/workoutList/loadWorkouts'

import {loadHeartRateBuckets} from './loadHeartRateBuckets'
import {loadMaxHeartRate} from './loadMaxHeartRate'
import {loadThroughCache} from './scoreCache'

async function computeWorkoutLoad(
  context: HealthContext,
  workout: Workout,
  maxHR: number | null
): Promise<WorkoutLoad> {
  if (maxHR === null) return calculateWorkoutLoad(workout, null, null)

  const zoneDurations = calculateZoneDurations(
    workout,
    await loadWorkoutSeries(context, workout.id, 'heartRate'),
    maxHR
  )
  if (workout.avgHR !== undefined || hasHeartRateCoverage(workout.durationS, zoneDurations)) {
    return calculateWorkoutLoad(workout, zoneDurations, maxHR)
  }
  // A listed workout may omit the average that the store has.
  const avgHR = (await context.reader.getWorkout(workout.id))?.avgHR
  return calculateWorkoutLoad({...workout, avgHR}, zoneDurations, maxHR)
}

/** The merged workouts that start in `range` with their loads, oldest first. */
export async function loadScoredWorkouts(context: HealthContext, range: DayRange): Promise<ScoredWorkout[]> {
  const workouts = await loadWorkouts(context, range)
  if (workouts.length === 0) return []

  const [maxHeartRate, getBuckets] = await Promise.all([
    loadMaxHeartRate(context),
    loadHeartRateBuckets(context, workouts)
  ])
  const maxHR = maxHeartRate?.bpm ?? null
  const loads = await loadThroughCache(
    context,
    'workoutLoads',
    workouts.map(workout => {
      const {id, start, end, durationS, pauses, avgHR, effortSaved} = workout
      return {
        key: id,
        day: toDayKey(start),
        inputs: [start, end, durationS, pauses, avgHR, effortSaved, maxHR, getBuckets(workout)],
        compute: () => computeWorkoutLoad(context, workout, maxHR)
      }
    })
  )
  return workouts.map((workout, index) => ({workout, ...loads[index]}))
}
