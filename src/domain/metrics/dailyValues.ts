import {greatest, groups, sum} from 'd3-array'

import type {DailyValue, HealthSample, StatisticsBucket} from '@data/models/sample'

import {toDayKey} from '../time/days'

/** Adds up buckets that hold no overlapping sources. `buckets` must be in ascending time order. */
export function sumBucketsByDay(buckets: readonly StatisticsBucket[]): DailyValue[] {
  return groups(buckets, bucket => toDayKey(bucket.start)).map(([day, dayBuckets]) => {
    const {sourceId} = dayBuckets[0]
    const hasOneSource = dayBuckets.every(bucket => bucket.sourceId === sourceId)
    return {day, value: sum(dayBuckets, bucket => bucket.value), sourceId: hasOneSource ? sourceId : undefined}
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
