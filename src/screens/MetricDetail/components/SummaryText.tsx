import type {ReactElement} from 'react'

import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {formatSummary} from '@i18n/metricSummary'
import {useMetricOverview} from '@queries/metrics/useMetricOverview'

import type {MetricView} from '../metricView'

export function SummaryText({view: {type, day, today, sourceId}}: {view: MetricView}): ReactElement | null {
  const localization = useLocalization()
  const {t, format} = localization
  const {data: overview, isPending} = useMetricOverview(type, day, sourceId)
  if (!overview) return isPending ? <Skeleton width="80%" height={19} /> : null

  const sentence = formatSummary(localization, type, overview.summary)
  const needsDate = day !== today && overview.summary.kind !== 'insufficientData'
  return (
    <Text testID="metric-summary" variant="bodyMedium" color="textSecondary">
      {needsDate ? t('metrics.summary.asOf', {date: format.date(day, 'dayMonthYear'), sentence}) : sentence}
    </Text>
  )
}
