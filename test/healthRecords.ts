import {shiftDay} from '@domain/time/days'

/** The day of the fake clock's default time, a Sunday. */
export const TODAY = '2027-01-10'

/** A local time such as `2027-01-09 23:00`, or one with an offset such as `2027-01-09 23:00+09:00`. */
export function parseTime(text) {
  return new Date(text.replace(' ', 'T')).getTime()
}

export function createSample(type, value, time = `${TODAY} 07:00`, sourceId = 'watch') {
  return {type, value, start: parseTime(time), end: parseTime(time), sourceId, sourceName: sourceId}
}

export function createSleepInterval(stage, start, end, sourceId = 'watch') {
  return {stage, start: parseTime(start), end: parseTime(end), sourceId, sourceName: sourceId}
}

/** Core sleep that starts on the evening before `day`. */
export function createNight(day, {bedtime = '23:00', wakeTime = '06:00', stage = 'core', sourceId = 'watch'} = {}) {
  const bedDay = bedtime > wakeTime ? shiftDay(day, -1) : day
  return createSleepInterval(stage, `${bedDay} ${bedtime}`, `${day} ${wakeTime}`, sourceId)
}

/** The `dayCount` days that end on `lastDay`, ascending. */
export function listTrailingDays(dayCount, lastDay = TODAY) {
  return Array.from({length: dayCount}, (_, index) => shiftDay(lastDay, index + 1 - dayCount))
}

/** One sample a day, of which the last is today's. A null value leaves its day out. */
export function createDailySamples(type, values) {
  return listTrailingDays(values.length).flatMap((day, index) =>
    values[index] === null ? [] : createSample(type, values[index], `${day} 07:00`)
  )
}
