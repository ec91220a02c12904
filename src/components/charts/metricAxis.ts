import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {ValueRange} from '@data/models/sample'
import {joinQuantity} from '@i18n/format/quantity'
import type {Localization} from '@i18n/localization'

import type {Series, YAxis} from './types'

/** Converts canonical values to the display unit, in which the ticks of `getMetricAxis` are round. */
export function convertSeries(type: MetricType, values: Series, {format}: Localization): Series {
  return values.map(value => (value === null ? null : format.convertMetric(type, value)))
}

export function convertRange(type: MetricType, {low, high}: ValueRange, {format}: Localization): ValueRange {
  return {low: format.convertMetric(type, low), high: format.convertMetric(type, high)}
}

export function getMetricAxis(type: MetricType, {format}: Localization): YAxis {
  const {chart, fractionDigits} = METRICS[type]
  if (type === 'sleep') {
    return {
      isDuration: true,
      formatTick: hours => joinQuantity([{value: format.number(hours), unit: format.metricUnit(type)}])
    }
  }
  if (chart === 'divergingBars') {
    return {minTickStep: 0.2, formatTick: value => format.signedNumber(value, fractionDigits)}
  }
  return {formatTick: value => format.number(value)}
}
