import {createSlice, type PayloadAction} from '@reduxjs/toolkit'
import {z} from 'zod/v3'

import {type Entitlement, entitlementSchema, NO_ENTITLEMENT} from '@data/models/entitlement'
import {isProActive} from '@domain/entitlement/isProActive'

export const cachedEntitlementSchema = z.object({cached: entitlementSchema})

interface EntitlementState {
  cached: Entitlement
  /** Not persisted: each launch starts unreachable until the service answers. */
  isServiceReachable: boolean
}

const initialState: EntitlementState = {cached: NO_ENTITLEMENT, isServiceReachable: false}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement: (state, action: PayloadAction<Entitlement>) => {
      state.cached = action.payload
      state.isServiceReachable = true
    },
    // Always a new object, so that selectors compare the expiry with the current time again.
    markBillingUnreachable: state => ({...state, isServiceReachable: false})
  }
})

export const {setEntitlement, markBillingUnreachable} = entitlementSlice.actions

export function selectIsPro({entitlement}: {entitlement: EntitlementState}, now: number): boolean {
  return isProActive(entitlement.cached, entitlement.isServiceReachable, now)
}
