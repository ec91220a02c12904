import {range} from 'd3-array'

import {MINUTE_MS} from '@data/models/time'

import {createSample, getTime} from './healthRecords'

/** A 40-minute run at 09:00. */
export function createRun(daysAgo, fields = {}) {
  const start = fields.start ?? getTime(daysAgo, '09:00')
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
