import {fireEvent, screen} from '@testing-library/react-native'

import {openPath, WORKOUT_IDS} from '../deepLinks'
import {advanceTime} from '../renderApp'
import {pressTwice} from './elementActions'

/** A fault can keep the control from appearing. */
async function pressIfPresent(testID, press = fireEvent.press) {
  const element = screen.queryByTestId(testID)
  if (element) press(element)
  await advanceTime(100)
}

/** The second save is the retry that a user makes after an error. */
export async function logWeight(session) {
  await openPath('/log/weight')
  session.readScreen()
  const input = screen.queryByTestId('measurement-input')
  if (input) fireEvent.changeText(input, session.random.getUniform(70, 90).toFixed(1))
  await advanceTime(100)
  await pressIfPresent('measurement-save', pressTwice)
  await pressIfPresent('measurement-save')
}

export async function rateWorkout({random}) {
  await openPath(`/workouts/${random.pickItem(WORKOUT_IDS)}`)
  for (const testID of ['rate-effort', `effort-${random.pickItem([2, 5, 7, 10])}`, 'effort-save'])
    await pressIfPresent(testID)
}
