import pLimit from 'p-limit'

import type {ScoreEntries, ScoreTable, ScoreValues} from '@data/models/scores'
import type {DayKey, DayRange} from '@data/models/time'
import {isDayInRange} from '@domain/time/days'
import type {HealthContext} from '@queries/core/healthContext'

/** Increment this when a formula changes, so that no stored result of the old formula is used. */
const FORMULA_VERSION = 2

/** Below the reader's own limit, so that a year of workouts does not block other reads. */
const MAX_CONCURRENT_COMPUTATIONS = 4

const WORKOUT_TABLES = ['workoutLoads', 'workoutHeartRates', 'workoutRouteFlags'] as const

interface CacheRequest<Value> {
  key: string
  day: DayKey
  /** JSON that changes whenever the result of `compute` can. Only its hash is stored. */
  inputs: unknown
  compute: () => Promise<Value>
  /** Returns false for a value that can still change while `inputs` stay the same. */
  shouldStore?: (value: Value) => boolean
}

/** 32-bit FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  return (hash >>> 0).toString(36)
}

/**
 * One value per request: the stored one if it was computed from equal inputs, else a new one.
 * New values are stored even when another request fails, so that a retry continues where this call stopped.
 */
export async function loadThroughCache<Table extends ScoreTable>(
  {scoreCache}: HealthContext,
  table: Table,
  requests: CacheRequest<ScoreValues[Table]>[]
): Promise<ScoreValues[Table][]> {
  const storedEntries = scoreCache.getEntries(table)
  const newEntries: ScoreEntries<Table> = {}
  const limitConcurrency = pLimit(MAX_CONCURRENT_COMPUTATIONS)

  async function loadValue(request: CacheRequest<ScoreValues[Table]>): Promise<ScoreValues[Table]> {
    const {key, day, inputs, compute, shouldStore = () => true} = request
    const fingerprint = hashText(JSON.stringify([FORMULA_VERSION, day, inputs]))
    if (storedEntries[key]?.fingerprint === fingerprint) return storedEntries[key].value

    const value = await limitConcurrency(compute)
    if (shouldStore(value)) newEntries[key] = {day, fingerprint, value}
    return value
  }

  try {
    return await Promise.all(requests.map(loadValue))
  } finally {
    limitConcurrency.clearQueue()
    if (Object.keys(newEntries).length > 0) scoreCache.saveEntries(table, newEntries)
  }
}

/** Deletes the entries of the workouts in `range` that the store no longer lists. */
export function deleteUnlistedWorkouts({scoreCache}: HealthContext, range: DayRange, listedIds: Set<string>): void {
  for (const table of WORKOUT_TABLES) {
    const unlistedIds = Object.entries(scoreCache.getEntries(table))
      .filter(([id, {day}]) => isDayInRange(day, range) && !listedIds.has(id))
      .map(([id]) => id)
    if (unlistedIds.length > 0) scoreCache.deleteEntries(table, unlistedIds)
  }
}
