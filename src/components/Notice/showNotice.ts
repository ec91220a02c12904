import {AccessibilityInfo} from 'react-native'
import Toast from 'react-native-toast-message'

export interface Notice {
  tone: 'success' | 'error' | 'info'
  title: string
  /** The second line, such as the cause of an error. */
  detail?: string
  action?: {label: string; onPress: () => void}
}

const SHORT_DURATION_MS = 3500
const LONG_DURATION_MS = 8000

/** Shows a toast and announces it. An open Sheet covers toasts, so a sheet shows its errors inline. */
export function showNotice(notice: Notice): void {
  const visibilityTime = notice.detail || notice.action ? LONG_DURATION_MS : SHORT_DURATION_MS
  Toast.show({type: 'notice', props: notice, visibilityTime})
  AccessibilityInfo.announceForAccessibility([notice.title, notice.detail].filter(Boolean).join('. '))
}
