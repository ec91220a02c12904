import {METRICS} from '@data/models/metricTable'
import type {DailyValue, ValueRange} from '@data/models/sample'
import {getBucketMeans, getReadingRange, groupByBucket} from '@domain/ranges/buckets'
import {findBucketIndex} from '@domain/ranges/periods'
import {getRangeStatistics, type RangeStatistics, selectCompleteDays} from '@domain/ranges/rangeStatistics'

import {getIncompleteDay, type MetricView} from '../metricView'

/** A period's values in the canonical unit. The lists have one entry per bucket. */
export interface ChartData {
  means: (number | null)[]
  readingRanges: (ValueRange | null)[]
  /** The latest bucket with data up to `view.day`, which the readout shows while nothing is selected. */
  latestIndex: number | null
  statistics: RangeStatistics | null
}

function calculateStatistics(view: MetricView, values: DailyValue[]): RangeStatistics | null {
  const incompleteDay = getIncompleteDay(view)
  const statistics = getRangeStatistics(values, view.period, incompleteDay)
  if (METRICS[view.type].chart !== 'rangeBars') return statistics

  // The bars show single readings, so the minimum and maximum do too.
  const readingRange = getReadingRange(selectCompleteDays(values, view.period, incompleteDay))
  return statistics && readingRange && {...statistics, min: readingRange.low, max: readingRange.high}
}

export function createChartData(view: MetricView, values: DailyValue[]): ChartData {
  const {period, day} = view
  const latestDay = values.filter(value => value.day <= day).at(-1)?.day
  return {
    means: getBucketMeans(values, period),
    readingRanges: groupByBucket(values, period).map(getReadingRange),
    latestIndex: latestDay ? findBucketIndex(period, latestDay) : null,
    statistics: calculateStatistics(view, values)
  }
}
