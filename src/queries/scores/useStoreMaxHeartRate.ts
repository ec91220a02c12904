import type {UseQueryResult} from '@tanstack/react-query'

import type {MaxHeartRate} from '@domain/trainingLoad/maxHeartRate'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadMaxHeartRate} from './loadMaxHeartRate'

/** The max heart rate that applies without the `maxHR` and `birthYear` settings. */
export function useStoreMaxHeartRate(): UseQueryResult<MaxHeartRate | null> {
  return useHealthQuery(['storeMaxHeartRate'], context =>
    loadMaxHeartRate({...context, settings: {...context.settings, maxHR: undefined, birthYear: undefined}})
  )
}
