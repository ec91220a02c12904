import type {ReactElement} from 'react'

import {OpenSettingsButton} from '@components/OpenSettingsButton'
import {StateView} from '@components/StateView'
import {useLocalization} from '@i18n/localization'

export function AccessDeniedView({testID}: {testID?: string}): ReactElement {
  const {t} = useLocalization()
  return (
    <StateView
      testID={testID}
      icon="lock-outline"
      color="warning"
      title={t('common.state.notGranted')}
      message={t('common.state.detail.notGranted')}>
      <OpenSettingsButton variant="primary" />
    </StateView>
  )
}
