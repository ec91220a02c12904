import type {UseQueryResult} from '@tanstack/react-query'

import type {DailyScores} from '@data/models/scores'
import type {DayKey} from '@data/models/time'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadDailyScores} from './loadDailyScores'

export function useDailyScores(day: DayKey): UseQueryResult<DailyScores> {
  return useHealthQuery(['dailyScores', day], context => loadDailyScores(context, day))
}
