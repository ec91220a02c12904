import type {UseQueryResult} from '@tanstack/react-query'

import type {DayKey} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {toDayRange} from '@domain/time/days'

import {useHealthQuery} from '../core/useHealthQuery'
import {loadWorkouts} from '../workoutList/loadWorkouts'
import {loadWorkoutTotals} from '../workoutList/loadWorkoutTotals'

export function useDayWorkouts(day: DayKey): UseQueryResult<Workout[]> {
  return useHealthQuery(['dayWorkouts', day], async context => {
    const workouts = await loadWorkouts(context, toDayRange(day))
    return Promise.all(workouts.map(workout => loadWorkoutTotals(context, workout)))
  })
}
