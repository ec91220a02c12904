import {screen} from '@testing-library/react-native'

import {HOUR_MS, MINUTE_MS} from '@data/models/time'
import {getDayStart, shiftDay} from '@domain/time/days'
import {fireAccessibilityAction} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'

export const TODAY = '2027-01-10'

const SOURCES = [
  {id: 'watch', name: 'Watch'},
  {id: 'phone', name: 'Phone'},
  {id: 'ring', name: 'Ring'}
]

/** One sample per day, the last one today. A null value is a day without a sample. */
export function createDailySamples(type, values, sourceId = 'watch', hour = 9) {
  return values.flatMap((value, index) => {
    const start = getDayStart(shiftDay(TODAY, index + 1 - values.length)) + hour * HOUR_MS
    return value === null ? [] : [{type, value, sourceId, start, end: start + MINUTE_MS}]
  })
}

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
