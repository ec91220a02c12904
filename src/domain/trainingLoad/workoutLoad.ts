import {sum} from 'd3-array'

import type {LoadBasis, WorkoutLoad, ZoneDurations} from '@data/models/scores'
import type {Workout} from '@data/models/workout'

import {getZone, getZoneLowerBounds} from './zones'

const MIN_COVERAGE_RATIO = 0.5
const DEFAULT_ZONE_WEIGHT = 2

type LoadInputs = Pick<Workout, 'durationS' | 'avgHR' | 'effortSaved'>

/** True when heart rate samples cover enough of the active time to weight the load. */
export function hasHeartRateCoverage(durationS: number, zoneDurations: ZoneDurations): boolean {
  const coveredS = sum(zoneDurations)
  return coveredS > 0 && coveredS >= durationS * MIN_COVERAGE_RATIO
}

function selectZoneWeight(
  workout: LoadInputs,
  zoneDurations: ZoneDurations | null,
  maxHR: number | null
): {weight: number; basis: LoadBasis} {
  if (zoneDurations && hasHeartRateCoverage(workout.durationS, zoneDurations)) {
    return {weight: sum(zoneDurations, (durationS, zone) => durationS * zone) / sum(zoneDurations), basis: 'zones'}
  }
  // An average of 0 means that none was measured.
  if (workout.avgHR && maxHR !== null) {
    return {weight: getZone(workout.avgHR, getZoneLowerBounds(maxHR)), basis: 'averageHeartRate'}
  }
  if (workout.effortSaved !== undefined) return {weight: workout.effortSaved / 2, basis: 'effort'}
  return {weight: DEFAULT_ZONE_WEIGHT, basis: 'default'}
}

/** Active minutes times the mean zone weight. `zoneDurations` and `maxHR` are null without a max heart rate. */
export function calculateWorkoutLoad(
  workout: LoadInputs,
  zoneDurations: ZoneDurations | null,
  maxHR: number | null
): WorkoutLoad {
  const {weight, basis} = selectZoneWeight(workout, zoneDurations, maxHR)
  return {load: (workout.durationS / 60) * weight, basis, zoneDurations}
}

export function isLoadEstimated({basis}: WorkoutLoad): boolean {
  return basis !== 'zones'
}
