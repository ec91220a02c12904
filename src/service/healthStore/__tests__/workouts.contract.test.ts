import {parseTime} from '@test/healthRecords'

import {createPoint, createStoreSample, createStoreWorkout, getWeek, STORES, WATCH} from './fixtures'

describe.each(STORES)('workouts of %s', (_, createStore) => {
  const createStoreWithRun = (fields = {}) => createStore({workouts: [createStoreWorkout(fields)]})

  it('lists a workout with its active duration and pauses', async () => {
    const pauses = [{start: parseTime('01-09 08:20'), end: parseTime('01-09 08:30')}]
    expect(await createStoreWithRun({pauses, isIndoor: true}).listWorkouts(...getWeek())).toMatchObject([
      {id: 'run', activityType: 'running', isIndoor: true, durationS: 3000, pauses, sourceId: WATCH, sourceName: 'Oura'}
    ])
  })

  it('lists the workouts that start in the range, in ascending order', async () => {
    const workouts = [
      createStoreWorkout({id: 'late', start: parseTime('01-09 23:30'), end: parseTime('01-10 00:30')}),
      createStoreWorkout({id: 'morning'}),
      createStoreWorkout({id: 'previous', start: parseTime('01-08 23:30'), end: parseTime('01-09 00:30')})
    ]
    const listed = await createStore({workouts}).listWorkouts(parseTime('01-09'), parseTime('01-10'))
    expect(listed.map(({id}) => id)).toEqual(['morning', 'late'])
  })

  it('tells whether a workout starts before a time', async () => {
    const store = createStoreWithRun()
    expect(await store.hasWorkoutBefore(parseTime('01-09 08:00'))).toBe(false)
    expect(await store.hasWorkoutBefore(parseTime('01-09 08:01'))).toBe(true)
  })

  it.each(['running', 'cycling'])('returns every recorded metric of a %s workout', async activityType => {
    const metrics = {
      distanceM: 9e3,
      energyKcal: 600,
      avgHR: 150,
      maxHR: 175,
      avgCadence: 90,
      avgPowerW: 240,
      elevGainM: 85
    }
    const workout = await createStoreWithRun({activityType, ...metrics}).getWorkout('run')
    expect(workout).toMatchObject({activityType, hasTotals: true, ...metrics})
  })

  it('leaves a metric that was not recorded undefined', async () => {
    const {distanceM, energyKcal, avgHR, maxHR, avgCadence, avgPowerW, elevGainM} =
      await createStoreWithRun().getWorkout('run')
    expect({distanceM, energyKcal, avgHR, maxHR, avgCadence, avgPowerW, elevGainM}).toEqual({})
  })

  it('returns the totals', async () => {
    const totals = {distanceM: 9000, energyKcal: 600}
    expect(await createStoreWithRun(totals).getWorkoutTotals('run')).toEqual(totals)
  })

  it('returns nothing for an unknown workout', async () => {
    const store = createStoreWithRun()
    expect(await store.getWorkout('unknown')).toBeNull()
    expect(await store.getWorkoutTotals('unknown')).toEqual({})
    expect(await store.getWorkoutSeries('unknown', 'heartRate')).toEqual([])
    expect(await store.getRoute('unknown')).toEqual({status: 'none'})
  })

  it('returns the heart rate within the workout', async () => {
    const samples = ['07:59', '08:10', '08:20', '09:01'].map((time, index) =>
      createStoreSample('heartRate', 100 + index, `01-09 ${time}`)
    )
    expect(await createStore({samples, workouts: [createStoreWorkout()]}).getWorkoutSeries('run', 'heartRate')).toEqual(
      [createPoint('01-09 08:10', 101), createPoint('01-09 08:20', 102)]
    )
  })

  describe.each(['running', 'cycling'])('of type %s', activityType => {
    it.each(['distance', 'speed', 'cadence', 'power'])('returns the %s series', async seriesType => {
      const points = [createPoint('01-09 08:10', 80), createPoint('01-09 08:20', 100)]
      const store = createStoreWithRun({activityType, series: {[seriesType]: points}})
      expect(await store.getWorkoutSeries('run', seriesType)).toMatchObject(
        points.map(({start, value}) => ({start, value: expect.closeTo(value)}))
      )
    })
  })

  it('returns a route, and leaves a missing altitude out', async () => {
    const route = [
      {lat: 52.5, lon: 13.4, altM: 41, t: parseTime('01-09 08:00')},
      {lat: 52.501, lon: 13.4, t: parseTime('01-09 08:01')}
    ]
    expect(await createStoreWithRun({route}).requestRoute('run')).toEqual({status: 'available', points: route})
  })

  it('reports a workout without a route', async () => {
    expect(await createStoreWithRun().getRoute('run')).toEqual({status: 'none'})
  })
})

describe.each(STORES.filter(([name]) => name.includes('HealthKit')))('effort in %s', (_, createStore) => {
  it('reads back the latest rating in the list and the detail', async () => {
    const store = createStore({workouts: [createStoreWorkout({effortSaved: 3})]})
    await store.saveEffort('run', 7)
    expect(await store.listWorkouts(...getWeek())).toMatchObject([{effortSaved: 7}])
    expect(await store.getWorkout('run')).toMatchObject({effortSaved: 7})
  })

  it('rejects a rating of an unknown workout', async () => {
    await expect(createStore().saveEffort('unknown', 7)).rejects.toMatchObject({code: 'failed'})
  })
})

describe.each(STORES.filter(([name]) => name.includes('Health Connect')))('limits of %s', (_, createStore) => {
  it('rejects an effort rating', async () => {
    const store = createStore({workouts: [createStoreWorkout()]})
    await expect(store.saveEffort('run', 7)).rejects.toMatchObject({code: 'unavailable'})
  })

  it('lists a workout without totals, and its route needs consent', async () => {
    const route = [{lat: 52.5, lon: 13.4, t: parseTime('01-09 08:00')}]
    const store = createStore({workouts: [createStoreWorkout({route, distanceM: 9000})]})
    expect(await store.listWorkouts(...getWeek())).toMatchObject([{hasTotals: false, hasRoute: true}])
    expect(await store.getRoute('run')).toEqual({status: 'consentRequired'})
  })
})
