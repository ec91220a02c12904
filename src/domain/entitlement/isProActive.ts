import type {Entitlement} from '@data/models/entitlement'
import {DAY_MS} from '@data/models/time'

const GRACE_PERIOD_MS = 7 * DAY_MS

/** An expired entitlement holds for the grace period only while the subscription service is unreachable. */
export function isProActive({pro, expiresAt}: Entitlement, isServiceReachable: boolean, now: number): boolean {
  if (!pro) return false
  if (expiresAt === undefined) return true
  return now <= expiresAt + (isServiceReachable ? 0 : GRACE_PERIOD_MS)
}
