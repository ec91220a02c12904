import {StyleSheet, Text as NativeText, type TextProps as NativeTextProps} from 'react-native'
import type {ReactElement} from 'react'

import type {ColorName} from '@styles/palette'
import {useTheme} from '@styles/theme'
import {FONT_FAMILY, type FontWeight, getMaxFontScale, TEXT_STYLES, type TextVariant} from '@styles/typography'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  /** Defaults to `textPrimary`, and to `textMuted` for an overline. */
  color?: ColorName
  weight?: FontWeight
  align?: 'left' | 'center' | 'right'
  /** Digits of equal width, for values that update live or align in columns. */
  isTabular?: boolean
}

export function Text({
  variant = 'bodyLarge',
  color,
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const {colors} = useTheme()
  const defaultColor = variant === 'overline' ? 'textMuted' : 'textPrimary'
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color ?? defaultColor]},
        align && {textAlign: align},
        weight && {fontFamily: FONT_FAMILY[weight]},
        isTabular && styles.tabular,
        style
      ]}
    />
  )
}

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}})
