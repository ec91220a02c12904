import {extent, group, range as listIndexes} from 'd3-array'

import {type DayKey, type DayRange, DAYS_PER_WEEK} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {countDaysBetween, getDayStart, shiftDay, toDayKey} from '@domain/time/days'
import {getWeekdayIndex} from '@domain/time/months'

import {sumWorkouts, type Totals} from './totals'

/** A calendar year touches at most 54 weeks. */
export const MAX_WEEK_COUNT = 54
const MIN_WEEK_COUNT = 12

export type WeekTotals = DayRange & Totals

/**
 * The totals of each calendar week of `range`, oldest first. The outer weeks are cut to `range`. A range of more than
 * MAX_WEEK_COUNT weeks is narrowed to the weeks that lead up to the latest workout.
 */
export function sumByWeek(workouts: readonly Workout[], range: DayRange, firstWeekday: number): WeekTotals[] {
  const [earliestStart, latestStart] = extent(workouts, ({start}) => start)
  if (earliestStart === undefined) return []

  const getWeekStart = (day: DayKey): DayKey => shiftDay(day, -getWeekdayIndex(day, firstWeekday))
  const countWeeks = (firstDay: DayKey, lastDay: DayKey): number =>
    countDaysBetween(getWeekStart(firstDay), getWeekStart(lastDay)) / DAYS_PER_WEEK + 1

  let lastDay = range.lastDay
  let weekCount = countWeeks(range.firstDay, lastDay)
  if (weekCount > MAX_WEEK_COUNT) {
    lastDay = toDayKey(latestStart)
    const paddedWeekCount = Math.max(countWeeks(toDayKey(earliestStart), lastDay), MIN_WEEK_COUNT)
    weekCount = Math.min(paddedWeekCount, countWeeks(range.firstDay, lastDay), MAX_WEEK_COUNT)
  }

  const firstWeekStart = shiftDay(getWeekStart(lastDay), (1 - weekCount) * DAYS_PER_WEEK)
  const startTime = getDayStart(firstWeekStart)
  const workoutsByWeek = group(
    workouts.filter(({start}) => start >= startTime),
    ({start}) => getWeekStart(toDayKey(start))
  )
  return listIndexes(weekCount).map(index => {
    const weekStart = shiftDay(firstWeekStart, index * DAYS_PER_WEEK)
    const weekEnd = shiftDay(weekStart, DAYS_PER_WEEK - 1)
    return {
      firstDay: weekStart < range.firstDay ? range.firstDay : weekStart,
      lastDay: weekEnd > range.lastDay ? range.lastDay : weekEnd,
      ...sumWorkouts(workoutsByWeek.get(weekStart) ?? [])
    }
  })
}
