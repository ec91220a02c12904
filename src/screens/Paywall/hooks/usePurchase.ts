import {useMutation} from '@tanstack/react-query'

import {showNotice} from '@components/Notice/showNotice'
import type {PlanId} from '@data/models/entitlement'
import {useLocalization} from '@i18n/localization'
import type {PurchaseResult} from '@service/billing/Billing'
import {useServices} from '@service/services'
import {setEntitlement} from '@store/entitlementSlice'
import {useAppDispatch} from '@store/hooks'

interface Purchase {
  purchasePlan: (planId: PlanId) => void
  isPurchasing: boolean
  isPurchased: boolean
}

/** Buys a plan and reports the result in a notice, also when the paywall has closed meanwhile. */
export function usePurchase(): Purchase {
  const {billing} = useServices()
  const {t} = useLocalization()
  const dispatch = useAppDispatch()

  function applyResult(result: PurchaseResult): void {
    switch (result.status) {
      case 'purchased':
        dispatch(setEntitlement(result.entitlement))
        return showNotice({tone: 'success', title: t('settings.paywall.purchased')})
      case 'cancelled':
        return showNotice({tone: 'info', title: t('settings.paywall.cancelled')})
      case 'refused':
        return showNotice({
          tone: 'error',
          title: t('settings.paywall.refused'),
          detail: t('settings.paywall.refusedDetail')
        })
    }
  }

  const {mutate, isPending, data} = useMutation({
    mutationFn: (planId: PlanId) => billing.purchase(planId),
    onSuccess: applyResult,
    onError: () =>
      showNotice({tone: 'error', title: t('settings.paywall.failed'), detail: t('settings.paywall.unreachable')})
  })
  return {purchasePlan: mutate, isPurchasing: isPending, isPurchased: data?.status === 'purchased'}
}
