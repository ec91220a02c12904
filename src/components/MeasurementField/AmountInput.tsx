import {type TextInputProps, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {TextInput} from '@components/TextInput'
import {TEXT_STYLES} from '@styles/typography'

import {useStyles} from './index.styled'

const PLACEHOLDER = '0'
const MAX_FONT_SCALE = 1.1

interface Props extends Pick<
  TextInputProps,
  'testID' | 'inputMode' | 'autoFocus' | 'onChangeText' | 'onSubmitEditing'
> {
  label: string
  value: string
  unit: string
  variant: 'display' | 'headlineLarge'
}

/** A large number with its unit. The input covers both, and a hidden copy of its text sets the width. */
export function AmountInput({label, value, unit, variant, ...inputProps}: Props): ReactElement {
  const styles = useStyles()
  const {fontFamily, fontSize, letterSpacing} = TEXT_STYLES[variant]

  return (
    <View style={styles.amount}>
      <Text
        aria-hidden
        variant={variant}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.sizingText}>
        {value || PLACEHOLDER}
      </Text>
      <Text aria-hidden color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {unit}
      </Text>
      <TextInput
        inputMode="decimal"
        {...inputProps}
        aria-label={label}
        value={value}
        placeholder={PLACEHOLDER}
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, {fontFamily, fontSize, letterSpacing}]}
      />
    </View>
  )
}
