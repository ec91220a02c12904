import {useRefreshHealthData} from '@queries/core/useRefreshHealthData'
import {useServices} from '@service/services'

/** Returns a function that asks for background reads, reloads the access status and resolves to the answer. */
export function useRequestBackgroundAccess(): () => Promise<boolean> {
  const {healthStore} = useServices()
  const refreshHealthData = useRefreshHealthData()
  return async () => {
    const isGranted = await healthStore.requestBackgroundAccess().catch(() => false)
    await refreshHealthData()
    return isGranted
  }
}
