import type {UseQueryResult} from '@tanstack/react-query'

import type {MetricType} from '@data/models/metric'
import type {DayKey} from '@data/models/time'
import {isCumulativeType} from '@domain/metrics/metricTypes'

import type {HealthContext} from '../core/healthContext'
import {useHealthQuery} from '../core/useHealthQuery'
import {loadFirstSourceBuckets} from '../metrics/loadBuckets'
import {loadDailyValues} from '../metrics/loadDailyValues'

async function loadContributingSourceIds(context: HealthContext, type: MetricType, day: DayKey): Promise<string[]> {
  const range = {firstDay: day, lastDay: day}
  const contributions = isCumulativeType(type)
    ? await loadFirstSourceBuckets(context, type, range, 'hour')
    : await loadDailyValues(context, type, range)
  return [...new Set(contributions.flatMap(({sourceId}) => sourceId ?? []))]
}

/** The sources behind the value of `day`. For a total, each source that is the first with data in some hour. */
export function useContributingSourceIds(type: MetricType, day: DayKey): UseQueryResult<string[]> {
  return useHealthQuery(['contributingSourceIds', type, day], context => loadContributingSourceIds(context, type, day))
}
