import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'

/** Resolves to null when `pendingResult` fails for lack of access. Other failures pass through. */
export async function loadIfGranted<Result>(pendingResult: Promise<Result>): Promise<Result | null> {
  try {
    return await pendingResult
  } catch (error) {
    if (getHealthErrorCode(error) === 'notGranted') return null
    throw error
  }
}
