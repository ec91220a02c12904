import {quantile} from 'd3-array'

export const EFFORT_REFERENCE_DAY_COUNT = 90

const MIN_RELIABLE_WORKOUT_COUNT = 5

export interface SuggestedEffort {
  /** From 1 to 10. */
  effort: number
  workoutCount: number
  isRough: boolean
}

/** `referenceLoads` are the loads of the 90 days that end on the workout's day, including `load` itself. */
export function calculateSuggestedEffort(load: number, referenceLoads: readonly number[]): SuggestedEffort {
  const percentile95 = quantile(referenceLoads, 0.95) ?? load
  return {
    effort: load === 0 ? 1 : Math.min(Math.round(1 + (9 * load) / percentile95), 10),
    workoutCount: referenceLoads.length,
    isRough: referenceLoads.length < MIN_RELIABLE_WORKOUT_COUNT
  }
}
