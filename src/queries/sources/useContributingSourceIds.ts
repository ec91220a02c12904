import type {UseQueryResult} from '@tanstack/react-query'

import type {MetricType} from '@data/models/metric'
import type {DayKey} from '@data/models/time'
import {isCumulativeType} from '@domain/metrics/metricTypes'
import {toDayRange} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {useHealthQuery} from '../core/useHealthQuery'
import {loadTotalBuckets} from '../metrics/loadBuckets'
import {loadDailyValues} from '../metrics/loadDailyValues'
import {loadSleepDays} from '../sleep/loadSleepDays'
import {readSourceBuckets} from './storeReads'

function listSourceIds(items: readonly {sourceId?: string}[]): string[] {
  return [...new Set(items.flatMap(({sourceId}) => sourceId ?? []))]
}

async function loadContributingSourceIds(context: HealthContext, type: MetricType, day: DayKey): Promise<string[]> {
  const range = toDayRange(day)
  if (type === 'sleep') {
    const sleepDays = await loadSleepDays(context, range)
    return listSourceIds(sleepDays.map(({main, naps, inBed}) => main ?? inBed ?? naps[0]))
  }
  if (!isCumulativeType(type)) return listSourceIds(await loadDailyValues(context, type, range))

  const hours = await loadTotalBuckets(context, type, range, 'hour')
  if (hours.every(hour => hour.sourceId !== undefined)) return listSourceIds(hours)

  // The store does not say which sources its own merge used.
  const {records} = await readSourceBuckets(context, type, range, 'day')
  return listSourceIds(records.filter(record => record.day === day))
}

/** The sources behind the value of `day`. For a total that the store merged, every source with data that day. */
export function useContributingSourceIds(type: MetricType, day: DayKey): UseQueryResult<string[]> {
  return useHealthQuery(['contributingSourceIds', type, day], context => loadContributingSourceIds(context, type, day))
}
