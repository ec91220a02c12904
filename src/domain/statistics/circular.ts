import {mean} from 'd3-array'

import {COMPARISON_TOLERANCE} from './tolerance'

const MINUTES_PER_DAY = 24 * 60
const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY

/** Maps any number of minutes to a time of day, from 0 up to but not including 1440. */
export function wrapMinutes(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY
}

/** The signed minutes from one time of day to another by the shorter direction: 23:30 to 00:30 is 60. */
export function getCircularDifference(fromMinutes: number, toMinutes: number): number {
  return wrapMinutes(toMinutes - fromMinutes + MINUTES_PER_DAY / 2) - MINUTES_PER_DAY / 2
}

/** The mean time of day in whole minutes. Null without times, and when they cancel out, as 06:00 and 18:00 do. */
export function calculateCircularMean(timesOfDay: readonly number[]): number | null {
  const x = mean(timesOfDay, minutes => Math.cos(minutes * RADIANS_PER_MINUTE)) ?? 0
  const y = mean(timesOfDay, minutes => Math.sin(minutes * RADIANS_PER_MINUTE)) ?? 0
  if (Math.hypot(x, y) < COMPARISON_TOLERANCE) return null
  return wrapMinutes(Math.round(Math.atan2(y, x) / RADIANS_PER_MINUTE))
}
