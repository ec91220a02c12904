import {type ReactElement, useState} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useRequestBackgroundAccess} from '@hooks/useRequestBackgroundAccess'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'

/** Shown while the health store refuses background reads. After a refusal the system stops asking, so it opens Settings. */
export function BackgroundAccessNotice({message}: {message: string}): ReactElement | null {
  const {t} = useLocalization()
  const {data: status} = useAccessStatus()
  const requestAccess = useRequestBackgroundAccess()
  const openAccessSettings = useOpenAccessSettings()
  const [isRefused, setIsRefused] = useState(false)

  if (status?.availability !== 'available' || status.canReadInBackground) return null
  return (
    <StateView icon="sync-off" color="warning" title={t('widgets.backgroundAccess.title')} message={message}>
      <Button
        variant="secondary"
        label={t(isRefused ? 'common.openSettings' : 'widgets.backgroundAccess.allow')}
        onPress={isRefused ? openAccessSettings : async () => setIsRefused(!(await requestAccess()))}
      />
    </StateView>
  )
}
