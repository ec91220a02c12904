import type {Workout} from '@data/models/workout'

import type {HealthContext} from '../core/healthContext'

/** Adds distance and energy to a listed workout that lacks them, at the cost of store calls on Health Connect. */
export async function loadWorkoutTotals<Listed extends Workout>(
  {reader}: HealthContext,
  workout: Listed
): Promise<Listed> {
  if (workout.hasTotals) return workout
  return {...workout, ...(await reader.getWorkoutTotals(workout.id)), hasTotals: true}
}
