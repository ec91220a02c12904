import {fireEvent, screen} from '@testing-library/react-native'

import {advanceTime} from './renderApp'

/** Presses a control and lets the resulting work and navigation finish. */
export async function pressTestId(testId) {
  fireEvent.press(screen.getByTestId(testId))
  await advanceTime()
}

export async function pressText(text) {
  fireEvent.press(screen.getByText(text))
  await advanceTime()
}
