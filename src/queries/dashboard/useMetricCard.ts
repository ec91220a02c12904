import type {UseQueryResult} from '@tanstack/react-query'

import type {MetricType} from '@data/models/metric'
import type {SleepDay} from '@data/models/sleep'
import type {DayKey} from '@data/models/time'
import {SUMMARY_DAY_COUNT} from '@domain/metrics/summary'
import {getTrailingRange} from '@domain/time/days'

import {useHealthQuery} from '../core/useHealthQuery'
import {loadMetricOverview, type MetricOverview} from '../metrics/loadMetricOverview'
import {loadSleepDays} from '../sleep/loadSleepDays'

export interface MetricCardData extends MetricOverview {
  /** Empty for every metric but sleep. */
  sleepDays: SleepDay[]
}

export function useMetricCard(type: MetricType, day: DayKey): UseQueryResult<MetricCardData> {
  return useHealthQuery(['metricCard', type, day], async context => {
    const [overview, sleepDays] = await Promise.all([
      loadMetricOverview(context, type, day),
      type === 'sleep' ? loadSleepDays(context, getTrailingRange(day, SUMMARY_DAY_COUNT)) : []
    ])
    return {...overview, sleepDays}
  })
}
