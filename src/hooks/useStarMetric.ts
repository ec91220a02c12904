import type {MetricType} from '@data/models/metric'
import {resolveStarMetric} from '@domain/metrics/metricTypes'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useAppSelector} from '@store/hooks'

export function useStarMetric(): MetricType {
  const starMetric = useAppSelector(state => state.config.starMetric)
  return resolveStarMetric(starMetric, useAccessStatus().data?.unsupportedTypes ?? [])
}
