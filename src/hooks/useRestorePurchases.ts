import {useMutation} from '@tanstack/react-query'

import {showNotice} from '@components/Notice/showNotice'
import {isProActive} from '@domain/entitlement/isProActive'
import {useLocalization} from '@i18n/localization'
import {useServices} from '@service/services'
import {setEntitlement} from '@store/entitlementSlice'
import {useAppDispatch} from '@store/hooks'

interface PurchaseRestoration {
  restorePurchases: () => void
  isRestoring: boolean
  isRestored: boolean
}

/** Asks the store for earlier purchases and reports the result in a notice. */
export function useRestorePurchases(): PurchaseRestoration {
  const {billing, clock} = useServices()
  const {t} = useLocalization()
  const dispatch = useAppDispatch()
  const {mutate, isPending, data} = useMutation({
    async mutationFn() {
      const entitlement = await billing.restore()
      dispatch(setEntitlement(entitlement))
      return isProActive(entitlement, true, clock.now())
    },
    onSuccess: isRestored =>
      showNotice(
        isRestored
          ? {tone: 'success', title: t('settings.restore.restored')}
          : {tone: 'info', title: t('settings.restore.nothing'), detail: t('settings.restore.nothingDetail')}
      ),
    onError: () =>
      showNotice({tone: 'error', title: t('settings.restore.failed'), detail: t('settings.paywall.unreachable')})
  })
  return {restorePurchases: () => mutate(), isRestoring: isPending, isRestored: data === true}
}
