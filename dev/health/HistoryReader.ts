import type {SampleType} from '@data/models/metric'
import type {HealthSample, HealthSource, StatisticsBucket, StatisticsInterval} from '@data/models/sample'
import type {SleepInterval} from '@data/models/sleep'
import {DAY_MS} from '@data/models/time'
import type {RoutePoint, SeriesPoint, SeriesType, Workout} from '@data/models/workout'
import {bucketMergedSamples, bucketSamples} from '@domain/samples/bucketSamples'
import {isPlausibleInterval, isPlausibleSample} from '@domain/samples/plausibility'
import {overlapsRange} from '@domain/time/intervals'
import {LATEST_SAMPLE_COUNT, type SourceSelection} from '@service/healthStore/HealthStore'

import type {SampleRecord, WorkoutRecord} from './HealthData'
import type {HealthHistory} from './HealthHistory'
import {getSampleId, toWorkout} from './records'

/** Answers the health store's reads from the part of a history between `historyStart` and `now`. */
export class HistoryReader {
  private readonly history: HealthHistory
  private readonly start: number
  private readonly now: number

  constructor(history: HealthHistory, historyStart: number | null, now: number) {
    this.history = history
    this.start = Math.max(history.start, historyStart ?? -Infinity)
    this.now = now
  }

  listSources(type: SampleType | 'sleep'): HealthSource[] {
    const sourceIds = this.history.listSourceIds(type)
    return this.history.sources.filter(({id}) => sourceIds.includes(id))
  }

  listSamples(type: SampleType, from: number, to: number, sourceIds?: string[]): HealthSample[] {
    return this.listSampleRecords(type, from, to, sourceIds).map(sample => ({
      ...sample,
      id: getSampleId(sample),
      sourceName: this.getSourceName(sample.sourceId)
    }))
  }

  listLatestSamples(type: SampleType, before: number, sourceIds?: string[]): HealthSample[] {
    return this.searchBackwards(before, from => this.listSamples(type, from, before, sourceIds), LATEST_SAMPLE_COUNT)
  }

  listStatistics(
    type: SampleType,
    from: number,
    to: number,
    interval: StatisticsInterval,
    selection?: SourceSelection
  ): StatisticsBucket[] {
    // A reading that ends exactly at `from` belongs to the first bucket without overlapping it.
    const samples = this.listSampleRecords(type, from - 1, to, selection === 'all' ? undefined : selection)
    const mergeOrder = this.history.sources.map(source => source.id)
    const buckets = selection
      ? bucketSamples(type, samples, interval).map(bucket => ({
          ...bucket,
          sourceName: this.getSourceName(bucket.sourceId)
        }))
      : bucketMergedSamples(type, samples, interval, mergeOrder)
    return buckets.filter(bucket => overlapsRange(bucket, from, to))
  }

  listSleepIntervals(from: number, to: number): SleepInterval[] {
    return this.history
      .listSleepIntervals(Math.max(from, this.start), to)
      .filter(interval => isPlausibleInterval(interval, this.now))
      .map(interval => ({...interval, sourceName: this.getSourceName(interval.sourceId)}))
  }

  listWorkouts(from: number, to: number): Workout[] {
    return this.history
      .listWorkouts(from, to)
      .filter(record => record.start >= from && this.isReadable(record))
      .map(record => toWorkout(record, this.getSourceName(record.sourceId)))
  }

  hasWorkoutBefore(time: number): boolean {
    return this.searchBackwards(time, from => this.listWorkouts(from, time)).length > 0
  }

  findWorkout(workoutId: string): Workout | null {
    const record = this.findWorkoutRecord(workoutId)
    return record ? toWorkout(record, this.getSourceName(record.sourceId)) : null
  }

  listSeriesPoints(workoutId: string, seriesType: SeriesType): SeriesPoint[] {
    const record = this.findWorkoutRecord(workoutId)
    const points = record?.series?.[seriesType]
    if (points || !record || seriesType !== 'heartRate') return points ?? []

    const samples = this.listSampleRecords('heartRate', record.start, record.end, [record.sourceId])
    return samples.map(({start, end, value}) => ({start, end, value}))
  }

  listRoutePoints(workoutId: string): RoutePoint[] {
    return this.findWorkoutRecord(workoutId)?.route ?? []
  }

  private listSampleRecords(type: SampleType, from: number, to: number, sourceIds?: string[]): SampleRecord[] {
    return this.history
      .listSamples(type, Math.max(from, this.start), to)
      .filter(
        sample => isPlausibleSample(type, sample, this.now) && (!sourceIds || sourceIds.includes(sample.sourceId))
      )
  }

  private findWorkoutRecord(workoutId: string): WorkoutRecord | undefined {
    const record = this.history.findWorkout(workoutId)
    return record && this.isReadable(record) ? record : undefined
  }

  private isReadable(record: WorkoutRecord): boolean {
    return record.start >= this.start && isPlausibleInterval(record, this.now)
  }

  /** Doubles the window that ends at `before` until it holds a record or covers the whole history. */
  private searchBackwards<Item>(before: number, listSince: (from: number) => Item[], count = 1): Item[] {
    for (let windowMs = DAY_MS; ; windowMs *= 2) {
      const from = Math.min(before, this.now) - windowMs
      const records = listSince(from)
      if (records.length >= count || from <= this.start) return records.slice(-count)
    }
  }

  private getSourceName(sourceId: string): string {
    return this.history.sources.find(({id}) => id === sourceId)?.name ?? sourceId
  }
}
