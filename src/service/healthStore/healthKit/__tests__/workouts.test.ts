import {parseTime} from '@test/healthRecords'

import {createHealthKit, createStoreSample, createStoreWorkout, getWeek, PHONE} from '../../__tests__/fixtures'
import {toActivityType} from '../activityTypes'
import {toWorkout} from '../toWorkout'

const [PAUSE, RESUME, LAP, MOTION_PAUSED, MOTION_RESUMED] = [1, 2, 3, 5, 6]

function getPauses(eventTypes) {
  const events = eventTypes.map((type, index) => ({type, startDate: new Date(index)})).reverse()
  const times = {startDate: new Date(0), endDate: new Date(10)}
  return toWorkout({...times, events, duration: {quantity: 1}, metadata: {}, sourceRevision: {source: {}}}).pauses
}

it.each([
  ['a motion pause', [LAP, MOTION_PAUSED, MOTION_RESUMED], [{start: 1, end: 2}]],
  ['a pause without a resume', [PAUSE], [{start: 0}]],
  ['a resume without a pause', [RESUME], []],
  ['motion during a pause by the user', [MOTION_PAUSED, PAUSE, MOTION_RESUMED, RESUME], [{start: 0, end: 3}]]
])('reads %s', (_, eventTypes, expectedPauses) => {
  expect(getPauses(eventTypes)).toEqual(expectedPauses)
})

it.each([
  [20, 'strength'],
  [79, 'racquetSports'],
  [2, 'other'],
  [9999, 'other']
])('maps activity %i to %s', (code, expectedType) => {
  expect(toActivityType(code)).toBe(expectedType)
})

it('disposes the workout proxies', async () => {
  const {store, library} = createHealthKit({workouts: [createStoreWorkout()]})
  const query = jest.spyOn(library, 'queryWorkoutSamples')
  await store.listWorkouts(...getWeek())
  expect(await query.mock.results[0].value).toMatchObject([{isDisposed: true}])
})

async function createStoreWithProxy(proxyFields) {
  const {store, library} = createHealthKit({workouts: [createStoreWorkout()]})
  const [proxy] = await library.queryWorkoutSamples({limit: 0})
  jest.spyOn(library, 'queryWorkoutSamples').mockResolvedValue([{...proxy, ...proxyFields}])
  return store
}

it('names the unit of each workout statistic', async () => {
  const getStatistic = jest.fn()
  await (await createStoreWithProxy({getStatistic})).getWorkout('run')
  expect(getStatistic.mock.calls.map(([, unit]) => unit)).toEqual(['count/min', 'count', 'W'])
})

it('joins several routes in time order, without invalid locations', async () => {
  const createLocation = (time, horizontalAccuracy = 5) => ({date: new Date(time), horizontalAccuracy})
  const routes = [{locations: [createLocation(3), createLocation(4, -1)]}, {locations: [createLocation(1)]}]
  const store = await createStoreWithProxy({getWorkoutRoutes: async () => routes})
  expect((await store.getRoute('run')).points.map(point => point.t)).toEqual([1, 3])
})

it('keeps the duration of a condensed heart rate sample, clipped to the workout', async () => {
  const samples = [createStoreSample('heartRate', 140, '01-09 07:50', '01-09 08:40')]
  expect(
    await createHealthKit({samples, workouts: [createStoreWorkout()]}).store.getWorkoutSeries('run', 'heartRate')
  ).toEqual([{start: parseTime('01-09 08:00'), end: parseTime('01-09 08:40'), value: 140}])
})

it("prefers another source's heart rate to a single reading of the workout's source", async () => {
  const strapSamples = [10, 11, 12].map(minute =>
    createStoreSample('heartRate', 150, `01-09 08:${minute}`, undefined, PHONE)
  )
  const samples = [createStoreSample('heartRate', 90, '01-09 08:01'), ...strapSamples]
  const {store} = createHealthKit({samples, workouts: [createStoreWorkout()]})
  expect((await store.getWorkoutSeries('run', 'heartRate')).map(point => point.value)).toEqual([150, 150, 150])
})
