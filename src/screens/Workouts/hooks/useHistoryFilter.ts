import {useMemo, useState} from 'react'

import {type DateFilter, resolveDateFilter} from '@domain/workoutHistory/dateFilter'
import type {WorkoutFilter} from '@domain/workoutHistory/search'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'

interface FilterInput extends Omit<WorkoutFilter, 'range'> {
  /** Null until the user picks one. */
  dateFilter: DateFilter | null
}

export interface HistoryFilter {
  filter: WorkoutFilter
  /** The date filter in effect. */
  dateFilter: DateFilter
  /** Whether the text, type or duration can exclude a workout of the range. */
  isNarrowed: boolean
  updateFilter: (change: Partial<FilterInput>) => void
  resetFilter: () => void
}

const INITIAL_INPUT: FilterInput = {text: '', activityType: null, dateFilter: null, minDurationMin: 0}

/** Until the user picks a date range, the list shows the last 30 days and a search covers the whole history. */
export function useHistoryFilter(): HistoryFilter {
  const today = useToday()
  const {firstWeekday} = useLocalization()
  const [input, setInput] = useState(INITIAL_INPUT)
  const {text, activityType, minDurationMin} = input
  const isSearching = text.trim() !== ''
  const dateFilter = input.dateFilter ?? (isSearching ? 'allTime' : 'last30Days')
  const filter = useMemo(
    () => ({text, activityType, minDurationMin, range: resolveDateFilter(dateFilter, today, firstWeekday)}),
    [text, activityType, minDurationMin, dateFilter, today, firstWeekday]
  )

  return {
    filter,
    dateFilter,
    isNarrowed: isSearching || activityType !== null || minDurationMin > 0,
    updateFilter: change => setInput(current => ({...current, ...change})),
    resetFilter: () => setInput(INITIAL_INPUT)
  }
}
