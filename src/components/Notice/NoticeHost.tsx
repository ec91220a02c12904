import type {ReactElement} from 'react'
import {useSafeAreaInsets} from 'react-native-safe-area-context'
import Toast, {type ToastConfig} from 'react-native-toast-message'

import {SCREEN_MARGIN, SPACING} from '@styles/layout'
import {applyOpacity, createStyles} from '@styles/theme'

import {NoticeCard} from './NoticeCard'
import type {Notice} from './showNotice'

function NoticeToast({action, ...notice}: Notice): ReactElement {
  const styles = useStyles()

  function runAction(): void {
    Toast.hide()
    action?.onPress()
  }

  return <NoticeCard {...notice} action={action && {label: action.label, onPress: runAction}} style={styles.toast} />
}

/** The library renders its `success` type off screen until the first toast. */
const TOAST_CONFIG: ToastConfig = {notice: ({props}) => <NoticeToast {...props} />, success: () => null}

export function NoticeHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />
}

const useStyles = createStyles(({colors, isDark}) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SCREEN_MARGIN,
    backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 8px 24px ${applyOpacity(colors.backdrop, isDark ? 0.5 : 0.1)}`
  }
}))
