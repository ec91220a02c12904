import type {MetricType} from '@data/models/metric'
import type {DailyValue, ValueRange} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import {calculateBmiSeries} from '@domain/body/bmi'
import {TREND_LOOKBACK_DAYS} from '@domain/body/trend'
import {selectLatestByDay} from '@domain/metrics/dailyValues'
import {hasTrendSummary, isCumulativeType, isVitalType} from '@domain/metrics/metricTypes'
import {type MetricSummary, summarizeMetric, SUMMARY_DAY_COUNT} from '@domain/metrics/summary'
import {averageSleepDuration} from '@domain/sleep/sleepDurations'
import {BASELINE_DAY_COUNT, calculateUsualRange, selectBaseline} from '@domain/statistics/baseline'
import {getTrailingRange, toDayRange} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {loadSleepDays} from '../sleep/loadSleepDays'
import {loadAreAllSourcesOff} from '../sources/loadMetricSources'
import {loadDailyValues} from './loadDailyValues'
import {loadHeights, loadLatestMeasurement} from './loadMeasurements'
import {loadTrendValues} from './loadTrendValues'

/** What a card shows for a day. The `value` of a measurement is the latest one, so its `day` may be earlier. */
export type DayReading =
  | {kind: 'value'; value: DailyValue}
  | {kind: 'shortSleep' | 'inBed'; minutes: number}
  | {kind: 'noData' | 'sourcesOff' | 'noHeight'}

export interface MetricOverview {
  reading: DayReading
  /** The values of at least the 36 days that end on the requested day, ascending. */
  history: DailyValue[]
  usualRange?: ValueRange
  summary: MetricSummary
}

export function loadMetricHistory(
  context: HealthContext,
  type: MetricType,
  day: DayKey,
  sourceId?: string
): Promise<DailyValue[]> {
  return hasTrendSummary(type)
    ? loadTrendValues(context, type, getTrailingRange(day, BASELINE_DAY_COUNT + TREND_LOOKBACK_DAYS), sourceId)
    : loadDailyValues(context, type, getTrailingRange(day, SUMMARY_DAY_COUNT), sourceId)
}

async function loadReadingWithoutValue(
  context: HealthContext,
  type: MetricType,
  day: DayKey,
  sourceId?: string
): Promise<DayReading> {
  if (sourceId === undefined && (await loadAreAllSourcesOff(context, type))) return {kind: 'sourcesOff'}
  if (isCumulativeType(type) || isVitalType(type)) return {kind: 'noData'}

  if (type === 'sleep') {
    const duration = averageSleepDuration(await loadSleepDays(context, toDayRange(day), sourceId))
    return duration && duration.kind !== 'asleep' ? {kind: duration.kind, minutes: duration.minutes} : {kind: 'noData'}
  }

  const sample = await loadLatestMeasurement(context, type === 'bmi' ? 'weight' : type, day, sourceId)
  if (!sample) return {kind: 'noData'}

  const values = selectLatestByDay([sample])
  const value = (type === 'bmi' ? calculateBmiSeries(values, await loadHeights(context)) : values).at(0)
  return value ? {kind: 'value', value} : {kind: 'noHeight'}
}

export async function loadMetricOverview(
  context: HealthContext,
  type: MetricType,
  day: DayKey,
  sourceId?: string
): Promise<MetricOverview> {
  const history = await loadMetricHistory(context, type, day, sourceId)
  const value = history.find(entry => entry.day === day)

  return {
    reading: value ? {kind: 'value', value} : await loadReadingWithoutValue(context, type, day, sourceId),
    history,
    usualRange: calculateUsualRange(selectBaseline(history, day)),
    summary: summarizeMetric(type, history, day, context.today)
  }
}
