import {sort} from 'd3-array'

import {orderSources, SOURCE_ACTIVITY_DAY_COUNT} from '@domain/sources/orderSources'
import {getPriorityRank, getSourcePreferences} from '@domain/sources/sourcePreferences'
import {getTrailingRange} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {readRecentRecords, type StoreRead} from './storeReads'

/**
 * The ids of the enabled sources in a read, first source first, or only `selectedId` when it is given.
 * The order rests on the last 30 days, so it is the same for every range.
 */
export async function loadSourceOrder(
  context: HealthContext,
  {type, range, records}: StoreRead<unknown>,
  selectedId?: string
): Promise<string[]> {
  if (selectedId !== undefined) return [selectedId]

  const {settings, today} = context
  const {priorityIds, disabledIds} = getSourcePreferences(settings, type)
  const namesById = new Map(records.map(record => [record.sourceId, record.sourceName]))
  const enabledIds = [...namesById.keys()].filter(id => !disabledIds.includes(id))
  const unlistedIds = enabledIds.filter(id => !priorityIds.includes(id))
  // The recent records decide only between unlisted sources.
  if (unlistedIds.length <= 1) return sort(enabledIds, id => getPriorityRank(priorityIds, id))

  const hasRecentRecords =
    range && range.firstDay <= getTrailingRange(today, SOURCE_ACTIVITY_DAY_COUNT).firstDay && range.lastDay >= today
  const recentRecords = hasRecentRecords ? records : await readRecentRecords(context, type)
  const sources = enabledIds.map(id => ({id, name: namesById.get(id) ?? id}))
  return orderSources(sources, priorityIds, recentRecords, today).map(source => source.id)
}
