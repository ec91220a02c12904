import {extent, groups, sum} from 'd3-array'

import type {SampleType} from '@data/models/metric'
import type {StatisticsBucket, StatisticsInterval} from '@data/models/sample'
import {HOUR_MS, MINUTE_MS, type TimeInterval} from '@data/models/time'
import {isCumulativeType} from '@domain/metrics/metricTypes'
import {mergeBucketsBySource} from '@domain/sources/mergeBuckets'
import {getDayEnd, getDayStart, toDayKey} from '@domain/time/days'
import {getOverlapMs, sortByStart} from '@domain/time/intervals'

interface TimedValue extends TimeInterval {
  value: number
}

interface SourceValue extends TimedValue {
  sourceId: string
  sourceName?: string
}

/** The local hour or day that contains `time`. */
export function getBucketInterval(time: number, interval: StatisticsInterval): TimeInterval {
  if (interval === 'day') {
    const day = toDayKey(time)
    return {start: getDayStart(day), end: getDayEnd(day)}
  }
  const localTime = time - new Date(time).getTimezoneOffset() * MINUTE_MS
  const start = time - (localTime % HOUR_MS)
  return {start, end: start + HOUR_MS}
}

/** Splits a total over the buckets that it spans, in proportion to time. */
function prorateTotal({start, end, value}: TimedValue, interval: StatisticsInterval): TimedValue[] {
  let bucket = getBucketInterval(start, interval)
  if (end <= bucket.end) return [{...bucket, value}]

  const parts: TimedValue[] = []
  while (bucket.start < end) {
    const overlapMs = getOverlapMs({start, end}, bucket)
    parts.push({...bucket, value: (value * overlapMs) / (end - start)})
    bucket = getBucketInterval(bucket.end, interval)
  }
  return parts
}

function bucketTotals(totals: readonly TimedValue[], interval: StatisticsInterval): StatisticsBucket[] {
  const parts = totals.filter(({value}) => value > 0).flatMap(total => prorateTotal(total, interval))
  return groups(parts, part => part.start).map(([start, bucketParts]) => ({
    start,
    end: bucketParts[0].end,
    value: sum(bucketParts, part => part.value)
  }))
}

/** A reading belongs to the bucket in which it ends. */
function bucketReadings(readings: readonly TimedValue[], interval: StatisticsInterval): StatisticsBucket[] {
  return groups(readings, reading => getBucketInterval(reading.end, interval).start).map(([start, bucketReadings]) => {
    const values = bucketReadings.map(reading => reading.value)
    const [min, max] = extent(values)
    return {...getBucketInterval(start, interval), value: sum(values) / values.length, min, max}
  })
}

/** One bucket per hour or day and source: the sum of a cumulative type, or the mean and extremes of another. */
export function bucketSamples(
  type: SampleType,
  samples: readonly SourceValue[],
  interval: StatisticsInterval
): (StatisticsBucket & {sourceId: string})[] {
  const bucketValues = isCumulativeType(type) ? bucketTotals : bucketReadings
  return sortByStart(
    groups(samples, sample => sample.sourceId).flatMap(([sourceId, sourceSamples]) =>
      bucketValues(sourceSamples, interval).map(bucket => ({
        ...bucket,
        sourceId,
        sourceName: sourceSamples[0].sourceName
      }))
    )
  )
}

/** Buckets without a source. A total takes each hour from the first of `sourceIds` that has a value in that hour. */
export function bucketMergedSamples(
  type: SampleType,
  samples: readonly SourceValue[],
  interval: StatisticsInterval,
  sourceIds: readonly string[]
): StatisticsBucket[] {
  if (!isCumulativeType(type)) return sortByStart(bucketReadings(samples, interval))
  return bucketTotals(mergeBucketsBySource(bucketSamples(type, samples, 'hour'), sourceIds), interval)
}
