import type {ReactElement} from 'react'

import {QueryBoundary} from '@components/QueryBoundary'
import {ScoreScreen} from '@components/ScoreScreen'
import {Skeleton} from '@components/Skeleton'
import {useRouteDay} from '@hooks/useRouteDay'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import type {TrainingLoadDetails} from '@queries/scores/loadTrainingLoad'
import {useTrainingLoad} from '@queries/scores/useTrainingLoad'
import {RADIUS, TOUCH_TARGET} from '@styles/layout'

import {History} from './components/History'
import {MaxHeartRateRow} from './components/MaxHeartRateRow'
import {MissingMaxHeartRateCard} from './components/MissingMaxHeartRateCard'
import {NoWorkoutsView} from './components/NoWorkoutsView'
import {RatioCard, RatioSkeleton} from './components/RatioCard'
import {TrendSkeleton} from './components/TrendCard'
import {WorkoutList} from './components/WorkoutList'
import {getLoadExplanation} from './explanation'

function LoadSections({load}: {load: TrainingLoadDetails}): ReactElement {
  if (load.workouts.length === 0) {
    return (
      <>
        <NoWorkoutsView hasEarlierWorkout={load.hasEarlierWorkout} />
        {load.hasEarlierWorkout && <History load={load} />}
      </>
    )
  }
  return (
    <>
      <RatioCard load={load} />
      <MissingMaxHeartRateCard />
      <History load={load} />
      <WorkoutList day={load.day} workouts={load.workouts} />
      <MaxHeartRateRow />
    </>
  )
}

export function TrainingLoadScreen({route}: ScreenProps<'TrainingLoad'>): ReactElement {
  const localization = useLocalization()
  const day = useRouteDay(route.params?.day)
  const query = useTrainingLoad(day)

  return (
    <ScoreScreen title={localization.t('common.trainingLoad')} explanation={getLoadExplanation(localization)} day={day}>
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <RatioSkeleton />
            <Skeleton height={TOUCH_TARGET} radius={RADIUS.md} />
            <TrendSkeleton />
          </>
        }>
        {load => <LoadSections load={load} />}
      </QueryBoundary>
    </ScoreScreen>
  )
}
