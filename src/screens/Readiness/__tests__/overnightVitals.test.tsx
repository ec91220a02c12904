import {screen} from '@testing-library/react-native'

import {createNight, createSample, listTrailingDays} from '@test/healthRecords'
import {renderApp} from '@test/renderApp'

function renderRespiratoryRates(values) {
  const days = listTrailingDays(values.length)
  const samples = days.map((day, index) => createSample('respRate', values[index], `${day} 03:00`))
  return renderApp({path: '/readiness', data: {samples, sleepIntervals: days.map(day => createNight(day))}})
}

const BASELINE = [14, 15, 14, 15, 14, 15, 14]

it('says that all vitals are typical', async () => {
  await renderRespiratoryRates([...BASELINE, 14.5])
  expect(screen.getByText('All typical')).toBeOnTheScreen()
})

it('says in words that a vital is outside its range', async () => {
  await renderRespiratoryRates([...BASELINE, 18])
  expect(screen.getByLabelText(/^Respiratory rate, 18.0 \/min, Above typical/)).toBeOnTheScreen()
})

it('counts the nights toward a range as the calibration does, including the last one', async () => {
  await renderRespiratoryRates([14, 15, 14])
  expect(screen.getByText('3 of 7 nights')).toBeOnTheScreen()
})

it('calls nothing typical before there is a range', async () => {
  await renderRespiratoryRates([14, 15, 14])
  expect(screen.queryByText('All typical')).toBeNull()
})
