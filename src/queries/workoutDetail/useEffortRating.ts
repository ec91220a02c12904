import {useMutation, type UseMutationResult} from '@tanstack/react-query'

import type {Workout} from '@data/models/workout'
import {useRefreshHealthData} from '@queries/core/useRefreshHealthData'
import {useServices} from '@service/services'
import {setEffortRating} from '@store/effortRatingsSlice'
import {useAppDispatch, useAppSelector} from '@store/hooks'

/** The rating in the health store, else the one that is kept in the app. */
export function useSavedEffort({id, effortSaved}: Pick<Workout, 'id' | 'effortSaved'>): number | undefined {
  const localEffort: number | undefined = useAppSelector(state => state.effortRatings.effortByWorkoutId[id])
  return effortSaved ?? localEffort
}

/** Saves a rating to the health store, or in the app where the store has no effort type. */
export function useSaveEffort(workoutId: string): UseMutationResult<void, Error, number> {
  const {healthStore} = useServices()
  const dispatch = useAppDispatch()
  const refreshHealthData = useRefreshHealthData()
  return useMutation({
    mutationFn: async effort => {
      const {canSaveEffort} = await healthStore.getAccessStatus()
      if (canSaveEffort) {
        await healthStore.saveEffort(workoutId, effort)
        void refreshHealthData()
      } else {
        dispatch(setEffortRating({workoutId, effort}))
      }
    }
  })
}
