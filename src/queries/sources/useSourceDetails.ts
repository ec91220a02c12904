import type {UseQueryResult} from '@tanstack/react-query'
import {max} from 'd3-array'

import type {DayKey} from '@data/models/time'
import type {StoredMetricType} from '@domain/metrics/metricTypes'
import {getDayEnd, toDayKey} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {useHealthQuery} from '../core/useHealthQuery'
import {loadMetricSources, type MetricSource} from './loadMetricSources'
import {readRecentRecords} from './storeReads'

export interface SourceDetails extends MetricSource {
  /** Null for sleep that is older than the recent days, which the store cannot look up cheaply. */
  lastDataDay: DayKey | null
}

async function loadLastDataDay(context: HealthContext, type: StoredMetricType, id: string): Promise<DayKey | null> {
  const records = await readRecentRecords(context, type)
  const recentDay = max(records, record => (record.sourceId === id ? record.day : undefined))
  if (recentDay !== undefined || type === 'sleep') return recentDay ?? null

  const sample = (await context.reader.listLatestSamples(type, getDayEnd(context.today), [id])).at(-1)
  return sample ? toDayKey(sample.end) : null
}

export function useSourceDetails(type: StoredMetricType): UseQueryResult<SourceDetails[]> {
  return useHealthQuery(['sourceDetails', type], async context => {
    const sources = await loadMetricSources(context, type)
    return Promise.all(
      sources.map(async source => ({...source, lastDataDay: await loadLastDataDay(context, type, source.id)}))
    )
  })
}
