import type {ReactElement} from 'react'

import {Legend} from '@components/charts/Legend'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {ValueRange} from '@data/models/sample'
import {useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

export function UsualRangeLegend({type, usualRange}: {type: MetricType; usualRange: ValueRange}): ReactElement {
  const {t, format} = useLocalization()
  const color = useTheme().fills[METRICS[type].color]
  const lowText = format.metricNumber(type, usualRange.low)
  const isSingleValue = lowText === format.metricNumber(type, usualRange.high)
  const range = isSingleValue ? lowText : format.metricRange(type, usualRange)
  return <Legend items={[{label: t('metrics.usualRange', {range}), color, shape: 'band'}]} />
}
