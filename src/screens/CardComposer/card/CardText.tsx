import {StyleSheet, Text, type TextProps, View} from 'react-native'
import type {ReactElement} from 'react'

import type {Quantity} from '@i18n/format/quantity'
import {FONT_FAMILY} from '@styles/typography'

import {CARD_TEXT_STYLES} from './layout'

/** Generous glyph widths in em, of a bold digit and of a full-width unit character. */
const DIGIT_WIDTH_EM = 0.6
const UNIT_CHARACTER_WIDTH_EM = 0.7
const UNIT_SIZE_RATIO = 0.32
const MIN_UNIT_SIZE = 11

interface CardTextProps extends TextProps {
  variant: keyof typeof CARD_TEXT_STYLES
  color: string
}

/** Text that ignores the system text size. */
export function CardText({variant, color, style, ...props}: CardTextProps): ReactElement {
  return <Text allowFontScaling={false} {...props} style={[CARD_TEXT_STYLES[variant], {color}, style]} />
}

interface CardFigureProps {
  /** A workout metric, which has one part. */
  quantity: Quantity
  maxFontSize: number
  maxWidth: number
  color: string
  unitColor: string
}

/** A figure and its unit on one line, made smaller where they would exceed `maxWidth`. */
export function CardFigure({quantity, maxFontSize, maxWidth, color, unitColor}: CardFigureProps): ReactElement {
  const [{value, unit = ''}] = quantity
  const unitSize = Math.max(maxFontSize * UNIT_SIZE_RATIO, MIN_UNIT_SIZE)
  const valueWidth = maxWidth - unit.length * unitSize * UNIT_CHARACTER_WIDTH_EM
  const fontSize = Math.min(maxFontSize, valueWidth / (value.length * DIGIT_WIDTH_EM))
  return (
    <View style={[styles.figure, {gap: unitSize / 4}]}>
      <Text
        allowFontScaling={false}
        style={[styles.value, {color, fontSize, lineHeight: maxFontSize * 1.2, letterSpacing: -0.035 * fontSize}]}>
        {value}
      </Text>
      {unit !== '' && (
        <Text allowFontScaling={false} style={[styles.unit, {color: unitColor, fontSize: unitSize}]}>
          {unit}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  figure: {flexDirection: 'row', alignItems: 'baseline'},
  value: {fontFamily: FONT_FAMILY.bold},
  unit: {fontFamily: FONT_FAMILY.semiBold}
})
