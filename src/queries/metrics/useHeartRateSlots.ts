import type {UseQueryResult} from '@tanstack/react-query'

import {type DayKey, MINUTE_MS} from '@data/models/time'
import {groupIntoSlots, type TimeSlot} from '@domain/metrics/timeSlots'
import {toDayRange, toTimeInterval} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {useHealthQuery} from '../core/useHealthQuery'
import {loadDailyValues} from './loadDailyValues'

const SLOT_MS = 30 * MINUTE_MS

async function loadHeartRateSlots(context: HealthContext, day: DayKey, sourceId?: string): Promise<TimeSlot[]> {
  const range = toDayRange(day)
  const interval = toTimeInterval(range)
  const daySourceId = (await loadDailyValues(context, 'heartRate', range, sourceId)).at(0)?.sourceId
  const samples = daySourceId
    ? await context.reader.query('heartRate', interval.start, interval.end, [daySourceId])
    : []
  return groupIntoSlots(samples, interval, SLOT_MS)
}

/** The heart rate range of each half hour of `day`, from the source that supplies the day's value. */
export function useHeartRateSlots(day: DayKey, sourceId?: string): UseQueryResult<TimeSlot[]> {
  return useHealthQuery(['heartRateSlots', day, sourceId], context => loadHeartRateSlots(context, day, sourceId))
}
