import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {Quantity} from '@i18n/format/quantity'
import {SPACING} from '@styles/layout'

interface Props {
  label: string
  quantity: Quantity
  /** Set on the figure. */
  testID?: string
  /** Shown at the trailing edge, such as a badge. */
  children?: ReactNode
}

/** The header of a secondary card: a figure under its overline. */
export function FigureHeader({label, quantity, testID, children}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.figure}>
        <Text variant="overline">{label}</Text>
        <ValueText testID={testID} quantity={quantity} />
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm},
  figure: {flexShrink: 1, gap: SPACING.xs}
})
