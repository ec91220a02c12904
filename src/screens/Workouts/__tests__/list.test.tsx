import {fireEvent, screen} from '@testing-library/react-native'

import {parseTime} from '@test/healthRecords'
import {pressTestIds, pressText} from '@test/pressControl'
import {createFiveKmRun} from '@test/workoutRecords'

import {listRowIds, renderHistory, WORKOUTS} from './helpers'

test('opens on the last 30 days, newest first', async () => {
  await renderHistory()
  expect(listRowIds()).toEqual(['run', 'ride', 'december'])
})

test('is not empty on the first of a month', async () => {
  await renderHistory(WORKOUTS, {now: parseTime('2027-02-01 07:00')})
  expect(listRowIds()).toEqual(['run', 'ride'])
})

test('totals the count, distance, duration and energy of each type', async () => {
  await renderHistory()
  expect(screen.getByTestId('workout-totals-running')).toHaveTextContent(/Running · 212.00 km1 h.* · 600 kcal/)
})

test('counts a workout that two sources saved once', async () => {
  const copy = createFiveKmRun('2027-01-09 08:00', {
    id: 'copy',
    activityType: 'other',
    elapsedS: 29 * 60,
    sourceId: 'phone'
  })
  await renderHistory([...WORKOUTS, copy])

  expect(screen.getByTestId('workout-count-running')).toHaveTextContent('2')
  expect(screen.queryByTestId('workout-count-other')).toBeNull()
})

test('the end of the list leads to the whole history', async () => {
  await renderHistory()
  await pressTestIds('show-all-time')
  expect(listRowIds()).toEqual(['run', 'ride', 'december', 'old'])
})

test('filters by type', async () => {
  await renderHistory()
  await pressTestIds('filter-type', 'option-cycling')
  expect(listRowIds()).toEqual(['ride'])
})

test('filters by minimum duration', async () => {
  await renderHistory()
  await pressTestIds('filter-duration', 'option-45')
  expect(listRowIds()).toEqual(['ride'])
})

test('the totals follow a date preset', async () => {
  await renderHistory()
  await pressTestIds('filter-dates', 'option-thisMonth')
  expect(screen.getByTestId('workout-count-running')).toHaveTextContent('1')
})

test('filters by a custom range', async () => {
  await renderHistory()
  await pressTestIds('filter-dates', 'option-custom', 'range-firstDay')
  fireEvent.changeText(screen.getByTestId('date-time-picker'), '2019-01-01')
  await pressTestIds('range-lastDay')
  fireEvent.changeText(screen.getByTestId('date-time-picker'), '2026-12-29')
  await pressTestIds('range-apply')

  expect(listRowIds()).toEqual(['december', 'old'])
})

test.each([
  ['distanceM', /7.00 km/],
  ['durationS', /30 min/]
])("a totals card opens its type's weekly chart of %s", async (measure, expectedReadout) => {
  await renderHistory()
  await pressTestIds('workout-totals-running', `measure-${measure}`)
  expect(screen.getByTestId('week-readout')).toHaveTextContent(expectedReadout)
})

test('a store without workouts says how to record one', async () => {
  await renderHistory([])
  expect(screen.getByText('No workouts yet')).toBeOnTheScreen()
})

test('a store with only older workouts offers them', async () => {
  await renderHistory([WORKOUTS[0]])
  expect(screen.getByText('No workouts in this period')).toBeOnTheScreen()
  expect(screen.getByTestId('show-all-time')).toBeOnTheScreen()
})

test('denied access offers Open Settings', async () => {
  await renderHistory(WORKOUTS, {behavior: {deniedReadTypes: ['workouts']}})
  expect(screen.getByText('Access not granted')).toBeOnTheScreen()
  expect(screen.getByText('Open Settings')).toBeOnTheScreen()
})

test('a failed read can be retried', async () => {
  const {services} = await renderHistory(WORKOUTS, {behavior: {readError: 'failed'}})
  services.healthStore.configure({readError: null})
  await pressText('Try again')

  expect(listRowIds()).toHaveLength(3)
})
