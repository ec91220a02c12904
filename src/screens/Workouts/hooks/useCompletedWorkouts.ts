import {useCallback, useMemo, useState} from 'react'
import {useIsFocused} from '@react-navigation/native'

import type {Workout} from '@data/models/workout'
import {useDebouncedValue} from '@hooks/useDebouncedValue'
import {useTotalsById, useTotalsRequest} from '@queries/workoutList/useTotalsById'

import {useLastDefined} from './useLastDefined'

/** Each workout costs three calls of Health Connect's read quota. */
export const MAX_AUTOMATIC_COUNT = 50
export const MAX_REQUESTED_COUNT = 400

/** Typing and scrolling read nothing until they pause for this long. */
const READ_DELAY_MS = 300

const NO_IDS: string[] = []

/** Whether the distance and energy of all listed workouts are known, and if not, why. */
export type Completion =
  | {status: 'complete' | 'loading' | 'overLimit'}
  | {status: 'onRequest'; request: () => void}
  | {status: 'failed'; error: unknown; retry: () => void}

interface CompletedWorkouts {
  workouts: Workout[]
  completion: Completion
  onVisibleChange: (visibleWorkouts: Workout[]) => void
}

/** The empty result keeps its identity, so that debouncing it causes no render. */
function listIncompleteIds(workouts: Workout[]): string[] {
  const ids = workouts.filter(({hasTotals}) => !hasTotals).map(({id}) => id)
  return ids.length > 0 ? ids : NO_IDS
}

/**
 * Adds the distance and energy that Health Connect leaves out of a list: for all of a short list, and for the visible
 * rows of a long one. `listedWorkouts` must be memoized.
 */
export function useCompletedWorkouts(listedWorkouts: Workout[]): CompletedWorkouts {
  const [visibleIds, setVisibleIds] = useState<string[]>([])
  const incompleteIds = useMemo(() => listIncompleteIds(listedWorkouts), [listedWorkouts])
  const isAutomatic = incompleteIds.length <= MAX_AUTOMATIC_COUNT

  const query = useTotalsById(
    useDebouncedValue(isAutomatic ? incompleteIds : visibleIds, READ_DELAY_MS),
    useIsFocused()
  )
  const request = useTotalsRequest()
  const queriedTotals = useLastDefined(query.data)
  const requestedTotals = useLastDefined(request.data)

  const workouts = useMemo(
    () =>
      listedWorkouts.map(workout => {
        const totals = queriedTotals?.[workout.id] ?? requestedTotals?.[workout.id]
        return totals ? {...workout, ...totals, hasTotals: true} : workout
      }),
    [listedWorkouts, queriedTotals, requestedTotals]
  )

  const onVisibleChange = useCallback((visibleWorkouts: Workout[]) => {
    // A store that lists totals never sets this state, so its scrolling renders nothing here.
    if (visibleWorkouts.some(({hasTotals}) => !hasTotals)) setVisibleIds(visibleWorkouts.map(({id}) => id))
  }, [])

  function getCompletion(): Completion {
    if (workouts.every(({hasTotals}) => hasTotals)) return {status: 'complete'}
    if (isAutomatic) {
      return query.isError
        ? {status: 'failed', error: query.error, retry: () => void query.refetch()}
        : {status: 'loading'}
    }
    if (incompleteIds.length > MAX_REQUESTED_COUNT) return {status: 'overLimit'}
    if (request.isPending) return {status: 'loading'}
    const requestAll = (): void => request.mutate(incompleteIds)
    return request.isError
      ? {status: 'failed', error: request.error, retry: requestAll}
      : {status: 'onRequest', request: requestAll}
  }

  return {workouts, completion: getCompletion(), onVisibleChange}
}
