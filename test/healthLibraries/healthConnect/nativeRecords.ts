import {groups, sort} from 'd3-array'

import {DAY_MS, HOUR_MS} from '@data/models/time'

import {getSampleId} from '../../../dev/health/records'

const EXERCISE_TYPES = {running: 56, walking: 79, hiking: 37, cycling: 8, swimming: 73, strength: 70, yoga: 83}
const INDOOR_EXERCISE_TYPES = {running: 57, cycling: 9, swimming: 74}
const SLEEP_STAGES = {awake: 1, asleep: 2, core: 4, deep: 5, rem: 6}
const PAUSE_SEGMENT = 39

/** `Instant.toString()` omits a fraction of zero. */
export const toInstant = time => new Date(time).toISOString().replace('.000', '')
export const toLength = (metres = 0) => ({inMeters: metres, inKilometers: metres / 1000})
export const toEnergy = (kcal = 0) => ({inKilocalories: kcal, inCalories: kcal * 1000})
const toTimes = ({start, end}) => ({startTime: toInstant(start), endTime: toInstant(end)})

const toMetadata = record => ({
  id: getSampleId(record),
  dataOrigin: record.sourceId,
  clientRecordId: record.clientId ?? null
})

const listInstants = (type, toFields) => (history, from, to) =>
  history
    .listAllSamples(type, from, to)
    .map(sample => ({time: toInstant(sample.end), ...toFields(sample.value), metadata: toMetadata(sample)}))

const listIntervals = (type, toFields) => (history, from, to) =>
  history
    .listAllSamples(type, from, to)
    .map(sample => ({...toTimes(sample), ...toFields(sample.value), metadata: toMetadata(sample)}))

/** One record per source and hour. */
function toSeriesRecords(points, key, toFields) {
  return groups(points, ({sourceId, end}) => `${sourceId}-${Math.floor(end / HOUR_MS)}`).map(([id, batch]) => ({
    ...toTimes({start: batch[0].end, end: batch.at(-1).end + 1}),
    [key]: batch.map(point => ({time: toInstant(point.end), ...toFields(point.value)})),
    metadata: toMetadata({id, sourceId: batch[0].sourceId})
  }))
}

const listSeries = (type, key, toFields) => (history, from, to) =>
  toSeriesRecords(history.listAllSamples(type, from - HOUR_MS, to + HOUR_MS), key, toFields)

const listWorkoutPoints = (history, from, to, seriesType) =>
  history
    .listRecordedWorkouts(from, to)
    .flatMap(({sourceId, series}) => (series?.[seriesType] ?? []).map(point => ({...point, sourceId})))

const listWorkoutSeries = (seriesType, toFields) => (history, from, to) =>
  toSeriesRecords(listWorkoutPoints(history, from, to, seriesType), 'samples', toFields)

/** A session is a source's intervals without a gap over an hour. A single unstaged interval has no stages. */
function listSleepSessions(history, from, to) {
  const intervals = history
    .listSleepIntervals(Math.max(from - 24 * HOUR_MS, history.start), to + 24 * HOUR_MS)
    .filter(({stage}) => stage !== 'inBed')
  const sessions = []
  for (const interval of groups(intervals, ({sourceId}) => sourceId).flatMap(([, members]) => members)) {
    const previous = sessions.at(-1)?.at(-1)
    if (previous?.sourceId === interval.sourceId && interval.start - previous.end <= HOUR_MS) {
      sessions.at(-1).push(interval)
    } else {
      sessions.push([interval])
    }
  }
  return sessions.map(stages => ({
    ...toTimes({start: stages[0].start, end: stages.at(-1).end}),
    stages:
      stages.length === 1 && stages[0].stage === 'asleep'
        ? []
        : stages.map(stage => ({...toTimes(stage), stage: SLEEP_STAGES[stage.stage]})),
    metadata: toMetadata(stages[0])
  }))
}

export function toLocations(route) {
  return route.map(({lat, lon, altM, t}) => ({
    time: toInstant(t),
    latitude: lat,
    longitude: lon,
    altitude: toLength(altM)
  }))
}

/** The route's `type` is a string, although the library's types declare a number. */
export function toExerciseSession(workout) {
  const {activityType, isIndoor, pauses = [], hasRoute, route, notes = null} = workout
  return {
    ...toTimes(workout),
    exerciseType: (isIndoor && INDOOR_EXERCISE_TYPES[activityType]) || (EXERCISE_TYPES[activityType] ?? 0),
    title: null,
    notes,
    segments: pauses.map(({start, end = workout.end}) => ({...toTimes({start, end}), segmentType: PAUSE_SEGMENT})),
    exerciseRoute: {type: hasRoute || route?.length ? 'CONSENT_REQUIRED' : 'NO_DATA', route: []},
    metadata: toMetadata(workout)
  }
}

const RECORD_LISTS = {
  Steps: listIntervals('steps', count => ({count})),
  ActiveCaloriesBurned: listIntervals('activeEnergy', kcal => ({energy: toEnergy(kcal)})),
  HeartRate: listSeries('heartRate', 'samples', beatsPerMinute => ({beatsPerMinute})),
  SkinTemperature: listSeries('skinTempDelta', 'deltas', inCelsius => ({delta: {inCelsius}})),
  RestingHeartRate: listInstants('restingHR', beatsPerMinute => ({beatsPerMinute})),
  HeartRateVariabilityRmssd: listInstants('hrv', heartRateVariabilityMillis => ({heartRateVariabilityMillis})),
  OxygenSaturation: listInstants('spo2', percentage => ({percentage})),
  RespiratoryRate: listInstants('respRate', rate => ({rate})),
  Weight: listInstants('weight', kg => ({weight: {inKilograms: kg, inGrams: kg * 1000}})),
  BodyFat: listInstants('bodyFat', percentage => ({percentage})),
  Height: listInstants('height', metres => ({height: toLength(metres)})),
  Vo2Max: listInstants('vo2max', vo2MillilitersPerMinuteKilogram => ({vo2MillilitersPerMinuteKilogram})),
  SleepSession: listSleepSessions,
  ExerciseSession: (history, from, to) =>
    history.listWorkouts(Math.max(from, history.start), to).map(toExerciseSession),
  Speed: listWorkoutSeries('speed', inMetersPerSecond => ({speed: {inMetersPerSecond}})),
  Power: listWorkoutSeries('power', inWatts => ({power: {inWatts}})),
  StepsCadence: listWorkoutSeries('cadence', rate => ({rate})),
  CyclingPedalingCadence: listWorkoutSeries('cadence', revolutionsPerMinute => ({revolutionsPerMinute})),
  ElevationGained: () => [],
  Distance: (history, from, to) =>
    listWorkoutPoints(history, from, to, 'distance').map(point => ({
      ...toTimes(point),
      distance: toLength(point.value),
      metadata: toMetadata(point)
    }))
}

export const KNOWN_RECORD_TYPES = Object.keys(RECORD_LISTS)

/** The records that start in the range, in ascending order. An empty `origins` matches every origin. */
export function listRecords(history, recordType, from, to, origins = []) {
  const getStart = record => Date.parse(record.time ?? record.startTime)
  const records = RECORD_LISTS[recordType](history, from, to)
    .filter(record => getStart(record) >= from && getStart(record) < to)
    .filter(record => origins.length === 0 || origins.includes(record.metadata.dataOrigin))
  return sort(records, getStart)
}

/** In descending order. It looks back only until it has more than `count`, so that a long history is not generated. */
export function listNewestRecords(history, recordType, from, to, origins, count) {
  for (let lookbackMs = 2 * DAY_MS; ; lookbackMs *= 4) {
    const start = Math.max(from, to - lookbackMs)
    const records = listRecords(history, recordType, start, to, origins)
    if (records.length > count || start === from) return records.reverse()
  }
}
