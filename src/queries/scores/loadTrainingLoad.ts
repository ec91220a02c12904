import type {DayKey, DayRange} from '@data/models/time'
import {toDayRange} from '@domain/time/days'
import {
  calculateDailyLoads,
  calculateTrainingLoad,
  type DailyLoad,
  getLoadInputRange,
  type ScoredWorkout,
  type TrainingLoad
} from '@domain/trainingLoad/trainingLoad'
import type {HealthContext} from '@queries/core/healthContext'
import {loadHasWorkoutBefore} from '@queries/workoutList/loadWorkouts'

import {loadScoredWorkouts} from './loadScoredWorkouts'

export interface TrainingHistory {
  /** One entry per day of the range. */
  dailyLoads: DailyLoad[]
  /** The workouts of the range and of the 27 days before it, oldest first. */
  workouts: ScoredWorkout[]
  /** Whether the store has a workout before those days. */
  hasEarlierWorkout: boolean
}

export interface TrainingLoadDetails extends TrainingLoad, Omit<TrainingHistory, 'dailyLoads'> {}

export async function loadTrainingHistory(context: HealthContext, range: DayRange): Promise<TrainingHistory> {
  const inputRange = getLoadInputRange(range)
  const [workouts, hasEarlierWorkout] = await Promise.all([
    loadScoredWorkouts(context, inputRange),
    loadHasWorkoutBefore(context, inputRange.firstDay)
  ])
  return {dailyLoads: calculateDailyLoads(workouts, range), workouts, hasEarlierWorkout}
}

export async function loadTrainingLoad(context: HealthContext, day: DayKey): Promise<TrainingLoadDetails> {
  const {dailyLoads, workouts, hasEarlierWorkout} = await loadTrainingHistory(context, toDayRange(day))
  return {...calculateTrainingLoad(dailyLoads[0], hasEarlierWorkout), workouts, hasEarlierWorkout}
}
