import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'

/** HealthKit hides a denied read, so a store without any workout also leads to the access settings. */
export function NoWorkoutsView({hasEarlierWorkout}: {hasEarlierWorkout: boolean}): ReactElement {
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  const message = t(hasEarlierWorkout ? 'scores.load.noWorkouts.message' : 'scores.load.noWorkouts.accessMessage')
  return (
    <StateView icon="run" color="exercise" title={t('scores.load.noWorkouts.title')} message={message}>
      {!hasEarlierWorkout && (
        <Button variant="secondary" label={t('common.openSettings')} onPress={openAccessSettings} />
      )}
    </StateView>
  )
}
