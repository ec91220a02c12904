import {deviation, greatest, mean} from 'd3-array'

import type {DailyValue} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import {MIN_BASELINE_DAY_COUNT, selectBaseline} from '@domain/statistics/baseline'

import {calculateReadinessScore, type ReadinessScore} from './readinessScore'
import type {HrvSource, HrvWindow, ReadinessSeries, SourceSeries} from './readinessSeries'

const MIN_HRV_DEVIATION_MS = 2
const MIN_RESTING_HR_DEVIATION_BPM = 1

/** A day's value against the same source's 30 previous days. */
export interface BaselineComparison {
  value: number
  baselineMean: number
  zScore: number
  sourceName: string
}

/** `pending`: today's value can still arrive and change the score. `calibrating`: a value without a baseline. */
export type RestingHRTerm =
  ({status: 'scored'} & BaselineComparison) | {status: 'pending' | 'calibrating' | 'notRecorded'}

export interface ScoredReadiness extends ReadinessScore {
  status: 'scored'
  day: DayKey
  hrv: BaselineComparison & {window: HrvWindow}
  restingHR: RestingHRTerm
  /** Absent without a main sleep. */
  asleepMin?: number
  isProvisional: boolean
}

/** `noHrvOnDay`: a baseline without a value for the day. `noHrvData`: no HRV on the day or the 30 days before it. */
export type UnscoredReadiness =
  {status: 'calibrating'; day: DayKey; dayCount: number} | {status: 'noHrvOnDay' | 'noHrvData'; day: DayKey}

export type Readiness = ScoredReadiness | UnscoredReadiness

function findValue(values: readonly DailyValue[], day: DayKey): number | undefined {
  return values.find(entry => entry.day === day)?.value
}

function hasValue({values}: SourceSeries, day: DayKey): boolean {
  return findValue(values, day) !== undefined
}

function hasBaseline({values}: SourceSeries, day: DayKey): boolean {
  return selectBaseline(values, day).length >= MIN_BASELINE_DAY_COUNT
}

function findUsableSeries<Series extends SourceSeries>(candidates: Series[], day: DayKey): Series | undefined {
  return candidates.find(series => hasValue(series, day) && hasBaseline(series, day))
}

function compareWithBaseline(
  {values, sourceName}: SourceSeries,
  day: DayKey,
  minDeviation: number
): BaselineComparison {
  const baseline = selectBaseline(values, day)
  const baselineMean = mean(baseline) ?? 0
  const value = findValue(values, day) ?? baselineMean
  const zScore = (value - baselineMean) / Math.max(deviation(baseline) ?? 0, minDeviation)
  return {value, baselineMean, zScore, sourceName}
}

function getRestingHRTerm(sources: SourceSeries[], day: DayKey, today: DayKey): RestingHRTerm {
  const series = findUsableSeries(sources, day)
  if (series) return {status: 'scored', ...compareWithBaseline(series, day, MIN_RESTING_HR_DEVIATION_BPM)}
  if (day === today && sources.some(source => hasBaseline(source, day))) return {status: 'pending'}
  return {status: sources.some(source => hasValue(source, day)) ? 'calibrating' : 'notRecorded'}
}

function hasSampleOnDay({calendarDayValues, windows}: HrvSource, day: DayKey): boolean {
  return findValue(calendarDayValues, day) !== undefined || windows.some(series => hasValue(series, day))
}

function countCalibrationDays({calendarDayValues}: HrvSource, day: DayKey): number {
  return selectBaseline(calendarDayValues, day).length + (findValue(calendarDayValues, day) === undefined ? 0 : 1)
}

function explainMissingScore(hrvSources: HrvSource[], day: DayKey): UnscoredReadiness {
  const windows = hrvSources.flatMap(source => source.windows)
  if (windows.some(series => hasBaseline(series, day)) && !windows.some(series => hasValue(series, day))) {
    return {status: 'noHrvOnDay', day}
  }
  const source =
    hrvSources.find(candidate => hasSampleOnDay(candidate, day)) ??
    greatest(hrvSources, candidate => countCalibrationDays(candidate, day))
  const dayCount = source ? Math.min(countCalibrationDays(source, day), MIN_BASELINE_DAY_COUNT) : 0
  return dayCount === 0 ? {status: 'noHrvData', day} : {status: 'calibrating', day, dayCount}
}

export function calculateReadiness(series: ReadinessSeries, day: DayKey, today: DayKey): Readiness {
  const hrvSeries = findUsableSeries(
    series.hrvSources.flatMap(source => source.windows),
    day
  )
  if (!hrvSeries) return explainMissingScore(series.hrvSources, day)

  const hrv = {...compareWithBaseline(hrvSeries, day, MIN_HRV_DEVIATION_MS), window: hrvSeries.window}
  const restingHR = getRestingHRTerm(series.restingHRSources, day, today)
  const asleepMin = series.sleepByDay.get(day)?.asleepMin
  const restingHRZScore = restingHR.status === 'scored' ? restingHR.zScore : undefined
  return {
    status: 'scored',
    day,
    ...calculateReadinessScore({hrvZScore: hrv.zScore, restingHRZScore, asleepMin}),
    hrv,
    restingHR,
    asleepMin,
    isProvisional: restingHR.status === 'pending'
  }
}

/** The scores of the days that have one. */
export function listReadinessScores(history: readonly Readiness[]): DailyValue[] {
  return history.flatMap(readiness =>
    readiness.status === 'scored' ? {day: readiness.day, value: readiness.score} : []
  )
}
