import type {ActivityType} from '@data/models/activityTable'
import type {DayRange} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {normalizeSearchText, parseSearchTerms} from '@domain/input/searchText'
import {toTimeInterval} from '@domain/time/days'

export interface SearchEntry {
  workout: Workout
  searchText: string
}

export interface WorkoutFilter {
  text: string
  /** Null matches every type. */
  activityType: ActivityType | null
  range: DayRange
  minDurationMin: number
}

/** Normalizes each workout's names and notes once, so that a keystroke only compares. Newest first. */
export function createSearchIndex(
  workouts: readonly Workout[],
  getNames: (workout: Pick<Workout, 'activityType' | 'isIndoor'>) => string
): SearchEntry[] {
  const namesByKind: Record<string, string> = {}
  const entries = workouts.map(workout => {
    const names = (namesByKind[`${workout.activityType} ${workout.isIndoor}`] ??= normalizeSearchText(
      getNames(workout)
    ))
    return {workout, searchText: workout.notes ? `${names} ${normalizeSearchText(workout.notes)}` : names}
  })
  return entries.sort((left, right) => right.workout.start - left.workout.start)
}

/** The workouts that pass every part of `filter` and contain each word of its text, in the order of `index`. */
export function filterWorkouts(index: readonly SearchEntry[], filter: WorkoutFilter): Workout[] {
  const terms = parseSearchTerms(filter.text)
  const {start, end} = toTimeInterval(filter.range)
  const minDurationS = filter.minDurationMin * 60
  return index
    .filter(
      ({workout, searchText}) =>
        workout.start >= start &&
        workout.start < end &&
        workout.durationS >= minDurationS &&
        (filter.activityType === null || workout.activityType === filter.activityType) &&
        terms.every(term => searchText.includes(term))
    )
    .map(({workout}) => workout)
}
