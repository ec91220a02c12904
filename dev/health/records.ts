import {sum} from 'd3-array'

import type {AccessStatus} from '@data/models/access'
import {SECOND_MS} from '@data/models/time'
import type {Workout} from '@data/models/workout'

import type {SampleRecord, WorkoutRecord} from './HealthData'

export function getSampleId({id, type, sourceId, start, end}: SampleRecord): string {
  return id ?? `${type}-${sourceId}-${start}-${end}`
}

export function toWorkout(record: WorkoutRecord, sourceName: string): Workout {
  const {route, series, pauses = [], ...fields} = record
  const pausedMs = sum(pauses, pause => (pause.end ?? record.end) - pause.start)
  return {
    ...fields,
    sourceName,
    pauses,
    durationS: record.durationS ?? (record.end - record.start - pausedMs) / SECOND_MS,
    hasTotals: true,
    hasRoute: record.hasRoute ?? Boolean(route?.length)
  }
}

/** Leaves out the fields that cost `platform` a call per workout. */
export function toListedWorkout(workout: Workout, platform: AccessStatus['platform']): Workout {
  const {id, activityType, isIndoor, start, end, durationS, pauses, sourceId, sourceName, notes} = workout
  const commonFields = {id, activityType, isIndoor, start, end, durationS, pauses, sourceId, sourceName, notes}
  if (platform === 'healthConnect') return {...commonFields, hasTotals: false, hasRoute: workout.hasRoute}

  const {distanceM, energyKcal, elevGainM, effortSaved} = workout
  return {...commonFields, hasTotals: true, distanceM, energyKcal, elevGainM, effortSaved}
}
