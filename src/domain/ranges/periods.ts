import {addMonths} from 'date-fns/addMonths'
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths'
import {endOfMonth} from 'date-fns/endOfMonth'
import {startOfMonth} from 'date-fns/startOfMonth'

import type {ChartRange, DayKey, DayRange} from '@data/models/time'
import {countDaysBetween, getDayStart, getTrailingRange, isDayInRange, shiftDay, toDayKey} from '@domain/time/days'

/** The days that one chart shows, split into its buckets, oldest first. */
export interface Period extends DayRange {
  range: ChartRange
  buckets: DayRange[]
}

const MONTHS_PER_YEAR = 12

const FIXED_LENGTH_RANGES = {
  week: {bucketCount: 7, daysPerBucket: 1},
  month: {bucketCount: 30, daysPerBucket: 1},
  sixMonths: {bucketCount: 26, daysPerBucket: 7}
}

function listFixedLengthBuckets(range: keyof typeof FIXED_LENGTH_RANGES, today: DayKey, offset: number): DayRange[] {
  const {bucketCount, daysPerBucket} = FIXED_LENGTH_RANGES[range]
  return Array.from({length: bucketCount}, (_, index) => {
    const bucketsBeforeToday = (offset + 1) * bucketCount - 1 - index
    return getTrailingRange(shiftDay(today, -bucketsBeforeToday * daysPerBucket), daysPerBucket)
  })
}

function listMonthBuckets(today: DayKey, offset: number): DayRange[] {
  const currentMonth = startOfMonth(getDayStart(today))
  return Array.from({length: MONTHS_PER_YEAR}, (_, index) => {
    const monthsBeforeToday = (offset + 1) * MONTHS_PER_YEAR - 1 - index
    const month = addMonths(currentMonth, -monthsBeforeToday)
    return {firstDay: toDayKey(month), lastDay: monthsBeforeToday === 0 ? today : toDayKey(endOfMonth(month))}
  })
}

/** The period that ends on `today`, or the one `offset` whole periods before it. */
export function getPeriod(range: ChartRange, today: DayKey, offset = 0): Period {
  const buckets = range === 'year' ? listMonthBuckets(today, offset) : listFixedLengthBuckets(range, today, offset)
  return {range, buckets, firstDay: buckets[0].firstDay, lastDay: buckets[buckets.length - 1].lastDay}
}

/** The `offset` of the period that holds `day`. A future day gives 0. */
export function getPeriodOffset(range: ChartRange, today: DayKey, day: DayKey): number {
  if (day >= today) return 0
  if (range === 'year') {
    return Math.floor(differenceInCalendarMonths(getDayStart(today), getDayStart(day)) / MONTHS_PER_YEAR)
  }
  const {bucketCount, daysPerBucket} = FIXED_LENGTH_RANGES[range]
  return Math.floor(countDaysBetween(day, today) / (bucketCount * daysPerBucket))
}

export function hasDailyBuckets({range}: Period): boolean {
  return range === 'week' || range === 'month'
}

/** The index of the bucket that holds `day`, or null outside the period. */
export function findBucketIndex({buckets}: Period, day: DayKey): number | null {
  const index = buckets.findIndex(bucket => isDayInRange(day, bucket))
  return index === -1 ? null : index
}
