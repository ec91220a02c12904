import type {SampleType} from '@data/models/metric'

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
