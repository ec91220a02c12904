import {toDayKey} from '@domain/time/days'

import {listTrailingDays, parseTime} from '../healthRecords'

/** Daily totals from which the day can be read back. The two ranges overlap no other metric's. */
const FIRST_VALUES = {steps: 20_000, activeEnergy: 2000}
const START_TIMES = listTrailingDays(120, '2027-03-10').map(day => parseTime(`${day} 00:00`))

export const DATED_TYPES = Object.keys(FIRST_VALUES)

/**
 * They lie in the first minute of a day of the default time zone, so a time zone west of it moves them to the day before.
 * The types take turns, so that each has days without a value, on which an earlier one must not show.
 */
export function createDatedSamples() {
  return DATED_TYPES.flatMap((type, typeIndex) =>
    START_TIMES.map((start, index) => {
      return {type, value: FIRST_VALUES[type] + index, start, end: start + 30_000, sourceId: 'watch'}
    }).filter((_, dayIndex) => dayIndex % DATED_TYPES.length === typeIndex)
  )
}

/** The day, in the current time zone, whose total `text` starts with in any digit grouping. Undefined for other text. */
export function findDayOfValue(text: string) {
  const value = Number(/^\d{1,2}\D?\d{3}(?!\d)/.exec(text)?.[0].replace(/\D/, ''))
  const start = DATED_TYPES.map(type => START_TIMES[value - FIRST_VALUES[type]]).find(Boolean)
  return start && toDayKey(start)
}
