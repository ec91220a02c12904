import {sum} from 'd3-array'

import type {DailyValue} from '@data/models/sample'
import type {SleepDay} from '@data/models/sleep'
import type {DayKey, DayRange} from '@data/models/time'

import {countDaysBetween, getTrailingRange, listDays, sliceByDay} from '../time/days'

export const SLEEP_NEED_MIN = 480
export const SLEEP_DEBT_DAY_COUNT = 14
const OLDEST_NIGHT_WEIGHT = 0.3

export interface SleepDebt {
  debtMin: number
  /** The nights with a main sleep among the 14. */
  nightCount: number
}

export function sumNapMinutes({naps}: SleepDay): number {
  return sum(naps, nap => nap.asleepMin)
}

/**
 * The weighted shortfall over the 14 days that end on `day`. Naps count, and days without a main sleep add nothing.
 * `sleepDays` must be in ascending day order.
 */
export function calculateSleepDebt(sleepDays: readonly SleepDay[], day: DayKey): SleepDebt {
  const range = getTrailingRange(day, SLEEP_DEBT_DAY_COUNT)
  const shortfalls = sliceByDay(sleepDays, range).flatMap(sleepDay => {
    if (!sleepDay.main) return []
    const weight = 1 - ((1 - OLDEST_NIGHT_WEIGHT) * countDaysBetween(sleepDay.day, day)) / (SLEEP_DEBT_DAY_COUNT - 1)
    return weight * (SLEEP_NEED_MIN - sleepDay.main.asleepMin - sumNapMinutes(sleepDay))
  })

  return {debtMin: Math.max(0, sum(shortfalls)), nightCount: shortfalls.length}
}

/** The debt on each day of `range` that has a main sleep among its 14 days. */
export function listSleepDebtValues(sleepDays: readonly SleepDay[], range: DayRange): DailyValue[] {
  return listDays(range).flatMap(day => {
    const {debtMin, nightCount} = calculateSleepDebt(sleepDays, day)
    return nightCount > 0 ? {day, value: debtMin} : []
  })
}
