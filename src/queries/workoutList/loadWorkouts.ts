import type {DayKey, DayRange} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {
  getDayStart,
  getTrailingRange,
  isDayInRange,
  padDayRange,
  toDayKey,
  toDayRange,
  toTimeInterval
} from '@domain/time/days'
import {
  findDuplicatePairs,
  listSourceNames,
  mergeDuplicates,
  type MergedWorkout,
  type WorkoutContents,
  type WorkoutPair
} from '@domain/workouts/duplicates'
import type {HealthContext} from '@queries/core/healthContext'
import {loadHeartRateBuckets} from '@queries/scores/loadHeartRateBuckets'
import {loadRouteFlags, loadWorkoutHeartRates} from '@queries/scores/loadWorkoutContents'
import {deleteUnlistedWorkouts} from '@queries/scores/scoreCache'

/** Every range inside these days makes the same call, so that the dashboard's loaders share one read. */
const RECENT_DAY_COUNT = 32

function selectByDay<Item extends Workout>(workouts: readonly Item[], range: DayRange): Item[] {
  const {start, end} = toTimeInterval(range)
  return workouts.filter(workout => workout.start >= start && workout.start < end)
}

/** The workouts that start in `range`, duplicates included, with the ratings that are stored in the app. */
export async function loadUnmergedWorkouts(context: HealthContext, range: DayRange): Promise<Workout[]> {
  const recentRange = getTrailingRange(context.today, RECENT_DAY_COUNT)
  const readRange = isDayInRange(range.firstDay, recentRange) ? recentRange : range
  const {start, end} = toTimeInterval(readRange)
  const workouts = await context.reader.listWorkouts(start, end)
  deleteUnlistedWorkouts(context, readRange, new Set(workouts.map(workout => workout.id)))

  const {effortRatings} = context.settings
  return selectByDay(workouts, range).map(workout => ({
    ...workout,
    effortSaved: workout.effortSaved ?? effortRatings[workout.id]
  }))
}

/** The recent workouts, which the dashboard reads anyway, usually answer this without a call of its own. */
export async function loadHasWorkoutBefore(context: HealthContext, day: DayKey): Promise<boolean> {
  const dayStart = getDayStart(day)
  const recentWorkouts = await loadUnmergedWorkouts(context, getTrailingRange(context.today, RECENT_DAY_COUNT))
  return recentWorkouts.some(workout => workout.start < dayStart) || context.reader.hasWorkoutBefore(dayStart)
}

/** The ids of the paired workouts that have some content. `loadFlags` answers for those whose list row does not say. */
async function loadMatchingIds(
  pairs: WorkoutPair[],
  getListedFlag: (workout: Workout) => boolean | undefined,
  loadFlags: (workouts: Workout[]) => Promise<boolean[]>
): Promise<Set<string>> {
  const workouts = [...new Set(pairs.flat())]
  const unknownWorkouts = workouts.filter(workout => getListedFlag(workout) === undefined)
  const flags = await loadFlags(unknownWorkouts)
  return new Set(
    [...workouts.filter(getListedFlag), ...unknownWorkouts.filter((_, index) => flags[index])].map(({id}) => id)
  )
}

/** Reads routes only for duplicates, and heart rate only for those that the route does not decide. */
async function loadDuplicateContents(context: HealthContext, workouts: Workout[]): Promise<WorkoutContents> {
  const pairs = findDuplicatePairs(workouts)
  const routeIds = await loadMatchingIds(
    pairs,
    workout => workout.hasRoute,
    unknownWorkouts => loadRouteFlags(context, unknownWorkouts)
  )
  const heartRateIds = await loadMatchingIds(
    pairs.filter(([first, second]) => routeIds.has(first.id) === routeIds.has(second.id)),
    workout => (workout.avgHR === undefined ? undefined : true),
    async unknownWorkouts => {
      const getBuckets = await loadHeartRateBuckets(context, unknownWorkouts)
      return (await loadWorkoutHeartRates(context, unknownWorkouts, getBuckets)).map(({isRecorded}) => isRecorded)
    }
  )
  return {routeIds, heartRateIds}
}

/** The workouts that start in `range`, oldest first, each counted once. */
export async function loadWorkouts(context: HealthContext, range: DayRange): Promise<MergedWorkout[]> {
  // Two copies of a workout can start on either side of midnight.
  const workouts = await loadUnmergedWorkouts(context, padDayRange(range))
  return selectByDay(mergeDuplicates(workouts, await loadDuplicateContents(context, workouts)), range)
}

/** The names of the other sources that saved `workout`, whether it is the kept workout or a dropped copy. */
export async function loadDuplicateSourceNames(
  context: HealthContext,
  workout: Pick<Workout, 'id' | 'start'>
): Promise<string[]> {
  const day = toDayKey(workout.start)
  const workouts = await loadWorkouts(context, padDayRange(toDayRange(day)))
  const copies =
    workouts.map(kept => [kept, ...kept.duplicates]).find(group => group.some(({id}) => id === workout.id)) ?? []
  return listSourceNames(copies.filter(({id}) => id !== workout.id))
}
