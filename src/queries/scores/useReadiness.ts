import type {UseQueryResult} from '@tanstack/react-query'

import type {DayKey, DayRange} from '@data/models/time'
import type {Readiness} from '@domain/readiness/readiness'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadReadiness, loadReadinessHistory} from './loadReadiness'

export function useReadiness(day: DayKey): UseQueryResult<Readiness> {
  return useHealthQuery(['readiness', day], context => loadReadiness(context, day))
}

export function useReadinessHistory({firstDay, lastDay}: DayRange): UseQueryResult<Readiness[]> {
  return useHealthQuery(['readinessHistory', firstDay, lastDay], context =>
    loadReadinessHistory(context, {firstDay, lastDay})
  )
}
