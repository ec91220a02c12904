import {DAY_MS, HOUR_MS, MINUTE_MS} from '@data/models/time'
import {createSample} from '@test/healthRecords'

import {FakeClock} from '../../fakes/FakeClock'
import {GeneratedHistory} from '../../generator/GeneratedHistory'
import {FakeHealthStore} from '../FakeHealthStore'

const MIDNIGHT = Date.parse('2027-01-10T00:00:00+01:00')
const NOW = MIDNIGHT + 18 * HOUR_MS
const SOURCES = [
  {id: 'watch', name: 'Watch'},
  {id: 'phone', name: 'Phone'}
]

const createSampleBetweenHours = (type, value, startHour, endHour, sourceId?) => ({
  ...createSample(type, value, MIDNIGHT + startHour * HOUR_MS, sourceId),
  end: MIDNIGHT + endHour * HOUR_MS
})
const createStore = (data, behavior?) =>
  new FakeHealthStore({clock: new FakeClock(NOW), data: {sources: SOURCES, ...data}, behavior})
const createGeneratedStore = (clock = new FakeClock(NOW)) =>
  new FakeHealthStore({clock, history: new GeneratedHistory(NOW)})
const listValues = rows => rows.map(row => row.value)

describe('reads', () => {
  it('takes each hour of a merged total from the first source that has it', async () => {
    const samples = [
      createSampleBetweenHours('steps', 900, 9, 10, 'phone'),
      createSampleBetweenHours('steps', 1000, 9, 10),
      createSampleBetweenHours('steps', 300, 12, 13, 'phone')
    ]

    expect(listValues(await createStore({samples}).queryStatistics('steps', MIDNIGHT, NOW, 'day'))).toEqual([1300])
  })

  it('prorates a total that began before the range', async () => {
    const store = createStore({samples: [createSampleBetweenHours('steps', 400, -3, 1)]})

    expect(listValues(await store.queryStatistics('steps', MIDNIGHT, NOW, 'day'))).toEqual([100])
  })

  it('finds a latest sample that is years old', async () => {
    const store = createStore({samples: [createSampleBetweenHours('height', 1.8, -30_000, -30_000)]})

    expect(await store.listLatestSamples('height', NOW)).toMatchObject([{value: 1.8, sourceName: 'Watch'}])
  })

  it('subtracts an open pause from the default duration', async () => {
    const start = MIDNIGHT + HOUR_MS
    const pauses = [{start: start + 40 * MINUTE_MS}]
    const workouts = [{id: 'run', activityType: 'running', start, end: start + HOUR_MS, pauses, sourceId: 'watch'}]

    expect(await createStore({workouts}).getWorkout('run')).toMatchObject({durationS: 2400})
  })

  it('hides records before historyStart', async () => {
    const samples = [createSampleBetweenHours('hrv', 50, 1, 1), createSampleBetweenHours('hrv', 60, 5, 5)]
    const store = createStore({samples}, {historyStart: MIDNIGHT + 2 * HOUR_MS})

    expect(listValues(await store.query('hrv', 0, NOW))).toEqual([60])
  })
})

describe('configure', () => {
  const samples = [createSampleBetweenHours('hrv', 50, 1, 1)]

  it('makes a denied type read as empty on HealthKit', async () => {
    const store = createStore({samples})
    store.configure({deniedReadTypes: 'all'})

    expect(await store.query('hrv', MIDNIGHT, NOW)).toEqual([])
  })

  it('makes a denied type reject on Health Connect', async () => {
    const store = createStore({samples})
    store.configure({platform: 'healthConnect', deniedReadTypes: ['hrv']})

    await expect(store.query('hrv', MIDNIGHT, NOW)).rejects.toMatchObject({code: 'notGranted'})
  })

  it('fails only the reads of failingTypes', async () => {
    const store = createStore({samples})
    store.configure({readError: 'locked', failingTypes: ['sleep']})

    await expect(store.listSleepIntervals(MIDNIGHT, NOW)).rejects.toMatchObject({code: 'locked'})
    expect(await store.query('hrv', MIDNIGHT, NOW)).toHaveLength(1)
  })

  it('stores nothing when a write fails', async () => {
    const store = createStore({}, {writeError: 'failed'})

    await expect(store.saveSample({clientId: 'a', type: 'weight', value: 70, time: MIDNIGHT})).rejects.toThrow()
    expect(await store.query('weight', MIDNIGHT, NOW)).toEqual([])
  })
})

describe('on a generated history', () => {
  it('shows a workout once the clock passes its end', async () => {
    const clock = new FakeClock(MIDNIGHT + 9.75 * HOUR_MS)
    const store = createGeneratedStore(clock)
    expect(await store.getWorkout('run-2027-01-10')).toBeNull()

    clock.advance(2 * HOUR_MS)

    expect(await store.getWorkout('run-2027-01-10')).toMatchObject({activityType: 'running'})
  })

  it('keeps a sample that is added after a removal that matches it', async () => {
    const store = createGeneratedStore()
    store.removeSamples(({type}) => type === 'hrv')
    store.addData({samples: [createSampleBetweenHours('hrv', 31, 12, 12)]})

    expect(listValues(await store.query('hrv', NOW - 7 * DAY_MS, NOW))).toEqual([31])
  })

  it('removes a workout from the list', async () => {
    const store = createGeneratedStore()
    store.removeWorkout('run-2027-01-10')

    expect(await store.listWorkouts(MIDNIGHT, NOW)).toEqual([])
  })
})
