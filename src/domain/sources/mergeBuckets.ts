import {groups, least} from 'd3-array'

import type {StatisticsBucket} from '@data/models/sample'
import {sortByStart} from '@domain/time/intervals'

/**
 * Keeps, for each bucket start, the bucket of the first source in `sourceIds` that has one. Sources are never added,
 * and buckets of other sources are dropped. The result is in ascending time order.
 */
export function mergeBucketsBySource(
  buckets: readonly StatisticsBucket[],
  sourceIds: readonly string[]
): StatisticsBucket[] {
  const getRank = ({sourceId}: StatisticsBucket): number => (sourceId === undefined ? -1 : sourceIds.indexOf(sourceId))
  const listedBuckets = buckets.filter(bucket => getRank(bucket) >= 0)

  const bucketsByStart = groups(listedBuckets, bucket => bucket.start)
  return sortByStart(bucketsByStart.flatMap(([, candidates]) => least(candidates, getRank) ?? []))
}
