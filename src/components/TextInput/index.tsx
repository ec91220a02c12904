import {TextInput as NativeTextInput, type TextInputProps} from 'react-native'
import type {ReactElement} from 'react'

import {TOUCH_TARGET} from '@styles/layout'
import {createStyles, useTheme} from '@styles/theme'

/** A bare input in the theme's colors. Its parent draws the frame. */
export function TextInput({style, ...props}: TextInputProps): ReactElement {
  const styles = useStyles()
  const {colors, isDark} = useTheme()
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, style]}
    />
  )
}

const useStyles = createStyles(({colors}) => ({
  input: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid'
  }
}))
