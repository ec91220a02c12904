import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Legend} from '@components/charts/Legend'
import {formatBucketLabel} from '@components/charts/periodAxis'
import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {Series} from '@components/charts/types'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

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

  const masses = [
    {
      testID: 'fat-mass',
      label: t('body.composition.fatMass'),
      color: fills.body,
      shape: 'line',
      massKg: fatMasses[index]
    },
    {
      testID: 'lean-mass',
      label: t('body.composition.leanMass'),
      color: colors.textSecondary,
      shape: 'dashedLine',
      massKg: leanMasses[index]
    }
  ] as const

  return (
    <View style={styles.readout}>
      <Text variant="overline">{formatBucketLabel(period, index, today, localization)}</Text>
      <View style={styles.masses}>
        {masses.map(({testID, massKg, ...legendItem}) => (
          <View key={testID} accessible style={styles.mass}>
            {massKg !== null && <ValueText testID={testID} quantity={format.metric('weight', massKg)} isTabular />}
            <Legend items={[legendItem]} />
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  readout: {gap: SPACING.xs},
  masses: {flexDirection: 'row', gap: SPACING.md},
  mass: {flex: 1, gap: SPACING.xxs}
})
