import {Linking} from 'react-native'

import {useServices} from '@service/services'

/** Opens the health store's permission settings, or the app's system settings when the store cannot. */
export function useOpenAccessSettings(): () => void {
  const {healthStore} = useServices()
  return () => void healthStore.openAccessSettings().catch(() => Linking.openSettings())
}
