import type {UseQueryResult} from '@tanstack/react-query'

import type {StatisticsBucket} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import type {CumulativeType} from '@domain/metrics/metricTypes'
import {toDayRange} from '@domain/time/days'

import {useHealthQuery} from '../core/useHealthQuery'
import {loadTotalBuckets} from './loadBuckets'

/** The hours of `day` that have data, ascending. A day has 23, 24 or 25 hours. */
export function useHourlyValues(type: CumulativeType, day: DayKey): UseQueryResult<StatisticsBucket[]> {
  return useHealthQuery(['hourlyValues', type, day], context =>
    loadTotalBuckets(context, type, toDayRange(day), 'hour')
  )
}
