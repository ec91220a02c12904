import {fireEvent, screen} from '@testing-library/react-native'

import {pressElement, pressTestId, pressText} from '@test/pressControl'
import {renderApp} from '@test/renderApp'
import {HEART_RATE, renderWorkout} from '@test/workoutScreens'

const BIRTH_DATE = Date.parse('1987-01-01T12:00Z')

const renderZones = options => renderApp({path: '/settings/zones', ...options})
const typeText = (testId, text) => fireEvent.changeText(screen.getByTestId(testId), text)
const listRanges = () => screen.getAllByTestId(/^zone-range-/).map(range => range.props.children[0])

async function pressBack() {
  await pressElement(screen.getByLabelText('Back'))
}

test('the table follows the typed max heart rate before a save', async () => {
  const {store} = await renderZones()
  typeText('max-hr-input', '185')
  expect(listRanges()).toEqual(['93–110', '111–129', '130–147', '148–166', '167–185'])
  expect(store.getState().config.maxHR).toBeUndefined()
})

test('without any max heart rate it asks for one', async () => {
  await renderZones()
  expect(screen.getByText(/^Enter your max heart rate or your birth year/)).toBeOnTheScreen()
})

test('a birth date in the store gives the zones and hides the birth year', async () => {
  await renderZones({data: {birthDate: BIRTH_DATE}})
  expect(screen.getByTestId('zones-origin')).toHaveTextContent(/180, estimated from your age/)
  expect(screen.queryByTestId('birth-year-input')).toBeNull()
})

test('a typed birth year gives the zones', async () => {
  await renderZones()
  typeText('birth-year-input', '1997')
  expect(screen.getByTestId('zones-origin')).toHaveTextContent(/190, estimated from your age/)
})

test('clearing the setting previews the highest workout heart rate', async () => {
  const samples = HEART_RATE.map(point => ({...point, type: 'heartRate', sourceId: 'watch'}))
  await renderWorkout({}, {path: '/settings/zones', samples})
  typeText('max-hr-input', '')
  expect(screen.getByTestId('zones-origin')).toHaveTextContent(/170, your highest in a workout/)
})

test.each([
  ['max-hr-input', '119', '120 to 230'],
  ['max-hr-input', '231', '120 to 230'],
  ['max-hr-input', '185.5', '120 to 230'],
  ['resting-hr-input', 'low', '30 to 110'],
  ['birth-year-input', '87', '1927 to 2017']
])('%s rejects %s with its limits', async (testId, text, limits) => {
  await renderZones()
  typeText(testId, text)
  expect(screen.getByText(`Enter a whole number from ${limits}.`)).toBeOnTheScreen()
  expect(screen.getByTestId('zones-save')).toBeDisabled()
})

test('a save stores all fields, padded or full-width, and leaves without a question', async () => {
  const {store} = await renderZones()
  typeText('max-hr-input', ' 230 ')
  typeText('resting-hr-input', '５２')
  typeText('birth-year-input', '1987')
  await pressTestId('zones-save')
  expect(store.getState()).toMatchObject({config: {maxHR: 230, restingHR: 52}, profile: {birthYear: 1987}})
  expect(screen.queryByTestId('zones-save')).toBeNull()
})

test('saving a blank field clears its setting', async () => {
  const {store} = await renderZones({config: {maxHR: 190}})
  typeText('max-hr-input', '')
  await pressTestId('zones-save')
  expect(store.getState().config.maxHR).toBeUndefined()
})

test('a change from Workout Detail shows in its zones', async () => {
  await renderWorkout()
  await pressText('Change')
  typeText('max-hr-input', '180')
  await pressTestId('zones-save')
  expect(screen.getByTestId('zone-duration-5')).toHaveTextContent('6:00')
})

test('Keep editing keeps the typed text', async () => {
  await renderZones()
  typeText('max-hr-input', '18')
  await pressBack()
  await pressText('Keep editing')
  expect(screen.getByTestId('max-hr-input')).toHaveDisplayValue('18')
})

test('Discard leaves without saving', async () => {
  const {store} = await renderZones()
  typeText('max-hr-input', '185')
  await pressBack()
  await pressText('Discard')
  expect(screen.queryByTestId('zones-save')).toBeNull()
  expect(store.getState().config.maxHR).toBeUndefined()
})
