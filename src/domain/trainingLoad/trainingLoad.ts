import {rollup, sum} from 'd3-array'

import type {ValueRange} from '@data/models/sample'
import type {WorkoutLoad} from '@data/models/scores'
import type {DayKey, DayRange} from '@data/models/time'
import {getTrailingRange, listDays, toDayKey} from '@domain/time/days'
import type {MergedWorkout} from '@domain/workouts/duplicates'

export const ACUTE_DAY_COUNT = 7
const CHRONIC_DAY_COUNT = 28
const MIN_WORKOUT_DAY_COUNT = 4

/** `optimalMin` and `optimalMax` belong to the optimal band, and `elevatedMax` to the elevated one. */
export const LOAD_BAND_LIMITS = {optimalMin: 0.8, optimalMax: 1.3, elevatedMax: 1.5}

export type LoadBand = 'low' | 'optimal' | 'elevated' | 'high' | 'buildingBaseline'

export interface ScoredWorkout extends WorkoutLoad {
  workout: MergedWorkout
}

export interface DailyLoad {
  day: DayKey
  /** The load of the workouts that start on `day`. */
  dayLoad: number
  acuteLoad: number
  chronicLoad: number
  /** Days with a workout among the 28 that end on `day`. */
  workoutDayCount: number
}

export interface TrainingLoad extends DailyLoad {
  /** Rounded to two decimals. Null when `chronicLoad` is 0. */
  ratio: number | null
  band: LoadBand
}

/** The days whose workouts count toward the loads of `range`. */
export function getLoadInputRange({firstDay, lastDay}: DayRange): DayRange {
  return {firstDay: getTrailingRange(firstDay, CHRONIC_DAY_COUNT).firstDay, lastDay}
}

/** One entry per day of `range`. `workouts` must cover `getLoadInputRange(range)`. */
export function calculateDailyLoads(workouts: readonly ScoredWorkout[], range: DayRange): DailyLoad[] {
  const loadByDay = rollup(
    workouts,
    dayWorkouts => sum(dayWorkouts, ({load}) => load),
    ({workout}) => toDayKey(workout.start)
  )
  const inputLoads = listDays(getLoadInputRange(range)).map(day => loadByDay.get(day))

  return listDays(range).map((day, index) => {
    const windowLoads = inputLoads.slice(index, index + CHRONIC_DAY_COUNT)
    return {
      day,
      dayLoad: loadByDay.get(day) ?? 0,
      acuteLoad: sum(windowLoads.slice(-ACUTE_DAY_COUNT)),
      chronicLoad: sum(windowLoads) / (CHRONIC_DAY_COUNT / ACUTE_DAY_COUNT),
      workoutDayCount: windowLoads.filter(load => load !== undefined).length
    }
  })
}

function getLoadBand(ratio: number): LoadBand {
  if (ratio < LOAD_BAND_LIMITS.optimalMin) return 'low'
  if (ratio <= LOAD_BAND_LIMITS.optimalMax) return 'optimal'
  return ratio <= LOAD_BAND_LIMITS.elevatedMax ? 'elevated' : 'high'
}

/** `hasEarlierWorkout` says whether the store has a workout before the 28 days that end on the day. */
export function calculateTrainingLoad(dailyLoad: DailyLoad, hasEarlierWorkout: boolean): TrainingLoad {
  const {acuteLoad, chronicLoad, workoutDayCount} = dailyLoad
  const ratio = chronicLoad === 0 ? null : Math.round((100 * acuteLoad) / chronicLoad) / 100
  const hasBaseline = ratio !== null && hasEarlierWorkout && workoutDayCount >= MIN_WORKOUT_DAY_COUNT
  return {...dailyLoad, ratio, band: hasBaseline ? getLoadBand(ratio) : 'buildingBaseline'}
}

/** The acute loads that fall in the optimal band at `chronicLoad`. */
export function getOptimalLoadRange(chronicLoad: number): ValueRange {
  return {low: chronicLoad * LOAD_BAND_LIMITS.optimalMin, high: chronicLoad * LOAD_BAND_LIMITS.optimalMax}
}
