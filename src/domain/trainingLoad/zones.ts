import type {ValueRange} from '@data/models/sample'
import type {ZoneDurations} from '@data/models/scores'
import {SECOND_MS} from '@data/models/time'
import type {SeriesPoint} from '@data/models/workout'
import type {PausableWorkout} from '@domain/workouts/pauses'
import {createHeartRateSeries, type StepSeries} from '@domain/workouts/stepSeries'

/** The inclusive lower bounds of zones 1 to 5, in percent of max heart rate. */
export const ZONE_LOWER_PERCENTS = [50, 60, 70, 80, 90] as const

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

export function sumZoneDurations({startsMs, endsMs, values}: StepSeries, maxHR: number): ZoneDurations {
  const lowerBounds = getZoneLowerBounds(maxHR)
  const durationsMs = new Array<number>(lowerBounds.length + 1).fill(0)
  for (let index = 0; index < values.length; index++) {
    durationsMs[getZone(values[index], lowerBounds)] += endsMs[index] - startsMs[index]
  }
  return durationsMs.map(durationMs => durationMs / SECOND_MS)
}

/** The active time that the samples cover in each zone. */
export function calculateZoneDurations(
  workout: PausableWorkout,
  heartRatePoints: readonly SeriesPoint[],
  maxHR: number
): ZoneDurations {
  return sumZoneDurations(createHeartRateSeries(workout, heartRatePoints), maxHR)
}
