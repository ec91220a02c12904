import {Fragment, type ReactElement} from 'react'

import {Text, type TextProps} from '@components/Text'
import {MISSING_VALUE, type Quantity} from '@i18n/format/quantity'
import {getMaxFontScale} from '@styles/typography'

const UNIT_VARIANTS = {
  display: 'titleMedium',
  headlineLarge: 'bodyLarge',
  headlineSmall: 'bodyMedium',
  titleLarge: 'bodyMedium',
  titleMedium: 'bodyMedium',
  titleSmall: 'bodyMedium'
} as const

interface Props extends Omit<TextProps, 'variant' | 'children'> {
  /** Null shows a dash. */
  quantity: Quantity | null
  variant?: keyof typeof UNIT_VARIANTS
}

/** A large figure with a small unit: **7** h **36** min. */
export function ValueText({quantity, variant = 'headlineSmall', ...props}: Props): ReactElement {
  const parts = quantity ?? [{value: MISSING_VALUE}]
  return (
    <Text variant={variant} {...props}>
      {parts.map(({value, unit}, index) => (
        <Fragment key={index}>
          {value}
          {unit && (
            // The nested text keeps the figure's line height, since Android applies the last one in a line.
            <Text
              variant={UNIT_VARIANTS[variant]}
              weight="regular"
              color="textMuted"
              maxFontSizeMultiplier={props.maxFontSizeMultiplier ?? getMaxFontScale(variant)}
              style={{lineHeight: undefined}}>
              {index < parts.length - 1 ? ` ${unit} ` : ` ${unit}`}
            </Text>
          )}
        </Fragment>
      ))}
    </Text>
  )
}
