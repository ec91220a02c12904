import type {SampleType, WritableType} from './metric'
import type {DayKey, TimeInterval} from './time'

export interface HealthSource {
  id: string
  name: string
}

/** `value` is in the canonical unit of the metric table; height is in metres. */
export interface HealthSample extends TimeInterval {
  id: string
  type: SampleType
  value: number
  sourceId: string
  sourceName: string
  /** Present only on samples that this app wrote. Saving with the same `clientId` replaces the sample. */
  clientId?: string
}

export interface NewSample {
  clientId: string
  type: WritableType
  value: number
  time: number
}

export type StatisticsInterval = 'hour' | 'day'

/** `value` is the sum for a cumulative type and the mean for a vital. Only vitals have `min` and `max`. */
export interface StatisticsBucket extends TimeInterval {
  value: number
  min?: number
  max?: number
  /** Both are absent when the store merged its sources. */
  sourceId?: string
  sourceName?: string
}

/** A metric's value on one day. A day without data has no entry. */
export interface DailyValue {
  day: DayKey
  value: number
  min?: number
  max?: number
  /** The sample's time, for measurements. */
  time?: number
  /** The source that supplied the value. Absent for a total merged from several sources. */
  sourceId?: string
}

export interface ValueRange {
  low: number
  high: number
}
