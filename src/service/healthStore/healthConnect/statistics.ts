import {group} from 'd3-array'

import type {StatisticsBucket} from '@data/models/sample'
import {HOUR_MS, type TimeInterval} from '@data/models/time'
import {getBucketInterval} from '@domain/samples/bucketSamples'
import {getDayStart} from '@domain/time/days'

import {calculateStatistics, getSampleRange, selectNativeBuckets, type StatisticsRequest} from '../common/statistics'
import type {SourceSelection} from '../HealthStore'
import {AGGREGATE_VALUES, type AggregatedType, isAggregatedType} from './aggregates'
import type {HealthConnectClient} from './HealthConnectClient'
import {readWithinHistory} from './historyLimit'
import {readNewestRecords} from './records'
import {RECORD_TYPES} from './recordTypes'
import {readSamples} from './samples'
import {PHONE_SOURCE_ID, toSource} from './sourceNames'
import {listOrigins} from './sources'
import {toTimeRangeFilter} from './timeRange'

/** Health Connect refuses a request for more than 5,000 groups. */
const MAX_HOURLY_RANGE_MS = 4800 * HOUR_MS
const DAY_KEY_LENGTH = 'yyyy-MM-dd'.length

interface AggregateRequest<T extends AggregatedType = AggregatedType> extends StatisticsRequest {
  type: T
}

function splitRange({range, interval}: StatisticsRequest): TimeInterval[] {
  if (interval === 'day') return [range]
  const parts: TimeInterval[] = []
  for (let start = range.start; start < range.end; start += MAX_HOURLY_RANGE_MS) {
    parts.push({start, end: Math.min(start + MAX_HOURLY_RANGE_MS, range.end)})
  }
  return parts
}

/**
 * Days are periods, since a duration of one day drifts at a DST change. Their times carry no zone. Hours are placed by
 * their returned start, since steps are sliced in local time and the other types in instants.
 */
async function readGroups<T extends AggregatedType>(
  client: HealthConnectClient,
  {type, range, interval}: AggregateRequest<T>,
  dataOrigins: string[]
): Promise<StatisticsBucket[]> {
  const recordType = RECORD_TYPES[type]
  const request = {recordType, timeRangeFilter: toTimeRangeFilter(range), dataOriginFilter: dataOrigins}
  const rows = await client.read(`aggregate of ${recordType}`, library =>
    interval === 'day'
      ? library.aggregateGroupByPeriod({...request, timeRangeSlicer: {period: 'DAYS', length: 1}})
      : library.aggregateGroupByDuration({...request, timeRangeSlicer: {duration: 'HOURS', length: 1}})
  )
  return rows.map(({startTime, result}) => {
    const start = interval === 'day' ? getDayStart(startTime.slice(0, DAY_KEY_LENGTH)) : Date.parse(startTime)
    return {...getBucketInterval(start, interval), ...AGGREGATE_VALUES[type](result)}
  })
}

async function readBuckets(
  client: HealthConnectClient,
  request: AggregateRequest,
  dataOrigins: string[]
): Promise<StatisticsBucket[]> {
  const parts = await Promise.all(
    splitRange(request).map(part =>
      readWithinHistory(client, part, range => readGroups(client, {...request, range}, dataOrigins))
    )
  )
  return parts.flat()
}

/** A source id is its origin, except that the phone's origins have to be looked up. */
async function listSelectedOrigins(
  client: HealthConnectClient,
  {type, range}: AggregateRequest,
  selection: SourceSelection
): Promise<string[]> {
  if (selection === 'all') return listOrigins(client, type, range)
  if (!selection.includes(PHONE_SOURCE_ID)) return selection
  const origins = await listOrigins(client, type, range)
  return [...new Set([...selection, ...origins.filter(origin => toSource(origin).id === PHONE_SOURCE_ID)])]
}

async function readNativeBuckets(client: HealthConnectClient, request: AggregateRequest): Promise<StatisticsBucket[]> {
  if (!request.selection) return readBuckets(client, request, [])
  const origins = await listSelectedOrigins(client, request, request.selection)
  const bucketsBySource = await Promise.all(
    [...group(origins, origin => toSource(origin).id)].map(async ([sourceId, sourceOrigins]) => {
      const buckets = await readBuckets(client, request, sourceOrigins)
      return buckets.map(bucket => ({...bucket, sourceId, sourceName: toSource(sourceId).name}))
    })
  )
  return bucketsBySource.flat()
}

/** An aggregate can be empty although records exist, when their app is missing from the user's priority list. */
async function hasUnaggregatedRecords(client: HealthConnectClient, request: AggregateRequest): Promise<boolean> {
  const {type, range, selection} = request
  const dataOrigins = Array.isArray(selection) ? selection : []
  return (await readNewestRecords(client, RECORD_TYPES[type], range, 1, dataOrigins)).length > 0
}

export async function queryStatistics(
  client: HealthConnectClient,
  request: StatisticsRequest
): Promise<StatisticsBucket[]> {
  const {type} = request
  if (isAggregatedType(type)) {
    const buckets = selectNativeBuckets(request, await readNativeBuckets(client, {...request, type}), client.getTime())
    if (buckets.length > 0 || !(await hasUnaggregatedRecords(client, {...request, type}))) return buckets
  }
  return calculateStatistics(request, await readSamples(client, type, getSampleRange(request)), client.getTime())
}
