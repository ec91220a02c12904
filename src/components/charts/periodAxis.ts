import type {DayKey} from '@data/models/time'
import {hasDailyBuckets, type Period} from '@domain/ranges/periods'
import type {Localization} from '@i18n/localization'

import type {BucketAxis} from './types'

const TICK_STYLES = {week: 'weekdayNarrow', month: 'dayMonth', sixMonths: 'dayMonth', year: 'month'} as const
const QUARTERLY_TICKS = [2, 5, 8, 11]

export function getPeriodAxis({range, buckets}: Period, {format}: Localization): BucketAxis {
  return {
    kind: 'buckets',
    count: buckets.length,
    ticks: range === 'year' ? QUARTERLY_TICKS : undefined,
    formatTick: index => format.date(buckets[index].firstDay, TICK_STYLES[range])
  }
}

/** The date in a readout: `Today`, `Fri 8 Jan`, `4 Jan – 10 Jan 2027` or `January 2027`. */
export function formatBucketLabel(period: Period, index: number, today: DayKey, {format}: Localization): string {
  const bucket = period.buckets[index]
  if (hasDailyBuckets(period)) return format.relativeDay(bucket.firstDay, today)
  return period.range === 'year' ? format.date(bucket.firstDay, 'monthYear') : format.dayRange(bucket)
}
