import {mean, sort} from 'd3-array'

import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {DailyValue} from '@data/models/sample'
import type {DayKey, DayRange} from '@data/models/time'

import {calculateTrend, calculateWeeklyRate} from '../body/trend'
import {COMPARISON_TOLERANCE} from '../statistics/tolerance'
import {getTrailingRange, isDayInRange, shiftDay} from '../time/days'
import {hasTrendSummary} from './metricTypes'

const RECENT_DAY_COUNT = 7
const NORM_DAY_COUNT = 28
const MIN_RECENT_DAY_COUNT = 4
const MIN_NORM_DAY_COUNT = 14
const MIN_CHANGE_PCT = 5
const MIN_CHANGE_CELSIUS = 0.3
const LARGEST_CHANGE_COUNT = 3

/** The days that a summary can use, with today, which is incomplete for some metrics. */
export const SUMMARY_DAY_COUNT = NORM_DAY_COUNT + RECENT_DAY_COUNT + 1

interface Means {
  recentMean: number
  normMean: number
}

/** Deltas are signed and unrounded. */
export type MetricSummary =
  | {kind: 'insufficientData'}
  | ({kind: 'steady'} & Means)
  | ({kind: 'percentChange'; deltaPct: number} & Means)
  | ({kind: 'degreeChange'; deltaCelsius: number} & Means)
  | {kind: 'trend'; trend: number; weeklyRate: number | null}

export interface MetricChange extends Means {
  type: MetricType
  deltaPct: number
}

function calculateRangeMean(values: readonly DailyValue[], range: DayRange, minDayCount: number): number | undefined {
  const valuesInRange = values.filter(({day}) => isDayInRange(day, range))
  return valuesInRange.length < minDayCount ? undefined : mean(valuesInRange, ({value}) => value)
}

function compareWithNorm(type: MetricType, values: readonly DailyValue[], lastDay: DayKey): MetricSummary {
  const normRange = getTrailingRange(shiftDay(lastDay, -RECENT_DAY_COUNT), NORM_DAY_COUNT)
  const recentMean = calculateRangeMean(values, getTrailingRange(lastDay, RECENT_DAY_COUNT), MIN_RECENT_DAY_COUNT)
  const normMean = calculateRangeMean(values, normRange, MIN_NORM_DAY_COUNT)
  if (recentMean === undefined || normMean === undefined) return {kind: 'insufficientData'}

  const means = {recentMean, normMean}
  const delta = recentMean - normMean
  if (type === 'skinTempDelta') {
    const isChange = Math.abs(delta) >= MIN_CHANGE_CELSIUS - COMPARISON_TOLERANCE
    return isChange ? {kind: 'degreeChange', deltaCelsius: delta, ...means} : {kind: 'steady', ...means}
  }
  if (normMean === 0) return delta === 0 ? {kind: 'steady', ...means} : {kind: 'insufficientData'}

  const deltaPct = (100 * delta) / normMean
  const isChange = Math.abs(deltaPct) >= MIN_CHANGE_PCT - COMPARISON_TOLERANCE
  return isChange ? {kind: 'percentChange', deltaPct, ...means} : {kind: 'steady', ...means}
}

/** Compares the 7 days up to `day` with the 28 before them. `values` must be ascending and end on or before `day`. */
export function summarizeMetric(
  type: MetricType,
  values: readonly DailyValue[],
  day: DayKey,
  today: DayKey
): MetricSummary {
  const isDayIncomplete = METRICS[type].isTodayIncomplete && day === today
  const comparison = compareWithNorm(type, values, isDayIncomplete ? shiftDay(day, -1) : day)
  if (!hasTrendSummary(type) || comparison.kind === 'percentChange') return comparison

  const trend = calculateTrend(values).at(-1)
  return trend ? {kind: 'trend', trend: trend.value, weeklyRate: calculateWeeklyRate(values, day)} : comparison
}

/** The three largest percentage changes, largest first. BMI stays out, because it repeats weight. */
export function rankChanges(summaries: readonly {type: MetricType; summary: MetricSummary}[]): MetricChange[] {
  const changes = summaries.flatMap(({type, summary}) =>
    summary.kind === 'percentChange' && type !== 'bmi'
      ? {type, deltaPct: summary.deltaPct, recentMean: summary.recentMean, normMean: summary.normMean}
      : []
  )
  return sort(changes, change => -Math.abs(change.deltaPct)).slice(0, LARGEST_CHANGE_COUNT)
}
