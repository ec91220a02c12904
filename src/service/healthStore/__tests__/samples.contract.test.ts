import {parseTime} from '@test/healthRecords'

import {createStoreSample, getWeek, PHONE, SOURCES, STORES, WATCH} from './fixtures'

const getValues = samples => samples.map(sample => sample.value)

describe.each(STORES)('samples of %s', (_, createStore) => {
  it.each([
    ['steps', 420],
    ['activeEnergy', 35.5],
    ['heartRate', 72],
    ['restingHR', 54],
    ['hrv', 61.5],
    ['spo2', 97],
    ['respRate', 14.5],
    ['weight', 72.5],
    ['bodyFat', 18.5],
    ['height', 1.78],
    ['vo2max', 46.2]
  ])('returns %s in its canonical unit, with its source', async (type, value) => {
    const store = createStore({samples: [createStoreSample(type, value, '01-09 08:00')]})
    expect(await store.query(type, ...getWeek())).toMatchObject([
      {type, value: expect.closeTo(value), start: parseTime('01-09 08:00'), sourceId: WATCH, sourceName: 'Oura'}
    ])
  })

  it('returns skin temperature as a delta', async () => {
    const baseline = [1, 2, 3, 4, 5].map(day => createStoreSample('skinTempDelta', 0, `01-0${day} 06:00`))
    const store = createStore({samples: [...baseline, createStoreSample('skinTempDelta', -0.4, '01-09 06:00')]})
    const samples = await store.query('skinTempDelta', parseTime('01-09'), parseTime('01-10'))
    expect(getValues(samples)).toEqual([expect.closeTo(-0.4)])
  })

  it('includes the start of the range, excludes its end, and ascends', async () => {
    const samples = [
      createStoreSample('weight', 73, '01-10'),
      createStoreSample('weight', 72, '01-09 12:00'),
      createStoreSample('weight', 71, '01-09'),
      createStoreSample('weight', 70, '01-08 23:59')
    ]
    const store = createStore({samples})
    expect(getValues(await store.query('weight', parseTime('01-09'), parseTime('01-10')))).toEqual([71, 72])
  })

  it('includes a sample that starts before the range and overlaps it', async () => {
    const store = createStore({samples: [createStoreSample('steps', 100, '01-03 23:30', '01-04 00:30')]})
    expect(getValues(await store.query('steps', ...getWeek()))).toEqual([100])
  })

  it('omits negative, zero, non-finite and future readings', async () => {
    const samples = [-5, 0, NaN, Infinity, 60].map((value, hour) =>
      createStoreSample('hrv', value, `01-09 0${hour}:00`)
    )
    const store = createStore({samples: [...samples, createStoreSample('hrv', 70, '01-10 20:00')]})
    expect(getValues(await store.query('hrv', ...getWeek()))).toEqual([60])
  })

  it('omits a sample that ends before it starts', async () => {
    const store = createStore({samples: [createStoreSample('steps', 100, '01-09 09:00', '01-09 08:00')]})
    expect(await store.query('steps', ...getWeek())).toEqual([])
  })

  describe('with two sources', () => {
    const createWeightStore = () =>
      createStore({
        samples: [
          createStoreSample('weight', 70, '01-07 08:00', undefined, PHONE),
          createStoreSample('weight', 71, '01-08 08:00'),
          createStoreSample('weight', 72, '01-09 08:00')
        ]
      })

    it('lists each source once', async () => {
      const sources = await createWeightStore().listSources('weight')
      expect(sources).toHaveLength(2)
      expect(sources).toEqual(expect.arrayContaining(SOURCES))
    })

    it('returns only the selected source', async () => {
      expect(getValues(await createWeightStore().query('weight', ...getWeek(), [PHONE]))).toEqual([70])
    })

    it.each([[[]], [['unknown']]])('matches nothing with the source ids %j', async sourceIds => {
      const store = createWeightStore()
      expect(await store.query('weight', ...getWeek(), sourceIds)).toEqual([])
      expect(await store.listLatestSamples('weight', parseTime('01-11'), sourceIds)).toEqual([])
    })

    it('lists the latest samples before a time', async () => {
      const samples = await createWeightStore().listLatestSamples('weight', parseTime('01-09 08:00'))
      expect(getValues(samples)).toEqual([70, 71])
    })

    it('lists the latest samples of a source', async () => {
      expect(getValues(await createWeightStore().listLatestSamples('weight', parseTime('01-11'), [PHONE]))).toEqual([
        70
      ])
    })
  })

  it('finds a latest sample that is years old, behind an implausible one', async () => {
    const samples = [createStoreSample('height', 1.8, '2019-05-01'), createStoreSample('height', -1, '01-09')]
    expect(await createStore({samples}).listLatestSamples('height', parseTime('01-11'))).toMatchObject([{value: 1.8}])
  })

  it('lists only the ten latest samples', async () => {
    const values = [61, 62, 63, 64, 65, 66, 67, 68, 69, 70, 71, 72]
    const samples = values.map(value => createStoreSample('weight', value, `01-09 08:${value - 50}`))
    const latestSamples = await createStore({samples}).listLatestSamples('weight', parseTime('01-11'))
    expect(getValues(latestSamples)).toEqual(values.slice(2))
  })

  it('reads an empty range as empty', async () => {
    expect(await createStore().query('steps', parseTime('01-09'), parseTime('01-09'))).toEqual([])
  })

  it('returns sleep stages unclipped, from a night that starts before the range', async () => {
    const times = ['01-08 23:00', '01-09 01:00', '01-09 02:00', '01-09 02:10', '01-09 06:00'].map(parseTime)
    const sleepIntervals = ['core', 'deep', 'awake', 'rem'].map((stage, index) => ({
      stage,
      start: times[index],
      end: times[index + 1],
      sourceId: WATCH
    }))
    const intervals = await createStore({sleepIntervals}).listSleepIntervals(parseTime('01-09'), parseTime('01-10'))
    expect(intervals).toEqual(sleepIntervals.map(interval => ({...interval, sourceName: 'Oura'})))
  })

  it('returns a night without stages as asleep', async () => {
    const night = {stage: 'asleep', start: parseTime('01-08 23:00'), end: parseTime('01-09 07:00'), sourceId: PHONE}
    expect(await createStore({sleepIntervals: [night]}).listSleepIntervals(...getWeek())).toMatchObject([night])
  })
})
