import type {DailyValue} from '@data/models/sample'
import type {DayKey, DayRange} from '@data/models/time'

import {getRangeStatistics, type RangeStatistics} from './rangeStatistics'

export interface SourceComparison {
  firstMean: number | null
  secondMean: number | null
  /** Statistics of the first source's value minus the second's, over the days that both recorded. */
  difference: RangeStatistics | null
}

export function compareSources(
  firstValues: DailyValue[],
  secondValues: DailyValue[],
  range: DayRange,
  incompleteDay?: DayKey
): SourceComparison {
  const secondValueByDay = new Map(secondValues.map(({day, value}) => [day, value]))
  const differences = firstValues.flatMap(({day, value}) => {
    const secondValue = secondValueByDay.get(day)
    return secondValue === undefined ? [] : [{day, value: value - secondValue}]
  })
  return {
    firstMean: getRangeStatistics(firstValues, range, incompleteDay)?.mean ?? null,
    secondMean: getRangeStatistics(secondValues, range, incompleteDay)?.mean ?? null,
    difference: getRangeStatistics(differences, range, incompleteDay)
  }
}
