import {group, min} from 'd3-array'

import type {RingGoals} from '@data/models/access'
import type {SampleType} from '@data/models/metric'
import type {HealthSource} from '@data/models/sample'
import type {TimeInterval} from '@data/models/time'
import {sortByStart} from '@domain/time/intervals'
import type {Clock} from '@service/clock/Clock'

import type {HealthData, SampleRecord, SleepRecord, WorkoutRecord} from './HealthData'
import type {HealthHistory} from './HealthHistory'
import {IntervalIndex} from './IntervalIndex'

type Predicate<Item> = (record: Item) => boolean

/**
 * In-memory records on top of an optional read-only `base`.
 * A base record appears when the clock reaches its end, and a removal hides it.
 */
export class EditableHistory implements HealthHistory {
  sources: HealthSource[]
  start: number
  birthDate?: number
  ringGoals?: Partial<RingGoals>

  private readonly clock: Clock
  private readonly base?: HealthHistory
  private readonly samplesByType = new Map<SampleType, IntervalIndex<SampleRecord>>()
  private readonly sleepIntervals = new IntervalIndex<SleepRecord>()
  private readonly workouts = new IntervalIndex<WorkoutRecord>()
  private readonly sampleRemovals: Predicate<SampleRecord>[] = []
  private readonly sleepRemovals: Predicate<SleepRecord>[] = []
  private readonly removedWorkoutIds = new Set<string>()

  constructor(clock: Clock, base?: HealthHistory) {
    this.clock = clock
    this.base = base
    this.sources = base?.sources ?? []
    this.start = base?.start ?? Infinity
    this.birthDate = base?.birthDate
    this.ringGoals = base?.ringGoals
  }

  add({sources = [], samples = [], sleepIntervals = [], workouts = [], ...profile}: Partial<HealthData>): void {
    const records = [...samples, ...sleepIntervals, ...workouts]
    const sourceIds = new Set(records.map(record => record.sourceId))
    for (const source of [...sources, ...Array.from(sourceIds, id => ({id, name: id}))]) {
      if (!this.sources.some(({id}) => id === source.id)) this.sources = [...this.sources, source]
    }
    group(samples, sample => sample.type).forEach((typeSamples, type) => this.getSampleIndex(type).add(typeSamples))
    this.sleepIntervals.add(sleepIntervals)
    this.workouts.add(workouts)
    this.start = Math.min(this.start, min(records, record => record.start) ?? Infinity)
    this.birthDate = profile.birthDate ?? this.birthDate
    this.ringGoals = profile.ringGoals ?? this.ringGoals
  }

  removeSamples(predicate: Predicate<SampleRecord>): void {
    this.samplesByType.forEach(index => index.remove(predicate))
    this.sampleRemovals.push(predicate)
  }

  removeSleepIntervals(predicate: Predicate<SleepRecord>): void {
    this.sleepIntervals.remove(predicate)
    this.sleepRemovals.push(predicate)
  }

  removeWorkout(workoutId: string): void {
    this.workouts.remove(({id}) => id === workoutId)
    this.removedWorkoutIds.add(workoutId)
  }

  listSourceIds(type: SampleType | 'sleep'): string[] {
    const records: {sourceId: string}[] = (type === 'sleep' ? this.sleepIntervals : this.getSampleIndex(type)).records
    return [...new Set([...(this.base?.listSourceIds(type) ?? []), ...records.map(record => record.sourceId)])]
  }

  listSamples(type: SampleType, from: number, to: number): SampleRecord[] {
    const addedSamples = this.getSampleIndex(type).listOverlapping(from, to)
    return this.combineRecords(this.base?.listSamples(type, from, to), this.sampleRemovals, addedSamples)
  }

  listSleepIntervals(from: number, to: number): SleepRecord[] {
    const addedIntervals = this.sleepIntervals.listOverlapping(from, to)
    return this.combineRecords(this.base?.listSleepIntervals(from, to), this.sleepRemovals, addedIntervals)
  }

  listWorkouts(from: number, to: number): WorkoutRecord[] {
    const isRemoved = ({id}: WorkoutRecord): boolean => this.removedWorkoutIds.has(id)
    return this.combineRecords(this.base?.listWorkouts(from, to), [isRemoved], this.workouts.listOverlapping(from, to))
  }

  findWorkout(workoutId: string): WorkoutRecord | undefined {
    const baseWorkout = this.removedWorkoutIds.has(workoutId) ? undefined : this.base?.findWorkout(workoutId)
    const hasEnded = baseWorkout && baseWorkout.end <= this.clock.now()
    return hasEnded ? baseWorkout : this.workouts.records.find(({id}) => id === workoutId)
  }

  private combineRecords<Item extends TimeInterval>(
    baseRecords: Item[] | undefined,
    removals: Predicate<Item>[],
    addedRecords: Item[]
  ): Item[] {
    const now = this.clock.now()
    const isVisible = (record: Item): boolean => record.end <= now && !removals.some(isRemoved => isRemoved(record))
    return sortByStart((baseRecords ?? []).filter(isVisible).concat(addedRecords))
  }

  private getSampleIndex(type: SampleType): IntervalIndex<SampleRecord> {
    const index = this.samplesByType.get(type) ?? new IntervalIndex<SampleRecord>()
    this.samplesByType.set(type, index)
    return index
  }
}
