import {screen} from '@testing-library/react-native'

import {createBodyServices, createMeasurement, enterMeasurement} from '@test/bodyData'
import {pressButton, pressTestId} from '@test/pressControl'
import {relaunchApp, renderApp} from '@test/renderApp'

// The trend is 80.28 kg and falls by 0.5 kg a week.
const samples = [81.5, 81, 80.5, 80].map((value, index) => createMeasurement('weight', value, 21 - 7 * index))
const GOAL = {targetKg: 78, startKg: 82}

async function renderWeight(weightGoal) {
  return renderApp({path: '/metrics/weight', profile: {weightGoal}, services: await createBodyServices({samples})})
}

const openGoalSheet = () => pressTestId('weight-goal')

test('a goal survives a relaunch and gets a projected date', async () => {
  const {services} = await renderWeight()
  await openGoalSheet()
  await enterMeasurement('78,0')
  await pressButton('Save')
  await relaunchApp(services, '/metrics/weight')

  expect(screen.getByTestId('goal-projection')).toHaveTextContent(/around 11 Feb 2027/)
})

test('a goal against the rate has no date', async () => {
  await renderWeight({targetKg: 85, startKg: 80})
  expect(screen.getByTestId('goal-projection')).toHaveTextContent(/no projected date/)
})

test('a goal out of range cannot be saved', async () => {
  await renderWeight()
  await openGoalSheet()
  await enterMeasurement('7')
  expect(screen.getByTestId('goal-save')).toBeDisabled()
})

test('a typed goal can still be saved after the sheet was closed', async () => {
  const {store} = await renderWeight(GOAL)
  await openGoalSheet()
  await enterMeasurement('76')
  await pressButton('Close')
  expect(store.getState().profile.weightGoal).toEqual(GOAL)

  await pressButton('Save')
  expect(store.getState().profile.weightGoal).toEqual({...GOAL, targetKg: 76})
})

test('a removed goal can be restored', async () => {
  const {store} = await renderWeight(GOAL)
  await openGoalSheet()
  await pressButton('Remove goal')
  expect(store.getState().profile.weightGoal).toBeUndefined()

  await pressButton('Undo')
  expect(store.getState().profile.weightGoal).toEqual(GOAL)
})

test.each([
  [78, 'Goal 78.0 kg'],
  [60, 'Goal 60.0 kg, below the chart']
])('a goal of %d kg is listed in the legend as %j', async (targetKg, expectedLabel) => {
  await renderWeight({...GOAL, targetKg})
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen()
})
