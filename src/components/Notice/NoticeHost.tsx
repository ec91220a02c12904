import {View} from 'react-native'
import type {ReactElement} from 'react'
import {useSafeAreaInsets} from 'react-native-safe-area-context'
import Toast, {type ToastConfig} from 'react-native-toast-message'

import {Icon} from '@components/Icon'
import {InlineAction} from '@components/InlineAction'
import {MessageText} from '@components/MessageText'
import {RADIUS, SCREEN_MARGIN, SPACING} from '@styles/layout'
import {applyOpacity, createStyles} from '@styles/theme'

import type {Notice} from './showNotice'

const TONES = {
  success: {name: 'check-circle', color: 'accent'},
  error: {name: 'alert-circle', color: 'danger'},
  info: {name: 'information', color: 'body'}
} as const

function NoticeCard({tone, title, detail, action}: Notice): ReactElement {
  const styles = useStyles()

  function runAction(): void {
    Toast.hide()
    action?.onPress()
  }

  return (
    <View role="alert" style={styles.card}>
      <Icon {...TONES[tone]} size={22} />
      <MessageText title={title} message={detail} style={styles.text} />
      {action && <InlineAction label={action.label} onPress={runAction} />}
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {notice: ({props}) => <NoticeCard {...props} />, success: () => null}

export function NoticeHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />
}

const useStyles = createStyles(({colors, isDark}) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.lg,
    backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 8px 24px ${applyOpacity(colors.backdrop, isDark ? 0.5 : 0.15)}`
  },
  text: {gap: 0, paddingVertical: SPACING.lg}
}))
