import {notifyManager, QueryCache, QueryClient} from '@tanstack/react-query'

import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'

import {createBatchScheduler} from './createBatchScheduler'

export function createQueryClient(): QueryClient {
  // By default each query notifies in a task of its own, so that 16 cards cost 16 commits and layouts.
  notifyManager.setScheduler(createBatchScheduler())

  return new QueryClient({
    // Nothing here needs a network, so nothing may pause without one.
    defaultOptions: {queries: {networkMode: 'always', retry: false}, mutations: {networkMode: 'always'}},
    queryCache: new QueryCache({
      // Other failures keep the last values. Revoked access must hide them.
      onError: (error, query) => {
        if (getHealthErrorCode(error) === 'notGranted') query.setState({data: undefined})
      }
    })
  })
}
