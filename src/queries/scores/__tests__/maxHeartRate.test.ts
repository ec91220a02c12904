import {updateProfile} from '@store/profileSlice'
import {createLoaderApp} from '@test/createLoaderApp'
import {createHeartRate, createRun, createRunData, createSample, getTime} from '@test/scoreData'

import {loadMaxHeartRate} from '../maxHeartRate'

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
    app.healthStore.addData({samples: [createSample('heartRate', 210, getTime(1, 15))]})
    expect(await loadMaxHeartRate(app.createContext())).toEqual({bpm: 186, origin: 'recorded'})
  })

  it('reads only the workout that can hold the highest heart rate', async () => {
    const app = await createLoaderApp({data: createDataWithPeak(186)})
    const getWorkoutSeries = jest.spyOn(app.healthStore, 'getWorkoutSeries')
    await loadMaxHeartRate(app.createContext())
    expect(getWorkoutSeries.mock.calls).toEqual([['run-100', 'heartRate']])
  })

  it('is null when no workout has heart rate', async () => {
    const app = await createLoaderApp({data: {workouts: [createRun(1)]}})
    expect(await loadMaxHeartRate(app.createContext())).toBeNull()
  })
})
