import type {UseQueryResult} from '@tanstack/react-query'

import type {SuggestedEffort} from '@domain/trainingLoad/suggestedEffort'
import {useHealthQuery} from '@queries/core/useHealthQuery'

import {loadSuggestedEffort, type WorkoutReference} from './loadSuggestedEffort'

export function useSuggestedEffort({id, start}: WorkoutReference): UseQueryResult<SuggestedEffort | null> {
  return useHealthQuery(['suggestedEffort', id, start], context => loadSuggestedEffort(context, {id, start}))
}
