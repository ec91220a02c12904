import {bisector} from 'd3-array'

import {DAY_MS, type DayKey, type DayRange, type TimeInterval} from '@data/models/time'

// These run once per sample, where date-fns formatting and parsing would dominate the cost on Hermes.

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : String(value)
}

function createLocalDate(day: DayKey, dayOffset: number): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)) + dayOffset)
}

export function toDayKey(time: number | Date): DayKey {
  const date = new Date(time)
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`
}

/** Local midnight at the start of `day`, in epoch milliseconds. */
export function getDayStart(day: DayKey): number {
  return createLocalDate(day, 0).getTime()
}

/** Local midnight at the end of `day`, in epoch milliseconds. */
export function getDayEnd(day: DayKey): number {
  return createLocalDate(day, 1).getTime()
}

export function shiftDay(day: DayKey, dayCount: number): DayKey {
  return toDayKey(createLocalDate(day, dayCount))
}

/** Calendar days from `earlierDay` to `laterDay`; negative when they are reversed. */
export function countDaysBetween(earlierDay: DayKey, laterDay: DayKey): number {
  return Math.round((getDayStart(laterDay) - getDayStart(earlierDay)) / DAY_MS)
}

/** The `dayCount` days that end on `lastDay`. */
export function getTrailingRange(lastDay: DayKey, dayCount: number): DayRange {
  return {firstDay: shiftDay(lastDay, 1 - dayCount), lastDay}
}

/** The `dayCount` days before `day`, without `day` itself. */
export function getPrecedingRange(day: DayKey, dayCount: number): DayRange {
  return getTrailingRange(shiftDay(day, -1), dayCount)
}

export function toDayRange(day: DayKey): DayRange {
  return {firstDay: day, lastDay: day}
}

/** `range` with one more day at each end. */
export function padDayRange({firstDay, lastDay}: DayRange): DayRange {
  return {firstDay: shiftDay(firstDay, -1), lastDay: shiftDay(lastDay, 1)}
}

export function listDays({firstDay, lastDay}: DayRange): DayKey[] {
  return Array.from({length: countDaysBetween(firstDay, lastDay) + 1}, (_, index) => shiftDay(firstDay, index))
}

export function isDayInRange(day: DayKey, {firstDay, lastDay}: DayRange): boolean {
  return day >= firstDay && day <= lastDay
}

const dayBisector = bisector((entry: {day: DayKey}) => entry.day)

/** The entries inside a range, found by bisection. `entries` must be in ascending day order. */
export function sliceByDay<Entry extends {day: DayKey}>(entries: readonly Entry[], range: DayRange): Entry[] {
  return entries.slice(dayBisector.left(entries, range.firstDay), dayBisector.right(entries, range.lastDay))
}

export function toTimeInterval({firstDay, lastDay}: DayRange): TimeInterval {
  return {start: getDayStart(firstDay), end: getDayEnd(lastDay)}
}
