import {deviation, mean} from 'd3-array'

import type {DailyValue, ValueRange} from '@data/models/sample'
import type {DayKey} from '@data/models/time'

import {getPrecedingRange, sliceByDay} from '../time/days'
import {COMPARISON_TOLERANCE} from './tolerance'

export const BASELINE_DAY_COUNT = 30
export const MIN_BASELINE_DAY_COUNT = 7

/** The values of the 30 days before `day`. `values` must be in ascending day order. */
export function selectBaseline(values: readonly DailyValue[], day: DayKey): number[] {
  const range = getPrecedingRange(day, BASELINE_DAY_COUNT)
  return sliceByDay(values, range).map(entry => entry.value)
}

function calculateRange(baseline: readonly number[], deviationCount: number): ValueRange | undefined {
  if (baseline.length < MIN_BASELINE_DAY_COUNT) return undefined
  const center = mean(baseline) ?? 0
  const margin = deviationCount * (deviation(baseline) ?? 0)
  return {low: center - margin, high: center + margin}
}

/** The mean ± 1 sample standard deviation, from 7 values on. */
export function calculateUsualRange(baseline: readonly number[]): ValueRange | undefined {
  return calculateRange(baseline, 1)
}

/** The mean ± 2 sample standard deviations, from 7 values on. */
export function calculateTypicalRange(baseline: readonly number[]): ValueRange | undefined {
  return calculateRange(baseline, 2)
}

export type RangePosition = 'below' | 'within' | 'above'

export function getRangePosition(value: number, {low, high}: ValueRange): RangePosition {
  if (value < low - COMPARISON_TOLERANCE) return 'below'
  return value > high + COMPARISON_TOLERANCE ? 'above' : 'within'
}
