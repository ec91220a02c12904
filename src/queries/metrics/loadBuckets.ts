import type {StatisticsBucket, StatisticsInterval} from '@data/models/sample'
import type {DayRange} from '@data/models/time'
import type {CumulativeType, VitalType} from '@domain/metrics/metricTypes'
import {mergeBucketsBySource} from '@domain/sources/mergeBuckets'
import {getSourcePreferences} from '@domain/sources/sourcePreferences'
import {toTimeInterval} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {getReadRange, isRecentRange} from '../core/readRange'
import {loadSourceOrder} from '../sources/loadSourceOrder'
import {readSourceBuckets} from '../sources/storeReads'

function selectBucketsInRange(buckets: readonly StatisticsBucket[], range: DayRange): StatisticsBucket[] {
  const {start, end} = toTimeInterval(range)
  return buckets.filter(bucket => bucket.start >= start && bucket.start < end)
}

/** Each hour or day of `range` from the first enabled source that has it, or only from `sourceId`. */
export async function loadFirstSourceBuckets(
  context: HealthContext,
  type: CumulativeType | VitalType,
  range: DayRange,
  interval: StatisticsInterval,
  sourceId?: string
): Promise<StatisticsBucket[]> {
  const read = await readSourceBuckets(context, type, range, interval)
  const sourceIds = await loadSourceOrder(context, read, sourceId)
  return mergeBucketsBySource(selectBucketsInRange(read.rows, range), sourceIds)
}

/**
 * The interval in which to read each source of a total, or null with default settings.
 * Ids that this phone lacks change nothing.
 */
async function loadSourceInterval(
  context: HealthContext,
  type: CumulativeType,
  range: DayRange,
  interval: StatisticsInterval
): Promise<StatisticsInterval | null> {
  const {priorityIds, disabledIds} = getSourcePreferences(context.settings, type)
  const listedIds = [...priorityIds, ...disabledIds]
  if (listedIds.length === 0) return null

  // The recent hours usually show a listed source, so a launch needs no source list.
  if (isRecentRange(type, range, context.today)) {
    const {records} = await readSourceBuckets(context, type, range, 'hour')
    if (records.some(({sourceId}) => listedIds.includes(sourceId))) return 'hour'
  }

  const sourceIds = (await context.reader.listSources(type)).map(({id}) => id)
  if (!sourceIds.some(id => listedIds.includes(id))) return null
  return sourceIds.filter(id => !disabledIds.includes(id)).length > 1 ? 'hour' : interval
}

/**
 * Buckets that add up to the totals of `range`: the store's own merge by default, else the user's source order.
 * They can be hours for an `interval` of days, since that order applies hour by hour.
 */
export async function loadTotalBuckets(
  context: HealthContext,
  type: CumulativeType,
  range: DayRange,
  interval: StatisticsInterval,
  sourceId?: string
): Promise<StatisticsBucket[]> {
  const sourceInterval = sourceId === undefined ? await loadSourceInterval(context, type, range, interval) : interval
  if (sourceInterval) return loadFirstSourceBuckets(context, type, range, sourceInterval, sourceId)

  const {start, end} = toTimeInterval(interval === 'day' ? getReadRange(type, range, context.today) : range)
  return selectBucketsInRange(await context.reader.queryStatistics(type, start, end, interval), range)
}
