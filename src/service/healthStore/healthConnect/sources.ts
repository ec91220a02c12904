import type {SampleType} from '@data/models/metric'
import type {HealthSource} from '@data/models/sample'
import {DAY_MS, type TimeInterval} from '@data/models/time'

import {type AggregatedType, isAggregatedType, readAggregate} from './aggregates'
import type {HealthConnectClient} from './HealthConnectClient'
import {readWithinHistory} from './historyLimit'
import {readNewestRecords} from './records'
import {isSupportedType, RECORD_TYPES, type SupportedType} from './recordTypes'
import {toSource} from './sourceNames'

/** Covers a year chart. */
const SOURCE_LOOKBACK_MS = 400 * DAY_MS
const SCANNED_RECORD_COUNT = 200
/** For the types whose records each hold many values. */
const SCANNED_SERIES_COUNT = 20
const SERIES_TYPES: SupportedType[] = ['heartRate', 'skinTempDelta', 'sleep', 'exerciseMin']

async function scanOrigins(client: HealthConnectClient, type: SupportedType, range: TimeInterval): Promise<string[]> {
  const count = SERIES_TYPES.includes(type) ? SCANNED_SERIES_COUNT : SCANNED_RECORD_COUNT
  const records = await readNewestRecords(client, RECORD_TYPES[type], range, count)
  return records.flatMap(record => record.metadata?.dataOrigin ?? [])
}

function aggregateOrigins(
  client: HealthConnectClient,
  type: AggregatedType | 'sleep',
  range: TimeInterval
): Promise<string[]> {
  return readWithinHistory(
    client,
    range,
    async readableRange => (await readAggregate(client, RECORD_TYPES[type], readableRange)).dataOrigins
  )
}

/** The origins with data in `range`. An aggregate's `dataOrigins` can be empty despite data. */
export async function listOrigins(
  client: HealthConnectClient,
  type: AggregatedType,
  range: TimeInterval
): Promise<string[]> {
  const origins = await aggregateOrigins(client, type, range)
  return origins.length > 0 ? origins : [...new Set(await scanOrigins(client, type, range))]
}

/** Health Connect has no source list. These are the origins of the newest records and of the last year's aggregate. */
export async function listSources(client: HealthConnectClient, type: SampleType | 'sleep'): Promise<HealthSource[]> {
  if (!isSupportedType(type)) return []
  const end = client.getTime() + 1
  const origins = await Promise.all([
    scanOrigins(client, type, {start: 0, end}),
    type === 'sleep' || isAggregatedType(type)
      ? aggregateOrigins(client, type, {start: end - SOURCE_LOOKBACK_MS, end})
      : []
  ])
  const sources = origins.flat().map(origin => toSource(origin))
  return [...new Map(sources.map(source => [source.id, source])).values()]
}
