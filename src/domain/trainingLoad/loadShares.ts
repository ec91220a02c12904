import {rollups, sort, sum} from 'd3-array'

import type {ActivityType} from '@data/models/activityTable'
import {roundPreservingSum} from '@domain/statistics/roundPreservingSum'

import type {ScoredWorkout} from './trainingLoad'
import {isLoadEstimated} from './workoutLoad'

export interface LoadShare<Key> {
  key: Key
  load: number
  /** Of the total load, in whole percent. The shares of one list add up to 100. */
  percent: number
}

/** A zone number from 1 to 5, or the load of the workouts without enough heart rate. */
export type ZoneShareKey = number | 'estimated'

function sumShares<Key>(parts: {key: Key; load: number}[]): LoadShare<Key>[] {
  const totalLoad = sum(parts, part => part.load)
  const totals = rollups(
    parts.filter(part => part.load > 0),
    ownParts => sum(ownParts, part => part.load),
    part => part.key
  )
  const percents = roundPreservingSum(totals.map(([, load]) => (100 * load) / totalLoad))
  return totals.map(([key, load], index) => ({key, load, percent: percents[index]}))
}

/** Largest share first. */
export function getActivityShares(workouts: readonly ScoredWorkout[]): LoadShare<ActivityType>[] {
  return sort(sumShares(workouts.map(({workout, load}) => ({key: workout.activityType, load}))), share => -share.load)
}

function splitLoadByZone(scoredWorkout: ScoredWorkout): {key: ZoneShareKey; load: number}[] {
  const {load, zoneDurations} = scoredWorkout
  if (!zoneDurations || isLoadEstimated(scoredWorkout) || load === 0) return [{key: 'estimated', load}]
  const weightedTotal = sum(zoneDurations, (durationS, zone) => durationS * zone)
  return zoneDurations.map((durationS, zone) => ({key: zone, load: (load * durationS * zone) / weightedTotal}))
}

/** In zone order, with the estimated load last. */
export function getZoneShares(workouts: readonly ScoredWorkout[]): LoadShare<ZoneShareKey>[] {
  return sort(sumShares(workouts.flatMap(splitLoadByZone)), ({key}) => (key === 'estimated' ? Infinity : key))
}
