export type HealthStoreErrorCode = 'notGranted' | 'unavailable' | 'locked' | 'rateLimited' | 'failed'

/** `message` names the operation and never holds a health value. */
export class HealthStoreError extends Error {
  readonly code: HealthStoreErrorCode

  constructor(code: HealthStoreErrorCode, message: string) {
    super(message)
    this.name = 'HealthStoreError'
    this.code = code
  }
}

export function getHealthErrorCode(error: unknown): HealthStoreErrorCode {
  return error instanceof HealthStoreError ? error.code : 'failed'
}

/** Resolves to `fallback` when `read` lacks a permission, for data that only adds to a result. */
export async function readOptional<T>(read: Promise<T>, fallback: T): Promise<T> {
  try {
    return await read
  } catch (error) {
    if (getHealthErrorCode(error) === 'notGranted') return fallback
    throw error
  }
}
