import {range} from 'd3-array'

import {MINUTE_MS} from '@data/models/time'
import {getTrailingRange, listDays, shiftDay} from '@domain/time/days'

/** The day of the fake clock's default time, a Sunday. */
export const TODAY = '2027-01-10'

/**
 * A local time such as `2027-01-09 23:00`, or one with an offset such as `2027-01-09 23:00+09:00`.
 * The year defaults to that of `TODAY`, and the time of day to midnight.
 */
export function parseTime(text) {
  const [date, timeOfDay = '00:00'] = text.split(' ')
  const day = /^\d{4}-/.test(date) ? date : `${TODAY.slice(0, 4)}-${date}`
  return new Date(`${day}T${timeOfDay}`).getTime()
}

/** The local time `timeOfDay`, `daysAgo` days before `TODAY`. */
export function getTime(daysAgo, timeOfDay = '07:00') {
  return parseTime(`${shiftDay(TODAY, -daysAgo)} ${timeOfDay}`)
}

/** The builders take a time as epoch milliseconds, or as text for `parseTime`. */
export function toEpochMs(time) {
  return typeof time === 'string' ? parseTime(time) : time
}

export function createSample(type, value, time = getTime(0), sourceId = 'watch') {
  return {type, value, start: toEpochMs(time), end: toEpochMs(time), sourceId, sourceName: sourceId}
}

export function createSleepInterval(stage, start, end, sourceId = 'watch') {
  return {stage, start: toEpochMs(start), end: toEpochMs(end), sourceId, sourceName: sourceId}
}

/** Core sleep that starts on the evening before `day`. */
export function createNight(day, {bedtime = '23:00', wakeTime = '06:00', stage = 'core', sourceId = 'watch'} = {}) {
  const bedDay = bedtime > wakeTime ? shiftDay(day, -1) : day
  return createSleepInterval(stage, `${bedDay} ${bedtime}`, `${day} ${wakeTime}`, sourceId)
}

/** `asleepMin` minutes of sleep without stages that end at 07:00. */
export function createUnstagedSleep(daysAgo, asleepMin = 480) {
  const end = getTime(daysAgo, '07:00')
  return createSleepInterval('asleep', end - asleepMin * MINUTE_MS, end)
}

/** The `dayCount` days that end on `lastDay`, ascending. */
export function listTrailingDays(dayCount, lastDay = TODAY) {
  return listDays(getTrailingRange(lastDay, dayCount))
}

/** One sample a day, of which the last is today's. A null value leaves its day out. */
export function createDailySamples(type, values, sourceId = 'watch', timeOfDay = '07:00') {
  return listTrailingDays(values.length).flatMap((day, index) =>
    values[index] === null ? [] : createSample(type, values[index], `${day} ${timeOfDay}`, sourceId)
  )
}

/** One sample on each of the `dayCount` days before today. */
export function createBaseline(type, value, dayCount = 10, timeOfDay = '03:00') {
  return range(1, dayCount + 1).map(daysAgo => createSample(type, value, getTime(daysAgo, timeOfDay)))
}
