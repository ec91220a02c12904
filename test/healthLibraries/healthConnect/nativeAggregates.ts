import {getBucketInterval} from '@domain/samples/bucketSamples'
import {toDayKey} from '@domain/time/days'

import {toWorkout} from '../../../dev/health/records'
import {DoubleHistory} from '../DoubleHistory'
import {listNewestRecords, toEnergy, toInstant, toLength} from './nativeRecords'

const SAMPLE_TYPES = {
  Steps: 'steps',
  ActiveCaloriesBurned: 'activeEnergy',
  ExerciseSession: 'exerciseMin',
  HeartRate: 'heartRate'
}

/** The library turns each missing aggregate into 0. */
const RESULTS = {
  Steps: ({value = 0}) => ({COUNT_TOTAL: value}),
  ActiveCaloriesBurned: ({value, energyKcal}) => ({ACTIVE_CALORIES_TOTAL: toEnergy(value ?? energyKcal)}),
  ExerciseSession: ({value = 0}) => ({EXERCISE_DURATION_TOTAL: {inSeconds: value * 60}}),
  HeartRate: ({value, min = 0, max, avgHR = 0, maxHR = 0}) => ({
    BPM_AVG: value ?? avgHR,
    BPM_MIN: min,
    BPM_MAX: max ?? maxHR
  }),
  SleepSession: () => ({SLEEP_DURATION_TOTAL: 0}),
  Distance: ({distanceM}) => ({DISTANCE: toLength(distanceM)}),
  ElevationGained: ({elevGainM}) => ({ELEVATION_GAINED_TOTAL: toLength(elevGainM)}),
  Power: ({avgPowerW = 0}) => ({POWER_AVG: {inWatts: avgPowerW}}),
  StepsCadence: ({avgCadence = 0}) => ({RATE_AVG: avgCadence}),
  CyclingPedalingCadence: ({avgCadence = 0}) => ({RPM_AVG: avgCadence})
}

/** Health Connect has no exercise minutes. It sums the active time of the sessions. */
function toExerciseHistory(history, from, to) {
  const samples = history.listWorkouts(Math.max(from, history.start), to).map(record => {
    const {start, end, sourceId, durationS} = toWorkout(record, '')
    return {type: 'exerciseMin', start, end, sourceId, value: durationS / 60}
  })
  return new DoubleHistory({data: {sources: history.sources, samples}})
}

/** Spares a sample type the conversion of every record for a source that never wrote it. */
function hasRecords(history, recordType, from, to, sourceId) {
  const type = recordType === 'ExerciseSession' ? undefined : SAMPLE_TYPES[recordType]
  if (type && !history.listSourceIds(type).includes(sourceId)) return false
  return listNewestRecords(history, recordType, from, to, [sourceId], 0).length > 0
}

/** The values are those of the workout that fills the range, if there is one. */
export function aggregateRange(history, recordType, from, to, origins = []) {
  const workout = history
    .listWorkouts(Math.max(from, history.start), to)
    .find(({start, end, sourceId}) => start === from && end === to && origins.includes(sourceId))
  const dataOrigins = history.sources
    .map(({id}) => id)
    .filter(id => origins.length === 0 || origins.includes(id))
    .filter(id => hasRecords(history, recordType, from, to, id))
  return {...RESULTS[recordType](workout ?? {}), dataOrigins}
}

/** Every day has a row, also without data, and its times are local and carry no zone. Empty hours are omitted. */
export function aggregateGroups(history, recordType, from, to, interval, origins) {
  const source = recordType === 'ExerciseSession' ? toExerciseHistory(history, from, to) : history
  const buckets = source.aggregate(SAMPLE_TYPES[recordType], from, to, interval, {isMerged: true, sourceIds: origins})
  const toRow = (startTime, endTime, bucket = {}) => ({
    startTime,
    endTime,
    result: {...RESULTS[recordType](bucket), dataOrigins: []}
  })
  if (interval === 'hour') return buckets.map(bucket => toRow(toInstant(bucket.start), toInstant(bucket.end), bucket))

  const bucketsByStart = new Map(buckets.map(bucket => [bucket.start, bucket]))
  const rows = []
  for (let day = getBucketInterval(from, 'day'); day.start < to; day = getBucketInterval(day.end, 'day')) {
    rows.push(toRow(`${toDayKey(day.start)}T00:00`, `${toDayKey(day.end)}T00:00`, bucketsByStart.get(day.start)))
  }
  return rows
}
