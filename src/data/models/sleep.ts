import type {DayKey, TimeInterval} from './time'

/** `asleep` is sleep without a recorded stage. */
export type SleepStage = 'inBed' | 'awake' | 'asleep' | 'core' | 'deep' | 'rem'

export interface SleepInterval extends TimeInterval {
  stage: SleepStage
  sourceId: string
  sourceName: string
}

export type SessionStage = Exclude<SleepStage, 'inBed'>

export interface SleepSegment extends TimeInterval {
  stage: SessionStage
}

/** One source's sleep without a gap of more than 2 hours. It runs from falling asleep to the last waking. */
export interface SleepSession extends TimeInterval {
  /** The day on which the session ends. */
  day: DayKey
  asleepMin: number
  /** Disjoint and in ascending time order. Time that the source did not record is a gap. */
  segments: SleepSegment[]
  hasStages: boolean
  sourceId: string
  sourceName: string
}

/** One source's time in bed without a gap of more than 2 hours. */
export interface InBedPeriod extends TimeInterval {
  day: DayKey
  inBedMin: number
  sourceId: string
  sourceName: string
}

/** A day without `main` is missing for every calculation. */
export interface SleepDay {
  day: DayKey
  main?: SleepSession
  /** The other sessions of the same source. Without `main`, the sessions that are too short to be one. */
  naps: SleepSession[]
  /** Present only on a day without any session. */
  inBed?: InBedPeriod
}
