import type {ReactElement} from 'react'

import {formatBucketLabel} from '@components/charts/periodAxis'
import {useSelectedIndex} from '@components/charts/selection'
import type {Series} from '@components/charts/types'
import {useLocalization} from '@i18n/localization'

import {SeriesReadout} from '../components/SeriesReadout'
import type {MetricView} from '../metricView'

export interface ComparedSeries {
  name: string
  /** The mean over the period and per bucket, in the canonical unit. */
  mean: number | null
  means: Series
  color: string
  isDashed?: boolean
}

/** The legend, with each source's average, or its value in the selected bucket. */
export function ComparisonReadout({view, series}: {view: MetricView; series: ComparedSeries[]}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const index = useSelectedIndex(view.selection)
  return (
    <SeriesReadout
      label={index === null ? t('common.average') : formatBucketLabel(view.period, index, view.today, localization)}
      figures={series.map(({name, mean, means, color, isDashed}, seriesIndex) => {
        const value = index === null ? mean : means[index]
        return {
          testID: `compared-value-${seriesIndex + 1}`,
          quantity: value === null ? null : format.metric(view.type, value),
          label: name,
          color,
          shape: isDashed ? 'dashedLine' : 'line'
        }
      })}
    />
  )
}
