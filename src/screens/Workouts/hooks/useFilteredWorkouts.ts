import {useMemo} from 'react'
import type {UseQueryResult} from '@tanstack/react-query'

import type {Workout} from '@data/models/workout'
import {createSearchIndex, filterWorkouts, type WorkoutFilter} from '@domain/workoutHistory/search'
import {useLocalization} from '@i18n/localization'
import {useWorkouts} from '@queries/workoutList/useWorkouts'

import {useLastDefined} from './useLastDefined'

interface FilteredWorkouts {
  /** Every workout of the filter's range. */
  query: UseQueryResult<Workout[]>
  /** Newest first. While `query` loads, these are the matches of the previous range, so they must not be summed. */
  workouts: Workout[]
}

/** `filter` must be memoized. */
export function useFilteredWorkouts(filter: WorkoutFilter): FilteredWorkouts {
  const {t, format} = useLocalization()
  const query = useWorkouts(filter.range)
  const lastWorkouts = useLastDefined(query.data)
  const loadedWorkouts = query.isError ? query.data : lastWorkouts
  const index = useMemo(
    () =>
      createSearchIndex(
        loadedWorkouts ?? [],
        workout => `${t(`common.activity.${workout.activityType}`)} ${format.workoutTitle(workout)}`
      ),
    [loadedWorkouts, t, format]
  )
  return {query, workouts: useMemo(() => filterWorkouts(index, filter), [index, filter])}
}
