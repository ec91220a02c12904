import {useState} from 'react'

import type {ChartRange, DayKey} from '@data/models/time'
import {getPeriod, getPeriodOffset, type Period} from '@domain/ranges/periods'
import {useChartRange} from '@hooks/useChartRange'

export interface PeriodNavigation {
  period: Period
  /** How many whole periods `period` lies before the one that ends today. */
  offset: number
  setOffset: (offset: number) => void
  setRange: (range: ChartRange) => void
}

/** The shown period is the one that holds an anchor day, so a change of range stays at the same point in time. */
export function usePeriodNavigation(initialRange: ChartRange, today: DayKey, initialDay: DayKey): PeriodNavigation {
  const [range, setRange] = useChartRange(initialRange)
  // Without an anchor the period follows today across midnight.
  const [anchorDay, setAnchorDay] = useState(initialDay === today ? undefined : initialDay)
  const offset = getPeriodOffset(range, today, anchorDay ?? today)
  return {
    period: getPeriod(range, today, offset),
    offset,
    setOffset: nextOffset => setAnchorDay(nextOffset === 0 ? undefined : getPeriod(range, today, nextOffset).lastDay),
    setRange
  }
}
