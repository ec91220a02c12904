import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Legend} from '@components/charts/Legend'
import {formatBucketLabel} from '@components/charts/periodAxis'
import {useSelectedIndex} from '@components/charts/selection'
import type {Series} from '@components/charts/types'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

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
    <View style={styles.readout}>
      <Text variant="overline">
        {index === null ? t('common.average') : formatBucketLabel(view.period, index, view.today, localization)}
      </Text>
      <View style={styles.columns}>
        {series.map(({name, mean, means, color, isDashed}, seriesIndex) => {
          const value = index === null ? mean : means[index]
          return (
            <View key={seriesIndex} accessible style={styles.column}>
              <ValueText
                testID={`compared-value-${seriesIndex + 1}`}
                quantity={value === null ? null : format.metric(view.type, value)}
                isTabular
              />
              <Legend items={[{label: name, color, shape: isDashed ? 'dashedLine' : 'line'}]} />
            </View>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  readout: {gap: SPACING.sm, paddingTop: SPACING.xs},
  columns: {flexDirection: 'row', gap: SPACING.sm},
  column: {flex: 1, gap: SPACING.xxs}
})
