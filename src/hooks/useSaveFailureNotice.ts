import {useEffect} from 'react'

import {showNotice} from '@components/Notice/showNotice'
import {useLocalization} from '@i18n/localization'
import {useAppStore} from '@store/hooks'

export function useSaveFailureNotice(): void {
  const store = useAppStore()
  const {t} = useLocalization()
  useEffect(
    () =>
      store.subscribeToSaveFailures(() =>
        showNotice({tone: 'error', title: t('common.saveFailed'), detail: t('common.saveFailedDetail')})
      ),
    [store, t]
  )
}
