import type {MetricType} from '@data/models/metric'
import type {DailyValue} from '@data/models/sample'
import type {DayRange} from '@data/models/time'
import {TREND_LOOKBACK_DAYS} from '@domain/body/trend'
import {shiftDay} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {loadDailyValues} from './loadDailyValues'

/** The values of `range`, extended backwards when the latest one lacks the lookback that its trend needs. */
export async function loadTrendValues(
  context: HealthContext,
  type: MetricType,
  range: DayRange,
  sourceId?: string
): Promise<DailyValue[]> {
  const values = await loadDailyValues(context, type, range, sourceId)
  const firstDay = shiftDay(values.at(-1)?.day ?? range.lastDay, -TREND_LOOKBACK_DAYS)
  return firstDay < range.firstDay ? loadDailyValues(context, type, {...range, firstDay}, sourceId) : values
}
