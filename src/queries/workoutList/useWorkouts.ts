import type {UseQueryResult} from '@tanstack/react-query'

import type {DayRange} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import type {MergedWorkout} from '@domain/workouts/duplicates'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadDuplicateSourceNames, loadWorkouts} from './loadWorkouts'

export function useWorkouts({firstDay, lastDay}: DayRange): UseQueryResult<MergedWorkout[]> {
  return useHealthQuery(['workouts', firstDay, lastDay], context => loadWorkouts(context, {firstDay, lastDay}))
}

export function useDuplicateSourceNames({id, start}: Pick<Workout, 'id' | 'start'>): UseQueryResult<string[]> {
  return useHealthQuery(['duplicateSourceNames', id, start], context => loadDuplicateSourceNames(context, {id, start}))
}
