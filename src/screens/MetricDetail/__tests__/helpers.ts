import {screen} from '@testing-library/react-native'

import {fireAccessibilityAction} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'

const SOURCES = [
  {id: 'watch', name: 'Watch'},
  {id: 'phone', name: 'Phone'},
  {id: 'ring', name: 'Ring'}
]

export function renderMetric(path, samples, {sleepIntervals = [], ...options} = {}) {
  return renderApp({path: `/metrics/${path}`, data: {sources: SOURCES, samples, sleepIntervals}, ...options})
}

/** Selects the value that lies `stepCount` values before the latest one, as a screen reader does. */
export async function selectEarlierValue(stepCount) {
  for (let step = 0; step <= stepCount; step++) {
    fireAccessibilityAction(screen.getAllByRole('adjustable')[0], 'decrement')
  }
  await advanceTime()
  await advanceTime()
}
