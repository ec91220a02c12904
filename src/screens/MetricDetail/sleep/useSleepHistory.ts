import type {UseQueryResult} from '@tanstack/react-query'

import type {SleepDay} from '@data/models/sleep'
import {SLEEP_DEBT_DAY_COUNT} from '@domain/sleep/sleepDebt'
import {getTrailingRange} from '@domain/time/days'
import {useSleepDays} from '@queries/sleep/useSleepDays'

import type {MetricView} from '../metricView'

/** The period's days, and the earlier ones that the Sleep Debt of its first day needs. */
export function useSleepHistory({period, sourceId}: MetricView): UseQueryResult<SleepDay[]> {
  const {firstDay} = getTrailingRange(period.firstDay, SLEEP_DEBT_DAY_COUNT)
  return useSleepDays({firstDay, lastDay: period.lastDay}, sourceId)
}
