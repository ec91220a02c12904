import type {LegendItem} from '@components/charts/Legend'
import {convertRange} from '@components/charts/metricAxis'
import type {BandLayer} from '@components/charts/types'
import type {MetricType} from '@data/models/metric'
import type {ValueRange} from '@data/models/sample'
import type {Localization} from '@i18n/localization'

export function createUsualRangeLayer(
  type: MetricType,
  usualRange: ValueRange,
  color: string,
  localization: Localization
): BandLayer {
  return {kind: 'band', range: convertRange(type, usualRange, localization), color}
}

export function createUsualRangeLegend(
  type: MetricType,
  usualRange: ValueRange,
  color: string,
  {t, format}: Localization
): LegendItem {
  const range = format.metricRange(type, usualRange)
  return {label: t('metrics.usualRange', {range}), color, shape: 'band'}
}
