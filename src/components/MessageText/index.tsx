import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text} from '@components/Text'
import {SPACING} from '@styles/layout'

interface Props {
  title: string
  message?: string
  style?: StyleProp<ViewStyle>
  /** Follows the message, such as an action. */
  children?: ReactNode
}

/** A title above its message. It fills the rest of a row that starts with an icon. */
export function MessageText({title, message, style, children}: Props): ReactElement {
  return (
    <View style={[styles.text, style]}>
      <Text variant="titleSmall">{title}</Text>
      {message && (
        <Text variant="bodyMedium" color="textSecondary">
          {message}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({text: {flex: 1, gap: SPACING.xxs}})
