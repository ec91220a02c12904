import type {SampleType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {DayKey, DayRange} from '@data/models/time'
import {SUMMARY_DAY_COUNT} from '@domain/metrics/summary'
import {getTrailingRange} from '@domain/time/days'

/** A month with the trend's lookback and a day of padding. Measurements are sparse, so this adds few rows. */
const RECENT_MEASUREMENT_DAY_COUNT = 91

/** The days that today's dashboard needs of `type`. */
export function getRecentRange(type: SampleType | 'sleep', today: DayKey): DayRange {
  const isMeasurement = type === 'height' || METRICS[type].aggregation === 'measurement'
  return getTrailingRange(today, isMeasurement ? RECENT_MEASUREMENT_DAY_COUNT : SUMMARY_DAY_COUNT)
}

export function isRecentRange(type: SampleType | 'sleep', range: DayRange, today: DayKey): boolean {
  return range.firstDay >= getRecentRange(type, today).firstDay
}

/** Widens a range inside the recent range to all of it, so that loaders make equal calls and share one read. */
export function getReadRange(type: SampleType | 'sleep', range: DayRange, today: DayKey): DayRange {
  return isRecentRange(type, range, today) ? getRecentRange(type, today) : range
}
