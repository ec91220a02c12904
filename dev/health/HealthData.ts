import type {RingGoals} from '@data/models/access'
import type {SampleType} from '@data/models/metric'
import type {HealthSource} from '@data/models/sample'
import type {SleepInterval} from '@data/models/sleep'
import type {TimeInterval} from '@data/models/time'
import type {RoutePoint, SeriesPoint, SeriesType, Workout} from '@data/models/workout'

export interface SampleRecord extends TimeInterval {
  /** Defaults to an id derived from the type, source and times. */
  id?: string
  type: SampleType
  value: number
  sourceId: string
  clientId?: string
}

export type SleepRecord = Omit<SleepInterval, 'sourceName'>

/** What a device records during a workout. */
export interface WorkoutRecording {
  route?: RoutePoint[]
  /** `heartRate` defaults to the heart rate samples of the workout's source within its time range. */
  series?: Partial<Record<SeriesType, SeriesPoint[]>>
}

/** `durationS` defaults to the elapsed time minus the pauses. */
export type WorkoutRecord = Omit<Workout, 'sourceName' | 'hasTotals' | 'durationS' | 'pauses'> &
  Partial<Pick<Workout, 'durationS' | 'pauses'>> &
  WorkoutRecording

/** The contents of a health store, in canonical units and epoch milliseconds. Records may be in any order. */
export interface HealthData {
  /** Also the order in which the store merges sources. An unlisted source is named by its id and merged last. */
  sources: HealthSource[]
  samples: SampleRecord[]
  sleepIntervals: SleepRecord[]
  workouts: WorkoutRecord[]
  birthDate?: number
  ringGoals?: Partial<RingGoals>
}
