import {weakMapMemoize} from '@reduxjs/toolkit'

import type {SampleType} from '@data/models/metric'
import type {HealthSample, StatisticsBucket, StatisticsInterval} from '@data/models/sample'
import type {InBedPeriod, SleepInterval, SleepSession} from '@data/models/sleep'
import type {DayKey, DayRange} from '@data/models/time'
import {isCumulativeType} from '@domain/metrics/metricTypes'
import {buildInBedPeriods, buildSleepSessions} from '@domain/sleep/sleepSessions'
import type {SourceRecord} from '@domain/sources/orderSources'
import {getDayEnd, padDayRange, toDayKey, toTimeInterval} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {getReadRange, getRecentRange} from '../core/readRange'

/** The rows of every source, enabled or not. */
export interface StoreRead<Rows> {
  type: SampleType | 'sleep'
  /** The days that `rows` cover completely, which may exceed the requested ones. */
  range?: DayRange
  rows: Rows
  records: SourceRecord[]
}

function toSourceRecord({sourceId, sourceName, end}: HealthSample): SourceRecord {
  return {sourceId, sourceName, day: toDayKey(end)}
}

export async function readSamples(
  {reader, today}: HealthContext,
  type: SampleType,
  requestedRange: DayRange
): Promise<StoreRead<HealthSample[]>> {
  const range = getReadRange(type, requestedRange, today)
  const {start, end} = toTimeInterval(range)
  // A sample that ends exactly at `start` belongs to the first day without overlapping it.
  const rows = await reader.query(type, start - 1, end)
  return {type, range, rows, records: rows.map(toSourceRecord)}
}

/** The newest samples up to `day`, however old. */
export async function readLatestSamples(
  {reader}: HealthContext,
  type: SampleType,
  day: DayKey,
  sourceIds?: string[]
): Promise<StoreRead<HealthSample[]>> {
  const rows = await reader.listLatestSamples(type, getDayEnd(day), sourceIds)
  return {type, rows, records: rows.map(toSourceRecord)}
}

export async function readSourceBuckets(
  {reader, today}: HealthContext,
  type: SampleType,
  requestedRange: DayRange,
  interval: StatisticsInterval
): Promise<StoreRead<StatisticsBucket[]>> {
  const range = getReadRange(type, requestedRange, today)
  const {start, end} = toTimeInterval(range)
  const rows = await reader.queryStatistics(type, start, end, interval, 'all')
  const records = rows.flatMap(({sourceId, sourceName, start}) =>
    sourceId ? {sourceId, sourceName, day: toDayKey(start)} : []
  )
  return {type, range, rows, records}
}

/** Loaders that share a read also share its sessions. */
const buildSleepRows = weakMapMemoize((intervals: SleepInterval[]) => ({
  sessions: buildSleepSessions(intervals),
  inBedPeriods: buildInBedPeriods(intervals)
}))

export async function readSleep(
  {reader, today}: HealthContext,
  requestedRange: DayRange
): Promise<StoreRead<{sessions: SleepSession[]; inBedPeriods: InBedPeriod[]}>> {
  const range = getReadRange('sleep', requestedRange, today)
  // A session can start on the day before the range, or continue into the day after it.
  const {start, end} = toTimeInterval(padDayRange(range))
  const rows = buildSleepRows(await reader.listSleepIntervals(start, end))
  return {type: 'sleep', range, rows, records: [...rows.sessions, ...rows.inBedPeriods]}
}

/** Which sources have data on which recent days, from the read that the dashboard shares. */
export async function readRecentRecords(context: HealthContext, type: SampleType | 'sleep'): Promise<SourceRecord[]> {
  const range = getRecentRange(type, context.today)
  if (type === 'sleep') return (await readSleep(context, range)).records

  const isDense = type === 'heartRate' || isCumulativeType(type)
  return (await (isDense ? readSourceBuckets(context, type, range, 'day') : readSamples(context, type, range))).records
}
