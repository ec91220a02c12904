import {useMutation} from '@tanstack/react-query'

import {showNotice} from '@components/Notice/showNotice'
import {READ_TYPES} from '@data/models/access'
import {useLocalization} from '@i18n/localization'
import {useRefreshHealthData} from '@queries/core/useRefreshHealthData'
import {useServices} from '@service/services'

interface AccessRequest {
  requestAccess: () => void
  isPending: boolean
}

/** Opens the system permission sheet and then reads the store again. `onAnswer` runs after a grant and a denial. */
export function useRequestAccess(onAnswer?: () => void): AccessRequest {
  const {healthStore} = useServices()
  const {t} = useLocalization()
  const refreshHealthData = useRefreshHealthData()
  const {mutate, isPending} = useMutation({
    mutationFn: () => healthStore.requestAccess(READ_TYPES),
    onSuccess: async () => {
      await refreshHealthData()
      onAnswer?.()
    },
    onError: () =>
      showNotice({tone: 'error', title: t('onboarding.requestFailed'), detail: t('onboarding.requestFailedDetail')})
  })
  return {requestAccess: () => mutate(), isPending}
}
