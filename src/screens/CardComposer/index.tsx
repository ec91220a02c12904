import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {Skeleton} from '@components/Skeleton'
import {StateView} from '@components/StateView'
import {WorkoutBoundary} from '@components/WorkoutBoundary'
import {useIsPro} from '@hooks/useIsPro'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {RADIUS, TOUCH_TARGET} from '@styles/layout'

import {CARD_SIZE} from './card/layout'
import {Composer} from './components/Composer'

function ComposerSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={CARD_SIZE.height} radius={RADIUS.lg} />
      <Skeleton height={TOUCH_TARGET} radius={RADIUS.md} />
      <Skeleton height={2 * TOUCH_TARGET} radius={RADIUS.md} />
    </>
  )
}

export function CardComposerScreen({route, navigation}: ScreenProps<'CardComposer'>): ReactElement {
  const {t} = useLocalization()
  const isPro = useIsPro()
  const title = t('workoutDetail.shareCard')

  // A deep link reaches this screen without passing the gate on Workout Detail.
  if (!isPro) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <StateView
          testID="card-locked"
          icon="export-variant"
          title={t('workouts.card.locked.title')}
          message={t('workouts.card.locked.message')}>
          <Button label={t('workouts.card.locked.action')} onPress={() => navigation.navigate('Paywall')} />
        </StateView>
      </Screen>
    )
  }

  return (
    <WorkoutBoundary workoutId={route.params.workoutId} title={title} skeleton={<ComposerSkeleton />}>
      {details => <Composer key={details.workout.id} details={details} />}
    </WorkoutBoundary>
  )
}
