import {screen} from '@testing-library/react-native'

import {DAY_MS, HOUR_MS} from '@data/models/time'
import {createSample} from '@test/healthRecords'
import {pressButton} from '@test/pressControl'
import {renderApp} from '@test/renderApp'

import {REFERENCE_TIME} from '../../../../dev/fakes/createFakeServices'

const START = REFERENCE_TIME - 2 * HOUR_MS

/** HRV rose from 50 to 60 ms a week ago. */
function createData() {
  const hrvSamples = Array.from({length: 35}, (_, index) =>
    createSample('hrv', index < 7 ? 60 : 50, START - index * DAY_MS)
  )
  return {
    samples: [...hrvSamples, createSample('spo2', 97, START)],
    workouts: [
      {id: 'run', activityType: 'running', start: START, end: START + 2_838_000, distanceM: 9240, sourceId: 'watch'}
    ]
  }
}

function renderScreen(options) {
  return renderApp({path: '/settings/widgets', config: {starMetric: 'hrv'}, data: createData(), ...options})
}

it('shows the Star Metric and the update time on the Today widget', async () => {
  await renderScreen()
  expect(screen.getByTestId('widget-today')).toHaveTextContent(/HRV.*60 ms.*Updated 18:00/)
})

it('shows the largest changes to a Pro user', async () => {
  await renderScreen({isPro: true})
  expect(screen.getByTestId('widget-trends')).toHaveTextContent(/HRV▲ 20%/)
})

it('shows the last workout to a Pro user', async () => {
  await renderScreen({isPro: true})
  expect(screen.getByTestId('widget-last-workout')).toHaveTextContent(/Running.*9.24 km.*47:18 · Today/)
})

it.each(['widget-trends', 'widget-last-workout'])('locks %s without Pro', async testID => {
  await renderScreen()
  expect(screen.getByTestId(testID)).toHaveTextContent(/Unlock with Tidemark Pro/)
  expect(screen.getByTestId(testID)).not.toHaveTextContent(/\d/)
})

it('shows blood oxygen on the watch', async () => {
  await renderScreen()
  expect(screen.getByTestId('watch-vitals')).toHaveTextContent(/Blood oxygen97 %/)
})

it('shows the empty states for an empty store', async () => {
  await renderScreen({isPro: true, data: {}})
  expect(screen.getByTestId('widget-today')).toHaveTextContent(/No data recorded/)
  expect(screen.getByTestId('widget-last-workout')).toHaveTextContent(/No recent workouts/)
})

it('offers Open Settings when access is denied', async () => {
  await renderScreen({behavior: {deniedReadTypes: 'all'}})
  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen()
})

it('loads again after a failed read', async () => {
  const {services} = await renderScreen({behavior: {readError: 'failed'}})
  services.healthStore.configure({readError: null})
  await pressButton('Try again')
  expect(screen.getByTestId('widget-today')).toHaveTextContent(/60 ms/)
})

it('asks for background access on Health Connect', async () => {
  await renderScreen({behavior: {platform: 'healthConnect'}})
  await pressButton('Allow')
  expect(screen.queryByText('Background access is off')).toBeNull()
})
