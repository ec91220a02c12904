import type {ActivityType} from './activityTable'
import type {TimeInterval} from './time'

/** A pause without `end` lasts until the workout ends. */
export interface WorkoutPause {
  start: number
  end?: number
}

export interface WorkoutTotals {
  distanceM?: number
  energyKcal?: number
}

export interface Workout extends TimeInterval, WorkoutTotals {
  id: string
  activityType: ActivityType
  isIndoor?: boolean
  /** Active time, without pauses. */
  durationS: number
  pauses: WorkoutPause[]
  sourceId: string
  sourceName: string
  notes?: string
  /** False when a list left out distance and energy because they cost extra store calls. */
  hasTotals: boolean
  /** Absent when only `getRoute` can tell. */
  hasRoute?: boolean
  /** From 1 to 10. */
  effortSaved?: number
  avgHR?: number
  maxHR?: number
  avgCadence?: number
  avgPowerW?: number
  elevGainM?: number
}

/** Units: bpm, metres covered during the point's interval, m/s, steps or revolutions per minute, and watts. */
export type SeriesType = 'heartRate' | 'distance' | 'speed' | 'cadence' | 'power'

/** An instantaneous reading has `start` equal to `end`. */
export interface SeriesPoint extends TimeInterval {
  value: number
}

export interface RoutePoint {
  lat: number
  lon: number
  /** Absent when the device recorded no valid altitude. */
  altM?: number
  t: number
}

export type RouteResult = {status: 'available'; points: RoutePoint[]} | {status: 'none'} | {status: 'consentRequired'}
