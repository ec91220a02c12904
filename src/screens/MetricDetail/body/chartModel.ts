import {extent, range} from 'd3-array'

import {getBucketTicks} from '@components/charts/geometry/ticks'
import {getPeriodAxis} from '@components/charts/periodAxis'
import type {XAxis} from '@components/charts/types'
import type {DailyValue} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import {hasDailyBuckets, type Period} from '@domain/ranges/periods'
import {listDays} from '@domain/time/days'
import type {Localization} from '@i18n/localization'

/** A goal this close to the entries is drawn even when they are nearly flat. */
const GOAL_MARGIN_KG = 5

/** One index for each day of `period`, so that every entry has its own dot in 6M and Year too. */
export function getDailyAxis(period: Period, localization: Localization): XAxis {
  const periodAxis = getPeriodAxis(period, localization)
  if (hasDailyBuckets(period)) return periodAxis

  const days = listDays(period)
  const monthStartIndexes = periodAxis.ticks?.map(bucketIndex => days.indexOf(period.buckets[bucketIndex].firstDay))
  return {
    kind: 'continuous',
    values: range(days.length),
    ticks: monthStartIndexes ?? getBucketTicks(days.length),
    formatTick: index => localization.format.date(days[index], period.range === 'year' ? 'month' : 'dayMonth')
  }
}

/** `items` by their index on the daily axis of `period`. */
export function indexByDay<Item extends {day: DayKey}>(items: Item[], period: Period): (Item | undefined)[] {
  const itemsByDay = new Map(items.map(item => [item.day, item]))
  return listDays(period).map(day => itemsByDay.get(day))
}

/** A goal is outside the chart when drawing it would flatten the entries to less than a third of the height. */
export function getGoalPosition(goalKg: number, values: DailyValue[]): 'inside' | 'above' | 'below' {
  const [low = goalKg, high = goalKg] = extent(values, ({value}) => value)
  const margin = Math.max(GOAL_MARGIN_KG, 2 * (high - low))
  if (goalKg < low - margin) return 'below'
  return goalKg > high + margin ? 'above' : 'inside'
}
