import type {ReadType} from '@data/models/access'
import {DEFAULT_CONFIG} from '@data/models/config'
import {METRIC_TYPES, type MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'

export type CumulativeType = 'steps' | 'activeEnergy' | 'exerciseMin' | 'standHours' | 'daylightMin'
export type VitalType = 'heartRate' | 'restingHR' | 'hrv' | 'spo2' | 'respRate' | 'skinTempDelta'
export type MeasurementType = 'weight' | 'bodyFat' | 'vo2max' | 'height'

/** A metric that the store holds, and that has its own sources. */
export type StoredMetricType = Exclude<MetricType, 'bmi'>

export function isCumulativeType(type: MetricType | 'height'): type is CumulativeType {
  return type !== 'height' && METRICS[type].aggregation === 'cumulative'
}

export function isVitalType(type: MetricType): type is VitalType {
  return METRICS[type].aggregation === 'vital'
}

/** True for the metrics whose summary is their trend, unless they changed by 5% or more. */
export function hasTrendSummary(type: MetricType): boolean {
  return type === 'weight' || type === 'bodyFat'
}

/** BMI is computed from weight, so it follows weight's sources and access. */
export function toStoredType(type: MetricType): StoredMetricType {
  return type === 'bmi' ? 'weight' : type
}

export function listSupportedMetrics(unsupportedTypes: readonly ReadType[]): MetricType[] {
  return METRIC_TYPES.filter(type => !unsupportedTypes.includes(toStoredType(type)))
}

/** An imported configuration can name a metric that this platform lacks. The default then applies. */
export function resolveStarMetric(starMetric: MetricType, unsupportedTypes: readonly ReadType[]): MetricType {
  return unsupportedTypes.includes(toStoredType(starMetric)) ? DEFAULT_CONFIG.starMetric : starMetric
}
