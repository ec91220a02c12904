import {useSelectedIndex} from '@components/charts/selection'
import type {SleepDay} from '@data/models/sleep'
import type {DayKey} from '@data/models/time'
import {isDayInRange} from '@domain/time/days'
import type {Localization} from '@i18n/localization'

import type {MetricView} from '../metricView'

export interface SleepCardProps {
  view: MetricView
  /** Ascending. It starts before the period. */
  sleepDays: SleepDay[]
}

/** The period's latest day with data up to `view.day`. */
export function findLatestSleepDay({view, sleepDays}: SleepCardProps): SleepDay | undefined {
  return sleepDays.findLast(({day}) => isDayInRange(day, {firstDay: view.period.firstDay, lastDay: view.day}))
}

/** The latest day with data in the selected bucket, else in the period. A scrub renders the caller. */
export function useSelectedSleepDay({view, sleepDays}: SleepCardProps): SleepDay | undefined {
  const index = useSelectedIndex(view.selection)
  if (index === null) return findLatestSleepDay({view, sleepDays})
  return sleepDays.findLast(({day}) => isDayInRange(day, view.period.buckets[index]))
}

export function formatNight(day: DayKey, today: DayKey, {t, format}: Localization): string {
  return day === today ? t('sleep.lastNight') : format.relativeDay(day, today)
}
