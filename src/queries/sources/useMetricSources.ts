import type {UseQueryResult} from '@tanstack/react-query'

import type {MetricType} from '@data/models/metric'

import {useHealthQuery} from '../core/useHealthQuery'
import {loadMetricSources, type MetricSource} from './loadMetricSources'

export function useMetricSources(type: MetricType): UseQueryResult<MetricSource[]> {
  return useHealthQuery(['metricSources', type], context => loadMetricSources(context, type))
}
