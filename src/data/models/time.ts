/** A calendar day in the phone's current time zone, as `yyyy-MM-dd`. Keys sort chronologically as strings. */
export type DayKey = string

/** Both days are included. */
export interface DayRange {
  firstDay: DayKey
  lastDay: DayKey
}

/** Epoch milliseconds. `start` is included and `end` is excluded. */
export interface TimeInterval {
  start: number
  end: number
}

export const CHART_RANGES = ['week', 'month', 'sixMonths', 'year'] as const

export type ChartRange = (typeof CHART_RANGES)[number]

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const DAYS_PER_WEEK = 7
