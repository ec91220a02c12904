import {METRIC_TYPES} from '@data/models/metric'
import type {DayKey} from '@data/models/time'
import {type MetricChange, rankChanges, summarizeMetric} from '@domain/metrics/summary'

import type {HealthContext} from '../core/healthContext'
import {loadIfGranted} from '../core/loadIfGranted'
import {loadMetricHistory} from './loadMetricOverview'

/**
 * Up to three changes of at least 5%, largest first. Denied metrics are left out.
 * Any other failure rejects, because a ranking without that metric could be wrong.
 */
export async function loadRecentChanges(context: HealthContext, day: DayKey): Promise<MetricChange[]> {
  const summaries = await Promise.all(
    METRIC_TYPES.map(async type => {
      const history = await loadIfGranted(loadMetricHistory(context, type, day))
      return {type, summary: summarizeMetric(type, history ?? [], day, context.today)}
    })
  )
  return rankChanges(summaries)
}
