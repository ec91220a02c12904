import type {AggregateResult, AggregateResultRecordType} from 'react-native-health-connect'

import type {ReadType} from '@data/models/access'
import type {StatisticsBucket} from '@data/models/sample'
import type {TimeInterval} from '@data/models/time'

import type {HealthConnectClient} from './HealthConnectClient'
import type {RECORD_TYPES} from './recordTypes'
import {toTimeRangeFilter} from './timeRange'

export type AggregatedType = 'steps' | 'activeEnergy' | 'exerciseMin' | 'heartRate'
export type AggregatedResult<T extends AggregatedType> = AggregateResult<(typeof RECORD_TYPES)[T]>

type BucketValues = Pick<StatisticsBucket, 'value' | 'min' | 'max'>

/**
 * The types that are aggregated natively. A missing aggregate arrives as 0. Resting heart rate is left out:
 * it has one record a day, so one raw read serves every source.
 */
export const AGGREGATE_VALUES: {[T in AggregatedType]: (result: AggregatedResult<T>) => BucketValues} = {
  steps: result => ({value: result.COUNT_TOTAL}),
  activeEnergy: result => ({value: result.ACTIVE_CALORIES_TOTAL.inKilocalories}),
  exerciseMin: result => ({value: result.EXERCISE_DURATION_TOTAL.inSeconds / 60}),
  heartRate: result => ({value: result.BPM_AVG, min: result.BPM_MIN, max: result.BPM_MAX})
}

export function isAggregatedType(type: ReadType): type is AggregatedType {
  return type in AGGREGATE_VALUES
}

/** One aggregate over `range`. Empty `dataOrigins` select every origin. */
export function readAggregate<T extends AggregateResultRecordType>(
  client: HealthConnectClient,
  recordType: T,
  range: TimeInterval,
  dataOrigins: string[] = []
): Promise<AggregateResult<T>> {
  return client.read(`aggregate of ${recordType}`, library =>
    library.aggregateRecord({recordType, timeRangeFilter: toTimeRangeFilter(range), dataOriginFilter: dataOrigins})
  )
}
