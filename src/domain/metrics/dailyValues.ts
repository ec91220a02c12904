import {extent, flatGroup, greatest, groups, mean, sum} from 'd3-array'

import type {DailyValue, HealthSample, StatisticsBucket} from '@data/models/sample'

import {getDayEnd, getDayStart, toDayKey} from '../time/days'

/** Adds up buckets that hold no overlapping sources. `buckets` must be in ascending time order. */
export function sumBucketsByDay(buckets: readonly StatisticsBucket[]): DailyValue[] {
  return groups(buckets, bucket => toDayKey(bucket.start)).map(([day, dayBuckets]) => {
    const {sourceId} = dayBuckets[0]
    const hasOneSource = dayBuckets.every(bucket => bucket.sourceId === sourceId)
    return {day, value: sum(dayBuckets, bucket => bucket.value), sourceId: hasOneSource ? sourceId : undefined}
  })
}

/** One bucket for each source and day, as the store's own aggregation gives. A sample counts on the day it ends. */
export function averageSamplesByDay(samples: readonly HealthSample[]): StatisticsBucket[] {
  return flatGroup(
    samples,
    sample => toDayKey(sample.end),
    sample => sample.sourceId
  ).map(([day, sourceId, daySamples]) => {
    const values = daySamples.map(sample => sample.value)
    const [min, max] = extent(values)
    return {start: getDayStart(day), end: getDayEnd(day), value: mean(values) ?? 0, min, max, sourceId}
  })
}

export function toDailyValue({start, value, min, max, sourceId}: StatisticsBucket): DailyValue {
  return {day: toDayKey(start), value, min, max, sourceId}
}

/** Each day's latest sample. `samples` must be in ascending time order. */
export function selectLatestByDay(samples: readonly HealthSample[]): DailyValue[] {
  return groups(samples, sample => toDayKey(sample.end)).flatMap(([day, daySamples]) => {
    const latest = greatest(daySamples, sample => sample.end)
    return latest ? {day, value: latest.value, time: latest.end, sourceId: latest.sourceId} : []
  })
}
