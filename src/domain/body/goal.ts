import {type DayKey, DAYS_PER_WEEK} from '@data/models/time'
import {shiftDay} from '@domain/time/days'

/** `startKg` is the trend when the goal was set. It decides whether the goal is to lose or to gain. */
export interface WeightGoal {
  targetKg: number
  startKg: number
}

export type GoalProjection =
  {status: 'projected'; day: DayKey} | {status: 'reached' | 'noRate' | 'notApproaching' | 'beyondOneYear'}

const MAX_PROJECTION_DAYS = 365
/** A smaller distance is displayed as 0.0 kg. */
const REACHED_TOLERANCE_KG = 0.05

/** A new target in the direction of `previousGoal` keeps its start, and so its progress. Any other starts at `trendKg`. */
export function createGoal(targetKg: number, trendKg: number, previousGoal?: WeightGoal): WeightGoal {
  if (!previousGoal) return {targetKg, startKg: trendKg}
  const direction = Math.sign(targetKg - trendKg)
  const keepsDirection = [previousGoal.targetKg, targetKg].every(
    kg => Math.sign(kg - previousGoal.startKg) === direction
  )
  return {targetKg, startKg: keepsDirection ? previousGoal.startKg : trendKg}
}

function isGoalReached({targetKg, startKg}: WeightGoal, trendKg: number): boolean {
  const remainingKg = targetKg - trendKg
  const hasPassedTarget = remainingKg * (targetKg - startKg) < 0
  return Math.abs(remainingKg) < REACHED_TOLERANCE_KG || hasPassedTarget
}

/** The fraction of the distance from `startKg` to `targetKg` that the trend has covered, from 0 to 1. */
export function calculateGoalProgress(goal: WeightGoal, trendKg: number): number {
  if (isGoalReached(goal, trendKg)) return 1
  if (goal.targetKg === goal.startKg) return 0
  return Math.max(0, (trendKg - goal.startKg) / (goal.targetKg - goal.startKg))
}

/** The day on which the trend meets the goal, if it continues at `weeklyRateKg` from `today`. */
export function projectGoal(
  goal: WeightGoal,
  trendKg: number,
  weeklyRateKg: number | null,
  today: DayKey
): GoalProjection {
  if (isGoalReached(goal, trendKg)) return {status: 'reached'}
  if (weeklyRateKg === null) return {status: 'noRate'}

  const remainingKg = goal.targetKg - trendKg
  if (remainingKg * weeklyRateKg <= 0) return {status: 'notApproaching'}

  const dayCount = Math.ceil((remainingKg / weeklyRateKg) * DAYS_PER_WEEK)
  return dayCount > MAX_PROJECTION_DAYS
    ? {status: 'beyondOneYear'}
    : {status: 'projected', day: shiftDay(today, dayCount)}
}
