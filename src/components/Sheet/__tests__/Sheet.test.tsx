import {DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform} from 'react-native'
import {act, fireEvent, screen, within} from '@testing-library/react-native'
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils'

import {pressTestId} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'

async function openSheetAndDrag(event) {
  await renderApp({path: '/customize'})
  await pressTestId('star-metric-row')
  act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [event, event, event]))
  await advanceTime()
}

test('a long drag down closes the sheet', async () => {
  await openSheetAndDrag({translationY: 120, velocityY: 0})
  expect(screen.queryByTestId('option-hrv')).toBeNull()
})

test('a short, slow drag leaves the sheet open', async () => {
  await openSheetAndDrag({translationY: 30, velocityY: 0})
  expect(screen.getByTestId('option-hrv')).toBeOnTheScreen()
})

test('the sheet moves up by the height of the keyboard', async () => {
  await renderApp({path: '/customize'})
  await pressTestId('ring-goal-activeEnergy')
  const modal = screen.UNSAFE_getAllByType(Modal).find(({props}) => props.visible)
  const [container] = within(modal).UNSAFE_getByType(KeyboardAvoidingView).children
  fireEvent(container, 'layout', {persist() {}, nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}}})

  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow'
  await act(async () => DeviceEventEmitter.emit(eventName, {endCoordinates: {screenY: 544, height: 300}}))

  expect(container.children[0]).toHaveStyle({paddingBottom: 300})
})
