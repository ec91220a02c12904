import pLimit from 'p-limit'

import {MINUTE_MS} from '@data/models/time'
import {HealthStoreError} from '@service/healthStore/HealthStoreError'

export const MAX_CONCURRENT_READS = 8
export const MAX_CACHED_ROWS = 50_000
export const READ_TIMEOUT_MS = MINUTE_MS

/** Runs `read`, unless a read with an equal `key` is pending or has succeeded. */
export type ReadCache = <Result>(key: readonly unknown[], read: () => Promise<Result>) => Promise<Result>

function runWithTimeout<Result>(read: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const pendingRead = read()
    const timer = setTimeout(
      () => reject(new HealthStoreError('failed', `The read did not finish within ${READ_TIMEOUT_MS} ms.`)),
      READ_TIMEOUT_MS
    )
    pendingRead.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

/** Failures are not kept, so that a retry reaches the store. The oldest results leave once the row limit is passed. */
export function createReadCache(): ReadCache {
  const limitConcurrency = pLimit(MAX_CONCURRENT_READS)
  const results = new Map<string, Promise<unknown>>()
  const rowCounts = new Map<string, number>()
  let totalRowCount = 0

  function retainResult(id: string, result: unknown): void {
    const rowCount = Array.isArray(result) ? Math.max(1, result.length) : 1
    rowCounts.set(id, rowCount)
    totalRowCount += rowCount

    for (const [oldestId, oldestRowCount] of rowCounts) {
      if (totalRowCount <= MAX_CACHED_ROWS) break
      results.delete(oldestId)
      rowCounts.delete(oldestId)
      totalRowCount -= oldestRowCount
    }
  }

  return <Result>(key: readonly unknown[], read: () => Promise<Result>) => {
    const id = JSON.stringify(key)
    if (!results.has(id)) {
      const pendingResult = limitConcurrency(() => runWithTimeout(read))
      results.set(id, pendingResult)
      pendingResult.then(
        result => retainResult(id, result),
        () => results.delete(id)
      )
    }
    return results.get(id) as Promise<Result>
  }
}
