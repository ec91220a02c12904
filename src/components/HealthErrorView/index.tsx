import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'
import {getHealthErrorCode, type HealthStoreErrorCode} from '@service/healthStore/HealthStoreError'

interface Props {
  error: unknown
  onRetry: () => void
  testID?: string
}

export function AccessDeniedView({testID}: Pick<Props, 'testID'>): ReactElement {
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

/** A failed read as a full card: the not-granted state with Open Settings, or the cause with a retry. */
export function HealthErrorView({error, onRetry, testID}: Props): ReactElement {
  const {t} = useLocalization()
  const code: HealthStoreErrorCode = getHealthErrorCode(error)
  if (code === 'notGranted') return <AccessDeniedView testID={testID} />
  return (
    <StateView
      testID={testID}
      icon="alert-circle-outline"
      color="danger"
      title={t('common.state.failed')}
      message={t(`common.state.detail.${code}`)}>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </StateView>
  )
}
