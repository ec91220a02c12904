import type {UseQueryResult} from '@tanstack/react-query'

import type {DayKey} from '@data/models/time'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadHasWorkoutBefore} from './loadWorkouts'

export function useHasWorkoutBefore(day: DayKey): UseQueryResult<boolean> {
  return useHealthQuery(['hasWorkoutBefore', day], context => loadHasWorkoutBefore(context, day))
}
