import {groups, max, mean, min, sum} from 'd3-array'

import type {StatisticsBucket, StatisticsInterval} from '@data/models/sample'
import {HOUR_MS, MINUTE_MS, type TimeInterval} from '@data/models/time'
import {mergeBucketsBySource} from '@domain/sources/mergeBuckets'
import {getDayEnd, getDayStart, toDayKey} from '@domain/time/days'

import type {SampleRecord} from './HealthData'
import {compareByStart} from './HealthHistory'

type BucketLocator = (time: number) => TimeInterval

function getHourBounds(time: number): TimeInterval {
  const localTime = time - new Date(time).getTimezoneOffset() * MINUTE_MS
  const start = time - (localTime % HOUR_MS)
  return {start, end: start + HOUR_MS}
}

function getDayBounds(time: number): TimeInterval {
  const day = toDayKey(time)
  return {start: getDayStart(day), end: getDayEnd(day)}
}

/** Consecutive samples mostly share a bucket, so the last one is reused. */
function createBucketLocator(interval: StatisticsInterval): BucketLocator {
  const getBounds = interval === 'hour' ? getHourBounds : getDayBounds
  let bounds = {start: 0, end: 0}
  return time => {
    if (time < bounds.start || time >= bounds.end) bounds = getBounds(time)
    return bounds
  }
}

/** Splits a sample over the hours that it spans within `range`, in proportion to time. */
function prorateSample(sample: SampleRecord, range: TimeInterval, locateHour: BucketLocator): StatisticsBucket[] {
  const {start, end, value, sourceId} = sample
  if (start === end) return [{...locateHour(start), value, sourceId}]

  const parts: StatisticsBucket[] = []
  const clippedEnd = Math.min(end, range.end)
  for (let time = Math.max(start, range.start); time < clippedEnd; time = locateHour(time).end) {
    const hour = locateHour(time)
    parts.push({...hour, value: value * ((Math.min(hour.end, clippedEnd) - time) / (end - start)), sourceId})
  }
  return parts
}

function sumBuckets(buckets: StatisticsBucket[], locateBucket: BucketLocator): StatisticsBucket[] {
  return groups(buckets, ({start}) => locateBucket(start).start).map(([start, parts]) => ({
    ...locateBucket(start),
    value: sum(parts, part => part.value)
  }))
}

function aggregateBySource<Item extends {sourceId?: string}>(
  items: Item[],
  aggregate: (sourceItems: Item[]) => StatisticsBucket[]
): StatisticsBucket[] {
  return groups(items, item => item.sourceId)
    .flatMap(([sourceId, sourceItems]) => aggregate(sourceItems).map(bucket => ({...bucket, sourceId})))
    .sort(compareByStart)
}

/** Totals per source, or, with `mergeOrder`, totals that take each hour from the first source that has it. */
export function aggregateTotals(
  samples: SampleRecord[],
  range: TimeInterval,
  interval: StatisticsInterval,
  mergeOrder?: string[]
): StatisticsBucket[] {
  const locateHour = createBucketLocator('hour')
  const locateBucket = createBucketLocator(interval)
  const parts = samples.flatMap(sample => prorateSample(sample, range, locateHour))
  if (!mergeOrder) return aggregateBySource(parts, sourceParts => sumBuckets(sourceParts, locateBucket))

  const hours = aggregateBySource(parts, sourceParts => sumBuckets(sourceParts, locateHour))
  return sumBuckets(mergeBucketsBySource(hours, mergeOrder), locateBucket)
}

/** The mean, minimum and maximum of the samples that end in each bucket. */
export function aggregateVitals(
  samples: SampleRecord[],
  interval: StatisticsInterval,
  isMerged: boolean
): StatisticsBucket[] {
  const locateBucket = createBucketLocator(interval)
  const aggregate = (sourceSamples: SampleRecord[]): StatisticsBucket[] =>
    groups(sourceSamples, ({end}) => locateBucket(end).start).map(([start, bucketSamples]) => {
      const values = bucketSamples.map(sample => sample.value)
      return {...locateBucket(start), value: mean(values) ?? 0, min: min(values), max: max(values)}
    })
  return isMerged ? aggregate(samples).sort(compareByStart) : aggregateBySource(samples, aggregate)
}
