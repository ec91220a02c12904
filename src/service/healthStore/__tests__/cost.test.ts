import {DAY_MS, HOUR_MS} from '@data/models/time'
import {parseTime} from '@test/healthRecords'

import {createHealthConnect, createHealthKit, createStoreWorkout, PHONE, WATCH} from './fixtures'

const DAY_COUNT = 365
const getYear = () => [parseTime('2026-01-11'), parseTime('01-11')] as const

function createYearOfSamples(type) {
  return Array.from({length: DAY_COUNT * 4}, (_, index) => {
    const start = getYear()[0] + index * 5.9 * HOUR_MS
    return [WATCH, PHONE].map(sourceId => ({type, value: 60, start, end: start, sourceId}))
  }).flat()
}

describe.each([
  ['HealthKit', createHealthKit],
  ['Health Connect', createHealthConnect]
])('the cost of the %s adapter', (_, createDouble) => {
  async function measureUsage(data, read) {
    const {store, usage} = createDouble(data)
    await store.hasWorkoutBefore(1)
    usage.reset()
    await read(store)
    return usage
  }

  it.each(['steps', 'activeEnergy', 'heartRate'])('is at most 400 rows per source for a year of %s', async type => {
    const usage = await measureUsage({samples: createYearOfSamples(type)}, store =>
      store.queryStatistics(type, ...getYear(), 'day', 'all')
    )
    expect(usage.rowCount).toBeLessThanOrEqual(2 * 400)
    expect(usage.calls.length).toBeLessThanOrEqual(3)
  })

  it.each(['heartRate', 'hrv'])('does not grow with the history for the sources of %s', async type => {
    const samples = createYearOfSamples(type)
    const listSources = store => store.listSources(type)
    expect(await measureUsage({samples}, listSources)).toEqual(
      await measureUsage({samples: samples.slice(-400)}, listSources)
    )
  })

  it('has no call per listed workout', async () => {
    const workouts = Array.from({length: 100}, (_, index) => {
      const start = parseTime('01-09 08:00') - index * DAY_MS
      return createStoreWorkout({id: `run-${index}`, start, end: start + HOUR_MS})
    })
    const usage = await measureUsage({workouts}, store => store.listWorkouts(...getYear()))
    expect(usage.calls.length).toBeLessThanOrEqual(2)
  })

  it('is one call for the heart rate of a listed workout', async () => {
    const {store, usage} = createDouble({workouts: [createStoreWorkout()]})
    await store.listWorkouts(...getYear())
    usage.reset()
    await store.getWorkoutSeries('run', 'heartRate')
    expect(usage.calls).toHaveLength(1)
  })

  it('includes the setup once for concurrent reads', async () => {
    const {store, usage} = createDouble()
    await Promise.all(['hrv', 'spo2', 'weight'].map(type => store.query(type, ...getYear())))
    const setupCalls = usage.calls.filter(name => !/^(query|read)/.test(name))
    expect(setupCalls).toEqual([...new Set(setupCalls)])
  })
})
