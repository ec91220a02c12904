import type {UseQueryResult} from '@tanstack/react-query'

import type {WritableType} from '@data/models/metric'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {type EntryList, loadEntries} from './loadEntries'

export function useEntries(type: WritableType, entryCount: number, sourceId?: string): UseQueryResult<EntryList> {
  return useHealthQuery(['entries', type, entryCount, sourceId], context =>
    loadEntries(context, type, entryCount, sourceId)
  )
}
