import type {ReactElement} from 'react'

import {AccessDeniedView} from '@components/AccessDeniedView'
import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useLocalization} from '@i18n/localization'
import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'

interface Props {
  error: unknown
  onRetry: () => void
  testID?: string
}

/** A failed read as a full card: the not-granted state with Open Settings, or the cause with a retry. */
export function HealthErrorView({error, onRetry, testID}: Props): ReactElement {
  const {t} = useLocalization()
  const code = getHealthErrorCode(error)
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
