import {range} from 'd3-array'

import {getTrailingRange} from '@domain/time/days'
import {setEffortRating} from '@store/effortRatingsSlice'
import {createLoaderApp} from '@test/createLoaderApp'
import {getTime, TODAY} from '@test/healthRecords'
import {createHeartRate, createRun} from '@test/workoutRecords'

import {loadDuplicateSourceNames, loadWorkouts} from '../loadWorkouts'

const WEEK = getTrailingRange(TODAY, 7)

function createCopy(workout, fields = {}) {
  return {...workout, id: 'copy', sourceId: 'phone', durationS: 2000, ...fields}
}

function createRoute({start}) {
  return [0, 1].map(index => ({lat: 50 + index / 10_000, lon: 8, t: start + index * 5000}))
}

async function loadIds(app, dayRange = WEEK) {
  return (await loadWorkouts(app.createContext(), dayRange)).map(workout => workout.id)
}

describe('loadWorkouts', () => {
  const run = createRun(4)

  it('makes one store call for 3,000 workouts without duplicates', async () => {
    const app = await createLoaderApp({data: {workouts: range(3000).map(daysAgo => createRun(daysAgo))}})
    const spies = ['listWorkouts', 'getRoute', 'getWorkoutSeries', 'getWorkout', 'queryStatistics'].map(name =>
      jest.spyOn(app.healthStore, name)
    )
    expect(await loadIds(app, getTrailingRange(TODAY, 3000))).toHaveLength(3000)
    expect(spies.map(spy => spy.mock.calls.length)).toEqual([1, 0, 0, 0, 0])
  })

  it('keeps the copy with a route without reading heart rate', async () => {
    const app = await createLoaderApp({
      data: {workouts: [run, createCopy(run, {route: createRoute(run)})], samples: createHeartRate(run, 150)}
    })
    const getWorkoutSeries = jest.spyOn(app.healthStore, 'getWorkoutSeries')
    expect(await loadIds(app)).toEqual(['copy'])
    expect(getWorkoutSeries).not.toHaveBeenCalled()
  })

  it('keeps the copy with heart rate when neither has a route', async () => {
    const copy = createCopy(run)
    const app = await createLoaderApp({data: {workouts: [run, copy], samples: createHeartRate(copy, 150)}})
    expect(await loadIds(app)).toEqual(['copy'])
  })

  it('counts a stored average as heart rate', async () => {
    const app = await createLoaderApp({data: {workouts: [run, createCopy(run, {avgHR: 150})]}})
    expect(await loadIds(app)).toEqual(['copy'])
  })

  it('does not read a route or heart rate again for a tie that it has broken', async () => {
    const app = await createLoaderApp({data: {workouts: [run, createCopy(run)]}})
    await loadIds(app)
    const spies = ['getRoute', 'getWorkoutSeries'].map(name => jest.spyOn(app.healthStore, name))
    await loadIds(app)
    expect(spies.map(spy => spy.mock.calls.length)).toEqual([0, 0])
  })

  it('reads each route once for the loaders of one refresh', async () => {
    const todaysRun = createRun(0)
    const app = await createLoaderApp({data: {workouts: [todaysRun, createCopy(todaysRun)]}})
    const getRoute = jest.spyOn(app.healthStore, 'getRoute')
    const context = app.createContext()
    await Promise.all([loadWorkouts(context, WEEK), loadWorkouts(context, getTrailingRange(TODAY, 1))])
    expect(getRoute).toHaveBeenCalledTimes(2)
  })

  it('notices a route that is saved after its workout', async () => {
    const todaysRun = createRun(0)
    const app = await createLoaderApp({data: {workouts: [todaysRun, createCopy(todaysRun)]}})
    await loadIds(app)
    jest
      .spyOn(app.healthStore, 'getRoute')
      .mockImplementation(async id =>
        id === 'copy' ? {status: 'available', points: createRoute(todaysRun)} : {status: 'none'}
      )
    expect(await loadIds(app)).toEqual(['copy'])
  })

  it('drops a copy that starts after midnight when the kept workout starts before it', async () => {
    const lateRun = createRun(1, {start: getTime(1, '23:59')})
    const app = await createLoaderApp({data: {workouts: [lateRun, createCopy(lateRun, {start: getTime(0, '00:01')})]}})
    expect(await loadIds(app, getTrailingRange(TODAY, 1))).toEqual([])
  })

  it('applies a rating that is stored in the app', async () => {
    const app = await createLoaderApp({data: {workouts: [run]}})
    app.store.dispatch(setEffortRating({workoutId: run.id, effort: 7}))
    expect(await loadWorkouts(app.createContext(), WEEK)).toMatchObject([{effortSaved: 7}])
  })
})

describe('loadDuplicateSourceNames', () => {
  const run = createRun(4)

  it.each([
    ['the kept workout', run, ['phone']],
    ['the dropped copy', createCopy(run), ['watch']]
  ])('names the other source of %s', async (_, workout, expectedNames) => {
    const app = await createLoaderApp({data: {workouts: [run, createCopy(run)]}})
    expect(await loadDuplicateSourceNames(app.createContext(), workout)).toEqual(expectedNames)
  })
})
