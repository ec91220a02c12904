import type {MetricType} from '@data/models/metric'
import type {HealthSource} from '@data/models/sample'
import {toStoredType} from '@domain/metrics/metricTypes'
import {orderSources} from '@domain/sources/orderSources'
import {getSourcePreferences} from '@domain/sources/sourcePreferences'

import type {HealthContext} from '../core/healthContext'
import {readRecentRecords} from './storeReads'

export interface MetricSource extends HealthSource {
  isEnabled: boolean
}

/** Every source of `type` on this phone, enabled or not, in the order that the calculations use. */
export async function loadMetricSources(context: HealthContext, type: MetricType): Promise<MetricSource[]> {
  const storedType = toStoredType(type)
  const {priorityIds, disabledIds} = getSourcePreferences(context.settings, storedType)
  const sources = await context.reader.listSources(storedType)
  const records = sources.length > 1 ? await readRecentRecords(context, storedType) : []

  return orderSources(sources, priorityIds, records, context.today).map(source => ({
    ...source,
    isEnabled: !disabledIds.includes(source.id)
  }))
}

export async function loadAreAllSourcesOff({reader, settings}: HealthContext, type: MetricType): Promise<boolean> {
  const storedType = toStoredType(type)
  const {disabledIds} = getSourcePreferences(settings, storedType)
  if (disabledIds.length === 0) return false

  const sources = await reader.listSources(storedType)
  return sources.length > 0 && sources.every(({id}) => disabledIds.includes(id))
}
