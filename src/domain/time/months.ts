import {type DayKey, type DayRange, DAYS_PER_WEEK} from '@data/models/time'

import {getDayStart, listDays, toDayKey} from './days'

/** The calendar month that holds `day`, moved by `monthOffset` months. */
export function getMonthRange(day: DayKey, monthOffset = 0): DayRange {
  const year = Number(day.slice(0, 4))
  const monthIndex = Number(day.slice(5, 7)) - 1 + monthOffset
  return {firstDay: toDayKey(new Date(year, monthIndex, 1)), lastDay: toDayKey(new Date(year, monthIndex + 1, 0))}
}

/** How many days `day` lies after the start of its week. `firstWeekday` 0 is Sunday. */
export function getWeekdayIndex(day: DayKey, firstWeekday: number): number {
  return (new Date(getDayStart(day)).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK
}

/** A month as rows of seven cells. Cells outside the month are null. */
export function listCalendarWeeks(month: DayRange, firstWeekday: number): (DayKey | null)[][] {
  const days = listDays(month)
  const leadingCellCount = getWeekdayIndex(month.firstDay, firstWeekday)
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK)
  return Array.from({length: weekCount}, (_, weekIndex) =>
    Array.from(
      {length: DAYS_PER_WEEK},
      (_, dayIndex) => days[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount] ?? null
    )
  )
}
