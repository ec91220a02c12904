import {range} from 'd3-array'

import {MINUTE_MS, SECOND_MS} from '@data/models/time'

import {toWorkout} from '../dev/health/records'
import {createSample, getTime, toEpochMs} from './healthRecords'
import {START} from './recordings'

/** A workout as the fake store holds it. By default, it is a run of the watch that matches `createRoute()`. */
export function createWorkoutRecord({start = START, elapsedS = 900, ...fields} = {}) {
  const times = {start: toEpochMs(start), end: toEpochMs(start) + elapsedS * SECOND_MS}
  return {id: 'run', activityType: 'running', ...times, sourceId: 'watch', ...fields}
}

/** The same workout as the store returns it, which is what calculations take. */
export function createWorkout({hasTotals = true, ...fields} = {}) {
  return {...toWorkout(createWorkoutRecord(fields), 'Watch'), hasTotals}
}

/** A 30-minute run of 5 km and 300 kcal, whose id defaults to `start`. */
export function createFiveKmRun(start, fields = {}) {
  return createWorkout({id: start, start, elapsedS: 1800, distanceM: 5000, energyKcal: 300, ...fields})
}

/** A 40-minute run at 09:00. */
export function createRun(daysAgo, fields = {}) {
  return createWorkoutRecord({id: `run-${daysAgo}`, start: getTime(daysAgo, '09:00'), elapsedS: 2400, ...fields})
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
