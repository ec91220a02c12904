import {mean} from 'd3-array'

import type {ValueRange} from '@data/models/sample'
import type {SleepSession} from '@data/models/sleep'

import {calculateCircularMean, getCircularDifference, wrapMinutes} from '../statistics/circular'

/** The days on which a night ends, numbered as `Date.getDay` does. Sunday night ends on day 1 and is in neither. */
const END_DAYS = {weekday: [2, 3, 4, 5], weekend: [6, 0]}

export type NightKind = keyof typeof END_DAYS

/** Times of day are minutes since local midnight. */
export interface SleepSchedule {
  bedtime: number
  wakeTime: number
  /** The mean distance of the nights' bedtimes from `bedtime`. */
  bedtimeVariationMin: number
  wakeTimeVariationMin: number
  asleepMin: number
  nightCount: number
}

function getTimeOfDay(time: number): number {
  const date = new Date(time)
  return date.getHours() * 60 + date.getMinutes()
}

function calculateVariation(timesOfDay: readonly number[], meanTime: number): number {
  return mean(timesOfDay, minutes => Math.abs(getCircularDifference(meanTime, minutes))) ?? 0
}

/** Null without nights, and when their times have no mean. */
export function calculateSleepSchedule(mainSleeps: readonly SleepSession[]): SleepSchedule | null {
  const bedtimes = mainSleeps.map(({start}) => getTimeOfDay(start))
  const wakeTimes = mainSleeps.map(({end}) => getTimeOfDay(end))
  const bedtime = calculateCircularMean(bedtimes)
  const wakeTime = calculateCircularMean(wakeTimes)
  if (bedtime === null || wakeTime === null) return null

  return {
    bedtime,
    wakeTime,
    bedtimeVariationMin: calculateVariation(bedtimes, bedtime),
    wakeTimeVariationMin: calculateVariation(wakeTimes, wakeTime),
    asleepMin: mean(mainSleeps, session => session.asleepMin) ?? 0,
    nightCount: mainSleeps.length
  }
}

export function selectNights(mainSleeps: readonly SleepSession[], kind: NightKind): SleepSession[] {
  return mainSleeps.filter(({end}) => END_DAYS[kind].includes(new Date(end).getDay()))
}

/**
 * Bedtime to wake time on a continuous axis of minutes round `referenceBedtime`, so that nights on both sides of
 * midnight line up. Values may lie outside 0 to 1440.
 */
export function toScheduleRange({bedtime, wakeTime}: SleepSchedule, referenceBedtime: number): ValueRange {
  const low = referenceBedtime + getCircularDifference(referenceBedtime, bedtime)
  return {low, high: low + wrapMinutes(wakeTime - bedtime)}
}
