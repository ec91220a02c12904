import {bisector, mean, sort} from 'd3-array'

import type {DailyValue, ValueRange} from '@data/models/sample'
import type {SleepSession} from '@data/models/sleep'
import type {DayKey, TimeInterval} from '@data/models/time'

import {calculateTypicalRange, getRangePosition, type RangePosition, selectBaseline} from '../statistics/baseline'

/** A sample or a statistics bucket. */
interface Reading extends TimeInterval {
  value: number
  sourceId?: string
}

export interface OvernightValue {
  /** Absent without a main sleep, or without a reading inside it. */
  value?: number
  /** Absent with fewer than 7 earlier nights from the same source. */
  typicalRange?: ValueRange
  /** Present when both `value` and `typicalRange` are. */
  position?: RangePosition
  baselineNightCount: number
  /** The source's values on the requested night and the 30 before it, ascending. */
  nights: DailyValue[]
}

const endBisector = bisector((reading: Reading) => reading.end)

/** `readings` must be sorted by their end. */
function selectReadingsInSleep(readings: readonly Reading[], {start, end}: SleepSession): Reading[] {
  const endIndex = endBisector.right(readings, end)
  const readingsInSleep = readings.slice(endBisector.left(readings, start), endIndex)
  // A watch writes skin temperature as one sample for the whole night, which can end after the sleep.
  const nextReading = readings.at(endIndex)
  return nextReading && nextReading.start < (start + end) / 2 ? [...readingsInSleep, nextReading] : readingsInSleep
}

function averageByNight(readings: readonly Reading[], mainSleeps: readonly SleepSession[]): DailyValue[] {
  const sortedReadings = sort(readings, reading => reading.end)
  return mainSleeps.flatMap(session => {
    const value = mean(selectReadingsInSleep(sortedReadings, session), reading => reading.value)
    return value === undefined ? [] : {day: session.day, value}
  })
}

/** The hour buckets that hold no time from before or after a main sleep. */
export function selectHoursAsleep<Hour extends TimeInterval>(
  hours: readonly Hour[],
  mainSleeps: readonly SleepSession[]
): Hour[] {
  return hours.filter(hour => mainSleeps.some(({start, end}) => hour.start >= start && hour.end <= end))
}

/**
 * The mean inside the main sleep of `day`, against the 30 nights before it. Both come from the first source in
 * `sourceIds` with a value that night, because devices measure differently.
 */
export function calculateOvernightValue(
  readings: readonly Reading[],
  sourceIds: readonly string[],
  mainSleeps: readonly SleepSession[],
  day: DayKey
): OvernightValue {
  const nightsBySource = sourceIds.map(id =>
    averageByNight(
      readings.filter(reading => reading.sourceId === id),
      mainSleeps
    )
  )
  const nights =
    nightsBySource.find(ownNights => ownNights.some(night => night.day === day)) ??
    nightsBySource.find(ownNights => ownNights.length > 0) ??
    []

  const value = nights.find(night => night.day === day)?.value
  const baseline = selectBaseline(nights, day)
  const typicalRange = calculateTypicalRange(baseline)
  const position = value !== undefined && typicalRange ? getRangePosition(value, typicalRange) : undefined
  return {value, typicalRange, position, baselineNightCount: baseline.length, nights}
}
