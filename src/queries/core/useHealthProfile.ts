import type {UseQueryResult} from '@tanstack/react-query'

import type {HealthProfile} from '@data/models/access'

import {useHealthQuery} from './useHealthQuery'

export function useHealthProfile(): UseQueryResult<HealthProfile> {
  return useHealthQuery(['healthProfile'], ({reader}) => reader.getProfile())
}
