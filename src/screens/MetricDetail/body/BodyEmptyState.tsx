import type {ReactElement} from 'react'

import {StateView} from '@components/StateView'
import {METRICS} from '@data/models/metricTable'
import type {DayKey} from '@data/models/time'
import {toWritableType} from '@domain/body/entries'
import {useLocalization} from '@i18n/localization'
import {useBmiReading} from '@queries/body/useBmiReading'
import type {BodySeries} from '@queries/body/useBodySeries'

import type {MetricView} from '../metricView'
import {LogButton} from './LogButton'

/** True when no period can have a value. A period before the first entry shows an empty chart instead. */
export function isEmptyState({reading}: BodySeries, {day, today}: MetricView): boolean {
  return reading.kind === 'noHeight' || (reading.kind === 'noData' && day === today)
}

/** Offers the height first, because BMI needs it only once. */
function BmiLogButton({day}: {day: DayKey}): ReactElement {
  return <LogButton type={useBmiReading(day).data?.height ? 'weight' : 'height'} />
}

export function BodyEmptyState({view: {type, day}}: {view: MetricView}): ReactElement {
  const {t} = useLocalization()

  return (
    <StateView
      testID="latest-value"
      icon={METRICS[type].icon}
      color="body"
      title={t('common.state.noData')}
      message={t(`body.empty.${type === 'bmi' || type === 'bodyFat' ? type : 'weight'}`)}>
      {type === 'bmi' ? <BmiLogButton day={day} /> : <LogButton type={toWritableType(type)} />}
    </StateView>
  )
}
