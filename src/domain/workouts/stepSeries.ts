import {bisectRight} from 'd3-array'

import {SECOND_MS} from '@data/models/time'
import type {SeriesPoint} from '@data/models/workout'

import {sortSamples} from './ordering'
import {getActiveIntervals, getActiveMs, type PausableWorkout} from './pauses'

const MAX_SAMPLE_COVERAGE_MS = 120 * SECOND_MS
/** Sensors report a dropout as 0 bpm. */
const MIN_HEART_RATE_BPM = 1

/** Parallel arrays of ascending, disjoint spans of active time, each with a constant value. */
export interface StepSeries {
  startsMs: number[]
  endsMs: number[]
  values: number[]
}

/**
 * Places samples in active time. A sample covers its own duration, or the time to the next sample up to 120 s
 * if that is longer. Time under overlapping samples counts once. A sample below `minValue` leaves a gap.
 */
export function createStepSeries(workout: PausableWorkout, samples: readonly SeriesPoint[], minValue = 0): StepSeries {
  const intervals = getActiveIntervals(workout)
  const points = sortSamples(samples)
  const startsMs: number[] = []
  const endsMs: number[] = []
  const values: number[] = []
  let coveredUntil = workout.start
  let coveredUntilMs = 0

  for (let index = 0; index < points.length; index++) {
    const {start, end, value} = points[index]
    const nextStart = index + 1 < points.length ? points[index + 1].start : workout.end
    const coverageEnd = Math.max(end, Math.min(nextStart, start + MAX_SAMPLE_COVERAGE_MS))
    if (coverageEnd <= coveredUntil || !(value >= minValue)) continue

    const startMs = start > coveredUntil ? getActiveMs(intervals, start) : coveredUntilMs
    coveredUntil = coverageEnd
    coveredUntilMs = getActiveMs(intervals, coverageEnd)
    if (coveredUntilMs > startMs) {
      startsMs.push(startMs)
      endsMs.push(coveredUntilMs)
      values.push(value)
    }
  }
  return {startsMs, endsMs, values}
}

/** The time-weighted mean between two active times, or undefined when no sample covers any of that time. */
export function getMeanValue({startsMs, endsMs, values}: StepSeries, fromMs = 0, toMs = Infinity): number | undefined {
  let weightedSum = 0
  let coveredMs = 0
  for (let index = bisectRight(endsMs, fromMs); index < values.length && startsMs[index] < toMs; index++) {
    const startMs = startsMs[index]
    const endMs = endsMs[index]
    const durationMs = (endMs < toMs ? endMs : toMs) - (startMs > fromMs ? startMs : fromMs)
    weightedSum += durationMs * values[index]
    coveredMs += durationMs
  }
  return coveredMs > 0 ? weightedSum / coveredMs : undefined
}

export function createHeartRateSeries(workout: PausableWorkout, samples: readonly SeriesPoint[]): StepSeries {
  return createStepSeries(workout, samples, MIN_HEART_RATE_BPM)
}
