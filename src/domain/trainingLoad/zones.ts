import type {ValueRange} from '@data/models/sample'
import type {ZoneDurations} from '@data/models/scores'
import {SECOND_MS} from '@data/models/time'
import type {SeriesPoint} from '@data/models/workout'
import {getActiveIntervals, getActiveMs, type PausableWorkout} from '@domain/workouts/pauses'

/** The inclusive lower bounds of zones 1 to 5, in percent of max heart rate. */
export const ZONE_LOWER_PERCENTS = [50, 60, 70, 80, 90] as const

const MAX_SAMPLE_COVERAGE_MS = 120 * SECOND_MS

export function createZoneDurations(): ZoneDurations {
  return new Array<number>(ZONE_LOWER_PERCENTS.length + 1).fill(0)
}

/** The inclusive lower bounds of zones 1 to 5 in bpm, unrounded. */
export function getZoneLowerBounds(maxHR: number): number[] {
  return ZONE_LOWER_PERCENTS.map(percent => (maxHR * percent) / 100)
}

/** The whole-bpm range of each zone, both ends included, indexed by zone number. Zone 5 ends at `maxHR`. */
export function getZoneRanges(maxHR: number): ValueRange[] {
  const lows = [0, ...getZoneLowerBounds(maxHR).map(Math.ceil)]
  return lows.map((low, zone) => ({low, high: zone + 1 < lows.length ? lows[zone + 1] - 1 : maxHR}))
}

/** The zone number from 1 to 5, or 0 below zone 1. */
export function getZone(bpm: number, lowerBounds: readonly number[]): number {
  let zone = 0
  while (zone < lowerBounds.length && bpm >= lowerBounds[zone]) zone++
  return zone
}

function sortPoints(points: readonly SeriesPoint[]): readonly SeriesPoint[] {
  for (let index = 1; index < points.length; index++) {
    if (points[index].start <= points[index - 1].start) {
      return [...points].sort(
        (left, right) => left.start - right.start || left.end - right.end || left.value - right.value
      )
    }
  }
  return points
}

/**
 * A sample covers its own duration, or the time to the next sample up to 120 s if that is longer.
 * Paused time and time outside the workout are excluded, and time under overlapping samples counts once.
 */
export function calculateZoneDurations(
  workout: PausableWorkout,
  heartRatePoints: readonly SeriesPoint[],
  maxHR: number
): ZoneDurations {
  const points = sortPoints(heartRatePoints)
  const activeIntervals = getActiveIntervals(workout)
  const lowerBounds = getZoneLowerBounds(maxHR)
  const durationsMs = createZoneDurations()
  let coveredUntil = workout.start
  let activeMsAtCoveredUntil = 0

  for (let index = 0; index < points.length; index++) {
    const point = points[index]
    const nextStart = index + 1 < points.length ? points[index + 1].start : workout.end
    const end = Math.max(point.end, Math.min(nextStart, point.start + MAX_SAMPLE_COVERAGE_MS))
    if (end <= coveredUntil) continue

    const activeMsAtStart =
      point.start > coveredUntil ? getActiveMs(activeIntervals, point.start) : activeMsAtCoveredUntil
    coveredUntil = end
    activeMsAtCoveredUntil = getActiveMs(activeIntervals, end)
    durationsMs[getZone(point.value, lowerBounds)] += activeMsAtCoveredUntil - activeMsAtStart
  }
  return durationsMs.map(durationMs => durationMs / SECOND_MS)
}
