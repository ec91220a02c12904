import type {UseQueryResult} from '@tanstack/react-query'

import type {AccessStatus} from '@data/models/access'

import {useHealthQuery} from './useHealthQuery'

export function useAccessStatus(): UseQueryResult<AccessStatus> {
  return useHealthQuery(['accessStatus'], ({reader}) => reader.getAccessStatus())
}
