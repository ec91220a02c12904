import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Legend, type LegendItem} from '@components/charts/Legend'
import {ReadoutArea} from '@components/charts/ReadoutArea'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useIsLargeText} from '@hooks/useIsLargeText'
import type {Quantity} from '@i18n/format/quantity'
import {SPACING} from '@styles/layout'

interface SeriesFigure extends LegendItem {
  /** Null shows a dash. */
  quantity: Quantity | null
  testID: string
}

/** The header of a chart with two series: the figure of each above its legend entry. */
export function SeriesReadout({label, figures}: {label: string; figures: SeriesFigure[]}): ReactElement {
  const isStacked = useIsLargeText()
  return (
    <ReadoutArea gap={SPACING.xs}>
      <Text variant="overline">{label}</Text>
      <View style={[styles.figures, !isStacked && styles.row]}>
        {figures.map(({testID, quantity, ...legendItem}) => (
          <View key={testID} accessible style={!isStacked && styles.column}>
            <ValueText testID={testID} quantity={quantity} isTabular />
            <Legend items={[legendItem]} />
          </View>
        ))}
      </View>
    </ReadoutArea>
  )
}

const styles = StyleSheet.create({
  figures: {gap: SPACING.sm},
  row: {flexDirection: 'row'},
  column: {flex: 1}
})
