import {screen} from '@testing-library/react-native'

import {fireAccessibilityAction} from './pressControl'
import {createRoutePoint, createSeries} from './recordings'
import {renderApp} from './renderApp'
import {createWorkoutRecord} from './workoutRecords'

/** 3.2 km due north in 16 minutes: kilometres of 5:20, 5:00 and 4:40, then 200 m in 1:00. It climbs 32 m. */
export const ROUTE = [
  [0, 0],
  [320, 1000],
  [620, 2000],
  [900, 3000],
  [960, 3200]
].map(([seconds, northM]) => createRoutePoint(seconds, northM, northM / 100))

/** 130 bpm for ten minutes, then 170 bpm for six. */
export const HEART_RATE = createSeries([...Array(10).fill(130), ...Array(6).fill(170)])

/** A run with `ROUTE` and `HEART_RATE`. */
export function createRecordedRun(fields?) {
  const recording = {route: ROUTE, series: {heartRate: HEART_RATE}}
  return createWorkoutRecord({id: 'workout', elapsedS: 960, distanceM: 3200, ...recording, ...fields})
}

/** Opens a screen of one workout. `fields` replaces parts of the default run, and `options` go to `renderApp`. */
export function renderWorkout(fields?, {otherWorkouts = [], samples = [], birthDate, ...options} = {}) {
  const sources = [
    {id: 'watch', name: 'Watch'},
    {id: 'phone', name: 'Phone'}
  ]
  return renderApp({
    path: '/workouts/workout',
    config: {maxHR: 200},
    data: {sources, samples, birthDate, workouts: [createRecordedRun(fields), ...otherWorkouts]},
    ...options
  })
}

/** Selects the chart's last value, as a screen reader user would. */
export function scrubToEnd() {
  fireAccessibilityAction(screen.getByRole('adjustable'), 'decrement')
}
