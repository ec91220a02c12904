import type {UseQueryResult} from '@tanstack/react-query'

import type {DayKey} from '@data/models/time'

import {useHealthQuery} from '../core/useHealthQuery'
import {type ActivityRing, loadActivityRings} from './loadActivityRings'

export function useActivityRings(day: DayKey): UseQueryResult<ActivityRing[]> {
  return useHealthQuery(['activityRings', day], context => loadActivityRings(context, day))
}
