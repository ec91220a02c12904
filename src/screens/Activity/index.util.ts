import {range} from 'd3-array'

import type {StatisticsBucket} from '@data/models/sample'
import {type DayKey, HOUR_MS} from '@data/models/time'
import {getDayEnd, getDayStart} from '@domain/time/days'
import type {Localization} from '@i18n/localization'

export interface HourValue {
  start: number
  value: number | null
}

/** Each of the day's 23, 24 or 25 hours, with null for an hour without data. */
export function listHourValues(day: DayKey, buckets: StatisticsBucket[]): HourValue[] {
  return range(getDayStart(day), getDayEnd(day), HOUR_MS).map(start => ({
    start,
    value: buckets.find(bucket => bucket.start >= start && bucket.start < start + HOUR_MS)?.value ?? null
  }))
}

export function formatHour({start}: HourValue, {format}: Localization): string {
  return format.timeRange({start, end: start + HOUR_MS})
}
