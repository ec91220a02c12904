import type {UseQueryResult} from '@tanstack/react-query'

import type {DayKey, DayRange} from '@data/models/time'
import {getDayStart} from '@domain/time/days'
import {
  calculateDailyLoads,
  calculateTrainingLoad,
  type DailyLoad,
  getLoadInputRange,
  type ScoredWorkout,
  type TrainingLoad
} from '@domain/trainingLoad/trainingLoad'
import type {HealthContext} from '@queries/core/healthContext'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadScoredWorkouts} from './scoredWorkouts'

export interface LoadHistory {
  /** One entry per day of the range. */
  dailyLoads: DailyLoad[]
  /** The workouts of the range and of the 27 days before it, oldest first. */
  workouts: ScoredWorkout[]
  /** Whether the store has a workout before those days. */
  hasEarlierWorkout: boolean
}

export interface TrainingLoadDetails extends TrainingLoad, Omit<LoadHistory, 'dailyLoads'> {}

async function loadLoadHistory(context: HealthContext, range: DayRange): Promise<LoadHistory> {
  const inputRange = getLoadInputRange(range)
  const [workouts, hasEarlierWorkout] = await Promise.all([
    loadScoredWorkouts(context, inputRange),
    context.reader.hasWorkoutBefore(getDayStart(inputRange.firstDay))
  ])
  return {dailyLoads: calculateDailyLoads(workouts, range), workouts, hasEarlierWorkout}
}

export async function loadTrainingLoad(context: HealthContext, day: DayKey): Promise<TrainingLoadDetails> {
  const {dailyLoads, workouts, hasEarlierWorkout} = await loadLoadHistory(context, {firstDay: day, lastDay: day})
  return {...calculateTrainingLoad(dailyLoads[0], hasEarlierWorkout), workouts, hasEarlierWorkout}
}

export function useTrainingLoad(day: DayKey): UseQueryResult<TrainingLoadDetails> {
  return useHealthQuery(['trainingLoad', day], context => loadTrainingLoad(context, day))
}

export function useLoadHistory({firstDay, lastDay}: DayRange): UseQueryResult<LoadHistory> {
  return useHealthQuery(['loadHistory', firstDay, lastDay], context => loadLoadHistory(context, {firstDay, lastDay}))
}
