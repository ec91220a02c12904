import type {QueryClient} from '@tanstack/react-query'

import type {HealthStore} from '@service/healthStore/HealthStore'

import {createHealthReader, type HealthReader} from './healthReader'

const readersByClient = new WeakMap<QueryClient, HealthReader>()

/** The reader that all of a client's queries use until the next refresh. */
export function getSharedReader(queryClient: QueryClient, healthStore: HealthStore): HealthReader {
  const reader = readersByClient.get(queryClient) ?? createHealthReader(healthStore)
  readersByClient.set(queryClient, reader)
  return reader
}

export function discardSharedReader(queryClient: QueryClient): void {
  readersByClient.delete(queryClient)
}
