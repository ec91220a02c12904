import {mean, pairs, sum} from 'd3-array'

import {READ_TYPES} from '@data/models/access'
import {DAY_MS} from '@data/models/time'
import {buildSleepSessions} from '@domain/sleep/sleepSessions'
import {toDayKey} from '@domain/time/days'
import {METRES_PER_DEGREE} from '@test/recordings'

import {REFERENCE_TIME} from '../../fakes/createFakeServices'
import {GeneratedHistory, HISTORY_DAY_COUNTS} from '../GeneratedHistory'

const WEEK_START = Date.parse('2027-01-04T00:00:00+01:00')
const SAMPLE_TYPES = READ_TYPES.filter(type => type !== 'sleep' && type !== 'workouts')

const createHistory = (dayCount?) => new GeneratedHistory(REFERENCE_TIME, dayCount)
const measureSegment = (from, to) =>
  METRES_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180))

it('gives a day the same samples whatever was read before it', () => {
  const history = createHistory()
  history.listSamples('heartRate', WEEK_START - 20 * DAY_MS, WEEK_START)

  expect(history.listSamples('heartRate', WEEK_START, WEEK_START + DAY_MS)).toEqual(
    createHistory(HISTORY_DAY_COUNTS.tenYears).listSamples('heartRate', WEEK_START, WEEK_START + DAY_MS)
  )
})

it('has HRV on exactly 4 days while calibrating', () => {
  const samples = createHistory(HISTORY_DAY_COUNTS.calibrating).listSamples('hrv', 0, REFERENCE_TIME)

  expect(new Set(samples.map(sample => toDayKey(sample.end))).size).toBe(4)
})

it.each(SAMPLE_TYPES)('has %s samples from exactly the sources that it lists', type => {
  const history = createHistory(HISTORY_DAY_COUNTS.ninetyDays)
  const sourceIds = new Set(history.listSamples(type, 0, REFERENCE_TIME).map(sample => sample.sourceId))

  expect(sourceIds).toEqual(new Set(history.listSourceIds(type)))
})

it('has the workouts that screenshots name in its last week', () => {
  const workouts = createHistory().listWorkouts(WEEK_START, REFERENCE_TIME)

  expect(workouts.map(workout => workout.id)).toEqual([
    'yoga-2027-01-04',
    'intervals-2027-01-05',
    'walk-2027-01-06',
    'strength-2027-01-06',
    'treadmill-2027-01-07',
    'swim-2027-01-08',
    'ride-2027-01-09',
    'duplicate-2027-01-09',
    'run-2027-01-10'
  ])
})

describe.each(['run-2027-01-10', 'ride-2027-01-09', 'intervals-2027-01-05'])('%s', workoutId => {
  const findWorkout = () => createHistory().findWorkout(workoutId)

  it('has a distance series that adds up to its distance', () => {
    const {series, distanceM} = findWorkout()

    expect(sum(series.distance, point => point.value)).toBeCloseTo(distanceM)
  })

  it('has a speed series that averages to its pace', () => {
    const {series, distanceM, durationS} = findWorkout()

    expect(mean(series.speed, point => point.value)).toBeCloseTo(distanceM / durationS)
  })

  it('has a route within 2% of its distance', () => {
    const {route, distanceM} = findWorkout()

    expect(Math.abs(sum(pairs(route, measureSegment)) / distanceM - 1)).toBeLessThan(0.02)
  })

  it('has a route that climbs its elevation gain', () => {
    const {route, elevGainM} = findWorkout()

    expect(Math.abs(sum(pairs(route, (from, to) => Math.max(0, to.altM - from.altM))) - elevGainM)).toBeLessThan(2)
  })
})

it('has between 5.5 and 10 hours of sleep in each night of the watch', () => {
  const intervals = createHistory().listSleepIntervals(0, REFERENCE_TIME)
  const sessions = buildSleepSessions(intervals.filter(interval => interval.sourceId === 'watch'))
  const nightMinutes = sessions.map(session => session.asleepMin).filter(minutes => minutes > 60)

  expect(nightMinutes.length).toBeGreaterThan(400)
  expect(nightMinutes.filter(minutes => minutes < 330 || minutes > 600)).toEqual([])
})

it('has at least 3,000 workouts in ten years', () => {
  expect(createHistory(HISTORY_DAY_COUNTS.tenYears).listWorkouts(0, REFERENCE_TIME).length).toBeGreaterThan(3000)
})

it('has at least 1.5 million heart rate samples in ten years', () => {
  const samples = createHistory(HISTORY_DAY_COUNTS.tenYears).listSamples('heartRate', 0, REFERENCE_TIME)

  expect(samples.length).toBeGreaterThan(1_500_000)
})
