import type {UseQueryResult} from '@tanstack/react-query'

import type {HealthSample} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import {findHeightAt} from '@domain/body/bmi'
import {getDayEnd} from '@domain/time/days'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {loadHeights} from '@queries/metrics/loadMeasurements'
import {loadMetricOverview} from '@queries/metrics/loadMetricOverview'

export interface BmiReading {
  bmi?: number
  /** The height that `bmi` uses. Without a weight, the one that applies on the day. */
  height?: HealthSample
  /** A height recorded after the weight, which applies from the next weight on. */
  newerHeight?: HealthSample
}

export function useBmiReading(day: DayKey, sourceId?: string): UseQueryResult<BmiReading> {
  return useHealthQuery(['bmiReading', day, sourceId], async context => {
    const [{reading}, heights] = await Promise.all([
      loadMetricOverview(context, 'bmi', day, sourceId),
      loadHeights(context)
    ])
    const value = reading.kind === 'value' ? reading.value : undefined
    const latestHeight = findHeightAt(heights, getDayEnd(day) - 1)
    const height = value?.time === undefined ? latestHeight : findHeightAt(heights, value.time)
    return {bmi: value?.value, height, newerHeight: latestHeight === height ? undefined : latestHeight}
  })
}
