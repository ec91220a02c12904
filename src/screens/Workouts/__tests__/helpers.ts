import {fireEvent, screen} from '@testing-library/react-native'

import {parseTime} from '@test/healthRecords'
import {advanceTime, renderApp} from '@test/renderApp'

/** A run of 5 km and 300 kcal at 08:00 on `day`. */
export function createWorkout(id, day, {minutes = 30, ...fields} = {}) {
  const start = parseTime(`${day} 08:00`)
  const end = start + minutes * 60_000
  return {id, activityType: 'running', start, end, distanceM: 5000, energyKcal: 300, sourceId: 'watch', ...fields}
}

export const WORKOUTS = [
  createWorkout('old', '2019-05-04', {notes: 'Première course'}),
  createWorkout('december', '2026-12-29', {notes: 'Hill repeats'}),
  createWorkout('ride', '2027-01-08', {activityType: 'cycling', minutes: 90, distanceM: 40_000}),
  createWorkout('run', '2027-01-09', {notes: 'Hill tempo', distanceM: 7000})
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

export async function typeSearch(text) {
  fireEvent.changeText(screen.getByTestId('workout-search'), text)
  await advanceTime()
}
