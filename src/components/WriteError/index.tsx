import {type ReactElement, useEffect} from 'react'
import {AccessibilityInfo} from 'react-native'

import {NoticeCard} from '@components/Notice/NoticeCard'
import {useHealthStoreName} from '@hooks/useHealthStoreName'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'
import type {HealthStoreErrorCode} from '@service/healthStore/HealthStoreError'

/** The cause of a refused write to the health store. A denial offers Open Settings. */
export function WriteError({title, code}: {title: string; code: HealthStoreErrorCode}): ReactElement {
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  const cause = t(`body.writeError.${code}`, {store: useHealthStoreName()})
  const action = code === 'notGranted' ? {label: t('common.openSettings'), onPress: openAccessSettings} : undefined

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])

  return <NoticeCard testID="write-error" tone="error" title={title} detail={cause} action={action} />
}
