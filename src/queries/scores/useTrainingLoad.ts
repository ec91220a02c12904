import type {UseQueryResult} from '@tanstack/react-query'

import type {DayKey, DayRange} from '@data/models/time'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadTrainingHistory, loadTrainingLoad, type TrainingHistory, type TrainingLoadDetails} from './loadTrainingLoad'

export function useTrainingLoad(day: DayKey): UseQueryResult<TrainingLoadDetails> {
  return useHealthQuery(['trainingLoad', day], context => loadTrainingLoad(context, day))
}

export function useTrainingHistory({firstDay, lastDay}: DayRange): UseQueryResult<TrainingHistory> {
  return useHealthQuery(['trainingHistory', firstDay, lastDay], context =>
    loadTrainingHistory(context, {firstDay, lastDay})
  )
}
