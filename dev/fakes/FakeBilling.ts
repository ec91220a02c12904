import {addDays} from 'date-fns/addDays'
import {addMonths} from 'date-fns/addMonths'

import {type Entitlement, NO_ENTITLEMENT, type PlanId} from '@data/models/entitlement'
import type {Billing, Plan, PurchaseResult} from '@service/billing/Billing'
import type {Clock} from '@service/clock/Clock'

import {waitForDelay} from './waitForDelay'

export interface BillingBehavior {
  /** What `getEntitlement` reports until the clock passes its `expiresAt`. */
  entitlement: Entitlement
  /** An earlier purchase that only `restore` finds. */
  restorableEntitlement: Entitlement | null
  isTrialEligible: boolean
  isReachable: boolean
  purchaseStatus: PurchaseResult['status']
  delayMs: number
}

export const LIFETIME_ENTITLEMENT: Entitlement = {pro: true, plan: 'lifetime'}

const TRIAL_DAY_COUNT = 7
const PLANS: Plan[] = [
  {id: 'monthly', displayPrice: '$2.99'},
  {id: 'yearly', displayPrice: '$19.99', trialDayCount: TRIAL_DAY_COUNT},
  {id: 'lifetime', displayPrice: '$49.99'},
  {id: 'family', displayPrice: '$69.99'}
]
const TERM_MONTH_COUNTS = {monthly: 1, yearly: 12}
const DEFAULT_BEHAVIOR: BillingBehavior = {
  entitlement: NO_ENTITLEMENT,
  restorableEntitlement: null,
  isTrialEligible: true,
  isReachable: true,
  purchaseStatus: 'purchased',
  delayMs: 0
}

export class FakeBilling implements Billing {
  private readonly clock: Clock
  private behavior: BillingBehavior

  constructor(clock: Clock, behavior?: Partial<BillingBehavior>) {
    this.clock = clock
    this.behavior = {...DEFAULT_BEHAVIOR, ...behavior}
  }

  configure(changes: Partial<BillingBehavior>): void {
    this.behavior = {...this.behavior, ...changes}
  }

  async getPlans(): Promise<Plan[]> {
    await this.waitForResponse()
    return this.listPlans()
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    await this.waitForResponse()
    const status = this.behavior.purchaseStatus
    if (status !== 'purchased') return {status}

    const entitlement = {pro: true, plan: planId, expiresAt: this.getExpiry(planId)}
    this.configure({entitlement, isTrialEligible: false})
    return {status, entitlement}
  }

  async restore(): Promise<Entitlement> {
    await this.waitForResponse()
    this.configure({entitlement: this.behavior.restorableEntitlement ?? this.behavior.entitlement})
    return this.getActiveEntitlement()
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.waitForResponse()
    return this.getActiveEntitlement()
  }

  private listPlans(): Plan[] {
    return this.behavior.isTrialEligible ? PLANS : PLANS.map(({id, displayPrice}) => ({id, displayPrice}))
  }

  private getExpiry(planId: PlanId): number | undefined {
    if (planId === 'lifetime' || planId === 'family') return undefined
    const now = this.clock.now()
    const trialDayCount = this.listPlans().find(({id}) => id === planId)?.trialDayCount
    return (trialDayCount ? addDays(now, trialDayCount) : addMonths(now, TERM_MONTH_COUNTS[planId])).getTime()
  }

  private getActiveEntitlement(): Entitlement {
    const {entitlement} = this.behavior
    return (entitlement.expiresAt ?? Infinity) > this.clock.now() ? entitlement : NO_ENTITLEMENT
  }

  private async waitForResponse(): Promise<void> {
    await waitForDelay(this.behavior.delayMs)
    if (!this.behavior.isReachable) throw new Error('The billing service is unreachable.')
  }
}
