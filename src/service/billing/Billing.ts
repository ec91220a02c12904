import type {Entitlement, PlanId} from '@data/models/entitlement'

export interface Plan {
  id: PlanId
  /** The price as the store formats it, with its currency. */
  displayPrice: string
  /** Present only while the user is eligible for a free trial. */
  trialDayCount?: number
}

export type PurchaseResult = {status: 'purchased'; entitlement: Entitlement} | {status: 'cancelled' | 'refused'}

/** The subscription service. Every call rejects when the service cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>
  purchase(planId: PlanId): Promise<PurchaseResult>
  restore(): Promise<Entitlement>
  getEntitlement(): Promise<Entitlement>
}
