import {act, screen, within} from '@testing-library/react-native'
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils'

import {createDailySamples} from '@test/healthRecords'
import {fireAccessibilityAction} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'

const data = {samples: createDailySamples('steps', [1000, 2000, 3000, 4000, 5000, 6000])}
const getSteps = () => screen.getByTestId('metric-value-steps')

async function fireGesture(name, event) {
  act(() => fireGestureHandler(getByGestureTestId(`preview-${name}-steps`), [event, event, event]))
  await advanceTime()
}

test('a tapped bar shows its value and its day', async () => {
  await renderApp({data})
  await fireGesture('tap', {x: 60})
  expect(getSteps()).toHaveTextContent('5,000')
  expect(within(screen.getByTestId('metric-card-steps')).getByText('Yesterday')).toBeOnTheScreen()
})

test('a swipe to the right shows the four days before', async () => {
  await renderApp({data})
  await fireGesture('swipe', {translationX: 40})
  expect(getSteps()).toHaveTextContent('2,000')
})

test('a swipe to the left stops at today', async () => {
  await renderApp({data})
  await fireGesture('swipe', {translationX: -40})
  expect(getSteps()).toHaveTextContent('6,000')
})

test('a screen reader steps through the days', async () => {
  await renderApp({data})
  const preview = screen.getByRole('adjustable', {name: 'Steps by day'})
  fireAccessibilityAction(preview, 'decrement')
  expect(preview).toHaveAccessibilityValue({text: 'Yesterday: 5,000'})
})
