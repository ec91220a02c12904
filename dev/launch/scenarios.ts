import {type BillingBehavior, LIFETIME_ENTITLEMENT} from '../fakes/FakeBilling'
import {HISTORY_DAY_COUNTS} from '../generator/GeneratedHistory'
import type {HealthStoreBehavior} from '../health/behavior'

interface Scenario {
  /** The length of the generated history. 0 is an empty store. */
  dayCount: number
  behavior?: Partial<HealthStoreBehavior>
  /** How many days before now the store can be read. Absent when the whole history is readable. */
  readableDayCount?: number
  showsOnboarding?: boolean
}

const SLOW_DELAY_MS = 2500
const FULL: Scenario = {dayCount: HISTORY_DAY_COUNTS.full}

export const SCENARIOS = {
  firstLaunch: {...FULL, showsOnboarding: true},
  full: FULL,
  denied: {...FULL, showsOnboarding: true, behavior: {deniedReadTypes: 'all', deniedWriteTypes: 'all'}},
  // Only Health Connect reports which types are denied.
  partial: {
    ...FULL,
    behavior: {platform: 'healthConnect', deniedReadTypes: ['sleep', 'hrv', 'bodyFat'], deniedWriteTypes: ['bodyFat']}
  },
  empty: {dayCount: 0},
  calibrating: {dayCount: HISTORY_DAY_COUNTS.calibrating},
  slow: {...FULL, behavior: {delayMs: SLOW_DELAY_MS}},
  failingReads: {...FULL, behavior: {readError: 'failed'}},
  failingWrites: {...FULL, behavior: {writeError: 'failed'}},
  android: {...FULL, behavior: {platform: 'healthConnect'}},
  limitedHistory: {...FULL, readableDayCount: 30, behavior: {platform: 'healthConnect'}},
  healthConnectMissing: {
    ...FULL,
    showsOnboarding: true,
    behavior: {platform: 'healthConnect', availability: 'installRequired'}
  },
  healthConnectUnavailable: {
    ...FULL,
    showsOnboarding: true,
    behavior: {platform: 'healthConnect', availability: 'unavailable'}
  },
  ninetyDays: {dayCount: HISTORY_DAY_COUNTS.ninetyDays},
  tenYears: {dayCount: HISTORY_DAY_COUNTS.tenYears}
} satisfies Record<string, Scenario>

export type ScenarioName = keyof typeof SCENARIOS

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as [ScenarioName, ...ScenarioName[]]

export function getScenario(name: ScenarioName): Scenario {
  return SCENARIOS[name]
}

export const BILLING_SCENARIOS = {
  unavailable: {isReachable: false},
  cancelled: {purchaseStatus: 'cancelled'},
  refused: {purchaseStatus: 'refused'},
  slow: {delayMs: SLOW_DELAY_MS},
  restorable: {restorableEntitlement: LIFETIME_ENTITLEMENT},
  returning: {isTrialEligible: false}
} satisfies Record<string, Partial<BillingBehavior>>

export type BillingScenarioName = keyof typeof BILLING_SCENARIOS

export const BILLING_SCENARIO_NAMES = Object.keys(BILLING_SCENARIOS) as [BillingScenarioName, ...BillingScenarioName[]]
