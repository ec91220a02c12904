import {type DayKey, type DayRange, MINUTE_MS, type TimeInterval} from '@data/models/time'
import {countDaysBetween, toDayKey} from '@domain/time/days'

import type {Translate} from '../createTranslator'
import type {LocaleSettings} from '../localeSettings'

const DATE_STYLES = {
  /** S */
  weekdayNarrow: {weekday: 'narrow'},

  /** Sunday */
  weekday: {weekday: 'long'},
  /** 10 Jan */
  dayMonth: {day: 'numeric', month: 'short'},
  /** 10 Jan 2027 */
  dayMonthYear: {day: 'numeric', month: 'short', year: 'numeric'},
  /** Sun 10 Jan */
  short: {weekday: 'short', day: 'numeric', month: 'short'},
  /** Sunday 10 January */
  long: {weekday: 'long', day: 'numeric', month: 'long'},
  /** Sunday 10 January 2027 */
  full: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
  /** Jan */
  month: {month: 'short'},
  /** January 2027 */
  monthYear: {month: 'long', year: 'numeric'}
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

export interface DateFormat {
  date(day: DayKey, style: DateStyle): string
  /** `Today`, `Yesterday`, `Fri 8 Jan`, or `8 Jan 2026` in another year. */
  relativeDay(day: DayKey, today: DayKey): string
  /** `4 Jan – 10 Jan 2027` */
  dayRange(range: DayRange): string
  /** The local time of an instant: `07:12` or `7:12 AM`. */
  time(time: number): string
  /** The same, for minutes since midnight. Values outside one day wrap around. */
  timeOfDay(minutes: number): string
  /** `23:04 – 06:58` */
  timeRange(interval: TimeInterval): string
  /** `Today, 07:12` */
  dayAndTime(time: number, today: DayKey): string
}

function isSameYear(firstDay: DayKey, secondDay: DayKey): boolean {
  return firstDay.slice(0, 4) === secondDay.slice(0, 4)
}

function getTimeOptions({locale, uses24HourClock}: LocaleSettings): Intl.DateTimeFormatOptions {
  const is24Hour = uses24HourClock ?? !new Intl.DateTimeFormat(locale, {hour: 'numeric'}).resolvedOptions().hour12
  if (is24Hour) return {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'}
  return {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'}
}

/** The cached formatters work in UTC on wall-clock values, because one keeps the time zone of its creation. */
export function createDateFormat(settings: LocaleSettings, t: Translate): DateFormat {
  const createFormatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(settings.locale, {...options, timeZone: 'UTC'})
  const dateFormatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {}
  const timeFormatter = createFormatter(getTimeOptions(settings))

  function formatDate(day: DayKey, style: DateStyle): string {
    dateFormatters[style] ??= createFormatter(DATE_STYLES[style])
    return dateFormatters[style].format(Date.parse(day))
  }

  function formatRelativeDay(day: DayKey, today: DayKey): string {
    const dayCount = countDaysBetween(day, today)
    if (dayCount === 0) return t('common.today')
    if (dayCount === 1) return t('common.yesterday')
    return formatDate(day, isSameYear(day, today) ? 'short' : 'dayMonthYear')
  }

  function formatTime(time: number): string {
    return timeFormatter.format(time - new Date(time).getTimezoneOffset() * MINUTE_MS)
  }

  return {
    date: formatDate,
    relativeDay: formatRelativeDay,
    dayRange({firstDay, lastDay}) {
      // Japanese writes the year first, so there it goes with the first day.
      const isYearFirst = settings.language === 'ja'
      const isOneYear = isSameYear(firstDay, lastDay)
      return t('common.range', {
        from: formatDate(firstDay, isOneYear && !isYearFirst ? 'dayMonth' : 'dayMonthYear'),
        to: formatDate(lastDay, isOneYear && isYearFirst ? 'dayMonth' : 'dayMonthYear')
      })
    },
    time: formatTime,
    timeRange: ({start, end}) => t('common.range', {from: formatTime(start), to: formatTime(end)}),
    dayAndTime: (time, today) =>
      t('common.dayAndTime', {day: formatRelativeDay(toDayKey(time), today), time: formatTime(time)}),
    timeOfDay: minutes => timeFormatter.format(Math.round(minutes) * MINUTE_MS)
  }
}
