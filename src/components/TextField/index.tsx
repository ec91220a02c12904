import {type ReactElement, useState} from 'react'
import {TextInput, type TextInputProps, View} from 'react-native'

import {Text} from '@components/Text'
import {RADIUS, SPACING, TOUCH_TARGET} from '@styles/layout'
import {createStyles, useTheme} from '@styles/theme'
import {TEXT_STYLES} from '@styles/typography'

interface Props extends Omit<TextInputProps, 'style'> {
  label: string
  unit?: string
  hint?: string
  /** Replaces `hint`. */
  error?: string
}

export function TextField({label, unit, hint, error, onFocus, onBlur, ...inputProps}: Props): ReactElement {
  const styles = useStyles()
  const {colors, isDark} = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const message = error ?? hint
  return (
    <View style={styles.field}>
      <Text variant="labelLarge" color="textSecondary">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={styles.input}
        />
        {unit && <Text color="textMuted">{unit}</Text>}
      </View>
      {message && (
        <Text aria-live="polite" variant="bodySmall" color={error ? 'danger' : 'textMuted'}>
          {message}
        </Text>
      )}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    paddingHorizontal: SPACING.md
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 48,
    color: colors.textPrimary,
    fontFamily: TEXT_STYLES.titleSmall.fontFamily,
    fontSize: TEXT_STYLES.titleMedium.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid'
  }
}))
