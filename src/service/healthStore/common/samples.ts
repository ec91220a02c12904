import type {SampleType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import type {TimeInterval} from '@data/models/time'
import {isPlausibleInterval, isPlausibleSample} from '@domain/samples/plausibility'
import {overlapsRange, sortByStart} from '@domain/time/intervals'

import {LATEST_SAMPLE_COUNT, type SourceSelection} from '../HealthStore'

export function isSourceSelected(sourceId: string, selection: SourceSelection = 'all'): boolean {
  return selection === 'all' || selection.includes(sourceId)
}

export function keepPlausibleSamples(type: SampleType, samples: HealthSample[], now: number): HealthSample[] {
  return samples.filter(sample => isPlausibleSample(type, sample, now))
}

/** The plausible intervals that overlap `range`, in ascending order. */
export function selectInRange<T extends TimeInterval>(intervals: T[], range: TimeInterval, now: number): T[] {
  return sortByStart(
    intervals.filter(interval => isPlausibleInterval(interval, now) && overlapsRange(interval, range.start, range.end))
  )
}

export function selectLatestSamples(samples: HealthSample[], before: number, sourceIds?: string[]): HealthSample[] {
  const candidates = samples.filter(sample => sample.start < before && isSourceSelected(sample.sourceId, sourceIds))
  return sortByStart(candidates).slice(-LATEST_SAMPLE_COUNT)
}
