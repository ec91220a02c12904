import {useState} from 'react'
import {Keyboard} from 'react-native'
import {useNavigation, usePreventRemove} from '@react-navigation/native'

export interface DiscardGuard {
  isConfirming: boolean
  /** Runs `action` at once without unsaved input, else after a confirmation. */
  guardAction: (action: () => void) => void
  confirmDiscard: () => void
  cancelDiscard: () => void
}

/** Defers every way of leaving the screen until the user agrees to discard the unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation()
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null)

  function guardAction(action: () => void): void {
    if (!hasUnsavedInput) return action()
    Keyboard.dismiss()
    setPendingAction(() => action)
  }

  usePreventRemove(hasUnsavedInput, ({data}) => guardAction(() => navigation.dispatch(data.action)))

  return {
    isConfirming: pendingAction !== null,
    guardAction,
    confirmDiscard() {
      setPendingAction(null)
      pendingAction?.()
    },
    cancelDiscard: () => setPendingAction(null)
  }
}
