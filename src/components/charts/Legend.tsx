import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {SPACING} from '@styles/layout'

export interface LegendItem {
  label: string
  color: string
  shape: 'line' | 'dashedLine' | 'band' | 'bar' | 'dot'
}

function LegendSwatch({color, shape}: Omit<LegendItem, 'label'>): ReactElement {
  const mark = <View style={[styles[shape], {backgroundColor: color}]} />
  return (
    <View style={styles.swatch}>
      {mark}
      {shape === 'dashedLine' && mark}
    </View>
  )
}

export function Legend({items}: {items: LegendItem[]}): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map(({label, ...swatch}, index) => (
        <View key={index} style={styles.item}>
          <LegendSwatch {...swatch} />
          <Text variant="bodySmall" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs},
  item: {flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1},
  label: {flexShrink: 1},
  swatch: {flexDirection: 'row', gap: 3},
  line: {width: 13, height: 3, borderRadius: 1.5},
  dashedLine: {width: 5, height: 2, borderRadius: 1},
  band: {width: 13, height: 10, borderRadius: 3, opacity: 0.3},
  bar: {width: 10, height: 10, borderRadius: 3},
  dot: {width: 6, height: 6, borderRadius: 3}
})
