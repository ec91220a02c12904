import type {ReactElement} from 'react'

import {StateView} from '@components/StateView'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import {toWritableType} from '@domain/body/entries'
import {useLocalization} from '@i18n/localization'
import type {BodySeries} from '@queries/body/useBodySeries'

import type {MetricView} from '../metricView'
import {LogButton} from './LogButton'

/** True when no period can have a value. A period before the first entry shows an empty chart instead. */
export function isEmptyState({reading}: BodySeries, {day, today}: MetricView): boolean {
  return reading.kind === 'noHeight' || (reading.kind === 'noData' && day === today)
}

export function BodyEmptyState({type, isHeightMissing}: {type: MetricType; isHeightMissing: boolean}): ReactElement {
  const {t} = useLocalization()

  return (
    <StateView
      testID="latest-value"
      icon={METRICS[type].icon}
      color="body"
      title={t('common.state.noData')}
      message={t(`body.empty.${type === 'bmi' || type === 'bodyFat' ? type : 'weight'}`)}>
      <LogButton type={isHeightMissing ? 'height' : toWritableType(type)} />
    </StateView>
  )
}
