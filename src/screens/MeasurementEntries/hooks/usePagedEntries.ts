import {useState} from 'react'

import type {WritableType} from '@data/models/metric'
import type {EntryList} from '@queries/body/loadEntries'
import {useEntries} from '@queries/body/useEntries'
import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'

const PAGE_SIZE = 100

interface PagedEntries {
  list?: EntryList
  error: Error | null
  loadNextPage: () => void
  retryLoad: () => void
}

/** Keeps the loaded entries on screen while the next page loads or after it failed, unless access was revoked. */
export function usePagedEntries(type: WritableType): PagedEntries {
  const [previousList, setPreviousList] = useState<EntryList>()
  const {data, error, refetch} = useEntries(type, (previousList?.entries.length ?? 0) + PAGE_SIZE)
  const isDenied = getHealthErrorCode(error) === 'notGranted'

  return {
    list: isDenied ? undefined : (data ?? previousList),
    error,
    loadNextPage() {
      if (data?.hasMore) setPreviousList(data)
    },
    retryLoad: () => void refetch()
  }
}
