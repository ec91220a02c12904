import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'

/** Opens the health store's access settings. */
export function OpenSettingsButton({variant = 'secondary'}: {variant?: 'primary' | 'secondary'}): ReactElement {
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  return <Button variant={variant} label={t('common.openSettings')} onPress={openAccessSettings} />
}
