import type {UseQueryResult} from '@tanstack/react-query'

import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {toDayKey, toDayRange, toTimeInterval} from '@domain/time/days'
import type {HealthContext} from '@queries/core/healthContext'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {loadLatestMeasurement} from '@queries/metrics/loadMeasurements'

export interface EntryReference {
  clientId: string
  time: number
}

async function loadOwnSample(
  {reader}: HealthContext,
  type: WritableType,
  {clientId, time}: EntryReference
): Promise<HealthSample | null> {
  const day = toDayKey(time)
  const {start, end} = toTimeInterval(toDayRange(day))
  return (await reader.query(type, start, end)).find(sample => sample.clientId === clientId) ?? null
}

/** The sample that prefills the form: the one that `editedEntry` refers to, or without it the latest of `type`. */
export function useInitialSample(
  type: WritableType,
  editedEntry?: EntryReference
): UseQueryResult<HealthSample | null> {
  return useHealthQuery(['initialSample', type, editedEntry], context =>
    editedEntry ? loadOwnSample(context, type, editedEntry) : loadLatestMeasurement(context, type, context.today)
  )
}
