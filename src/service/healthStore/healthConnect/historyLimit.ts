import {DAY_MS, type TimeInterval} from '@data/models/time'
import {getDayEnd, toDayKey} from '@domain/time/days'

import {getHealthErrorCode, readOptional} from '../HealthStoreError'
import type {HealthConnectClient} from './HealthConnectClient'
import {toBeforeFilter} from './timeRange'

const FIRST_GRANT_KEY = 'healthConnect.firstGrantTime'
const DEFAULT_HISTORY_MS = 30 * DAY_MS
/** The app never writes these types. Its own records are readable at any age, and would prove nothing. */
const PROBED_RECORD_TYPES = ['Steps', 'SleepSession', 'RestingHeartRate'] as const

/** Health Connect does not tell when it first granted a permission. A reinstall resets both its time and this one. */
export async function recordFirstGrant(client: HealthConnectClient): Promise<void> {
  const {storage} = client.dependencies
  if ((await storage.getItem(FIRST_GRANT_KEY)) === null) await storage.setItem(FIRST_GRANT_KEY, `${client.getTime()}`)
}

/** The first local midnight from which reads need no history permission. */
async function getHistoryLimit(client: HealthConnectClient): Promise<number> {
  const storedTime = await client.dependencies.storage.getItem(FIRST_GRANT_KEY).catch(() => null)
  return getDayEnd(toDayKey((Number(storedTime) || client.getTime()) - DEFAULT_HISTORY_MS))
}

/** The library never reports the history permission as granted, so a readable older record is the only evidence. */
export async function getHistoryStart(client: HealthConnectClient): Promise<number | null> {
  const limit = await getHistoryLimit(client)
  const options = {timeRangeFilter: toBeforeFilter(limit - 2 * DAY_MS), pageSize: 1}
  for (const recordType of PROBED_RECORD_TYPES) {
    const page = client.read(`read of ${recordType}`, library => library.readRecords(recordType, options))
    if ((await readOptional(page, {records: []})).records.length > 0) return null
  }
  return limit
}

/** Without the history permission, a provider either omits older records or refuses the range. This omits them. */
export async function readWithinHistory<Row>(
  client: HealthConnectClient,
  range: TimeInterval,
  read: (range: TimeInterval) => Promise<Row[]>
): Promise<Row[]> {
  try {
    return await read(range)
  } catch (error) {
    if (getHealthErrorCode(error) !== 'notGranted') throw error
    const limit = await getHistoryLimit(client)
    if (range.start >= limit) throw error
    if (range.end > limit) return read({start: limit, end: range.end})
    // The whole range is older. Reading the first day after the limit throws if the type itself is denied.
    await read({start: limit, end: getDayEnd(toDayKey(limit))})
    return []
  }
}
