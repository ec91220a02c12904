import {useMemo} from 'react'

import type {MetricType} from '@data/models/metric'
import {listSupportedMetrics} from '@domain/metrics/metricTypes'

import {useAccessStatus} from '../core/useAccessStatus'

/** The metrics that this platform has, in the default order. All of them until the access status has loaded. */
export function useSupportedMetrics(): MetricType[] {
  const unsupportedTypes = useAccessStatus().data?.unsupportedTypes
  return useMemo(() => listSupportedMetrics(unsupportedTypes ?? []), [unsupportedTypes])
}
