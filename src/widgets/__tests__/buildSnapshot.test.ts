import {widgetSnapshotSchema} from '@data/models/snapshot'
import {createLocalization} from '@i18n/localization'

import {buildSnapshot} from '../buildSnapshot'

const NOW = Date.parse('2027-01-10T14:20:00+01:00')
const RUN = {id: 'run/1', activityType: 'running', start: NOW - 3_600_000, durationS: 2838, distanceM: 9240}

function createMetric(type, value, day = '2027-01-10') {
  return {type, reading: {kind: 'value', value: {day, value}}}
}

function createSnapshot(content = {}, {language = 'en', units = 'metric', ...settings} = {}) {
  const locale = language === 'en' ? 'en-GB' : language
  return buildSnapshot(
    {
      loadedAt: NOW,
      star: createMetric('hrv', 62),
      steps: createMetric('steps', 11284),
      vitals: [createMetric('spo2', 97)],
      rings: [{type: 'activeEnergy', value: 450, goal: 600}],
      changes: [{type: 'restingHR', deltaPct: -6.2}],
      readiness: {status: 'scored', score: 74},
      workouts: [RUN],
      routeOutline: ['??_ibE_ibE'],
      stressThresholds: null,
      ...content
    },
    {isPro: true, stressAlerts: false, ...settings},
    createLocalization({language, locale, units, uses24HourClock: true, firstWeekday: 1})
  )
}

it('survives the JSON round trip that native code receives', () => {
  const snapshot = createSnapshot()
  expect(widgetSnapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot)
})

it('gives the Star Metric with its unit and deep link', () => {
  expect(createSnapshot().star).toMatchObject({
    type: 'hrv',
    value: 62,
    label: 'HRV',
    parts: [{value: '62', unit: 'ms'}],
    url: 'tidemark://metrics/hrv'
  })
})

it('formats values in the chosen language and units', () => {
  const {star} = createSnapshot({star: createMetric('weight', 72.5)}, {language: 'de', units: 'imperial'})
  expect(star).toMatchObject({label: 'Gewicht', parts: [{value: '159,8', unit: 'lb'}]})
})

it('dates a measurement from an earlier day', () => {
  expect(createSnapshot({star: createMetric('weight', 72.5, '2027-01-09')}).star.caption).toBe('Yesterday')
})

it('replaces "Yesterday" with the date in the stale state', () => {
  expect(createSnapshot({star: createMetric('weight', 72.5, '2027-01-09')}).star.staleCaption).toBe('9 Jan')
})

it('labels a night with only time in bed', () => {
  const {star} = createSnapshot({star: {type: 'sleep', reading: {kind: 'inBed', minutes: 480}}})
  expect(star).toMatchObject({parts: [{value: '8', unit: 'h'}], caption: 'Time in bed only'})
})

it('shows no value for a day without data', () => {
  const {star} = createSnapshot({star: {type: 'steps', reading: {kind: 'noData'}}})
  expect(star).toMatchObject({value: undefined, parts: [], caption: 'No data recorded'})
})

it('fills a ring by its share of the goal', () => {
  expect(createSnapshot().rings).toMatchObject([{label: 'Move', fraction: 0.75, text: '450 / 600 kcal'}])
})

it('closes a ring beyond its goal', () => {
  expect(createSnapshot({rings: [{type: 'exerciseMin', value: 52, goal: 30}]}).rings[0].fraction).toBe(1)
})

it('gives a change with its direction and sentence', () => {
  expect(createSnapshot().trends).toMatchObject([
    {changeText: '▼ 6%', sentence: 'Resting heart rate is 6% lower than your recent norm.'}
  ])
})

it('gives the last workout with its outline and an escaped deep link', () => {
  expect(createSnapshot().lastWorkout).toMatchObject({
    parts: [{value: '9.24', unit: 'km'}],
    caption: '47:18 · Today',
    routeOutline: ['??_ibE_ibE'],
    url: 'tidemark://workouts/run%2F1'
  })
})

it('leads with the duration for a workout without a distance', () => {
  const {lastWorkout} = createSnapshot({workouts: [{...RUN, activityType: 'yoga', distanceM: undefined}]})
  expect(lastWorkout).toMatchObject({parts: [{value: '47', unit: 'min'}], caption: 'Today'})
})

it('goes stale at local midnight, also on a day of 23 hours', () => {
  const {staleAt} = createSnapshot({loadedAt: Date.parse('2027-03-28T01:00:00+01:00')})
  expect(staleAt).toBe(Date.parse('2027-03-29T00:00:00+02:00'))
})

it('gives dates in the texts of the stale state', () => {
  const {texts, lastWorkout} = createSnapshot()
  expect([texts.staleUpdated, lastWorkout.staleCaption]).toEqual(['As of 10 Jan, 14:20', '47:18 · 10 Jan'])
})

it('gives the calibration progress instead of a score', () => {
  const {readiness} = createSnapshot({readiness: {status: 'calibrating', dayCount: 4, day: '2027-01-10'}})
  expect([readiness.score, readiness.label]).toEqual([undefined, 'Calibrating (4/7)'])
})

it('withholds the stress thresholds while alerts are off', () => {
  expect(createSnapshot({stressThresholds: {maxHrv: 45}}).stressThresholds).toBeUndefined()
})
