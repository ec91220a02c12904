import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {DailyValue} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import {averageSleepDuration} from '@domain/sleep/sleepDurations'
import {getRangePosition} from '@domain/statistics/baseline'
import {joinQuantity, type Quantity} from '@i18n/format/quantity'
import type {Localization} from '@i18n/localization'
import type {MetricCardData} from '@queries/dashboard/useMetricCard'
import type {DayReading} from '@queries/metrics/loadMetricOverview'

export interface CardText {
  /** A value, or the message that replaces it. */
  value: Quantity | string
  caption?: string
}

export interface CardSubject {
  type: MetricType
  data: MetricCardData
  /** The day that the dashboard shows. */
  day: DayKey
  today: DayKey
}

function getMeasurementCaption(
  value: DailyValue,
  {type, data, day, today}: CardSubject,
  {t, format}: Localization
): string {
  const {summary} = data
  if (value.day === day && summary.kind === 'trend' && summary.weeklyRate !== null) {
    return t('dashboard.card.weeklyTrend', {change: joinQuantity(format.metricChange(type, summary.weeklyRate))})
  }
  const dayText = format.relativeDay(value.day, today)
  return value.time === undefined ? dayText : t('common.dayAndTime', {day: dayText, time: format.time(value.time)})
}

function getValueCaption(value: DailyValue, subject: CardSubject, localization: Localization): string | undefined {
  const {type, data, day, today} = subject
  const {t, format} = localization
  const {usualRange} = data
  switch (METRICS[type].aggregation) {
    case 'measurement':
      return getMeasurementCaption(value, subject, localization)
    case 'sleep': {
      const sleep = data.sleepDays.find(sleepDay => sleepDay.day === day)?.main
      return sleep && format.timeRange(sleep)
    }
    case 'cumulative':
      if (day === today) return t('dashboard.card.soFar')
      break
    case 'vital':
      if (type === 'heartRate' && value.min !== undefined && value.max !== undefined) {
        return t('dashboard.card.dayRange', {range: format.metricRange(type, {low: value.min, high: value.max})})
      }
  }
  return usualRange && t(`dashboard.card.${getRangePosition(value.value, usualRange)}`)
}

function describeReading(reading: DayReading, subject: CardSubject, localization: Localization): CardText {
  const {t, format} = localization
  switch (reading.kind) {
    case 'value':
      return {
        value: format.metric(subject.type, reading.value.value),
        caption: getValueCaption(reading.value, subject, localization)
      }
    case 'shortSleep':
    case 'inBed':
      return {value: format.duration(reading.minutes), caption: t(`dashboard.card.${reading.kind}`)}
    case 'sourcesOff':
      return {value: t('dashboard.card.sourcesOff')}
    case 'noHeight':
      return {value: t('common.state.noData'), caption: t('dashboard.card.noHeight')}
    case 'noData':
      return {value: t('common.state.noData')}
  }
}

/** The text of a card for the dashboard's day. */
export function describeCard(subject: CardSubject, localization: Localization): CardText {
  return describeReading(subject.data.reading, subject, localization)
}

/** The text of a card for an earlier day that was picked in its preview. */
export function describeEarlierDay(earlierDay: DayKey, subject: CardSubject, localization: Localization): CardText {
  const {type, data, today} = subject
  const dayText = localization.format.relativeDay(earlierDay, today)
  const entry = data.history.find(({day}) => day === earlierDay)
  if (entry) return {value: localization.format.metric(type, entry.value), caption: dayText}

  const sleep = averageSleepDuration(data.sleepDays.filter(({day}) => day === earlierDay))
  const reading: DayReading =
    sleep && sleep.kind !== 'asleep' ? {kind: sleep.kind, minutes: sleep.minutes} : {kind: 'noData'}
  const {value, caption} = describeReading(reading, subject, localization)
  return {value, caption: caption ? `${dayText} · ${caption}` : dayText}
}

export function joinCardValue({value}: CardText): string {
  return typeof value === 'string' ? value : joinQuantity(value)
}
