import {screen} from '@testing-library/react-native'

import {ListRow} from '@components/ListRow'
import {pressTestIds, pressText} from '@test/pressControl'

import {listRowIds, renderHistory, typeSearch, WORKOUTS} from './helpers'

jest.mock('@components/ListRow', () => ({ListRow: jest.fn(jest.requireActual('@components/ListRow').ListRow)}))

test('searches the notes of the whole history', async () => {
  await renderHistory()
  await typeSearch('PREMIERE')
  expect(listRowIds()).toEqual(['old'])
})

test("searches type names in the user's language", async () => {
  await renderHistory(WORKOUTS, {config: {language: 'ja'}})
  await typeSearch('さいくりんぐ')
  expect(listRowIds()).toEqual(['ride'])
})

test('has a short placeholder at large text sizes', async () => {
  await renderHistory(WORKOUTS, {fontScale: 2})
  expect(screen.getByPlaceholderText('Search')).toHaveAccessibleName('Search type or notes')
})

test('stays inside a date range that the user picked', async () => {
  await renderHistory()
  await pressTestIds('filter-dates', 'option-thisMonth')
  await typeSearch('hill')
  expect(listRowIds()).toEqual(['run'])
})

test('a search without a match can be cleared', async () => {
  await renderHistory()
  await typeSearch('parachute')
  await pressText('Clear search and filters')
  expect(listRowIds()).toHaveLength(3)
})

test('shows no totals while the whole history is loading', async () => {
  const {services} = await renderHistory()
  services.healthStore.configure({delayMs: 10_000})
  await typeSearch('r')
  expect(screen.queryByTestId('workout-count-running')).toBeNull()
})

test('a keystroke renders no unchanged row', async () => {
  await renderHistory()
  expect(ListRow).toHaveBeenCalled()
  ListRow.mockClear()

  for (const text of ['h', 'hi', 'hill', 'hill r', 'hill rep']) await typeSearch(text)

  expect(listRowIds()).toEqual(['december'])
  expect(ListRow.mock.calls.map(([props]) => props.testID)).toEqual([])
})
