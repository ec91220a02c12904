import {convertRange, convertSeries} from '@components/charts/metricAxis'
import type {ChartLayer} from '@components/charts/types'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {ValueRange} from '@data/models/sample'
import type {Localization} from '@i18n/localization'
import type {Theme} from '@styles/theme'

import {getLineMaxGap} from '../metricView'
import {createUsualRangeLayer} from '../usualRange'
import type {ChartData} from './chartData'

interface LayerInput {
  type: MetricType
  data: ChartData
  usualRange?: ValueRange
  localization: Localization
  theme: Theme
}

/** The layers for the `chart` of the metric table, above the usual range. */
export function createChartLayers({
  type,
  data,
  usualRange,
  localization,
  theme: {fills, colors}
}: LayerInput): ChartLayer[] {
  const color = fills[METRICS[type].color]
  const values = convertSeries(type, data.means, localization)
  const highlightedIndex = data.latestIndex
  const band = usualRange ? [createUsualRangeLayer(type, usualRange, color, localization)] : []

  switch (METRICS[type].chart) {
    case 'bars':
      return [...band, {kind: 'bars', values, color, highlightedIndex}]
    case 'divergingBars': {
      const barColors = values.map(value => (value !== null && value > 0 ? fills.energy : color))
      const zeroLine: ChartLayer = {kind: 'referenceLine', value: 0, color: colors.textMuted}
      return [...band, zeroLine, {kind: 'bars', values, color: barColors, highlightedIndex}]
    }
    case 'rangeBars': {
      const ranges = data.readingRanges.map(range => range && convertRange(type, range, localization))
      return [...band, {kind: 'rangeBars', ranges, color, highlightedIndex, marks: {values, color: colors.textPrimary}}]
    }
    case 'line':
      return [...band, {kind: 'line', values, color, highlightedIndex, hasPoints: true, maxGap: getLineMaxGap(type)}]
  }
}
