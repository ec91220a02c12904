import {groups} from 'd3-array'

import type {DayKey} from '@data/models/time'
import type {MeasurementEntry} from '@domain/body/entries'
import {toDayKey} from '@domain/time/days'

export type ListItem =
  | {kind: 'month'; key: string; firstDay: DayKey}
  | {kind: 'entry'; key: string; entry: MeasurementEntry; isFirst: boolean; isLast: boolean}

/** A header for each month, followed by its entries. `isFirst` and `isLast` refer to that month. */
export function createListItems(entries: MeasurementEntry[]): ListItem[] {
  return groups(entries, ({sample}) => toDayKey(sample.end).slice(0, 7)).flatMap<ListItem>(([month, monthEntries]) => [
    {kind: 'month', key: month, firstDay: `${month}-01`},
    ...monthEntries.map<ListItem>((entry, index) => ({
      kind: 'entry',
      key: entry.sample.id,
      entry,
      isFirst: index === 0,
      isLast: index === monthEntries.length - 1
    }))
  ])
}
