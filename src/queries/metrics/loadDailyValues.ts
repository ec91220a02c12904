import type {MetricType} from '@data/models/metric'
import type {DailyValue} from '@data/models/sample'
import type {DayRange} from '@data/models/time'
import {calculateBmiSeries} from '@domain/body/bmi'
import {selectLatestByDay, sumBucketsByDay, toDailyValue} from '@domain/metrics/dailyValues'
import {type CumulativeType, isCumulativeType, isVitalType, type VitalType} from '@domain/metrics/metricTypes'
import {bucketSamples} from '@domain/samples/bucketSamples'
import {listSleepValues} from '@domain/sleep/sleepDays'
import {mergeBucketsBySource} from '@domain/sources/mergeBuckets'
import {countDaysBetween, toDayKey} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {loadSleepDays} from '../sleep/loadSleepDays'
import {loadFirstSourceBuckets, loadTotalBuckets} from './loadBuckets'
import {loadHeights, loadMeasurements} from './loadMeasurements'
import {loadSamples} from './loadSamples'

/** Up to this length a vital comes from samples, which Readiness and overnight values share. Beyond it, from buckets. */
const MAX_SAMPLE_DAY_COUNT = 92

async function loadTotals(
  context: HealthContext,
  type: CumulativeType,
  range: DayRange,
  sourceId?: string
): Promise<DailyValue[]> {
  const [buckets, historyStart] = await Promise.all([
    loadTotalBuckets(context, type, range, 'day', sourceId),
    context.reader.getHistoryStart()
  ])
  const totals = sumBucketsByDay(buckets)
  // The store returns only a part of the day on which the readable history starts.
  const isFirstDayPartial = historyStart !== null && totals.at(0)?.day === toDayKey(historyStart - 1)
  return isFirstDayPartial ? totals.slice(1) : totals
}

async function loadVitalValues(
  context: HealthContext,
  type: VitalType,
  range: DayRange,
  sourceId?: string
): Promise<DailyValue[]> {
  if (type === 'heartRate' || countDaysBetween(range.firstDay, range.lastDay) >= MAX_SAMPLE_DAY_COUNT) {
    return (await loadFirstSourceBuckets(context, type, range, 'day', sourceId)).map(toDailyValue)
  }
  const {samples, sourceIds} = await loadSamples(context, type, range, sourceId)
  return mergeBucketsBySource(bucketSamples(type, samples, 'day'), sourceIds).map(toDailyValue)
}

/** The days of `range` that have a value, ascending, from the enabled sources or only from `sourceId`. */
export async function loadDailyValues(
  context: HealthContext,
  type: MetricType,
  range: DayRange,
  sourceId?: string
): Promise<DailyValue[]> {
  if (isCumulativeType(type)) return loadTotals(context, type, range, sourceId)
  if (isVitalType(type)) return loadVitalValues(context, type, range, sourceId)

  if (type === 'sleep') return listSleepValues(await loadSleepDays(context, range, sourceId))
  if (type === 'bmi') {
    const [weights, heights] = await Promise.all([
      loadDailyValues(context, 'weight', range, sourceId),
      loadHeights(context)
    ])
    return calculateBmiSeries(weights, heights)
  }
  return selectLatestByDay(await loadMeasurements(context, type, range, sourceId))
}
