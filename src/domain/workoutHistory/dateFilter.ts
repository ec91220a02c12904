import type {DayKey, DayRange} from '@data/models/time'
import {getTrailingRange, toDayRange} from '@domain/time/days'
import {getMonthRange, getWeekdayIndex} from '@domain/time/months'

export const DATE_PRESETS = ['thisWeek', 'thisMonth', 'last30Days', 'last90Days', 'thisYear', 'allTime'] as const

export type DatePreset = (typeof DATE_PRESETS)[number]

export type DateFilter = DatePreset | DayRange

/** Precedes every recorded workout, and is a positive epoch time in every time zone. */
const ALL_TIME_FIRST_DAY = '1971-01-01'

/** A preset ends on `today`. `firstWeekday` 0 is Sunday. */
export function resolveDateFilter(filter: DateFilter, today: DayKey, firstWeekday: number): DayRange {
  switch (filter) {
    case 'thisWeek':
      return getTrailingRange(today, getWeekdayIndex(today, firstWeekday) + 1)
    case 'thisMonth':
      return {firstDay: getMonthRange(today).firstDay, lastDay: today}
    case 'last30Days':
      return getTrailingRange(today, 30)
    case 'last90Days':
      return getTrailingRange(today, 90)
    case 'thisYear':
      return {firstDay: `${today.slice(0, 4)}-01-01`, lastDay: today}
    case 'allTime':
      return {firstDay: ALL_TIME_FIRST_DAY, lastDay: today}
    default:
      return filter
  }
}

/** Sets one bound of `range` to `day`. The other bound follows when `day` passes it. */
export function setRangeBound(range: DayRange, bound: keyof DayRange, day: DayKey): DayRange {
  const nextRange = {...range, [bound]: day}
  return nextRange.firstDay <= nextRange.lastDay ? nextRange : toDayRange(day)
}
