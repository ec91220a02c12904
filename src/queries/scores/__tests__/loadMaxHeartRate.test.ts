import {updateProfile} from '@store/profileSlice'
import {createLoaderApp} from '@test/createLoaderApp'
import {createSample, getTime} from '@test/healthRecords'
import {createHeartRate, createRun, createRunData} from '@test/workoutRecords'

import {loadMaxHeartRate} from '../loadMaxHeartRate'

function createDataWithPeak(peakBpm) {
  const {workouts, samples} = createRunData([1, 20, 50])
  const hardRun = createRun(100)
  return {workouts: [...workouts, hardRun], samples: [...samples, ...createHeartRate(hardRun, peakBpm)]}
}

describe('loadMaxHeartRate', () => {
  it('uses the birth year where the store has no birth date', async () => {
    const app = await createLoaderApp()
    app.store.dispatch(updateProfile({birthYear: 1990}))
    expect(await loadMaxHeartRate(app.createContext())).toEqual({bpm: 183, origin: 'age'})
  })

  it('ignores a higher heart rate outside workouts', async () => {
    const app = await createLoaderApp({data: createDataWithPeak(186)})
    app.healthStore.addData({samples: [createSample('heartRate', 210, getTime(1, '15:00'))]})
    expect(await loadMaxHeartRate(app.createContext())).toEqual({bpm: 186, origin: 'recorded'})
  })

  it('reads only the workout that can hold the highest heart rate', async () => {
    const app = await createLoaderApp({data: createDataWithPeak(186)})
    const getWorkoutSeries = jest.spyOn(app.healthStore, 'getWorkoutSeries')
    await loadMaxHeartRate(app.createContext())
    expect(getWorkoutSeries.mock.calls).toEqual([['run-100', 'heartRate']])
  })

  it('uses the stored maximum of a workout without samples', async () => {
    const {workouts, samples} = createRunData([1])
    const app = await createLoaderApp({data: {workouts: [...workouts, createRun(5, {maxHR: 191})], samples}})
    expect(await loadMaxHeartRate(app.createContext())).toEqual({bpm: 191, origin: 'recorded'})
  })

  it('prefers the stored maximum of a workout to its condensed samples', async () => {
    const run = createRun(1, {maxHR: 188})
    const app = await createLoaderApp({data: {workouts: [run], samples: createHeartRate(run, 170)}})
    expect(await loadMaxHeartRate(app.createContext())).toEqual({bpm: 188, origin: 'recorded'})
  })

  it('reads no workout on Health Connect when there are no heart rate samples', async () => {
    const app = await createLoaderApp({data: {workouts: [createRun(1)]}, behavior: {platform: 'healthConnect'}})
    const spies = ['getWorkout', 'getWorkoutSeries'].map(name => jest.spyOn(app.healthStore, name))
    await loadMaxHeartRate(app.createContext())
    expect(spies.map(spy => spy.mock.calls.length)).toEqual([0, 0])
  })

  it('is null when no workout has heart rate', async () => {
    const app = await createLoaderApp({data: {workouts: [createRun(1)]}})
    expect(await loadMaxHeartRate(app.createContext())).toBeNull()
  })
})
