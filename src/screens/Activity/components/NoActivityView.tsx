import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'

/** HealthKit hides a denied read, so a day without any activity also leads to the access settings. */
export function NoActivityView(): ReactElement {
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  return (
    <StateView
      icon="walk"
      color="energy"
      title={t('dashboard.activity.none.title')}
      message={t('dashboard.activity.none.message')}>
      <Button variant="secondary" label={t('common.openSettings')} onPress={openAccessSettings} />
    </StateView>
  )
}
