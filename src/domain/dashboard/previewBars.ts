import {extent} from 'd3-array'
import {scaleLinear} from 'd3-scale'

import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {ValueRange} from '@data/models/sample'

/** The height of the lowest value on a scale that does not start at zero. */
const LOWEST_BAR_FRACTION = 0.35

/**
 * Bar heights from 0 to 1, and null for a missing day. Totals and sleep start at zero.
 * Vitals and measurements vary too little for that, so their scale spans the usual range and the values.
 */
export function scalePreviewBars(
  type: MetricType,
  values: (number | null)[],
  usualRange?: ValueRange
): (number | null)[] {
  const [low = 0, high = 0] = extent([...values, usualRange?.low, usualRange?.high], value => value)
  const scale =
    METRICS[type].chart === 'bars'
      ? scaleLinear([0, high || 1], [0, 1])
      : scaleLinear([low, high], [LOWEST_BAR_FRACTION, 1])
  return values.map(value => (value === null ? null : scale(value)))
}
