import {type ReactElement, useState} from 'react'
import {type TextInputProps, View} from 'react-native'

import {Text} from '@components/Text'
import {TextInput} from '@components/TextInput'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'
import {TEXT_STYLES} from '@styles/typography'

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string
  /** At large text sizes it gives way to the placeholder of an empty field. */
  unit?: string
  hint?: string
  /** Replaces `hint`. */
  error?: string
}

export function TextField({label, unit, hint, error, ...inputProps}: Props): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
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
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {unit && !(isLargeText && inputProps.value === '') && <Text color="textMuted">{unit}</Text>}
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
    minHeight: 48,
    fontFamily: TEXT_STYLES.titleSmall.fontFamily,
    fontSize: TEXT_STYLES.titleMedium.fontSize
  }
}))
