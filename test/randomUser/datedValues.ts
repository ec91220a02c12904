import {listTrailingDays, parseTime} from '../healthRecords'

/** Daily totals from which the day can be read back. The two ranges overlap no other metric's. */
const FIRST_VALUES = {steps: 20_000, activeEnergy: 2000}
const DAYS = listTrailingDays(120, '2027-03-10')

export const DATED_TYPES = Object.keys(FIRST_VALUES)

/**
 * They lie in the first minute of their day, so that a day has its value as soon as the clock enters it.
 * The types take turns, so that each has days without a value, on which an earlier one must not show.
 */
export function createDatedSamples() {
  return DATED_TYPES.flatMap((type, typeIndex) =>
    DAYS.map((day, index) => {
      const start = parseTime(`${day} 00:00`)
      return {type, value: FIRST_VALUES[type] + index, start, end: start + 30_000, sourceId: 'watch'}
    }).filter((_, dayIndex) => dayIndex % DATED_TYPES.length === typeIndex)
  )
}

/** The day whose total `text` starts with, in any locale's digit grouping. Undefined for any other text. */
export function findDayOfValue(text: string) {
  const value = Number(/^\d{1,2}\D?\d{3}(?!\d)/.exec(text)?.[0].replace(/\D/, ''))
  return DATED_TYPES.map(type => DAYS[value - FIRST_VALUES[type]]).find(Boolean)
}
