import {extent, group} from 'd3-array'

import type {StatisticsBucket} from '@data/models/sample'
import type {TimeInterval} from '@data/models/time'
import {listDays, toDayKey, toDayRange, toTimeInterval} from '@domain/time/days'
import type {HealthContext} from '@queries/core/healthContext'
import {loadIfGranted} from '@queries/core/loadIfGranted'
import {readSourceBuckets} from '@queries/sources/storeReads'

/** The heart rate statistics that overlap `interval`. They change when a sample in it is added or removed. */
export type HeartRateBucketLookup = (interval: TimeInterval) => StatisticsBucket[]

/**
 * Reads the statistics that stand for the heart rate samples of `intervals` in cache fingerprints. Past days use the
 * daily read of the dashboard. Today uses hours, because its daily statistics change with every new sample.
 */
export async function loadHeartRateBuckets(
  context: HealthContext,
  intervals: readonly TimeInterval[]
): Promise<HeartRateBucketLookup> {
  const {reader, today} = context
  const [firstDay, lastDay] = extent(intervals.flatMap(({start, end}) => [toDayKey(start), toDayKey(end)]))
  if (firstDay === undefined || lastDay === undefined) return () => []

  const dayRead = await loadIfGranted(readSourceBuckets(context, 'heartRate', {firstDay, lastDay}, 'day'))
  const bucketsByDay = group(dayRead?.rows ?? [], bucket => toDayKey(bucket.start))

  const todaySourceIds = bucketsByDay.get(today)?.flatMap(bucket => bucket.sourceId ?? [])
  if (todaySourceIds && lastDay >= today) {
    const {start, end} = toTimeInterval(toDayRange(today))
    bucketsByDay.set(today, await reader.queryStatistics('heartRate', start, end, 'hour', todaySourceIds))
  }

  return ({start, end}) =>
    listDays({firstDay: toDayKey(start), lastDay: toDayKey(end)})
      .flatMap(day => bucketsByDay.get(day) ?? [])
      .filter(bucket => bucket.start <= end && bucket.end > start)
}
