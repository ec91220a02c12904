import {selectionAsync} from 'expo-haptics'
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler'

import type {ChartSelection} from './selection'

const SCRUB_ACTIVATION_DISTANCE = 6
const SCROLL_ACTIVATION_DISTANCE = 10

/**
 * A horizontal drag scrubs, and a tap selects an index or clears the selected one. A vertical drag fails both
 * gestures and stays with the scroll view. `findIndex` returns null when the chart has no data.
 */
export function createScrubGesture(
  selection: ChartSelection,
  findIndex: (x: number) => number | null,
  testID: string
): ComposedGesture {
  function selectIndex(index: number | null): void {
    if (index === selection.getIndex()) return
    selection.setIndex(index)
    void selectionAsync()
  }

  const pan = Gesture.Pan()
    .withTestId(`${testID}-pan`)
    .runOnJS(true)
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .onStart(({x}) => selectIndex(findIndex(x)))
    .onUpdate(({x}) => selectIndex(findIndex(x)))

  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .runOnJS(true)
    .maxDistance(SCROLL_ACTIVATION_DISTANCE)
    .onStart(({x}) => {
      const index = findIndex(x)
      selectIndex(index === selection.getIndex() ? null : index)
    })

  return Gesture.Race(pan, tap)
}
