import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {StateView} from '@components/StateView'
import {useGoBack} from '@hooks/useGoBack'
import {useLocalization} from '@i18n/localization'

export function UnknownMetric(): ReactElement {
  const {t} = useLocalization()
  const goBack = useGoBack()
  return (
    <Screen header={<ScreenHeader title={t('common.appName')} />}>
      <StateView icon="link-variant-off" title={t('metrics.unknown.title')} message={t('metrics.unknown.message')}>
        <Button variant="secondary" label={t('metrics.unknown.action')} onPress={goBack} />
      </StateView>
    </Screen>
  )
}
