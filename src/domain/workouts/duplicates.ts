import {ascending, descending, sort} from 'd3-array'

import type {Workout} from '@data/models/workout'
import {getOverlapMs} from '@domain/time/intervals'

const MIN_OVERLAP_RATIO = 0.8

export interface MergedWorkout extends Workout {
  /** The same workout as other sources saved it. */
  duplicates: Workout[]
}

/** The ids of the workouts that are known to have a route or heart rate. */
export interface WorkoutContents {
  routeIds: ReadonlySet<string>
  heartRateIds: ReadonlySet<string>
}

export type WorkoutPair = [Workout, Workout]

function areDuplicates(first: Workout, second: Workout): boolean {
  const overlapMs = getOverlapMs(first, second)
  const shorterMs = Math.min(first.end - first.start, second.end - second.start)
  const isSameType = first.activityType === second.activityType || [first, second].some(isUntyped)
  return first.sourceId !== second.sourceId && isSameType && overlapMs >= MIN_OVERLAP_RATIO * shorterMs
}

function isUntyped(workout: Workout): boolean {
  return workout.activityType === 'other'
}

function sortByStartAndId<Item extends Workout>(workouts: Iterable<Item>): Item[] {
  return sort(workouts, (left, right) => left.start - right.start || ascending(left.id, right.id))
}

/** Compares each workout only with those that start before it ends, so the cost is near-linear. */
export function findDuplicatePairs(workouts: readonly Workout[]): WorkoutPair[] {
  const sortedWorkouts = sortByStartAndId(workouts)
  return sortedWorkouts.flatMap((workout, index) => {
    const pairs: WorkoutPair[] = []
    for (let next = index + 1; next < sortedWorkouts.length && sortedWorkouts[next].start <= workout.end; next++) {
      if (areDuplicates(workout, sortedWorkouts[next])) pairs.push([workout, sortedWorkouts[next]])
    }
    return pairs
  })
}

function compareByPreference(left: Workout, right: Workout, {routeIds, heartRateIds}: WorkoutContents): number {
  return (
    descending(routeIds.has(left.id), routeIds.has(right.id)) ||
    descending(heartRateIds.has(left.id), heartRateIds.has(right.id)) ||
    descending(left.durationS, right.durationS) ||
    ascending(isUntyped(left), isUntyped(right)) ||
    ascending(left.id, right.id)
  )
}

/**
 * Of duplicates, keeps the one with a route, then with heart rate, then the longer. A workout is dropped only in
 * favor of one that is kept. The result is in ascending time order.
 */
export function mergeDuplicates(workouts: readonly Workout[], contents: WorkoutContents): MergedWorkout[] {
  const partnersById = new Map<string, Workout[]>()
  for (const [first, second] of findDuplicatePairs(workouts)) {
    partnersById.set(first.id, [...(partnersById.get(first.id) ?? []), second])
    partnersById.set(second.id, [...(partnersById.get(second.id) ?? []), first])
  }

  const pairedWorkouts = workouts.filter(({id}) => partnersById.has(id))
  const singleWorkouts = workouts.filter(({id}) => !partnersById.has(id))
  pairedWorkouts.sort((left, right) => compareByPreference(left, right, contents))

  const keptById = new Map<string, MergedWorkout>()
  for (const workout of [...singleWorkouts, ...pairedWorkouts]) {
    const original = partnersById
      .get(workout.id)
      ?.map(partner => keptById.get(partner.id))
      .find(partner => partner !== undefined)
    if (original) original.duplicates.push(workout)
    else keptById.set(workout.id, {...workout, duplicates: []})
  }
  return sortByStartAndId(keptById.values())
}

export function listSourceNames(workouts: readonly Workout[]): string[] {
  return [...new Set(workouts.map(workout => workout.sourceName))]
}
