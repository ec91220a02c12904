import type {ReactElement} from 'react'

import {ExplanationSheet} from '@components/ExplanationSheet'
import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {QueryBoundary} from '@components/QueryBoundary'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {Text} from '@components/Text'
import {useRouteDay} from '@hooks/useRouteDay'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useToday} from '@queries/core/useToday'
import type {TrainingLoadDetails} from '@queries/scores/loadTrainingLoad'
import {useTrainingLoad} from '@queries/scores/useTrainingLoad'

import {History} from './components/History'
import {MaxHeartRateRow, MissingMaxHeartRateCard} from './components/MaxHeartRate'
import {NoWorkoutsView} from './components/NoWorkoutsView'
import {RatioCard, RatioSkeleton} from './components/RatioCard'
import {TrendSkeleton} from './components/TrendCard'
import {WorkoutList} from './components/WorkoutList'
import {getLoadExplanation} from './explanation'

function Content({load}: {load: TrainingLoadDetails}): ReactElement {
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
  const {t, format} = localization
  const today = useToday()
  const day = useRouteDay(route.params?.day)
  const query = useTrainingLoad(day)

  return (
    <Screen
      refreshControl={<HealthRefreshControl />}
      header={
        <ScreenHeader
          title={t('common.trainingLoad')}
          action={<ExplanationSheet explanation={getLoadExplanation(localization)} />}
        />
      }>
      {day !== today && (
        <Text variant="overline" color="accent" align="center">
          {format.date(day, 'full')}
        </Text>
      )}
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <RatioSkeleton />
            <TrendSkeleton />
          </>
        }>
        {load => <Content load={load} />}
      </QueryBoundary>
      <Text variant="bodySmall" color="textMuted" align="center">
        {t('common.disclaimer')}
      </Text>
    </Screen>
  )
}
