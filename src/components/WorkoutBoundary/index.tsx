import type {ReactElement, ReactNode} from 'react'

import {Button} from '@components/Button'
import {HealthErrorView} from '@components/HealthErrorView'
import {QueryBoundary} from '@components/QueryBoundary'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {StateView} from '@components/StateView'
import {useGoBack} from '@hooks/useGoBack'
import {useLocalization} from '@i18n/localization'
import {useMaxHeartRate} from '@queries/scores/useMaxHeartRate'
import type {WorkoutDetails} from '@queries/workoutDetail/loadWorkoutDetails'
import {useWorkoutAnalysis} from '@queries/workoutDetail/useWorkoutAnalysis'

interface Props {
  workoutId: string
  /** The header's title while there is no workout to show. */
  title: string
  skeleton: ReactNode
  /** Renders the whole screen. */
  children: (details: WorkoutDetails) => ReactNode
}

/** Starts this query beside the workout's, so that the content's first render has its zones and load. */
function MaxHeartRatePrefetch({children}: {children: ReactNode}): ReactNode {
  useMaxHeartRate()
  return children
}

/** Loads one workout for a screen, and replaces that screen while it is loading, unreadable or deleted. */
export function WorkoutBoundary({workoutId, title, skeleton, children}: Props): ReactElement {
  const {t} = useLocalization()
  const goBack = useGoBack()
  const renderScreen = (content: ReactNode): ReactElement => (
    <Screen header={<ScreenHeader title={title} />}>{content}</Screen>
  )
  const deletedState = (
    <StateView
      testID="workout-deleted"
      icon="file-search-outline"
      title={t('workoutDetail.deleted.title')}
      message={t('workoutDetail.deleted.message')}>
      <Button variant="secondary" label={t('workoutDetail.deleted.action')} onPress={goBack} />
    </StateView>
  )

  return (
    <QueryBoundary
      query={useWorkoutAnalysis(workoutId)}
      skeleton={<MaxHeartRatePrefetch>{renderScreen(skeleton)}</MaxHeartRatePrefetch>}
      renderError={(error, onRetry) => renderScreen(<HealthErrorView error={error} onRetry={onRetry} />)}>
      {details => (details ? children(details) : renderScreen(deletedState))}
    </QueryBoundary>
  )
}
