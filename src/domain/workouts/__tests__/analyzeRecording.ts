import {createWorkout} from '@test/workoutRecords'

import {analyzeWorkout} from '../analyzeWorkout'

export function analyzeRecording({workout = createWorkout(), route = [], ...series} = {}) {
  return analyzeWorkout({
    workout,
    route,
    series: {heartRate: [], distance: [], speed: [], cadence: [], power: [], ...series}
  })
}
