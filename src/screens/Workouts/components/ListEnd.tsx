import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {HistoryLimitNotice} from '@components/HistoryLimitNotice'
import {OpenSettingsButton} from '@components/OpenSettingsButton'
import {StateView} from '@components/StateView'
import {useHealthStoreName} from '@hooks/useHealthStoreName'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useHasWorkoutBefore} from '@queries/workoutList/useHasWorkoutBefore'

import type {HistoryFilter} from '../hooks/useHistoryFilter'
import {RowsSkeleton} from './Skeletons'

interface Props {
  historyFilter: HistoryFilter
  /** The number of workouts in the date range, before the other filters. */
  rangeCount: number
  matchCount: number
}

function NoWorkoutsView(): ReactElement {
  const {t} = useLocalization()
  return (
    <StateView
      testID="workouts-none"
      icon="run"
      color="exercise"
      title={t('workouts.none.title')}
      message={t('workouts.none.message', {store: useHealthStoreName()})}>
      <OpenSettingsButton />
    </StateView>
  )
}

/** What follows the rows of a loaded list: why it is empty, and the way to older workouts. */
export function ListEnd({historyFilter, rangeCount, matchCount}: Props): ReactElement {
  const {filter, isNarrowed, updateFilter, resetFilter} = historyFilter
  const {t} = useLocalization()
  const today = useToday()
  const olderQuery = useHasWorkoutBefore(filter.range.firstDay)
  const mayHaveOthers = olderQuery.isError || olderQuery.data === true || filter.range.lastDay < today
  const showAllButton = mayHaveOthers && (
    <Button
      testID="show-all-time"
      variant="secondary"
      label={t(isNarrowed ? 'workouts.searchAllTime' : 'workouts.showAllTime')}
      onPress={() => updateFilter({dateFilter: 'allTime'})}
    />
  )

  function renderEmptyState(): ReactElement {
    if (olderQuery.isPending) return <RowsSkeleton />
    if (rangeCount === 0 && !mayHaveOthers) return <NoWorkoutsView />
    const state = isNarrowed ? 'noMatch' : 'emptyRange'
    return (
      <StateView
        testID={`workouts-${state}`}
        icon={isNarrowed ? 'magnify' : 'calendar-blank-outline'}
        title={t(`workouts.${state}.title`)}
        message={t(`workouts.${state}.message`)}>
        {showAllButton}
        {isNarrowed && (
          <Button
            variant={mayHaveOthers ? 'plain' : 'secondary'}
            label={t('workouts.noMatch.action')}
            onPress={resetFilter}
          />
        )}
      </StateView>
    )
  }

  return (
    <>
      {matchCount > 0 ? showAllButton : renderEmptyState()}
      <HistoryLimitNotice period={filter.range} />
    </>
  )
}
