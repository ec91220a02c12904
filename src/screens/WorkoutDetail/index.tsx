import type {ReactElement} from 'react'

import {WorkoutBoundary} from '@components/WorkoutBoundary'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'

import {DetailSkeleton} from './components/DetailSkeleton'
import {WorkoutContent} from './components/WorkoutContent'

export function WorkoutDetailScreen({route}: ScreenProps<'WorkoutDetail'>): ReactElement {
  const {t} = useLocalization()
  const {workoutId} = route.params
  return (
    <WorkoutBoundary workoutId={workoutId} title={t('workoutDetail.title')} skeleton={<DetailSkeleton />}>
      {details => <WorkoutContent key={workoutId} details={details} />}
    </WorkoutBoundary>
  )
}
