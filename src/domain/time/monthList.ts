import type {DayKey} from '@data/models/time'

import {getDayStart, toDayKey} from './days'
import {getMonthRange} from './months'

/** `isFirst` and `isLast` refer to the row's month. */
export type MonthListItem<Value> =
  {kind: 'month'; firstDay: DayKey} | {kind: 'row'; value: Value; isFirst: boolean; isLast: boolean}

/** A header for each local month, followed by its values. `values` must be newest first. */
export function createMonthListItems<Value>(
  values: readonly Value[],
  getTime: (value: Value) => number
): MonthListItem<Value>[] {
  const items: MonthListItem<Value>[] = []
  let monthStart = Infinity
  values.forEach((value, index) => {
    const isFirst = getTime(value) < monthStart
    if (isFirst) {
      const {firstDay} = getMonthRange(toDayKey(getTime(value)))
      monthStart = getDayStart(firstDay)
      items.push({kind: 'month', firstDay})
    }
    const isLast = index === values.length - 1 || getTime(values[index + 1]) < monthStart
    items.push({kind: 'row', value, isFirst, isLast})
  })
  return items
}
