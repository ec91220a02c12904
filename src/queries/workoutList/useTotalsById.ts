import {useMutation, type UseMutationResult, useQueryClient, type UseQueryResult} from '@tanstack/react-query'

import type {WorkoutTotals} from '@data/models/workout'
import type {HealthReader} from '@queries/core/healthReader'
import {getSharedReader} from '@queries/core/sharedReader'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {useServices} from '@service/services'

type TotalsById = Partial<Record<string, WorkoutTotals>>

async function loadTotalsById(reader: HealthReader, workoutIds: string[]): Promise<TotalsById> {
  return Object.fromEntries(await Promise.all(workoutIds.map(async id => [id, await reader.getWorkoutTotals(id)])))
}

export function useTotalsById(workoutIds: string[], isEnabled: boolean): UseQueryResult<TotalsById> {
  return useHealthQuery(['workoutTotals', workoutIds], ({reader}) => loadTotalsById(reader, workoutIds), {
    enabled: isEnabled && workoutIds.length > 0
  })
}

/** Reads on request. Unlike a query, it is not repeated on each refresh, which would use up Health Connect's quota. */
export function useTotalsRequest(): UseMutationResult<TotalsById, Error, string[]> {
  const queryClient = useQueryClient()
  const {healthStore} = useServices()
  return useMutation({mutationFn: workoutIds => loadTotalsById(getSharedReader(queryClient, healthStore), workoutIds)})
}
