import {readOptional} from '@service/healthStore/HealthStoreError'

/** Resolves to null when `pendingResult` fails for lack of access. Other failures pass through. */
export function loadIfGranted<Result>(pendingResult: Promise<Result>): Promise<Result | null> {
  return readOptional<Result | null>(pendingResult, null)
}
