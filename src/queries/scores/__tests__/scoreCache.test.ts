import fc from 'fast-check'

import {HOUR_MS} from '@data/models/time'
import {createHealthContext} from '@queries/core/healthContext'
import {HealthStoreError} from '@service/healthStore/HealthStoreError'
import {updateConfig} from '@store/configSlice'
import {setEffortRating} from '@store/effortRatingsSlice'
import {loadStore} from '@store/loadStore'
import {createLoaderApp} from '@test/createLoaderApp'
import {createBaseline, createSample, createUnstagedSleep, getTime, TODAY} from '@test/healthRecords'
import {createHeartRate, createRun, createRunData} from '@test/workoutRecords'

import {loadDailyScores} from '../loadDailyScores'
import {loadTrainingLoad} from '../loadTrainingLoad'

const EMPTY_CACHE = {getEntries: () => ({}), saveEntries: () => {}, deleteEntries: () => {}}

const VITAL_SAMPLES = [
  ...createBaseline('hrv', 60),
  ...createBaseline('restingHR', 50),
  createSample('hrv', 62, getTime(0, '03:00')),
  createSample('restingHR', 50, getTime(0, '07:00'))
]
const STRESS_SAMPLES = [
  createSample('hrv', 30, getTime(0, '14:00')),
  createSample('heartRate', 95, getTime(0, '14:02'))
]

async function loadAcuteLoad(app) {
  return (await loadTrainingLoad(app.createContext(), TODAY)).acuteLoad
}

async function createAppWithCachedLoads(data = createRunData([0, 2])) {
  const app = await createLoaderApp({data, config: {maxHR: 200}})
  await loadAcuteLoad(app)
  return app
}

describe('cached workout loads', () => {
  it("reads no workout's heart rate after a relaunch", async () => {
    const {services, healthStore, clock, store} = await createAppWithCachedLoads()
    await store.save()
    const getWorkoutSeries = jest.spyOn(healthStore, 'getWorkoutSeries')

    const context = createHealthContext(healthStore, await loadStore({...services}), clock.now())

    expect((await loadTrainingLoad(context, TODAY)).acuteLoad).toBe(240)
    expect(getWorkoutSeries).not.toHaveBeenCalled()
  })

  it("keeps today's workout cached while later samples of the day arrive", async () => {
    const app = await createAppWithCachedLoads()
    const getWorkoutSeries = jest.spyOn(app.healthStore, 'getWorkoutSeries')
    app.healthStore.addData({samples: [createSample('heartRate', 70, getTime(0, '17:00'))]})
    await loadAcuteLoad(app)
    expect(getWorkoutSeries).not.toHaveBeenCalled()
  })

  it('recomputes when heart rate arrives late', async () => {
    const run = createRun(5)
    const app = await createAppWithCachedLoads({workouts: [run]})
    app.healthStore.addData({samples: createHeartRate(run, 165)})
    expect(await loadAcuteLoad(app)).toBe(160)
  })

  it('recomputes when heart rate is no longer returned', async () => {
    const app = await createAppWithCachedLoads()
    app.healthStore.removeSamples(sample => sample.type === 'heartRate')
    expect(await loadAcuteLoad(app)).toBe(160)
  })

  it('estimates when access to heart rate is revoked', async () => {
    const app = await createAppWithCachedLoads()
    app.healthStore.configure({platform: 'healthConnect', deniedReadTypes: ['heartRate']})
    expect(await loadAcuteLoad(app)).toBe(160)
  })

  it('recomputes when max heart rate changes', async () => {
    const app = await createAppWithCachedLoads()
    app.store.dispatch(updateConfig({maxHR: 180}))
    expect(await loadAcuteLoad(app)).toBe(320)
  })

  it('deletes the entry of a workout that is no longer returned', async () => {
    const app = await createAppWithCachedLoads()
    app.healthStore.removeWorkout('run-2')
    await loadAcuteLoad(app)
    expect(Object.keys(app.store.getState().scores.workoutLoads)).toEqual(['run-0'])
  })

  it('keeps the loads that were computed before a read failed', async () => {
    const app = await createLoaderApp({data: createRunData([1, 2, 3, 4, 5, 6]), config: {maxHR: 200}})
    const getWorkoutSeries = app.healthStore.getWorkoutSeries.bind(app.healthStore)
    jest
      .spyOn(app.healthStore, 'getWorkoutSeries')
      .mockImplementation((id, type) =>
        id === 'run-1' ? Promise.reject(new HealthStoreError('rateLimited', 'Quota.')) : getWorkoutSeries(id, type)
      )

    await expect(loadAcuteLoad(app)).rejects.toMatchObject({code: 'rateLimited'})
    expect(app.store.getState().scores.workoutLoads['run-6'].value.load).toBe(120)
  })

  it('stores no heart rate value or sample time', async () => {
    const run = createRun(1)
    const app = await createAppWithCachedLoads({workouts: [run], samples: createHeartRate(run, 147.25)})
    const storedText = JSON.stringify(app.store.getState().scores)
    expect(storedText).toContain('run-1')
    expect(storedText).not.toMatch(/147\.25|\d{13}/)
  })
})

describe('daily scores', () => {
  it('combines the scores of a day', async () => {
    const {workouts, samples} = createRunData([0, 10])
    const data = {
      workouts,
      samples: [...samples, ...VITAL_SAMPLES, ...STRESS_SAMPLES],
      sleepIntervals: [createUnstagedSleep(0, 432)]
    }
    const app = await createLoaderApp({data, config: {maxHR: 200}})
    expect(await loadDailyScores(app.createContext(), TODAY)).toEqual({
      date: TODAY,
      readiness: 63,
      acuteLoad: 120,
      chronicLoad: 60,
      sleepDebtMin: 48,
      stressFlag: true
    })
  })

  it('reads no heart rate samples for a cached stress flag', async () => {
    const app = await createLoaderApp({data: {samples: [...VITAL_SAMPLES, ...STRESS_SAMPLES]}})
    await loadDailyScores(app.createContext(), TODAY)
    const query = jest.spyOn(app.healthStore, 'query')

    expect((await loadDailyScores(app.createContext(), TODAY)).stressFlag).toBe(true)
    expect(query.mock.calls.map(([type]) => type)).not.toContain('heartRate')
  })
})

describe('any sequence of changes', () => {
  const daysAgo = fc.nat(3)
  const sourceId = fc.constantFrom('watch', 'phone')
  const bpm = fc.integer({min: 90, max: 195})

  // The offset gives each sample its own value, as in a real recording.
  function createVaryingHeartRate(workout, baseBpm) {
    return createHeartRate(workout, baseBpm).map((sample, index) => ({...sample, value: baseBpm + index / 7}))
  }

  const changeArbitrary = fc.oneof(
    fc.tuple(daysAgo, sourceId).map(([days, id]) => app => {
      app.healthStore.removeWorkout(`${id}-${days}`)
      app.healthStore.addData({workouts: [createRun(days, {id: `${id}-${days}`, sourceId: id})]})
    }),
    fc.tuple(daysAgo, sourceId, bpm).map(
      ([days, id, value]) =>
        app =>
          app.healthStore.addData({samples: createVaryingHeartRate(createRun(days, {sourceId: id}), value)})
    ),
    daysAgo.map(days => app => app.healthStore.removeWorkout(`run-${days}`)),
    bpm.map(
      value => app => app.healthStore.removeSamples(sample => sample.type === 'heartRate' && sample.value > value)
    ),
    fc
      .integer({min: 20, max: 90})
      .map(
        value => app =>
          app.healthStore.addData({samples: [createSample('hrv', value, getTime(0, `14:0${value % 10}`))]})
      ),
    bpm.map(
      value => app =>
        app.healthStore.addData({samples: [createSample('heartRate', value / 2, getTime(0, `14:0${value % 10}`))]})
    ),
    daysAgo.map(days => app => app.healthStore.addData({sleepIntervals: [createUnstagedSleep(days, 400)]})),
    fc.constantFrom(undefined, 175, 205).map(maxHR => app => app.store.dispatch(updateConfig({maxHR}))),
    fc
      .constantFrom({}, {hrv: ['watch']}, {heartRate: ['watch']})
      .map(disabledSources => app => app.store.dispatch(updateConfig({disabledSources}))),
    fc.tuple(daysAgo, fc.integer({min: 1, max: 10})).map(
      ([days, effort]) =>
        app =>
          app.store.dispatch(setEffortRating({workoutId: `run-${days}`, effort}))
    ),
    fc
      .constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata')
      .map(timeZone => () => setTimeZone(timeZone)),
    fc.constant(app => app.clock.advance(9 * HOUR_MS))
  )

  it('leaves every cached score equal to a recomputed one', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(changeArbitrary, {minLength: 4, maxLength: 10}), async changes => {
        setTimeZone('Europe/Berlin')
        const workouts = [0, 1, 2, 3].map(days => createRun(days))
        const heartRate = workouts.slice(0, 2).flatMap(workout => createVaryingHeartRate(workout, 140))
        const app = await createLoaderApp({
          data: {workouts, samples: [...heartRate, ...VITAL_SAMPLES, ...STRESS_SAMPLES]}
        })
        const loadScores = context => Promise.all([loadDailyScores(context, TODAY), loadTrainingLoad(context, TODAY)])
        await loadScores(app.createContext())

        for (const applyChange of changes) {
          applyChange(app)
          expect(await loadScores(app.createContext())).toEqual(
            await loadScores({...app.createContext(), scoreCache: EMPTY_CACHE})
          )
        }
      }),
      {numRuns: 25}
    )
  })
})
