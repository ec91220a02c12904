import {useEffect} from 'react'
import {AppState} from 'react-native'

import {useServices} from '@service/services'
import {markBillingUnreachable, setEntitlement} from '@store/entitlementSlice'
import {useAppStore} from '@store/hooks'

/** Asks the subscription service for the entitlement at launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const {billing} = useServices()
  const store = useAppStore()

  useEffect(() => {
    async function refreshEntitlement(): Promise<void> {
      const previous = store.getState().entitlement.cached
      const action = await billing.getEntitlement().then(setEntitlement, () => markBillingUnreachable())
      // A purchase that completed meanwhile is newer than this answer.
      if (store.getState().entitlement.cached === previous) store.dispatch(action)
    }

    void refreshEntitlement()
    const subscription = AppState.addEventListener('change', state => state === 'active' && refreshEntitlement())
    return () => subscription.remove()
  }, [billing, store])
}
