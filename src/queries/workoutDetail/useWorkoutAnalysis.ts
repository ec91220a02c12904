import type {UseQueryResult} from '@tanstack/react-query'

import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadWorkoutDetails, type WorkoutDetails} from './loadWorkoutDetails'
import {useConsentedRoute} from './useRouteConsent'

/** A workout with its analysis, shared by every screen that shows it. The data is null for a deleted workout. */
export function useWorkoutAnalysis(workoutId: string): UseQueryResult<WorkoutDetails | null> {
  const consentedRoute = useConsentedRoute(workoutId)
  return useHealthQuery(['workoutDetails', workoutId, consentedRoute !== undefined], context =>
    loadWorkoutDetails(context, workoutId, consentedRoute)
  )
}
