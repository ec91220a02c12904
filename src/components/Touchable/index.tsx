import {Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle} from 'react-native'
import type {ReactElement} from 'react'

import {TOUCH_TARGET} from '@styles/layout'

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a 44 pt target and pressed feedback. */
export function Touchable({style, role = 'button', ...props}: Props): ReactElement {
  return <Pressable role={role} {...props} style={({pressed}) => [styles.target, style, pressed && styles.pressed]} />
}

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET},
  pressed: {opacity: 0.65}
})
