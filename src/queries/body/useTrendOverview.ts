import type {UseQueryResult} from '@tanstack/react-query'

import type {MetricType} from '@data/models/metric'
import type {DailyValue} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import {calculateTrend, calculateTrendChange, calculateWeeklyRate, TREND_LOOKBACK_DAYS} from '@domain/body/trend'
import {getTrailingRange} from '@domain/time/days'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {loadTrendValues} from '@queries/metrics/loadTrendValues'

const CHANGE_DAY_COUNTS = [7, 30, 90]

export interface TrendOverview {
  /** The trend on the latest day with an entry. */
  trend: DailyValue
  weeklyRate: number | null
  /** `change` is null when the entries span less than half of `dayCount`, which would mislabel a shorter change. */
  changes: {dayCount: number; change: number | null}[]
}

/** The trend as of `day`. Null when the last 150 days have no entry. */
export function useTrendOverview(
  type: MetricType,
  day: DayKey,
  sourceId?: string
): UseQueryResult<TrendOverview | null> {
  return useHealthQuery(['trendOverview', type, day, sourceId], async context => {
    const range = getTrailingRange(day, Math.max(...CHANGE_DAY_COUNTS) + TREND_LOOKBACK_DAYS)
    const values = await loadTrendValues(context, type, range, sourceId)
    if (values.length === 0) return null

    const trend = calculateTrend(values)
    return {
      trend: trend[trend.length - 1],
      weeklyRate: calculateWeeklyRate(values, day),
      changes: CHANGE_DAY_COUNTS.map(dayCount => ({
        dayCount,
        change: calculateTrendChange(trend, getTrailingRange(day, dayCount), dayCount / 2)
      }))
    }
  })
}
