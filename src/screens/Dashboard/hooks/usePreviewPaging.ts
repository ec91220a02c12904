import {useState} from 'react'

import type {DayKey} from '@data/models/time'
import {SUMMARY_DAY_COUNT} from '@domain/metrics/summary'
import {countDaysBetween, getTrailingRange, listDays, shiftDay} from '@domain/time/days'

export const PREVIEW_DAY_COUNT = 4

export interface PreviewPaging {
  selectedDay: DayKey
  /** The page that holds `selectedDay`, ascending. */
  pageDays: DayKey[]
  selectDay: (day: DayKey) => void
  /** Moves the selection by `dayCount`, within the days that the card has loaded. */
  shiftSelection: (dayCount: number) => void
  /** Moves by `pageCount` and selects the last day of that page. */
  shiftPage: (pageCount: number) => void
}

/** The day that a card's preview has selected. It starts on `lastDay`, and again whenever `lastDay` changes. */
export function usePreviewPaging(lastDay: DayKey): PreviewPaging {
  const [selection, setSelection] = useState({lastDay, day: lastDay})
  const selectedDay = selection.lastDay === lastDay ? selection.day : lastDay
  const pageIndex = Math.floor(countDaysBetween(selectedDay, lastDay) / PREVIEW_DAY_COUNT)
  const pageLastDay = shiftDay(lastDay, -pageIndex * PREVIEW_DAY_COUNT)

  function selectDay(day: DayKey): void {
    if (countDaysBetween(day, lastDay) < SUMMARY_DAY_COUNT) setSelection({lastDay, day: day > lastDay ? lastDay : day})
  }

  return {
    selectedDay,
    pageDays: listDays(getTrailingRange(pageLastDay, PREVIEW_DAY_COUNT)),
    selectDay,
    shiftSelection: dayCount => selectDay(shiftDay(selectedDay, dayCount)),
    shiftPage: pageCount => selectDay(shiftDay(pageLastDay, pageCount * PREVIEW_DAY_COUNT))
  }
}
