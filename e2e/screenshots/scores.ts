import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const READINESS = '/readiness'
const TRAINING_LOAD = '/training-load'

/** For states that no scenario reaches. */
function createDatasetUrl(records: object): string {
  const dataset = {
    currentTime: '2027-01-10T17:00:00Z',
    sources: [{id: 'watch', name: 'Watch'}],
    samples: [],
    sleepIntervals: [],
    workouts: [],
    ...records
  }
  return `data:application/json,${JSON.stringify(dataset)}`
}

const HRV_BEFORE_TODAY = createDatasetUrl({
  samples: [58, 62, 55, 60, 64, 57, 61, 63, 59].map((value, index) => {
    const time = `2027-01-0${index + 1}T03:00:00Z`
    return {type: 'hrv', value, start: time, end: time, sourceId: 'watch'}
  })
})

const RESPIRATORY_RATES = [14, 15, 14, 15, 14, 15, 14, 18]

function getNightTime(index: number, hour: number): string {
  return new Date(Date.UTC(2027, 0, 3 + index, hour)).toISOString()
}

const HIGH_RESPIRATORY_RATE = createDatasetUrl({
  samples: RESPIRATORY_RATES.map((value, index) => ({
    type: 'respRate',
    value,
    start: getNightTime(index, 3),
    end: getNightTime(index, 3),
    sourceId: 'watch'
  })),
  sleepIntervals: RESPIRATORY_RATES.map((_, index) => ({
    stage: 'asleep',
    start: getNightTime(index, -1),
    end: getNightTime(index, 6),
    sourceId: 'watch'
  }))
})

const WORKOUTS_WITHOUT_HEART_RATE = createDatasetUrl({
  workouts: ['2026-12-01', '2026-12-16', '2026-12-22', '2026-12-29', '2027-01-08'].map(day => ({
    id: day,
    activityType: 'running',
    start: `${day}T08:00:00Z`,
    end: `${day}T08:45:00Z`,
    sourceId: 'watch'
  }))
})

const openExplanation = clickAll('about-button')
const selectYear = clickAll('segment-year')

export const screenshots: Screenshot[] = [
  {name: 'readiness', path: READINESS, height: 1650},
  {
    name: 'readiness-selected-day',
    path: READINESS,
    height: 1500,
    prepare: clickAll('readiness-chart')
  },
  {name: 'readiness-year', path: READINESS, parameters: {pro: '1'}, height: 1100, prepare: selectYear},
  {name: 'readiness-about', path: READINESS, height: 1100, prepare: openExplanation},
  {name: 'readiness-provisional', path: READINESS, parameters: {time: '2027-01-10T04:30:00Z'}},
  {name: 'readiness-calibrating', path: READINESS, parameters: {scenario: 'calibrating'}, height: 1150},
  {name: 'readiness-no-hrv-today', path: READINESS, parameters: {dataset: HRV_BEFORE_TODAY}},
  {name: 'readiness-missing-terms', path: `${READINESS}?day=2026-12-17`},
  {name: 'readiness-outside-range', path: READINESS, parameters: {dataset: HIGH_RESPIRATORY_RATE}, height: 900},
  {name: 'readiness-loading', path: READINESS, parameters: {scenario: 'slow'}},
  {name: 'readiness-no-hrv-data', path: READINESS, parameters: {scenario: 'empty'}},
  {name: 'readiness-not-granted', path: READINESS, parameters: {scenario: 'partial'}},
  {name: 'readiness-failed', path: READINESS, parameters: {scenario: 'failingReads'}},
  {name: 'training-load', path: TRAINING_LOAD, height: 2400},
  {name: 'training-load-year', path: TRAINING_LOAD, parameters: {pro: '1'}, height: 1100, prepare: selectYear},
  {name: 'training-load-about', path: TRAINING_LOAD, height: 1100, prepare: openExplanation},
  {name: 'training-load-building-baseline', path: TRAINING_LOAD, parameters: {scenario: 'calibrating'}},
  {
    name: 'training-load-no-max-heart-rate',
    path: TRAINING_LOAD,
    parameters: {dataset: WORKOUTS_WITHOUT_HEART_RATE}
  },
  {name: 'training-load-past-day', path: `${TRAINING_LOAD}?day=2026-12-23`},
  {name: 'training-load-loading', path: TRAINING_LOAD, parameters: {scenario: 'slow'}},
  {name: 'training-load-no-workouts', path: TRAINING_LOAD, parameters: {scenario: 'empty'}},
  {name: 'training-load-not-granted', path: TRAINING_LOAD, parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'training-load-failed', path: TRAINING_LOAD, parameters: {scenario: 'failingReads'}}
]
