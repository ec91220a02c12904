import type {UseQueryResult} from '@tanstack/react-query'

import type {SleepDay} from '@data/models/sleep'
import type {DayRange} from '@data/models/time'

import {useHealthQuery} from '../core/useHealthQuery'
import {loadSleepDays} from './loadSleepDays'

export function useSleepDays(range: DayRange, sourceId?: string): UseQueryResult<SleepDay[]> {
  return useHealthQuery(['sleepDays', range.firstDay, range.lastDay, sourceId], context =>
    loadSleepDays(context, range, sourceId)
  )
}
