import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'

export function AccessDeniedView({testID}: {testID?: string}): ReactElement {
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  return (
    <StateView
      testID={testID}
      icon="lock-outline"
      color="warning"
      title={t('common.state.notGranted')}
      message={t('common.state.detail.notGranted')}>
      <Button label={t('common.openSettings')} onPress={openAccessSettings} />
    </StateView>
  )
}
