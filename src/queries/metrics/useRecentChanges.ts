import type {UseQueryResult} from '@tanstack/react-query'

import type {DayKey} from '@data/models/time'
import type {MetricChange} from '@domain/metrics/summary'

import {useHealthQuery} from '../core/useHealthQuery'
import {loadRecentChanges} from './loadRecentChanges'

export function useRecentChanges(day: DayKey): UseQueryResult<MetricChange[]> {
  return useHealthQuery(['recentChanges', day], context => loadRecentChanges(context, day))
}
