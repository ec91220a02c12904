import {type ReactElement, useCallback} from 'react'
import {Platform} from 'react-native'
import RNDateTimePicker from '@react-native-community/datetimepicker'

import type {DateTimePickerProps} from './DateTimePicker'

function InlinePicker(props: DateTimePickerProps): ReactElement {
  return (
    <RNDateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={new Date(props.value)}
      maximumDate={new Date(props.maximum)}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      locale={props.locale}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
    />
  )
}

function DialogPicker({mode, value, maximum, onChange, onClose}: DateTimePickerProps): ReactElement {
  const confirmSelection = useCallback(
    (_event: unknown, date: Date) => {
      onChange(date.getTime())
      onClose()
    },
    [onChange, onClose]
  )

  return (
    <RNDateTimePicker
      mode={mode}
      value={new Date(value)}
      maximumDate={new Date(maximum)}
      onValueChange={confirmSelection}
      onDismiss={onClose}
    />
  )
}

/** UIDatePicker on iOS, the system's date and time dialogs on Android. */
export const NativeDateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker
