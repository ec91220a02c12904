import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text, type TextProps} from '@components/Text'
import {SPACING} from '@styles/layout'

import type {SplitCells} from '../splitRows'

const HEADER_TEXT: TextProps = {variant: 'overline'}
const DURATION_TEXT: TextProps = {variant: 'titleSmall', isTabular: true}
const CELL_TEXT: TextProps = {variant: 'bodyMedium', color: 'textSecondary', isTabular: true}

interface Props {
  cells: SplitCells
  isHeader?: boolean
  bar?: ReactNode
  durationTestID?: string
}

/** The column layout that the header and the rows of the splits table share. */
export function SplitColumns({cells, isHeader, bar, durationTestID}: Props): ReactElement {
  const renderCell = (column: keyof SplitCells, textProps = CELL_TEXT): ReactNode =>
    cells[column] !== undefined && (
      <Text {...(isHeader ? HEADER_TEXT : textProps)} style={styles[column]}>
        {cells[column]}
      </Text>
    )
  return (
    <View style={styles.row}>
      {renderCell('distance')}
      {renderCell('duration', {...DURATION_TEXT, testID: durationTestID})}
      {renderCell('speed')}
      <View style={styles.bar}>{bar}</View>
      {renderCell('heartRate')}
      {renderCell('elevation')}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  distance: {minWidth: 42},
  duration: {minWidth: 50},
  speed: {minWidth: 40},
  bar: {flex: 1},
  heartRate: {minWidth: 34, textAlign: 'right'},
  elevation: {minWidth: 42, textAlign: 'right'}
})
