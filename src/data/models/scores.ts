import type {DayKey} from './time'

/** Seconds per heart rate zone, indexed by zone number. Index 0 holds the time below zone 1. */
export type ZoneDurations = number[]

export const LOAD_BASES = ['zones', 'averageHeartRate', 'effort', 'default'] as const

/** What supplied the zone weight. Every basis but `zones` makes the load an estimate. */
export type LoadBasis = (typeof LOAD_BASES)[number]

export interface WorkoutLoad {
  load: number
  basis: LoadBasis
  /** Null without a max heart rate. */
  zoneDurations: ZoneDurations | null
}

export interface WorkoutHeartRate {
  /** True when the workout has heart rate samples or a stored heart rate statistic. */
  isRecorded: boolean
  peakBpm: number | null
}

export interface DailyScores {
  date: DayKey
  readiness: number | null
  acuteLoad: number
  chronicLoad: number
  sleepDebtMin: number
  stressFlag: boolean
}

/** The value type of each cache table. `dailyScores` is keyed by day, and the others by workout id. */
export interface ScoreValues {
  dailyScores: DailyScores
  workoutLoads: WorkoutLoad
  workoutHeartRates: WorkoutHeartRate
  workoutRouteFlags: boolean
}

export type ScoreTable = keyof ScoreValues

export interface ScoreEntry<Value> {
  day: DayKey
  /** A hash of everything that `value` was computed from. */
  fingerprint: string
  value: Value
}

export type ScoreEntries<Table extends ScoreTable> = Record<string, ScoreEntry<ScoreValues[Table]>>

/** Persistent storage for results that cost health store reads. Any entry may be dropped at any time. */
export interface ScoreCache {
  getEntries<Table extends ScoreTable>(table: Table): ScoreEntries<Table>
  saveEntries<Table extends ScoreTable>(table: Table, entries: ScoreEntries<Table>): void
  deleteEntries(table: ScoreTable, keys: string[]): void
}
