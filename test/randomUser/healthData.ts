import {READ_TYPES} from '@data/models/access'
import {DAY_MS} from '@data/models/time'

import {REFERENCE_TIME} from '../../dev/fakes/createFakeServices'
import {createDatedSamples, DATED_TYPES} from './datedValues'

/** A run crosses fewer midnights than this. */
const FUTURE_DAY_COUNT = 20
const GENERATED_TYPES = READ_TYPES.filter(type => !['sleep', 'workouts', ...DATED_TYPES].includes(type))

/**
 * The records of a generated `history`, with dated values in place of its own.
 * They are copied because a history generates each day in the time zone of its first read.
 */
export function createHealthData(history) {
  const end = REFERENCE_TIME + FUTURE_DAY_COUNT * DAY_MS
  return {
    sources: history.sources,
    birthDate: history.birthDate,
    ringGoals: history.ringGoals,
    samples: [...GENERATED_TYPES.flatMap(type => history.listSamples(type, 0, end)), ...createDatedSamples()],
    sleepIntervals: history.listSleepIntervals(0, end),
    workouts: history.listWorkouts(0, end).map(({id}) => history.findWorkout(id))
  }
}
