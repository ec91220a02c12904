import type {TextStyle} from 'react-native'

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold'
}

export type FontWeight = keyof typeof FONT_FAMILY

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight, letterSpacing = 0): TextStyle {
  return {fontFamily: FONT_FAMILY[weight], fontSize, lineHeight, letterSpacing}
}

export const TEXT_STYLES = {
  display: createTextStyle(46, 54, 'bold', -1.6),
  headlineLarge: createTextStyle(30, 37, 'bold', -0.9),
  headlineSmall: createTextStyle(24, 30, 'bold', -0.5),
  titleLarge: createTextStyle(19, 25, 'bold', -0.3),
  titleMedium: createTextStyle(17, 22, 'bold', -0.2),
  titleSmall: createTextStyle(15, 20, 'semiBold', -0.1),
  bodyLarge: createTextStyle(15, 21, 'regular'),
  bodyMedium: createTextStyle(13, 19, 'regular'),
  bodySmall: createTextStyle(12, 17, 'regular'),
  labelLarge: createTextStyle(13, 18, 'semiBold'),
  labelMedium: createTextStyle(12, 16, 'semiBold'),
  labelSmall: createTextStyle(11, 14, 'regular'),
  overline: {...createTextStyle(11, 15, 'semiBold', 0.8), textTransform: 'uppercase'}
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof TEXT_STYLES

/** Styles above the body size grow less than its 200%, as in both platforms' own text scaling. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  headlineLarge: 1.4,
  headlineSmall: 1.5,
  titleLarge: 1.65,
  titleMedium: 1.75
}

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? 2
}
