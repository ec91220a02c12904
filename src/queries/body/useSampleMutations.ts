import {useMutation, type UseMutationResult} from '@tanstack/react-query'

import type {WritableType} from '@data/models/metric'
import type {NewSample} from '@data/models/sample'
import {useRefreshHealthData} from '@queries/core/useRefreshHealthData'
import {useServices} from '@service/services'

/** Settles with the write, without waiting for the refresh that follows it. */
function useHealthMutation<Variables>(
  write: (variables: Variables) => Promise<void>
): UseMutationResult<void, Error, Variables> {
  const refreshHealthData = useRefreshHealthData()
  return useMutation({mutationFn: write, onSuccess: () => void refreshHealthData()})
}

export function useSaveSample(): UseMutationResult<void, Error, NewSample> {
  const {healthStore} = useServices()
  return useHealthMutation(sample => healthStore.saveSample(sample))
}

export function useDeleteSample(type: WritableType): UseMutationResult<void, Error, string> {
  const {healthStore} = useServices()
  return useHealthMutation(sampleId => healthStore.deleteSample(type, sampleId))
}
