import {fireEvent, screen} from '@testing-library/react-native'

import {pressButton} from '@test/pressControl'
import {relaunchApp} from '@test/renderApp'
import {renderWorkout} from '@test/workoutScreens'

const ANDROID = {behavior: {platform: 'healthConnect'}}

async function openPicker() {
  await pressButton('Rate effort')
}

async function rateEffort(name) {
  await openPicker()
  fireEvent.press(screen.getByRole('radio', {name}))
  await pressButton('Save')
}

it('acceptance 7: a saved effort of 7 shows beside the suggestion and exists in the health store', async () => {
  const {services} = await renderWorkout()

  await rateEffort('7, Hard')

  expect(screen.getByTestId('saved-effort')).toHaveTextContent('7 Hard')
  expect(screen.getByTestId('suggested-effort')).toHaveTextContent('10 All out')
  expect(await services.healthStore.getWorkout('workout')).toMatchObject({effortSaved: 7})
})

it('replaces the earlier rating', async () => {
  const {services} = await renderWorkout({effortSaved: 7})

  await rateEffort('3, Easy')

  expect(screen.getByTestId('saved-effort')).toHaveTextContent('3 Easy')
  expect(await services.healthStore.getWorkout('workout')).toMatchObject({effortSaved: 3})
})

it('updates an estimated load from the rating', async () => {
  await renderWorkout({series: undefined})

  await rateEffort('8, Hard')

  expect(screen.getByTestId('workout-load')).toHaveTextContent('64')
})

it('cannot save before a rating is picked', async () => {
  await renderWorkout()

  await openPicker()

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled()
})

it('calls a suggestion from few workouts rough', async () => {
  await renderWorkout()

  expect(screen.getByText('A rough suggestion, from only 1 workout in 90 days.')).toBeOnTheScreen()
})

describe('after a failed save', () => {
  const FAILING = {behavior: {writeError: 'failed'}}

  it('keeps the picker open with the choice and an error', async () => {
    await renderWorkout({}, FAILING)

    await rateEffort('7, Hard')

    expect(screen.getByRole('radio', {name: '7, Hard'})).toBeChecked()
    expect(screen.getByText('Your rating couldn’t be saved. Try again.')).toBeOnTheScreen()
  })

  it('saves on the next attempt', async () => {
    const {services} = await renderWorkout({}, FAILING)
    await rateEffort('7, Hard')

    services.healthStore.configure({writeError: null})
    await pressButton('Save')

    expect(screen.getByTestId('saved-effort')).toHaveTextContent('7 Hard')
  })

  it('offers Settings when writing is denied', async () => {
    await renderWorkout({}, {behavior: {deniedWriteTypes: ['effort']}})

    await rateEffort('7, Hard')

    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen()
  })
})

describe('where the store has no effort type', () => {
  it('says that the rating stays in the app', async () => {
    await renderWorkout({}, ANDROID)

    await openPicker()

    expect(screen.getByText(/^Health Connect can’t store effort ratings/)).toBeOnTheScreen()
  })

  it('keeps the rating across a relaunch', async () => {
    const {services} = await renderWorkout({}, ANDROID)
    await rateEffort('6, Moderate')

    await relaunchApp(services, '/workouts/workout')

    expect(screen.getByTestId('saved-effort')).toHaveTextContent('6 Moderate')
  })
})
