import {range} from 'd3-array'

import {MINUTE_MS} from '@data/models/time'
import {getDayStart, shiftDay} from '@domain/time/days'

/** The day of `REFERENCE_TIME`. */
export const TODAY = '2027-01-10'

export function getTime(daysAgo, hour, minute = 0) {
  return new Date(getDayStart(shiftDay(TODAY, -daysAgo))).setHours(hour, minute)
}

export function createSample(type, value, time, sourceId = 'watch') {
  return {type, value, start: time, end: time, sourceId}
}

/** One sample at 03:00 on each of the `dayCount` days before today. */
export function createBaseline(type, value, dayCount = 10, sourceId = 'watch') {
  return range(1, dayCount + 1).map(daysAgo => createSample(type, value, getTime(daysAgo, 3), sourceId))
}

/** A sleep that ends at 07:00. */
export function createNight(daysAgo, asleepMin = 480) {
  const end = getTime(daysAgo, 7)
  return {stage: 'asleep', start: end - asleepMin * MINUTE_MS, end, sourceId: 'watch'}
}

/** A 40-minute run at 09:00. */
export function createRun(daysAgo, fields = {}) {
  const start = fields.start ?? getTime(daysAgo, 9)
  return {
    id: `run-${daysAgo}`,
    activityType: 'running',
    start,
    end: start + 40 * MINUTE_MS,
    sourceId: 'watch',
    ...fields
  }
}

/** One sample a minute during `workout`. */
export function createHeartRate({start, end, sourceId}, bpm) {
  return range(start, end, MINUTE_MS).map(time => createSample('heartRate', bpm, time, sourceId))
}

/** Runs at 150 bpm. At a max heart rate of 200 that is zone 3, so each has a load of 120. */
export function createRunData(daysAgoList) {
  const workouts = daysAgoList.map(daysAgo => createRun(daysAgo))
  return {workouts, samples: workouts.flatMap(workout => createHeartRate(workout, 150))}
}
