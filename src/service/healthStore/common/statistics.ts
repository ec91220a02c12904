import {rollups, sort, sum} from 'd3-array'

import type {SampleType} from '@data/models/metric'
import type {HealthSample, StatisticsBucket, StatisticsInterval} from '@data/models/sample'
import type {TimeInterval} from '@data/models/time'
import {bucketMergedSamples, bucketSamples, getBucketInterval} from '@domain/samples/bucketSamples'

import type {SourceSelection} from '../HealthStore'
import {isSourceSelected, selectInRange} from './samples'

export interface StatisticsRequest {
  type: SampleType
  /** Starts and ends on bucket boundaries. */
  range: TimeInterval
  interval: StatisticsInterval
  selection?: SourceSelection
}

export function alignRange({start, end}: TimeInterval, interval: StatisticsInterval): TimeInterval {
  return {start: getBucketInterval(start, interval).start, end: getBucketInterval(end - 1, interval).end}
}

/** The range of samples to bucket. It includes a reading that ends exactly where the first bucket starts. */
export function getSampleRange({range}: StatisticsRequest): TimeInterval {
  return {start: range.start - 1, end: range.end}
}

/** The stores do not expose their source priority, so the source with the largest total is merged first. */
function orderSourcesByTotal(samples: HealthSample[]): string[] {
  const totals = rollups(
    samples,
    sourceSamples => sum(sourceSamples, sample => sample.value),
    sample => sample.sourceId
  )
  return sort(totals, ([, total]) => -total).map(([sourceId]) => sourceId)
}

/** Statistics for a type that the platform cannot aggregate. */
export function calculateStatistics(
  request: StatisticsRequest,
  samples: HealthSample[],
  now: number
): StatisticsBucket[] {
  const {type, range, interval, selection} = request
  const selectedSamples = samples.filter(sample => isSourceSelected(sample.sourceId, selection))
  const buckets = selection
    ? bucketSamples(type, selectedSamples, interval)
    : bucketMergedSamples(type, samples, interval, orderSourcesByTotal(samples))
  return selectInRange(buckets, range, now)
}

/** Drops the empty buckets from a platform's result. Every aggregated type is positive where it has data. */
export function selectNativeBuckets(
  {range, selection}: StatisticsRequest,
  buckets: StatisticsBucket[],
  now: number
): StatisticsBucket[] {
  return selectInRange(buckets, range, now).filter(
    ({value, sourceId}) => value > 0 && (sourceId === undefined || isSourceSelected(sourceId, selection))
  )
}
