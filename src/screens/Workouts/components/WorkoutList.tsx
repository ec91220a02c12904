import {memo, type ReactElement, type ReactNode, useCallback, useMemo} from 'react'
import {View} from 'react-native'
import {FlashList} from '@shopify/flash-list'
import {replaceEqualDeep} from '@tanstack/react-query'

import {Divider} from '@components/Divider'
import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {useScreenContentStyle} from '@components/Screen'
import {SectionHeader} from '@components/SectionHeader'
import {WorkoutRow} from '@components/WorkoutRow'
import type {Workout} from '@data/models/workout'
import {createHistoryItems, type HistoryItem} from '@domain/workoutHistory/listItems'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

import {useVisibleWorkouts} from '../hooks/useVisibleWorkouts'

interface Props {
  /** Newest first. Must be memoized. */
  workouts: Workout[]
  /** Replaces the month header, when all workouts are of one day. */
  title?: string
  header: ReactNode
  footer: ReactNode
  onVisibleChange: (visibleWorkouts: Workout[]) => void
}

/** Compares by value, because another date range or a totals read yields an equal workout in a new object. */
const ValueMemoizedRow = memo(WorkoutRow, (previous, next) => replaceEqualDeep(previous, next) === previous)

export function WorkoutList({workouts, title, header, footer, onVisibleChange}: Props): ReactElement {
  const styles = useStyles()
  const contentStyle = useScreenContentStyle()
  const {format} = useLocalization()
  const today = useToday()
  const items = useMemo(() => createHistoryItems(workouts), [workouts])
  const reportVisibleWorkouts = useVisibleWorkouts(items, onVisibleChange)

  const renderItem = useCallback(
    ({item}: {item: HistoryItem}) =>
      item.kind === 'month' ? (
        <View style={styles.month}>
          <SectionHeader variant="overline" title={title ?? format.date(item.firstDay, 'monthYear')} />
        </View>
      ) : (
        <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
          <ValueMemoizedRow workout={item.workout} today={today} />
          {!item.isLast && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
        </View>
      ),
    [styles, title, format, today]
  )

  return (
    <FlashList
      testID="workout-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      contentContainerStyle={contentStyle}
      refreshControl={<HealthRefreshControl />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would follow a row when the filter changes, and scroll the search field away.
      maintainVisibleContentPosition={{disabled: true}}
      onViewableItemsChanged={reportVisibleWorkouts}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  )
}

const useStyles = createStyles(({colors}) => ({
  header: {gap: SPACING.sm},
  footer: {gap: SPACING.md, paddingTop: SPACING.md},
  month: {paddingVertical: SPACING.sm},
  // FlashList ignores a height change of one pixel, so neither the divider nor a late caption may cause one.
  row: {minHeight: 64, justifyContent: 'center', backgroundColor: colors.surface, paddingHorizontal: SPACING.lg},
  divider: {position: 'absolute', bottom: 0, left: SPACING.lg, right: SPACING.lg},
  firstRow: {borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg},
  lastRow: {borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg}
}))
