import {memo, type ReactElement, type ReactNode, useCallback, useMemo} from 'react'
import {StyleSheet, View} from 'react-native'
import {replaceEqualDeep} from '@tanstack/react-query'

import {MonthList} from '@components/MonthList'
import {WorkoutRow} from '@components/WorkoutRow'
import type {Workout} from '@data/models/workout'
import {createMonthListItems} from '@domain/time/monthList'
import {useToday} from '@queries/core/useToday'
import {SPACING} from '@styles/layout'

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
  const today = useToday()
  const items = useMemo(() => createMonthListItems(workouts, ({start}) => start), [workouts])
  const reportVisibleWorkouts = useVisibleWorkouts(items, onVisibleChange)
  const renderRow = useCallback((workout: Workout) => <ValueMemoizedRow workout={workout} today={today} />, [today])

  return (
    <MonthList
      testID="workout-list"
      data={items}
      title={title}
      getKey={workout => workout.id}
      renderRow={renderRow}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onViewableItemsChanged={reportVisibleWorkouts}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  )
}

const styles = StyleSheet.create({
  header: {gap: SPACING.sm},
  footer: {gap: SPACING.md, paddingTop: SPACING.md}
})
