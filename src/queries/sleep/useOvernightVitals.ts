import type {UseQueryResult} from '@tanstack/react-query'

import type {DayKey} from '@data/models/time'

import {useHealthQuery} from '../core/useHealthQuery'
import {loadOvernightVital, loadOvernightVitals, type OvernightType, type OvernightVital} from './loadOvernightVitals'

export function useOvernightVitals(day: DayKey): UseQueryResult<OvernightVital[]> {
  return useHealthQuery(['overnightVitals', day], context => loadOvernightVitals(context, day))
}

export function useOvernightVital(type: OvernightType, day: DayKey, sourceId?: string): UseQueryResult<OvernightVital> {
  return useHealthQuery(['overnightVital', type, day, sourceId], context =>
    loadOvernightVital(context, type, day, sourceId)
  )
}
