import type {ReactElement} from 'react'

import {OpenSettingsButton} from '@components/OpenSettingsButton'
import {StateView} from '@components/StateView'
import {useLocalization} from '@i18n/localization'

/** HealthKit hides a denied read, so a store without any workout also leads to the access settings. */
export function NoWorkoutsView({hasEarlierWorkout}: {hasEarlierWorkout: boolean}): ReactElement {
  const {t} = useLocalization()
  const message = t(hasEarlierWorkout ? 'scores.load.noWorkouts.message' : 'scores.load.noWorkouts.accessMessage')
  return (
    <StateView icon="run" color="exercise" title={t('scores.load.noWorkouts.title')} message={message}>
      {!hasEarlierWorkout && <OpenSettingsButton />}
    </StateView>
  )
}
