import {WRITABLE_TYPES, type WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {mergeMeasurements} from '@domain/sources/mergeMeasurements'

export interface MeasurementEntry {
  sample: HealthSample
  /** The value of the entry before this one. Absent on the oldest entry. */
  previousValue?: number
}

/** Merges cross-source duplicates, but keeps every sample that this app wrote, so that it can be edited or deleted. */
export function selectListedSamples(samples: readonly HealthSample[], sourceIds: readonly string[]): HealthSample[] {
  const mergedSamples = new Set(mergeMeasurements(samples, sourceIds))
  return samples.filter(sample => mergedSamples.has(sample) || sample.clientId !== undefined)
}

/** `samples` must be in descending time order. */
export function createEntries(samples: readonly HealthSample[]): MeasurementEntry[] {
  return samples.map((sample, index) => ({sample, previousValue: samples.at(index + 1)?.value}))
}

/** Maps an untrusted route parameter to a type that can be logged. Any other value, such as `bmi`, gives weight. */
export function toWritableType(value: unknown): WritableType {
  return WRITABLE_TYPES.find(type => type === value) ?? 'weight'
}
