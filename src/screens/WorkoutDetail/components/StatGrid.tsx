import {StyleSheet, useWindowDimensions, View} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {Quantity} from '@i18n/format/quantity'
import {SCREEN_MARGIN, SPACING} from '@styles/layout'

const MIN_COLUMN_WIDTH = 98
const MAX_COLUMN_COUNT = 3

interface Props {
  stats: {label: string; quantity: Quantity; testID?: string}[]
}

/** A card of labelled figures in as many columns as fit. */
export function StatGrid({stats}: Props): ReactElement {
  const {width, fontScale} = useWindowDimensions()
  const innerWidth = width - 2 * (SCREEN_MARGIN + SPACING.lg)
  const fittingCount = Math.max(Math.floor(innerWidth / (MIN_COLUMN_WIDTH * fontScale)), 1)
  // Four figures form a square instead of leaving one alone in a row.
  const columnCount = Math.min(fittingCount, stats.length === 4 ? 2 : MAX_COLUMN_COUNT)
  return (
    <Card style={styles.grid}>
      {stats.map(({label, quantity, testID}) => (
        <View key={label} accessible style={[styles.cell, {width: `${Math.floor(100 / columnCount)}%`}]}>
          <Text variant="overline">{label}</Text>
          <ValueText testID={testID} variant="titleLarge" quantity={quantity} />
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg, columnGap: 0},
  cell: {gap: SPACING.xxs, paddingRight: SPACING.xs}
})
