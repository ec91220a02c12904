import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {formatBucketLabel} from '@components/charts/periodAxis'
import {useSelectedIndex} from '@components/charts/selection'
import {METRICS} from '@data/models/metricTable'
import {hasDailyBuckets} from '@domain/ranges/periods'
import {type Localization, useLocalization} from '@i18n/localization'
import {describeChange} from '@i18n/metricSummary'
import type {MetricOverview} from '@queries/metrics/loadMetricOverview'

import {Readout} from '../components/Readout'
import type {MetricView} from '../metricView'
import type {ChartData} from './chartData'

/** Says what kind of figure the readout shows for the bucket at `index`. */
export function formatCaption(
  {type, period, today}: MetricView,
  data: ChartData,
  index: number,
  {t, format}: Localization
): string {
  const {chart, aggregation} = METRICS[type]
  const readingRange = data.readingRanges[index]
  if (chart === 'rangeBars' && readingRange) {
    return t('metrics.caption.averageAndRange', {range: format.metricRange(type, readingRange)})
  }
  if (chart === 'divergingBars') return t('metrics.caption.baseline')
  if (!hasDailyBuckets(period))
    return t(aggregation === 'cumulative' ? 'metrics.caption.dailyAverage' : 'common.average')
  if (aggregation === 'cumulative') {
    return t(period.buckets[index].firstDay === today ? 'metrics.caption.totalSoFar' : 'metrics.caption.total')
  }
  return t(aggregation === 'measurement' ? 'metrics.caption.measurement' : 'metrics.caption.dayAverage')
}

interface Props {
  view: MetricView
  data: ChartData
  overview?: MetricOverview
}

export function MetricReadout({view, data, overview}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {type, period, day, today, selection} = view
  const selectedIndex = useSelectedIndex(selection)
  const index = selectedIndex ?? data.latestIndex

  if (index === null) {
    // Only a measurement has a reading from before the period.
    const latest = overview?.reading.kind === 'value' ? overview.reading.value : undefined
    return (
      <Readout
        label={format.relativeDay(latest?.day ?? day, today)}
        quantity={latest ? format.metric(type, latest.value) : null}
        caption={latest && t('metrics.caption.latestMeasurement')}
      />
    )
  }

  const mean = data.means[index]
  const isCurrent = selectedIndex === null && day === today && hasDailyBuckets(period)
  const change = isCurrent && overview ? describeChange(localization, type, overview.summary) : null
  return (
    <Readout
      label={formatBucketLabel(period, index, today, localization)}
      quantity={mean === null ? null : format.metric(type, mean)}
      caption={formatCaption(view, data, index, localization)}
      badge={change && <Badge label={change.chipLabel} color={change.color} />}
    />
  )
}
