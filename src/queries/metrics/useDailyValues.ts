import type {UseQueryResult} from '@tanstack/react-query'

import type {MetricType} from '@data/models/metric'
import type {DailyValue} from '@data/models/sample'
import type {DayRange} from '@data/models/time'

import {useHealthQuery} from '../core/useHealthQuery'
import {loadDailyValues} from './loadDailyValues'

interface DailyValuesOptions {
  sourceId?: string
  enabled?: boolean
}

export function useDailyValues(
  type: MetricType,
  range: DayRange,
  {sourceId, enabled}: DailyValuesOptions = {}
): UseQueryResult<DailyValue[]> {
  return useHealthQuery(
    ['dailyValues', type, range.firstDay, range.lastDay, sourceId],
    context => loadDailyValues(context, type, range, sourceId),
    {enabled}
  )
}
