import type {SleepDay} from '@data/models/sleep'
import type {DayRange} from '@data/models/time'
import {buildSleepDays} from '@domain/sleep/sleepDays'
import {getSourcePreferences} from '@domain/sources/sourcePreferences'
import {isDayInRange} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {loadSourceOrder} from '../sources/loadSourceOrder'
import {readSleep} from '../sources/storeReads'

/** The days of `range` with sleep or time in bed, ascending, from the enabled sources or only from `sourceId`. */
export async function loadSleepDays(context: HealthContext, range: DayRange, sourceId?: string): Promise<SleepDay[]> {
  const read = await readSleep(context, range)
  const sourceIds = await loadSourceOrder(context, read, sourceId)
  const {sessions, inBedPeriods} = read.rows
  const {priorityIds} = getSourcePreferences(context.settings, 'sleep')
  return buildSleepDays(sessions, inBedPeriods, sourceIds, priorityIds).filter(({day}) => isDayInRange(day, range))
}
