import {act, screen} from '@testing-library/react-native'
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
