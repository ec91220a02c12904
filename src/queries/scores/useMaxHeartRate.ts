import type {UseQueryResult} from '@tanstack/react-query'

import type {MaxHeartRate} from '@domain/trainingLoad/maxHeartRate'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadMaxHeartRate} from './loadMaxHeartRate'

export function useMaxHeartRate(): UseQueryResult<MaxHeartRate | null> {
  return useHealthQuery(['maxHeartRate'], loadMaxHeartRate)
}
