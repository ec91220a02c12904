import type {ChangeEvent, ReactElement} from 'react'

import type {DateTimePickerProps} from '@service/dateTimePicker/DateTimePicker'
import {RADIUS, SPACING, TOUCH_TARGET} from '@styles/layout'
import {useTheme} from '@styles/theme'
import {TEXT_STYLES} from '@styles/typography'

import {applyPickerText, formatPickerText} from '../fakes/FakeDateTimePicker'

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const {mode, value, maximum, colorScheme, accentColor, locale, accessibilityLabel, onChange} = props
  const {colors} = useTheme()
  const {fontFamily, fontSize} = TEXT_STYLES.titleSmall

  const handleChange = (event: ChangeEvent<HTMLInputElement>): void => {
    const time = applyPickerText(value, mode, event.target.value)
    if (time !== null) onChange(time)
  }

  return (
    <input
      key={mode}
      type={mode}
      lang={locale}
      aria-label={accessibilityLabel}
      data-testid="date-time-picker"
      defaultValue={formatPickerText(value, mode)}
      max={mode === 'date' ? formatPickerText(maximum, mode) : undefined}
      onChange={handleChange}
      style={{
        minHeight: TOUCH_TARGET,
        marginBlock: SPACING.sm,
        paddingInline: SPACING.md,
        border: 'none',
        borderRadius: RADIUS.sm,
        outlineColor: accentColor,
        background: colors.surfaceRaised,
        color: colors.textPrimary,
        colorScheme,
        fontFamily,
        fontSize
      }}
    />
  )
}
