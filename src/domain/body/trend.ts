import {mean, sum} from 'd3-array'

import type {DailyValue} from '@data/models/sample'
import {type DayKey, type DayRange, DAYS_PER_WEEK} from '@data/models/time'
import {countDaysBetween, getTrailingRange, isDayInRange} from '@domain/time/days'

/** Days to read before a visible range. An older value weighs less than 0.02% in the trend. */
export const TREND_LOOKBACK_DAYS = 60

const TREND_TIME_CONSTANT_DAYS = 7
const RATE_WINDOW_DAYS = 28
const RATE_MIN_VALUE_COUNT = 4
const RATE_MIN_SPAN_DAYS = 7

/** The time-weighted exponential moving average on each day of `values`, which must be in ascending day order. */
export function calculateTrend(values: readonly DailyValue[]): DailyValue[] {
  const trend: DailyValue[] = []
  for (const {day, value} of values) {
    const previous = trend.at(-1) ?? {day, value}
    const smoothingFactor = 1 - Math.exp(-countDaysBetween(previous.day, day) / TREND_TIME_CONSTANT_DAYS)
    trend.push({day, value: previous.value + smoothingFactor * (value - previous.value)})
  }
  return trend
}

/**
 * The least-squares slope per week over the 28 days that end on `lastDay`. `values` must be in ascending day order.
 * Null with fewer than 4 values, or when the first and the last are less than 7 days apart.
 */
export function calculateWeeklyRate(values: readonly DailyValue[], lastDay: DayKey): number | null {
  const rateRange = getTrailingRange(lastDay, RATE_WINDOW_DAYS)
  const points = values
    .filter(({day}) => isDayInRange(day, rateRange))
    .map(({day, value}) => ({x: countDaysBetween(rateRange.firstDay, day), y: value}))
  if (points.length < RATE_MIN_VALUE_COUNT || points[points.length - 1].x - points[0].x < RATE_MIN_SPAN_DAYS) {
    return null
  }

  const meanX = mean(points, ({x}) => x) ?? 0
  const meanY = mean(points, ({y}) => y) ?? 0
  const dailySlope = sum(points, ({x, y}) => (x - meanX) * (y - meanY)) / sum(points, ({x}) => (x - meanX) ** 2)
  return dailySlope * DAYS_PER_WEEK
}

/** The last value of `trend` in `range` minus the first. Null when they are less than `minSpanDays` apart. */
export function calculateTrendChange(trend: readonly DailyValue[], range: DayRange, minSpanDays = 1): number | null {
  const values = trend.filter(({day}) => isDayInRange(day, range))
  const [first, last] = [values.at(0), values.at(-1)]
  return first && last && countDaysBetween(first.day, last.day) >= minSpanDays ? last.value - first.value : null
}
