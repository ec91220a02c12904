import {bisector, sort} from 'd3-array'

import type {HealthSample} from '@data/models/sample'
import {MINUTE_MS} from '@data/models/time'

const DUPLICATE_WINDOW_MS = 5 * MINUTE_MS

const endBisector = bisector((sample: HealthSample) => sample.end)

/**
 * Drops each sample that lies within 5 minutes of one from an earlier source in `sourceIds`, which must list the
 * source of every sample. The result is in ascending time order.
 */
export function mergeMeasurements(samples: readonly HealthSample[], sourceIds: readonly string[]): HealthSample[] {
  const sortedSamples = sort(samples, sample => sample.end)

  return sortedSamples.filter(sample => {
    const rank = sourceIds.indexOf(sample.sourceId)
    const neighbors = sortedSamples.slice(
      endBisector.left(sortedSamples, sample.end - DUPLICATE_WINDOW_MS),
      endBisector.right(sortedSamples, sample.end + DUPLICATE_WINDOW_MS)
    )
    return neighbors.every(neighbor => sourceIds.indexOf(neighbor.sourceId) >= rank)
  })
}
