import {max, mean, min} from 'd3-array'

import type {DailyValue, ValueRange} from '@data/models/sample'
import type {DayKey} from '@data/models/time'

import {findBucketIndex, type Period} from './periods'

/** One list per bucket of `period`. Items outside the period are dropped. */
export function groupByBucket<Item extends {day: DayKey}>(items: Item[], period: Period): Item[][] {
  const groups: Item[][] = period.buckets.map(() => [])
  for (const item of items) {
    const index = findBucketIndex(period, item.day)
    if (index !== null) groups[index].push(item)
  }
  return groups
}

/** Per bucket, the mean of its days with data, or null when it has none. */
export function getBucketMeans(values: DailyValue[], period: Period): (number | null)[] {
  return groupByBucket(values, period).map(group => mean(group, ({value}) => value) ?? null)
}

/** The lowest and highest reading of `values`. A day without `min` and `max` counts with its value. */
export function getReadingRange(values: DailyValue[]): ValueRange | null {
  const low = min(values, daily => daily.min ?? daily.value)
  const high = max(values, daily => daily.max ?? daily.value)
  return low === undefined || high === undefined ? null : {low, high}
}
