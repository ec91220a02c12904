import type {ReactElement} from 'react'

import {OpenSettingsButton} from '@components/OpenSettingsButton'
import {StateView} from '@components/StateView'
import {useLocalization} from '@i18n/localization'

/** HealthKit hides a denied read, so a day without any activity also leads to the access settings. */
export function NoActivityView(): ReactElement {
  const {t} = useLocalization()
  return (
    <StateView
      icon="walk"
      color="energy"
      title={t('dashboard.activity.none.title')}
      message={t('dashboard.activity.none.message')}>
      <OpenSettingsButton />
    </StateView>
  )
}
