import type {ReactElement} from 'react'

import {StatRow} from '@components/StatRow'
import {Text} from '@components/Text'
import type {MetricType} from '@data/models/metric'
import type {RangeStatistics} from '@domain/ranges/rangeStatistics'
import {useLocalization} from '@i18n/localization'

import type {SourcePair} from '../hooks/useSourceChoice'

interface Props {
  type: MetricType
  sources: SourcePair
  difference: RangeStatistics | null
}

export function DifferenceSummary({type, sources: [first, second], difference}: Props): ReactElement {
  const {t, format} = useLocalization()
  const stats = [
    {
      testID: 'mean-difference',
      label: t('metrics.comparison.difference'),
      quantity: difference && format.metricChange(type, difference.mean)
    },
    {
      testID: 'common-day-count',
      label: t('metrics.comparison.commonDays'),
      quantity: [{value: format.number(difference?.dayCount ?? 0)}]
    }
  ]
  return (
    <>
      <StatRow stats={stats} />
      <Text variant="bodyMedium" color="textSecondary">
        {difference
          ? t('metrics.comparison.differenceNote', {first: first.name, second: second.name})
          : t('metrics.comparison.noCommonDays')}
      </Text>
    </>
  )
}
