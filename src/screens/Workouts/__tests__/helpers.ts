import {screen} from '@testing-library/react-native'

import {enterText} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'
import {createFiveKmRun} from '@test/workoutRecords'

export const WORKOUTS = [
  createFiveKmRun('2019-05-04 08:00', {id: 'old', notes: 'Première course'}),
  createFiveKmRun('2026-12-29 08:00', {id: 'december', notes: 'Hill repeats'}),
  createFiveKmRun('2027-01-08 08:00', {id: 'ride', activityType: 'cycling', elapsedS: 90 * 60, distanceM: 40_000}),
  createFiveKmRun('2027-01-09 08:00', {id: 'run', notes: 'Hill tempo', distanceM: 7000})
]

export async function renderHistory(workouts = WORKOUTS, options = {}) {
  const sources = ['watch', 'phone'].map(id => ({id, name: id}))
  const app = await renderApp({path: '/workouts', data: {sources, workouts}, ...options})
  await advanceTime()
  return app
}

export function listRowIds() {
  return screen.queryAllByTestId(/^workout-row-/).map(row => row.props.testID.replace('workout-row-', ''))
}

export const typeSearch = text => enterText('workout-search', text)
