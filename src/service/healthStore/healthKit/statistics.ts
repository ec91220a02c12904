import type {QueryStatisticsResponse, StatisticsOptions} from '@kingstinct/react-native-healthkit'

import type {StatisticsBucket} from '@data/models/sample'
import {isCumulativeType} from '@domain/metrics/metricTypes'

import {calculateStatistics, getSampleRange, selectNativeBuckets, type StatisticsRequest} from '../common/statistics'
import {toDateFilter} from './dateFilter'
import type {HealthKitClient} from './HealthKitClient'
import {QUANTITIES, type QuantitySampleType} from './identifiers'
import {readSamples} from './samples'

const TOTAL_STATISTICS: StatisticsOptions[] = ['cumulativeSum']
const VITAL_STATISTICS: StatisticsOptions[] = ['discreteAverage', 'discreteMin', 'discreteMax']

function toBuckets(row: Omit<QueryStatisticsResponse, 'sources'>, scale: number): StatisticsBucket[] {
  const {startDate, endDate, sumQuantity, averageQuantity, minimumQuantity, maximumQuantity} = row
  if (!startDate || !endDate) return []
  const interval = {start: startDate.getTime(), end: endDate.getTime()}
  if (sumQuantity) return [{...interval, value: sumQuantity.quantity * scale}]
  if (!averageQuantity || !minimumQuantity || !maximumQuantity) return []
  return [
    {
      ...interval,
      value: averageQuantity.quantity * scale,
      min: minimumQuantity.quantity * scale,
      max: maximumQuantity.quantity * scale
    }
  ]
}

/** Sources are selected from the result, which needs no source proxies and so saves a call. */
async function readNativeBuckets(
  client: HealthKitClient,
  type: QuantitySampleType,
  {range, interval, selection}: StatisticsRequest
): Promise<StatisticsBucket[]> {
  const {identifier, unit, scale = 1} = QUANTITIES[type]
  const query = [
    identifier,
    isCumulativeType(type) ? TOTAL_STATISTICS : VITAL_STATISTICS,
    new Date(range.start),
    interval === 'day' ? {day: 1} : {hour: 1},
    {unit, filter: toDateFilter(range)}
  ] as const

  if (!selection) {
    const rows = await client.read(identifier, library => library.queryStatisticsCollectionForQuantity(...query))
    return rows.flatMap(row => toBuckets(row, scale))
  }
  const rows = await client.read(identifier, library =>
    library.queryStatisticsCollectionForQuantitySeparateBySource(...query)
  )
  return rows.flatMap(({source, ...row}) =>
    toBuckets(row, scale).map(bucket => ({...bucket, sourceId: source.bundleIdentifier, sourceName: source.name}))
  )
}

export async function queryStatistics(
  client: HealthKitClient,
  request: StatisticsRequest
): Promise<StatisticsBucket[]> {
  const {type} = request
  // Stand hours are a category type, and temperatures need their baseline. A resting heart rate sample can span
  // midnight, and HealthKit would count it on both days.
  if (type === 'standHours' || type === 'skinTempDelta' || type === 'restingHR') {
    return calculateStatistics(request, await readSamples(client, type, getSampleRange(request)), client.getTime())
  }
  return selectNativeBuckets(request, await readNativeBuckets(client, type, request), client.getTime())
}
