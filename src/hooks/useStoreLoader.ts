import {useEffect, useState} from 'react'

import type {Services} from '@service/services'
import {type AppStore, loadStore} from '@store/loadStore'

type StoreStatus = {status: 'loading'} | {status: 'loaded'; store: AppStore} | {status: 'failed'; retry: () => void}

export function useStoreLoader(services: Services): StoreStatus {
  const [storeStatus, setStoreStatus] = useState<StoreStatus>({status: 'loading'})

  useEffect(() => {
    function openStore(): void {
      loadStore(services).then(
        store => setStoreStatus({status: 'loaded', store}),
        () => setStoreStatus({status: 'failed', retry: openStore})
      )
    }
    openStore()
  }, [services])

  return storeStatus
}
