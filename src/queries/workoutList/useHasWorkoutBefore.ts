import type {UseQueryResult} from '@tanstack/react-query'

import type {DayKey} from '@data/models/time'
import {getDayStart} from '@domain/time/days'
import {useHealthQuery} from '@queries/core/useHealthQuery'

export function useHasWorkoutBefore(day: DayKey): UseQueryResult<boolean> {
  return useHealthQuery(['hasWorkoutBefore', day], ({reader}) => reader.hasWorkoutBefore(getDayStart(day)))
}
