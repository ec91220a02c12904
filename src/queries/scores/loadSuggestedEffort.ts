import type {Workout} from '@data/models/workout'
import {getTrailingRange, toDayKey} from '@domain/time/days'
import {
  calculateSuggestedEffort,
  EFFORT_REFERENCE_DAY_COUNT,
  type SuggestedEffort
} from '@domain/trainingLoad/suggestedEffort'
import type {HealthContext} from '@queries/core/healthContext'

import {loadScoredWorkouts} from './loadScoredWorkouts'

export type WorkoutReference = Pick<Workout, 'id' | 'start'>

/** A dropped copy gets the suggestion of the workout that was kept. Null when the store no longer lists the workout. */
export async function loadSuggestedEffort(
  context: HealthContext,
  {id, start}: WorkoutReference
): Promise<SuggestedEffort | null> {
  const workouts = await loadScoredWorkouts(context, getTrailingRange(toDayKey(start), EFFORT_REFERENCE_DAY_COUNT))
  const ownWorkout = workouts.find(({workout}) => [workout, ...workout.duplicates].some(copy => copy.id === id))
  return ownWorkout
    ? calculateSuggestedEffort(
        ownWorkout.load,
        workouts.map(({load}) => load)
      )
    : null
}
