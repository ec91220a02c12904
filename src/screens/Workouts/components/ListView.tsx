import {type ReactElement, useCallback, useMemo} from 'react'

import {QueryBoundary} from '@components/QueryBoundary'
import type {ActivityType} from '@data/models/activityTable'
import {sumByActivityType} from '@domain/workoutHistory/totals'

import {useCompletedWorkouts} from '../hooks/useCompletedWorkouts'
import {useFilteredWorkouts} from '../hooks/useFilteredWorkouts'
import type {HistoryFilter} from '../hooks/useHistoryFilter'
import {ActivitySummary} from './ActivitySummary'
import {CompletionNotice} from './CompletionNotice'
import {FilterBar} from './FilterBar'
import {ListEnd} from './ListEnd'
import {SearchField} from './SearchField'
import {RowsSkeleton, TotalsSkeleton} from './Skeletons'
import {TotalsRow} from './TotalsRow'
import {WorkoutList} from './WorkoutList'

export function ListView({historyFilter}: {historyFilter: HistoryFilter}): ReactElement {
  const {filter, updateFilter} = historyFilter
  const {query, workouts: filteredWorkouts} = useFilteredWorkouts(filter)
  const {workouts, completion, onVisibleChange} = useCompletedWorkouts(filteredWorkouts)
  const totals = useMemo(() => sumByActivityType(workouts), [workouts])
  const selectType = useCallback((activityType: ActivityType) => updateFilter({activityType}), [updateFilter])

  return (
    <WorkoutList
      workouts={workouts}
      onVisibleChange={onVisibleChange}
      header={
        <>
          <SearchField text={filter.text} onChange={text => updateFilter({text})} />
          <FilterBar historyFilter={historyFilter} rangeWorkouts={query.data} />
          {query.isPending && <TotalsSkeleton />}
          {query.data && workouts.length > 0 && (
            <>
              {filter.activityType === null ? (
                <TotalsRow totals={totals} onSelect={selectType} />
              ) : (
                <ActivitySummary totals={totals[0]} workouts={workouts} range={filter.range} />
              )}
              <CompletionNotice completion={completion} />
            </>
          )}
        </>
      }
      footer={
        <QueryBoundary query={query} skeleton={<RowsSkeleton />}>
          {rangeWorkouts => (
            <ListEnd historyFilter={historyFilter} rangeCount={rangeWorkouts.length} matchCount={workouts.length} />
          )}
        </QueryBoundary>
      }
    />
  )
}
