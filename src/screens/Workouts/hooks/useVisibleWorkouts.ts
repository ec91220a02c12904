import {useCallback, useEffect, useRef} from 'react'
import type {ViewToken} from '@shopify/flash-list'

import type {Workout} from '@data/models/workout'
import type {MonthListItem} from '@domain/time/monthList'

type HistoryItem = MonthListItem<Workout>
type ViewabilityHandler = (change: {viewableItems: ViewToken<HistoryItem>[]}) => void

function selectWorkouts(items: (HistoryItem | undefined)[]): Workout[] {
  return items.flatMap(item => (item?.kind === 'row' ? item.value : []))
}

/** Calls `onChange` with the workouts on screen. The result is FlashList's `onViewableItemsChanged`. */
export function useVisibleWorkouts(items: HistoryItem[], onChange: (workouts: Workout[]) => void): ViewabilityHandler {
  const visibleIndexes = useRef<number[]>([])

  // FlashList reports only a change of indexes, but a filter changes the workouts at the same indexes.
  // Its `recomputeViewableItems` throws when the list has become shorter.
  useEffect(() => onChange(selectWorkouts(visibleIndexes.current.map(index => items[index]))), [items, onChange])

  return useCallback(
    ({viewableItems}) => {
      visibleIndexes.current = viewableItems.flatMap(({index}) => index ?? [])
      onChange(selectWorkouts(viewableItems.map(({item}) => item)))
    },
    [onChange]
  )
}
