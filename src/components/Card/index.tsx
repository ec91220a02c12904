import {type StyleProp, View, type ViewStyle} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Touchable} from '@components/Touchable'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

interface Props {
  children: ReactNode
  /** Makes the whole card one control, whose label is its text. */
  onPress?: () => void
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Card({onPress, style, ...props}: Props): ReactElement {
  const styles = useStyles()
  if (onPress) return <Touchable {...props} onPress={onPress} style={[styles.card, style]} />
  return <View {...props} style={[styles.card, style]} />
}

const useStyles = createStyles(({colors}) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.lg,
    padding: SPACING.lg,
    gap: SPACING.md,
    overflow: 'hidden'
  }
}))
