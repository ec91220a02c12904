import {range} from 'd3-array'

import type {ValueRange} from '@data/models/sample'
import {DAYS_PER_WEEK} from '@data/models/time'

const MAX_TICK_COUNT = 4

const DECIMAL_STEPS = range(-2, 13).flatMap(exponent => [1, 2, 5].map(factor => factor * 10 ** exponent))
const DURATION_STEPS = [
  ...[1, 2, 4, 5, 10, 15, 30],
  ...[1, 2, 3, 4, 5, 10, 15, 20, 30].map(factor => factor * 60),
  ...DECIMAL_STEPS.filter(step => step >= 1).map(factor => factor * 3600)
]

interface TickOptions {
  isDuration?: boolean
  minTickStep?: number
}

/** Returns the first and last multiple of `step` that become ticks. */
type GetMultiples = (step: number) => [number, number]

function listTicks(getMultiples: GetMultiples, {isDuration, minTickStep = 1}: TickOptions): number[] {
  for (const step of isDuration ? DURATION_STEPS : DECIMAL_STEPS) {
    const [first, last] = getMultiples(step)
    if (step >= minTickStep && last - first < MAX_TICK_COUNT) {
      // toFixed removes the floating point error of products such as 3 × 0.1.
      return range(first, last + 1).map(multiple => Number((multiple * step).toFixed(2)))
    }
  }
  return []
}

/** At most four round values. The outer ones are those nearest to the ends of `extent`, inside or outside it. */
export function getNearestTicks({low, high}: ValueRange, options: TickOptions): number[] {
  return listTicks(step => [Math.round(low / step), Math.round(high / step)], options)
}

/** At most four round values inside `domain`. */
export function getInnerTicks({low, high}: ValueRange, options: TickOptions): number[] {
  return listTicks(step => [Math.ceil(low / step), Math.floor(high / step)], options)
}

/** Every index of up to seven buckets, else `tickCount` evenly spaced ones from the first to the last. */
export function getBucketTicks(bucketCount: number, tickCount = MAX_TICK_COUNT): number[] {
  if (bucketCount <= DAYS_PER_WEEK) return range(bucketCount)
  return range(tickCount).map(index => Math.round((index * (bucketCount - 1)) / (tickCount - 1)))
}

/** The default ticks of a bucket axis, then sparser sets for a narrow chart. */
export function listBucketTickSets(bucketCount: number): number[][] {
  if (bucketCount <= DAYS_PER_WEEK) return listThinnedTickSets(getBucketTicks(bucketCount))
  return range(MAX_TICK_COUNT, 1, -1).map(tickCount => getBucketTicks(bucketCount, tickCount))
}

/** `ticks`, then every second one of them. */
export function listThinnedTickSets(ticks: number[]): number[][] {
  return [ticks, ticks.filter((_, index) => index % 2 === 0)]
}
