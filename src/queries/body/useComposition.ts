import type {UseQueryResult} from '@tanstack/react-query'

import type {DayRange} from '@data/models/time'
import {type BodyComposition, calculateComposition} from '@domain/body/composition'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {loadDailyValues} from '@queries/metrics/loadDailyValues'

/** `sourceId` selects the source of body fat. Weight always comes from every enabled source. */
export function useComposition(range: DayRange, sourceId?: string): UseQueryResult<BodyComposition[]> {
  return useHealthQuery(['composition', range.firstDay, range.lastDay, sourceId], async context => {
    const [weights, bodyFatValues] = await Promise.all([
      loadDailyValues(context, 'weight', range),
      loadDailyValues(context, 'bodyFat', range, sourceId)
    ])
    return calculateComposition(weights, bodyFatValues)
  })
}
