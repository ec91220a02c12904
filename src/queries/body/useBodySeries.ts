import type {UseQueryResult} from '@tanstack/react-query'

import type {MetricType} from '@data/models/metric'
import type {DailyValue} from '@data/models/sample'
import type {DayKey, DayRange} from '@data/models/time'
import {calculateTrend, TREND_LOOKBACK_DAYS} from '@domain/body/trend'
import {shiftDay} from '@domain/time/days'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {loadDailyValues} from '@queries/metrics/loadDailyValues'
import {type DayReading, loadMetricOverview} from '@queries/metrics/loadMetricOverview'

export interface BodySeries {
  values: DailyValue[]
  /** One for each of `values`. */
  trend: DailyValue[]
  /** The latest value on or before the requested day, even one before the range. */
  reading: DayReading
}

export function useBodySeries(
  type: MetricType,
  {firstDay, lastDay}: DayRange,
  day: DayKey,
  sourceId?: string
): UseQueryResult<BodySeries> {
  return useHealthQuery(['bodySeries', type, firstDay, lastDay, day, sourceId], async context => {
    const [values, {reading}] = await Promise.all([
      loadDailyValues(context, type, {firstDay: shiftDay(firstDay, -TREND_LOOKBACK_DAYS), lastDay}, sourceId),
      loadMetricOverview(context, type, day, sourceId)
    ])
    const isVisible = (value: DailyValue): boolean => value.day >= firstDay
    return {values: values.filter(isVisible), trend: calculateTrend(values).filter(isVisible), reading}
  })
}
