import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import type {AccessStatus} from '@data/models/access'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'
import {useRefreshHealthData} from '@queries/core/useRefreshHealthData'

interface Props {
  availability: Exclude<AccessStatus['availability'], 'available'>
}

/** Health Connect is missing or outdated, or the phone has no health store. */
export function StoreUnavailableView({availability}: Props): ReactElement {
  const {t} = useLocalization()
  const openInstallPage = useOpenAccessSettings()
  const refreshHealthData = useRefreshHealthData()
  const canInstall = availability === 'installRequired'
  return (
    <StateView
      icon={canInstall ? 'download-outline' : 'heart-off-outline'}
      color="warning"
      title={t(`onboarding.${availability}.title`)}
      message={t(`onboarding.${availability}.message`)}>
      {canInstall && <Button label={t('onboarding.installRequired.action')} onPress={openInstallPage} />}
      <Button
        variant={canInstall ? 'plain' : 'secondary'}
        label={t('onboarding.checkAgain')}
        onPress={refreshHealthData}
      />
    </StateView>
  )
}
