import {fireEvent, screen} from '@testing-library/react-native'

import {advanceTime} from './renderApp'

/** Presses a control and lets the resulting work and navigation finish. */
export async function pressElement(element) {
  fireEvent.press(element)
  await advanceTime()
}

export function pressTestId(testId) {
  return pressElement(screen.getByTestId(testId))
}

export async function pressTestIds(...testIds) {
  for (const testId of testIds) await pressTestId(testId)
  await advanceTime()
}

export function pressText(text) {
  return pressElement(screen.getByText(text))
}

export function pressRole(role, name) {
  return pressElement(screen.getByRole(role, {name}))
}

export function pressButton(name) {
  return pressRole('button', name)
}

export async function enterText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text)
  await advanceTime()
}

/** Acts on `element` as a screen reader does. */
export function fireAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}})
}
