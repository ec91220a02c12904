import {NO_ENTITLEMENT} from '@data/models/entitlement'

import type {Billing} from './Billing'

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Billing is unavailable: this build has no store adapter.'))
}

/** Reports the store as unavailable and never grants Pro. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: () => Promise.resolve(NO_ENTITLEMENT)
}
