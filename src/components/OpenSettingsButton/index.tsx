import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'

/** Opens the health store's access settings, as a secondary action. */
export function OpenSettingsButton(): ReactElement {
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  return <Button variant="secondary" label={t('common.openSettings')} onPress={openAccessSettings} />
}
