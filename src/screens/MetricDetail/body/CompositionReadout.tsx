import type {ReactElement} from 'react'

import {formatBucketLabel} from '@components/charts/periodAxis'
import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {Series} from '@components/charts/types'
import type {Quantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

import {SeriesReadout} from '../components/SeriesReadout'
import type {MetricView} from '../metricView'

interface Props {
  view: MetricView
  /** In kg, one for each bucket. At least one bucket has a value. */
  fatMasses: Series
  leanMasses: Series
  selection: ChartSelection
}

/** The masses of the selected bucket, or else of the latest one. */
export function CompositionReadout({view: {period, today}, fatMasses, leanMasses, selection}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {colors, fills} = useTheme()
  const selectedIndex = useSelectedIndex(selection)
  const hasSelectedMass = selectedIndex !== null && fatMasses[selectedIndex] !== null
  const index = hasSelectedMass ? selectedIndex : fatMasses.findLastIndex(mass => mass !== null)
  const formatMass = (massKg: number | null): Quantity | null =>
    massKg === null ? null : format.metric('weight', massKg)

  return (
    <SeriesReadout
      label={formatBucketLabel(period, index, today, localization)}
      figures={[
        {
          testID: 'fat-mass',
          quantity: formatMass(fatMasses[index]),
          label: t('body.composition.fatMass'),
          color: fills.body,
          shape: 'line'
        },
        {
          testID: 'lean-mass',
          quantity: formatMass(leanMasses[index]),
          label: t('body.composition.leanMass'),
          color: colors.textSecondary,
          shape: 'dashedLine'
        }
      ]}
    />
  )
}
