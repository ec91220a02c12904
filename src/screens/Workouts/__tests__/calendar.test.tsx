import {screen} from '@testing-library/react-native'

import {pressButton, pressElement, pressTestIds} from '@test/pressControl'

import {listRowIds, renderHistory} from './helpers'

beforeEach(async () => {
  await renderHistory()
  await pressTestIds('segment-calendar')
})

test("a day's label names its workouts", () => {
  expect(screen.getByTestId('calendar-day-2027-01-08')).toHaveAccessibleName(/8 January, Cycling/)
})

test('lists the whole month while no day is selected', () => {
  expect(listRowIds()).toEqual(['run', 'ride'])
})

test('lists the selected day', async () => {
  await pressTestIds('calendar-day-2027-01-08')
  expect(listRowIds()).toEqual(['ride'])
})

test('a day without workouts says so', async () => {
  await pressTestIds('calendar-day-2027-01-05')
  expect(screen.getByText('No workouts on this day')).toBeOnTheScreen()
})

test('a month without workouts does not ask for a marked day', async () => {
  await pressButton('Previous month')
  await pressButton('Previous month')
  expect(screen.getByText('Choose another month.')).toBeOnTheScreen()
})

test('another month clears the selected day', async () => {
  await pressTestIds('calendar-day-2027-01-08')
  await pressElement(screen.getByLabelText('Previous month'))
  expect(listRowIds()).toEqual(['december'])
})
