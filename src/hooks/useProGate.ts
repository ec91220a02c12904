import {useCallback, useRef} from 'react'
import {useFocusEffect, useNavigation} from '@react-navigation/native'

import {useIsPro} from './useIsPro'

interface ProGate {
  isPro: boolean
  /** Runs `action` now for a Pro user. Otherwise opens the paywall, and runs it on return after a purchase. */
  requirePro: (action: () => void) => void
}

export function useProGate(): ProGate {
  const isPro = useIsPro()
  const navigation = useNavigation()
  const pendingAction = useRef<(() => void) | null>(null)

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current
      pendingAction.current = null
      if (isPro) action?.()
    }, [isPro])
  )

  const requirePro = useCallback(
    (action: () => void) => {
      if (isPro) return action()
      pendingAction.current = action
      navigation.navigate('Paywall')
    },
    [isPro, navigation]
  )

  return {isPro, requirePro}
}
