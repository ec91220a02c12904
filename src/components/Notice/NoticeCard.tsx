import {type StyleProp, View, type ViewStyle} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {InlineAction} from '@components/InlineAction'
import {MessageText} from '@components/MessageText'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

import type {Notice} from './showNotice'

const TONES = {
  success: {name: 'check-circle', color: 'accent'},
  error: {name: 'alert-circle', color: 'danger'},
  info: {name: 'information', color: 'body'}
} as const

interface Props extends Notice {
  style?: StyleProp<ViewStyle>
  testID?: string
}

/** The result of an action, as a toast or inside a form. */
export function NoticeCard({tone, title, detail, action, style, testID}: Props): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  const isActionBelow = isLargeText || detail !== undefined
  const actionButton = action && <InlineAction {...action} />
  return (
    <View testID={testID} role="alert" style={[styles.card, style]}>
      {!isLargeText && <Icon {...TONES[tone]} size={22} />}
      <MessageText
        title={title}
        message={detail}
        style={[styles.text, action && isActionBelow && styles.textAboveAction]}>
        {isActionBelow && actionButton}
      </MessageText>
      {!isActionBelow && actionButton}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.lg
  },
  text: {paddingVertical: SPACING.lg},
  textAboveAction: {paddingBottom: SPACING.sm}
}))
