import {HOUR_MS} from '@data/models/time'
import {parseTime} from '@test/healthRecords'

import {createStoreSample, getWeek, PHONE, STORES, WATCH} from './fixtures'

const createDay = (day, nextDay, fields) => ({start: parseTime(day), end: parseTime(nextDay), ...fields})

describe.each(STORES)('statistics of %s', (_, createStore) => {
  const createStepStore = () =>
    createStore({
      samples: [
        createStoreSample('steps', 1000, '01-09 08:00', '01-09 08:30'),
        createStoreSample('steps', 900, '01-09 08:00', '01-09 08:30', PHONE),
        createStoreSample('steps', 300, '01-09 12:00', '01-09 12:10', PHONE)
      ]
    })

  it('merges sources without adding them, and omits days without data', async () => {
    expect(await createStepStore().queryStatistics('steps', ...getWeek(), 'day')).toEqual([
      createDay('01-09', '01-10', {value: 1300})
    ])
  })

  it.each([['all'], [[WATCH, PHONE]]])('returns a row per source for the selection %j', async selection => {
    const buckets = await createStepStore().queryStatistics('steps', ...getWeek(), 'day', selection)
    expect(Object.fromEntries(buckets.map(({sourceId, value}) => [sourceId, value]))).toEqual({
      [WATCH]: 1000,
      [PHONE]: 1200
    })
  })

  it('returns the hours of the selected source', async () => {
    expect(await createStepStore().queryStatistics('steps', ...getWeek(), 'hour', [PHONE])).toEqual([
      {
        start: parseTime('01-09 08:00'),
        end: parseTime('01-09 09:00'),
        value: 900,
        sourceId: PHONE,
        sourceName: 'Google Fit'
      },
      {
        start: parseTime('01-09 12:00'),
        end: parseTime('01-09 13:00'),
        value: 300,
        sourceId: PHONE,
        sourceName: 'Google Fit'
      }
    ])
  })

  it('matches nothing with an empty source selection', async () => {
    expect(await createStepStore().queryStatistics('steps', ...getWeek(), 'day', [])).toEqual([])
  })

  it('prorates a total that spans midnight', async () => {
    const store = createStore({samples: [createStoreSample('activeEnergy', 40, '01-08 23:30', '01-09 01:30')]})
    expect(await store.queryStatistics('activeEnergy', ...getWeek(), 'day')).toMatchObject([{value: 10}, {value: 30}])
  })

  it.each(['heartRate', 'restingHR', 'hrv', 'spo2', 'respRate'])('gives the mean and extremes of %s', async type => {
    const samples = [createStoreSample(type, 50, '01-09 08:00'), createStoreSample(type, 75, '01-09 20:00')]
    expect(await createStore({samples}).queryStatistics(type, ...getWeek(), 'day', 'all')).toEqual([
      createDay('01-09', '01-10', {value: 62.5, min: 50, max: 75, sourceId: WATCH, sourceName: 'Oura'})
    ])
  })

  it('assigns a reading to the day on which it ends', async () => {
    const store = createStore({samples: [createStoreSample('restingHR', 52, '01-08 23:50', '01-09 21:00')]})
    expect(await store.queryStatistics('restingHR', ...getWeek(), 'day')).toMatchObject([{start: parseTime('01-09')}])
  })

  it('follows the local day across a DST change', async () => {
    const samples = [
      createStoreSample('steps', 10, '2026-10-25 23:30', '2026-10-25 23:40'),
      createStoreSample('steps', 20, '2026-10-26 00:10', '2026-10-26 00:20')
    ]
    const range = [parseTime('2026-10-24'), parseTime('2026-10-27')]
    const buckets = await createStore({samples}).queryStatistics('steps', ...range, 'day')
    expect(buckets.map(({start, end, value}) => [(end - start) / HOUR_MS, value])).toEqual([
      [25, 10],
      [24, 20]
    ])
  })

  it('starts hours on the local hour in a zone with a half-hour offset', async () => {
    setTimeZone('Asia/Kolkata')
    const store = createStore({samples: [createStoreSample('steps', 10, '01-09 08:10', '01-09 08:50')]})
    expect(await store.queryStatistics('steps', ...getWeek(), 'hour')).toMatchObject([
      {start: parseTime('01-09 08:00'), value: 10}
    ])
  })

  it('returns the hours of a whole year', async () => {
    const samples = [createStoreSample('steps', 10, '2026-01-12 08:00'), createStoreSample('steps', 20, '01-09 08:00')]
    const range = [parseTime('2026-01-11'), parseTime('01-11')]
    const buckets = await createStore({samples}).queryStatistics('steps', ...range, 'hour', [WATCH])
    expect(buckets).toMatchObject([{value: 10}, {value: 20}])
  })
})
