import type {ActivityType} from '@data/models/activityTable'
import type {Workout} from '@data/models/workout'

export interface Totals {
  count: number
  durationS: number
  /** Null while the distance and energy of any of the workouts are not loaded, because the sum would be partial. */
  distanceM: number | null
  energyKcal: number | null
}

export interface ActivityTotals extends Totals {
  activityType: ActivityType
}

export function sumWorkouts(workouts: readonly Workout[]): Totals {
  let [durationS, distanceM, energyKcal] = [0, 0, 0]
  for (const workout of workouts) {
    durationS += workout.durationS
    distanceM += workout.distanceM ?? 0
    energyKcal += workout.energyKcal ?? 0
  }
  const isComplete = workouts.every(({hasTotals}) => hasTotals)
  return {
    count: workouts.length,
    durationS,
    distanceM: isComplete ? distanceM : null,
    energyKcal: isComplete ? energyKcal : null
  }
}

/** One entry for each type that occurs, the most frequent first. */
export function sumByActivityType(workouts: readonly Workout[]): ActivityTotals[] {
  // Runs on each keystroke, where d3's `groups` is several times slower without a JIT.
  const workoutsByType: Partial<Record<ActivityType, Workout[]>> = {}
  for (const workout of workouts) (workoutsByType[workout.activityType] ??= []).push(workout)

  return Object.values(workoutsByType)
    .map(group => ({activityType: group[0].activityType, ...sumWorkouts(group)}))
    .sort((left, right) => right.count - left.count || right.durationS - left.durationS)
}
