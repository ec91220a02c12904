import type {RecordResult} from 'react-native-health-connect'

import type {SampleType} from '@data/models/metric'
import type {SeriesPoint} from '@data/models/workout'

import type {RECORD_TYPES, SupportedType} from './recordTypes'
import {parseInstant, parseInterval} from './timeRange'
import {toWorkout} from './toWorkout'

export type RecordSampleType = SampleType & SupportedType
export type SampleRecord<T extends RecordSampleType> = RecordResult<(typeof RECORD_TYPES)[T]>

interface SampleMapping<T extends RecordSampleType> {
  /** True when a record covers a time span, so that it can start before a range that it overlaps. */
  isInterval?: true
  /** The record's values in canonical units. */
  toValues(record: SampleRecord<T>): SeriesPoint[]
}

export const SAMPLE_MAPPINGS: {[T in RecordSampleType]: SampleMapping<T>} = {
  steps: {isInterval: true, toValues: record => [{...parseInterval(record), value: record.count}]},
  activeEnergy: {
    isInterval: true,
    toValues: record => [{...parseInterval(record), value: record.energy.inKilocalories}]
  },
  exerciseMin: {
    isInterval: true,
    toValues: record => [{...parseInterval(record), value: toWorkout(record).durationS / 60}]
  },
  heartRate: {
    isInterval: true,
    toValues: record => record.samples.map(sample => ({...parseInstant(sample), value: sample.beatsPerMinute}))
  },
  skinTempDelta: {
    isInterval: true,
    toValues: record => record.deltas.map(sample => ({...parseInstant(sample), value: sample.delta.inCelsius}))
  },
  restingHR: {toValues: record => [{...parseInstant(record), value: record.beatsPerMinute}]},
  hrv: {toValues: record => [{...parseInstant(record), value: record.heartRateVariabilityMillis}]},
  spo2: {toValues: record => [{...parseInstant(record), value: record.percentage}]},
  respRate: {toValues: record => [{...parseInstant(record), value: record.rate}]},
  weight: {toValues: record => [{...parseInstant(record), value: record.weight.inKilograms}]},
  bodyFat: {toValues: record => [{...parseInstant(record), value: record.percentage}]},
  height: {toValues: record => [{...parseInstant(record), value: record.height.inMeters}]},
  vo2max: {toValues: record => [{...parseInstant(record), value: record.vo2MillilitersPerMinuteKilogram}]}
}
