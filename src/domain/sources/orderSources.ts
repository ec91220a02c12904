import {ascending, descending, groups, sort} from 'd3-array'

import type {HealthSource} from '@data/models/sample'
import type {DayKey} from '@data/models/time'

import {getTrailingRange, isDayInRange} from '../time/days'
import {getPriorityRank} from './sourcePreferences'

export const SOURCE_ACTIVITY_DAY_COUNT = 30

/** A source has data on `day`. */
export interface SourceRecord {
  sourceId: string
  sourceName?: string
  day: DayKey
  hasStages?: boolean
}

/**
 * Sources in `priority` come first, in that order. The rest follow by sleep stages and days with data in the 30 days
 * that end on `today`, then by name.
 */
export function orderSources(
  sources: readonly HealthSource[],
  priority: readonly string[],
  records: readonly SourceRecord[],
  today: DayKey
): HealthSource[] {
  const activityRange = getTrailingRange(today, SOURCE_ACTIVITY_DAY_COUNT)
  const recentRecords = records.filter(({day}) => isDayInRange(day, activityRange))
  const recordsBySource = new Map(groups(recentRecords, record => record.sourceId))

  const candidates = sources.map(source => {
    const ownRecords = recordsBySource.get(source.id) ?? []
    return {
      source,
      rank: getPriorityRank(priority, source.id),
      hasStages: ownRecords.some(record => record.hasStages),
      dayCount: new Set(ownRecords.map(record => record.day)).size
    }
  })

  return sort(
    candidates,
    (a, b) =>
      ascending(a.rank, b.rank) ||
      descending(a.hasStages, b.hasStages) ||
      descending(a.dayCount, b.dayCount) ||
      ascending(a.source.name.toLowerCase(), b.source.name.toLowerCase()) ||
      ascending(a.source.id, b.source.id)
  ).map(({source}) => source)
}
