import type {UseQueryResult} from '@tanstack/react-query'

import {METRIC_TYPES} from '@data/models/metric'
import {getAccessLevel} from '@domain/access/accessLevel'
import {getTrailingRange} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {loadIfGranted} from '../core/loadIfGranted'
import {useHealthQuery} from '../core/useHealthQuery'
import {loadMetricOverview} from '../metrics/loadMetricOverview'
import {loadUnmergedWorkouts} from '../workoutList/loadWorkouts'

/** What keeps the whole dashboard from showing data, if anything. */
export type StoreState = 'denied' | 'empty' | 'ready'

const WORKOUT_DAY_COUNT = 28

/** Makes the same reads as today's cards and Training Load, so it adds no store call. */
async function loadIsStoreEmpty(context: HealthContext): Promise<boolean> {
  const workouts = await loadIfGranted(
    loadUnmergedWorkouts(context, getTrailingRange(context.today, WORKOUT_DAY_COUNT))
  )
  if (workouts?.length) return false

  const overviews = await Promise.all(
    METRIC_TYPES.map(type => loadIfGranted(loadMetricOverview(context, type, context.today)))
  )
  return overviews.every(overview => !overview || (overview.history.length === 0 && overview.reading.kind === 'noData'))
}

async function loadStoreState(context: HealthContext): Promise<StoreState> {
  if (getAccessLevel(await context.reader.getAccessStatus()) === 'denied') return 'denied'
  return (await loadIsStoreEmpty(context)) ? 'empty' : 'ready'
}

export function useStoreState(): UseQueryResult<StoreState> {
  return useHealthQuery(['storeState'], loadStoreState)
}
