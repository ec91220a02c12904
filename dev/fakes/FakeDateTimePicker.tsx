import {TextInput} from 'react-native'
import {format} from 'date-fns/format'
import {parse} from 'date-fns/parse'
import type {ReactElement} from 'react'

import type {DateTimePickerProps} from '@service/dateTimePicker/DateTimePicker'

type PickerMode = DateTimePickerProps['mode']

const TEXT_PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'}

export function formatPickerText(time: number, mode: PickerMode): string {
  return format(time, TEXT_PATTERNS[mode])
}

/** Replaces the date or the time of day of `time`. Returns null for incomplete text. */
export function applyPickerText(time: number, mode: PickerMode, text: string): number | null {
  const texts = {date: formatPickerText(time, 'date'), time: formatPickerText(time, 'time'), [mode]: text}
  const result = parse(`${texts.date} ${texts.time}`, `${TEXT_PATTERNS.date} ${TEXT_PATTERNS.time}`, time).getTime()
  return Number.isNaN(result) ? null : result
}

/** A text field that takes `2027-01-10` in date mode and `07:30` in time mode. */
export function FakeDateTimePicker({mode, value, accessibilityLabel, onChange}: DateTimePickerProps): ReactElement {
  const handleChangeText = (text: string): void => {
    const time = applyPickerText(value, mode, text)
    if (time !== null) onChange(time)
  }
  return (
    <TextInput
      testID="date-time-picker"
      accessibilityLabel={accessibilityLabel}
      value={formatPickerText(value, mode)}
      onChangeText={handleChangeText}
    />
  )
}
