import {DeviceEventEmitter} from 'react-native'
import {act, fireEvent} from '@testing-library/react-native'
import {range} from 'd3-array'
import {State} from 'react-native-gesture-handler'
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils'

import {fireLayout} from './fireLayout'
import {advanceTime} from './renderApp'

const ROW_HEIGHT = 100
const LIST_HEIGHT = 4000

/** Long-presses `rows[fromIndex]` of a reorderable list and drags it to `toIndex`, as the native pan reports it. */
export async function dragRow({list, rows, gestureTestId, fromIndex, toIndex, beforeDrop}) {
  const {handlerTag} = getByGestureTestId(gestureTestId)
  const startY = (fromIndex + 0.5) * ROW_HEIGHT

  async function emitEvent(eventName, state, oldState, translationY) {
    const event = {handlerTag, state, oldState, x: 0, y: startY + translationY, translationX: 0, translationY}
    act(() => DeviceEventEmitter.emit(eventName, {...event, velocityY: toIndex - fromIndex}))
    await advanceTime(100)
  }

  fireLayout(list, {height: LIST_HEIGHT})
  rows.forEach((row, index) => fireLayout(row, {y: index * ROW_HEIGHT, height: ROW_HEIGHT}))
  await emitEvent('onGestureHandlerStateChange', State.BEGAN, State.UNDETERMINED, 0)
  fireEvent(rows[fromIndex], 'longPress')
  await advanceTime(100)
  await emitEvent('onGestureHandlerStateChange', State.ACTIVE, State.BEGAN, 0)
  // The list moves the row by at most one index per event, and late, so the pan ends slightly past the target.
  const rowCount = Math.abs(toIndex - fromIndex)
  const translations = [...range(0, rowCount, 0.5), rowCount, rowCount + 0.1, rowCount + 0.2].map(
    rowOffset => rowOffset * Math.sign(toIndex - fromIndex) * ROW_HEIGHT
  )
  for (const translationY of translations)
    await emitEvent('onGestureHandlerEvent', State.ACTIVE, undefined, translationY)
  await beforeDrop?.()
  await emitEvent('onGestureHandlerStateChange', State.END, State.ACTIVE, translations.at(-1))
  await advanceTime()
}
