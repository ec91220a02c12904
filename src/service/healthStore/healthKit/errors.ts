import {HealthStoreError, type HealthStoreErrorCode} from '../HealthStoreError'

/** By `HKError.Code`: unavailable, restricted, authorization denied and not determined, database inaccessible. */
const ERROR_CODES: Partial<Record<string, HealthStoreErrorCode>> = {
  1: 'unavailable',
  2: 'unavailable',
  4: 'notGranted',
  5: 'notGranted',
  6: 'locked'
}

/** The library stringifies the NSError, which can describe a sample, so only its code is kept. */
export function toHealthStoreError(operation: string, error: unknown): HealthStoreError {
  const nativeCode = /Domain=com\.apple\.healthkit Code=(\d+)/.exec(String(error))?.[1] ?? 'unknown'
  return new HealthStoreError(ERROR_CODES[nativeCode] ?? 'failed', `HealthKit ${operation} failed: code ${nativeCode}`)
}
