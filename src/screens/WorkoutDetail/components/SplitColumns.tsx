import {StyleSheet, useWindowDimensions, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text, type TextProps} from '@components/Text'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {SPACING} from '@styles/layout'

import type {SplitCells} from '../splitRows'

const COLUMNS = {
  distance: {width: 42, align: 'left'},
  duration: {width: 50, align: 'left'},
  speed: {width: 40, align: 'left'},
  heartRate: {width: 34, align: 'right'},
  elevation: {width: 42, align: 'right'}
} as const

/** In a narrower window, the speed replaces the duration, since both together leave the bar no width. */
const MIN_ALL_COLUMNS_WIDTH = 350

const HEADER_TEXT: TextProps = {variant: 'overline'}
const FIGURE_TEXT: TextProps = {variant: 'titleSmall', isTabular: true}
const CELL_TEXT: TextProps = {variant: 'bodyMedium', color: 'textSecondary', isTabular: true}

interface Props {
  cells: SplitCells
  isHeader?: boolean
  bar?: ReactNode
  durationTestID?: string
}

/** The column layout that the header and the rows of the splits table share. */
export function SplitColumns({cells, isHeader, bar, durationTestID}: Props): ReactElement {
  const {fontScale} = useWindowDimensions()
  const hasDuration = !useIsNarrow(MIN_ALL_COLUMNS_WIDTH) || cells.speed === undefined
  const renderCell = (column: keyof SplitCells, textProps = CELL_TEXT): ReactNode =>
    cells[column] !== undefined && (
      <Text
        {...(isHeader ? HEADER_TEXT : textProps)}
        align={COLUMNS[column].align}
        style={{minWidth: COLUMNS[column].width * fontScale}}>
        {cells[column]}
      </Text>
    )
  return (
    <View style={styles.row}>
      {renderCell('distance')}
      {hasDuration && renderCell('duration', {...FIGURE_TEXT, testID: durationTestID})}
      {renderCell('speed', hasDuration ? CELL_TEXT : FIGURE_TEXT)}
      <View style={styles.bar}>{bar}</View>
      {renderCell('heartRate')}
      {renderCell('elevation')}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  bar: {flex: 1}
})
