import type {StatisticsBucket, StatisticsInterval} from '@data/models/sample'
import type {DayRange} from '@data/models/time'
import type {CumulativeType, VitalType} from '@domain/metrics/metricTypes'
import {mergeBucketsBySource} from '@domain/sources/mergeBuckets'
import {getSourcePreferences} from '@domain/sources/sourcePreferences'
import {toTimeInterval} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {getReadRange} from '../core/readRange'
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

/** The number of enabled sources, or null with default settings. Ids that this phone lacks change nothing. */
async function countCustomizedSources(context: HealthContext, type: CumulativeType): Promise<number | null> {
  const {priorityIds, disabledIds} = getSourcePreferences(context.settings, type)
  if (priorityIds.length === 0 && disabledIds.length === 0) return null

  const sourceIds = (await context.reader.listSources(type)).map(({id}) => id)
  const isCustomized = sourceIds.some(id => priorityIds.includes(id) || disabledIds.includes(id))
  return isCustomized ? sourceIds.filter(id => !disabledIds.includes(id)).length : null
}

/**
 * Buckets that add up to the totals of `range`: the store's own merge by default, else the user's source order.
 * They are hours even for an `interval` of days when several sources must be merged.
 */
export async function loadTotalBuckets(
  context: HealthContext,
  type: CumulativeType,
  range: DayRange,
  interval: StatisticsInterval,
  sourceId?: string
): Promise<StatisticsBucket[]> {
  const sourceCount = sourceId === undefined ? await countCustomizedSources(context, type) : 1
  if (sourceCount !== null) {
    return loadFirstSourceBuckets(context, type, range, sourceCount > 1 ? 'hour' : interval, sourceId)
  }

  const {start, end} = toTimeInterval(interval === 'day' ? getReadRange(type, range, context.today) : range)
  return selectBucketsInRange(await context.reader.queryStatistics(type, start, end, interval), range)
}
