import type {ReactElement} from 'react'

import {Skeleton} from '@components/Skeleton'
import {WorkoutBoundary} from '@components/WorkoutBoundary'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {RADIUS} from '@styles/layout'

import {MapContent} from './components/MapContent'

export function WorkoutMapScreen({route}: ScreenProps<'WorkoutMap'>): ReactElement {
  const {t} = useLocalization()
  const {workoutId} = route.params
  return (
    <WorkoutBoundary
      workoutId={workoutId}
      title={t('workoutDetail.route.title')}
      skeleton={
        <>
          <Skeleton height={400} radius={RADIUS.lg} />
          <Skeleton height={220} radius={RADIUS.lg} />
        </>
      }>
      {details => <MapContent key={workoutId} details={details} />}
    </WorkoutBoundary>
  )
}
