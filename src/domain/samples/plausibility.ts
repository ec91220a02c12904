import type {SampleType} from '@data/models/metric'
import type {TimeInterval} from '@data/models/time'
import {isCumulativeType} from '@domain/metrics/metricTypes'

/** `end` may be after `now`: some apps keep one record for the whole day and update it. */
export function isPlausibleInterval({start, end}: TimeInterval, now: number): boolean {
  return start <= now && end >= start
}

/** A vital or a measurement of 0 is a failed reading. */
export function isPlausibleValue(type: SampleType, value: number): boolean {
  if (!Number.isFinite(value)) return false
  if (type === 'skinTempDelta') return true
  return isCumulativeType(type) ? value >= 0 : value > 0
}

export function isPlausibleSample(type: SampleType, sample: TimeInterval & {value: number}, now: number): boolean {
  return isPlausibleValue(type, sample.value) && isPlausibleInterval(sample, now)
}
