import {screen, within} from '@testing-library/react-native'

import {createNight, createSample, listTrailingDays, parseTime, TODAY} from '@test/healthRecords'
import {fireAccessibilityAction} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'

function renderVital(type, data, behavior) {
  const sleepIntervals = listTrailingDays(10).map(day => createNight(day))
  return renderApp({path: `/metrics/${type}`, data: {sleepIntervals, ...data}, behavior})
}

const getOvernightCard = () => within(screen.getByTestId('overnight-card'))
const createNightlySamples = (type, values) =>
  listTrailingDays(values.length).map((day, index) => createSample(type, values[index], `${day} 03:00`))

it.each([
  ['healthKit', 'HRV (SDNN) during sleep'],
  ['healthConnect', 'HRV (RMSSD) during sleep']
])('names the HRV statistic of %s', async (platform, title) => {
  await renderVital('hrv', {samples: createNightlySamples('hrv', [60])}, {platform})
  expect(screen.getByText(title)).toBeOnTheScreen()
})

it('places the overnight value against its typical range', async () => {
  await renderVital('hrv', {samples: createNightlySamples('hrv', [48, 48, 48, 50, 52, 52, 52, 40])})
  expect(getOvernightCard().getByText('Typical range 46–54')).toBeOnTheScreen()
  expect(getOvernightCard().getByText('Below typical')).toBeOnTheScreen()
})

it('says how many nights the typical range has so far', async () => {
  await renderVital('spo2', {samples: createNightlySamples('spo2', [97, 96, 97])})
  expect(screen.getByText(/Recorded so far: 2/)).toBeOnTheScreen()
})

it('follows the day that is selected on the chart', async () => {
  await renderVital('hrv', {samples: createNightlySamples('hrv', [44, 60])})
  for (const actionName of ['decrement', 'decrement']) {
    fireAccessibilityAction(screen.getByRole('adjustable'), actionName)
  }
  await advanceTime()
  await advanceTime()
  expect(screen.getByTestId('overnight-value')).toHaveTextContent('44 ms')
})

it('shows heart rate during sleep beside resting heart rate', async () => {
  const samples = [createSample('restingHR', 58, `${TODAY} 15:00`), createSample('heartRate', 49, `${TODAY} 03:10`)]
  await renderVital('restingHR', {samples})
  expect(screen.getByTestId('overnight-value')).toHaveTextContent('49 bpm')
})

it('offers settings when sleep is denied', async () => {
  await renderVital('hrv', {samples: createNightlySamples('hrv', [60])}, {deniedReadTypes: ['sleep']})
  expect(getOvernightCard().getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen()
})

describe('heart rate through the day', () => {
  const createSamples = () => [
    createSample('heartRate', 61, '2027-01-09 12:00'),
    createSample('heartRate', 48, `${TODAY} 03:00`),
    createSample('heartRate', 162, `${TODAY} 09:20`),
    createSample('heartRate', 190, `${TODAY} 09:21`, 'chestStrap')
  ]

  it('gives the range of the source that supplies the day', async () => {
    await renderVital('heartRate', {samples: createSamples()})
    expect(screen.getByTestId('heart-rate-range')).toHaveTextContent('48–162 bpm')
  })

  it('names the shaded sleep and workouts', async () => {
    const times = {start: parseTime(`${TODAY} 09:00`), end: parseTime(`${TODAY} 10:00`)}
    const workouts = [{id: 'run', activityType: 'running', sourceId: 'watch', ...times}]
    await renderVital('heartRate', {samples: createSamples(), workouts})
    expect(within(screen.getByTestId('heart-rate-day')).getAllByText(/^(Sleep|Workout)$/)).toHaveLength(2)
  })

  it('shows without access to sleep and workouts', async () => {
    await renderVital('heartRate', {samples: createSamples()}, {deniedReadTypes: ['sleep', 'workouts']})
    expect(screen.getByTestId('heart-rate-day-chart')).toBeOnTheScreen()
  })
})
