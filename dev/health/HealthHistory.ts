import type {SampleType} from '@data/models/metric'
import type {TimeInterval} from '@data/models/time'

import type {HealthData, SampleRecord, SleepRecord, WorkoutRecord} from './HealthData'

/** Read access to health records, whether they are held in memory or generated on demand. Lists ascend by start. */
export interface HealthHistory extends Pick<HealthData, 'sources' | 'birthDate' | 'ringGoals'> {
  /** No record starts before this time. It is `Infinity` when there is no record. */
  readonly start: number
  listSourceIds(type: SampleType | 'sleep'): string[]
  /** Samples that overlap the range. */
  listSamples(type: SampleType, from: number, to: number): SampleRecord[]
  /** Intervals that overlap the range. */
  listSleepIntervals(from: number, to: number): SleepRecord[]
  /** Workouts that overlap the range. Their recordings may be left out. */
  listWorkouts(from: number, to: number): WorkoutRecord[]
  /** The workout with its recording. */
  findWorkout(workoutId: string): WorkoutRecord | undefined
}

/** `from` is included and `to` is excluded, also for an instantaneous record. */
export function overlapsRange({start, end}: TimeInterval, from: number, to: number): boolean {
  return start < to && (end > from || start >= from)
}

export function compareByStart(a: TimeInterval, b: TimeInterval): number {
  return a.start - b.start
}
