import {skipToken, useMutation, type UseMutationResult, useQuery, useQueryClient} from '@tanstack/react-query'

import type {RoutePoint, RouteResult} from '@data/models/workout'
import {useRefreshHealthData} from '@queries/core/useRefreshHealthData'
import {useServices} from '@service/services'

function getConsentedRouteKey(workoutId: string): string[] {
  return ['consentedRoute', workoutId]
}

/** Health Connect's consent covers a single read, so its result is kept in memory across refreshes. */
export function useConsentedRoute(workoutId: string): RoutePoint[] | undefined {
  return useQuery<RoutePoint[]>({queryKey: getConsentedRouteKey(workoutId), queryFn: skipToken}).data
}

export function useRequestRoute(workoutId: string): UseMutationResult<RouteResult, Error, void> {
  const {healthStore} = useServices()
  const queryClient = useQueryClient()
  const refreshHealthData = useRefreshHealthData()
  return useMutation({
    mutationFn: () => healthStore.requestRoute(workoutId),
    onSuccess: result => {
      if (result.status === 'available') queryClient.setQueryData(getConsentedRouteKey(workoutId), result.points)
      if (result.status === 'none') void refreshHealthData()
    }
  })
}
