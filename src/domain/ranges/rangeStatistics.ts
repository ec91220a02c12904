import {sum} from 'd3-array'

import type {DailyValue} from '@data/models/sample'
import type {DayKey, DayRange} from '@data/models/time'
import {isDayInRange} from '@domain/time/days'

export interface RangeStatistics {
  mean: number
  min: number
  max: number
  dayCount: number
}

/** The values inside `range`, without `incompleteDay` unless it is the only day with data. */
export function selectCompleteDays(values: DailyValue[], range: DayRange, incompleteDay?: DayKey): DailyValue[] {
  const valuesInRange = values.filter(({day}) => isDayInRange(day, range))
  const completeValues = valuesInRange.filter(({day}) => day !== incompleteDay)
  return completeValues.length > 0 ? completeValues : valuesInRange
}

/** Statistics of the daily values in `range`. Pass today as `incompleteDay` for a value that changes until midnight. */
export function getRangeStatistics(
  values: DailyValue[],
  range: DayRange,
  incompleteDay?: DayKey
): RangeStatistics | null {
  const numbers = selectCompleteDays(values, range, incompleteDay).map(({value}) => value)
  if (numbers.length === 0) return null
  return {
    mean: sum(numbers) / numbers.length,
    min: Math.min(...numbers),
    max: Math.max(...numbers),
    dayCount: numbers.length
  }
}
