import {HealthStoreError, type HealthStoreErrorCode} from '../HealthStoreError'

const ERROR_CODES: Partial<Record<string, HealthStoreErrorCode>> = {
  PERMISSION_ERROR: 'notGranted',
  SERVICE_UNAVAILABLE: 'unavailable',
  SDK_VERSION_ERROR: 'unavailable',
  CLIENT_NOT_INITIALIZED: 'unavailable'
}

export function getNativeCode(error: unknown): string {
  return error instanceof Object && 'code' in error ? String(error.code) : 'unknown'
}

/** A rate limit has no code of its own. The native message can quote a value, so it is not passed on. */
export function toHealthStoreError(operation: string, error: unknown): HealthStoreError {
  const nativeCode = getNativeCode(error)
  const code = /quota|rate limit/i.test(String(error)) ? 'rateLimited' : (ERROR_CODES[nativeCode] ?? 'failed')
  return new HealthStoreError(code, `Health Connect ${operation} failed: code ${nativeCode}`)
}
