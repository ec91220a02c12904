import type {ReactElement} from 'react'

import {Divider} from '@components/Divider'
import {StatRow} from '@components/StatRow'
import type {MetricType} from '@data/models/metric'
import type {RangeStatistics} from '@domain/ranges/rangeStatistics'
import type {Quantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'

import type {MetricView} from '../metricView'
import {SummaryText} from './SummaryText'

/** Their values with units are too wide for a third of the card, and the readout above gives the unit. */
const TYPES_WITHOUT_UNIT: MetricType[] = ['sleep', 'vo2max']

/** A chart card's footer: the period's average, minimum and maximum, and the summary sentence. */
export function RangeSummary({view, statistics}: {view: MetricView; statistics: RangeStatistics}): ReactElement {
  const {type} = view
  const {t, format} = useLocalization()

  function formatStatistic(value: number): Quantity {
    return TYPES_WITHOUT_UNIT.includes(type) ? [{value: format.metricNumber(type, value)}] : format.metric(type, value)
  }

  return (
    <>
      <Divider />
      <StatRow
        stats={[
          {testID: 'range-average', label: t('common.average'), quantity: formatStatistic(statistics.mean)},
          {testID: 'range-minimum', label: t('common.minimum'), quantity: formatStatistic(statistics.min)},
          {testID: 'range-maximum', label: t('common.maximum'), quantity: formatStatistic(statistics.max)}
        ]}
      />
      <SummaryText view={view} />
    </>
  )
}
