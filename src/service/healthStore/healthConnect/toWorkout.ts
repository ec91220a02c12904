import type {RecordResult} from 'react-native-health-connect'

import {SECOND_MS} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {getActiveIntervals, getTotalActiveMs} from '@domain/workouts/pauses'

import {INDOOR_EXERCISE_TYPES, toActivityType} from './activityTypes'
import {toSourceFields} from './sourceNames'
import {parseInterval} from './timeRange'

export type ExerciseSession = RecordResult<'ExerciseSession'>

/** Pause and rest. Health Connect leaves both out of its own exercise duration. */
const PAUSE_SEGMENT_TYPES = [39, 44]

/** The library declares the route's `type` as a numeric enum, but sends its name. */
export function getRouteType(session: ExerciseSession): 'DATA' | 'NO_DATA' | 'CONSENT_REQUIRED' {
  const type = String(session.exerciseRoute?.type)
  return type === 'DATA' || type === 'CONSENT_REQUIRED' ? type : 'NO_DATA'
}

export function toWorkout(session: ExerciseSession): Workout {
  const interval = parseInterval(session)
  const pauses = (session.segments ?? [])
    .filter(segment => PAUSE_SEGMENT_TYPES.includes(segment.segmentType))
    .map(parseInterval)
  return {
    id: session.metadata?.id ?? '',
    ...interval,
    ...toSourceFields(session.metadata),
    activityType: toActivityType(session.exerciseType),
    isIndoor: INDOOR_EXERCISE_TYPES.includes(session.exerciseType) || undefined,
    durationS: getTotalActiveMs(getActiveIntervals({...interval, pauses})) / SECOND_MS,
    pauses,
    notes: [session.title, session.notes].filter(Boolean).join('\n') || undefined,
    hasTotals: false,
    hasRoute: getRouteType(session) !== 'NO_DATA'
  }
}
