import type {ActivityMoveMode, ActivitySummary} from '@kingstinct/react-native-healthkit'
import {greatest} from 'd3-array'

import type {HealthProfile} from '@data/models/access'
import {DAY_MS} from '@data/models/time'

import {readOptional} from '../HealthStoreError'
import {toDateFilter} from './dateFilter'
import type {HealthKitClient} from './HealthKitClient'
import {ACTIVITY_SUMMARY, DATE_OF_BIRTH} from './identifiers'

/** In the other mode, the Move goal is in minutes. */
const ACTIVE_ENERGY_MODE: ActivityMoveMode = 1
const GOAL_LOOKBACK_MS = 7 * DAY_MS

/** The components are in the device's calendar, which may not be Gregorian, so they only serve to order summaries. */
function getDateOrder({dateComponents: {era = 0, year = 0, month = 0, day = 0}}: ActivitySummary): number {
  return ((era * 10_000 + year) * 100 + month) * 100 + day
}

function toRingGoals(summary: ActivitySummary): HealthProfile['ringGoals'] {
  const goals = {
    activeEnergy: summary.activityMoveMode === ACTIVE_ENERGY_MODE ? summary.activeEnergyBurnedGoal.quantity : 0,
    exerciseMin: summary.appleExerciseTimeGoal.quantity,
    standHours: summary.appleStandHoursGoal.quantity
  }
  return Object.fromEntries(Object.entries(goals).filter(([, goal]) => goal > 0))
}

/** Today has no goals until the watch syncs, and none while the rings are paused, so the latest goals apply. */
async function readRingGoals(client: HealthKitClient): Promise<HealthProfile['ringGoals']> {
  const now = client.getTime()
  const summaries = await client.read(ACTIVITY_SUMMARY, library =>
    library.queryActivitySummary(toDateFilter({start: now - GOAL_LOOKBACK_MS, end: now}))
  )
  const summariesWithGoals = summaries.filter(
    summary => !summary.isPaused && Object.keys(toRingGoals(summary)).length > 0
  )
  const latestSummary = greatest(summariesWithGoals, getDateOrder)
  return latestSummary ? toRingGoals(latestSummary) : {}
}

async function readBirthDate(client: HealthKitClient): Promise<number | undefined> {
  const [date] = await client.read(DATE_OF_BIRTH, async library => [await library.getDateOfBirthAsync()])
  return date?.getTime()
}

export async function getProfile(client: HealthKitClient): Promise<HealthProfile> {
  const [birthDate, ringGoals] = await Promise.all([
    // The library rejects a denied birth date without its error code, and the age is optional.
    readBirthDate(client).catch(() => undefined),
    readOptional(readRingGoals(client), {})
  ])
  return {birthDate, ringGoals}
}
