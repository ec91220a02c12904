import type {UseQueryResult} from '@tanstack/react-query'

import type {MetricType} from '@data/models/metric'
import type {DayKey} from '@data/models/time'

import {useHealthQuery} from '../core/useHealthQuery'
import {loadMetricOverview, type MetricOverview} from './loadMetricOverview'

export function useMetricOverview(type: MetricType, day: DayKey, sourceId?: string): UseQueryResult<MetricOverview> {
  return useHealthQuery(['metricOverview', type, day, sourceId], context =>
    loadMetricOverview(context, type, day, sourceId)
  )
}
