import {useCallback} from 'react'
import {useQueryClient} from '@tanstack/react-query'

import {useServices} from '@service/services'

import {HEALTH_KEY_PREFIX, LOCAL_DATE_KEY} from './queryKeys'
import {discardSharedReader} from './sharedReader'
import {readLocalDate} from './useToday'

/** Re-reads the store and the date. The promise resolves once the mounted queries have settled, and never rejects. */
export function useRefreshHealthData(): () => Promise<void> {
  const queryClient = useQueryClient()
  const {clock} = useServices()

  return useCallback(async () => {
    const localDate = readLocalDate(clock)
    discardSharedReader(queryClient)
    // Invalidation alone lets a pending first load finish, with rows from before the refresh.
    await queryClient.cancelQueries({queryKey: HEALTH_KEY_PREFIX})
    queryClient.setQueryData(LOCAL_DATE_KEY, localDate)
    await queryClient.invalidateQueries({queryKey: HEALTH_KEY_PREFIX, refetchType: 'none'})
    // Queries of an earlier date are about to unmount, so they are not loaded again.
    await queryClient.refetchQueries({queryKey: [...HEALTH_KEY_PREFIX, localDate], type: 'active'})
  }, [queryClient, clock])
}
