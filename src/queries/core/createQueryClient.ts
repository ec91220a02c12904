import {QueryCache, QueryClient} from '@tanstack/react-query'

import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'

export function createQueryClient(): QueryClient {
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
