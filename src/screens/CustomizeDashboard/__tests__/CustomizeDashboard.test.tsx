import {fireEvent, screen, within} from '@testing-library/react-native'

import {createSample} from '@test/healthRecords'
import {pressButton} from '@test/pressControl'
import {renderApp} from '@test/renderApp'

const path = '/customize'
const data = {samples: [createSample('hrv', 62)]}

function typeGoal(type, text) {
  fireEvent.press(screen.getByTestId(`ring-goal-${type}`))
  fireEvent.changeText(screen.getByTestId('ring-goal-input'), text)
}

test('the picked Star Metric fills the top tile', async () => {
  await renderApp({path, data})
  fireEvent.press(screen.getByTestId('star-metric-row'))
  fireEvent.press(screen.getByRole('radio', {name: 'HRV'}))
  await pressButton('Back')
  expect(within(screen.getByTestId('star-tile')).getByText('62 ms')).toBeOnTheScreen()
})

test('a card that is switched off leaves the dashboard', async () => {
  await renderApp({path, data})
  fireEvent.press(screen.getByRole('switch', {name: 'Steps'}))
  await pressButton('Back')
  expect(screen.queryByTestId('metric-card-steps')).toBeNull()
})

test('a goal typed with digit grouping reaches the rings', async () => {
  await renderApp({path, data})
  typeGoal('activeEnergy', ' 1,200 ')
  await pressButton('Save')
  await pressButton('Back')
  expect(screen.getByTestId('ring-value-activeEnergy')).toHaveTextContent('– / 1,200 kcal')
})

test('a goal out of range cannot be saved, and the message gives the limits', async () => {
  await renderApp({path})
  typeGoal('standHours', '25')
  expect(screen.getByText('Enter a whole number from 1 to 24.')).toBeOnTheScreen()
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled()
})

test('a goal that the store has says where it is set', async () => {
  await renderApp({path, data: {ringGoals: {activeEnergy: 600}}})
  expect(screen.getByTestId('ring-goal-activeEnergy')).toHaveTextContent(/Set in the Fitness app600 kcal/)
})

test('a reset restores the dashboard and keeps the other settings', async () => {
  const {store} = await renderApp({path, config: {starMetric: 'hrv', hiddenCards: ['steps'], maxHR: 190}})
  await pressButton('Reset dashboard')
  expect(store.getState().config).toMatchObject({starMetric: 'sleep', hiddenCards: [], maxHR: 190})
})

test('a reset can be undone', async () => {
  const {store} = await renderApp({path, config: {starMetric: 'hrv'}})
  await pressButton('Reset dashboard')
  await pressButton('Undo')
  expect(store.getState().config.starMetric).toBe('hrv')
})
