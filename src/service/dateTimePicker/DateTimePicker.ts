import type {ComponentType} from 'react'

/**
 * A picker that is open while it is mounted. An inline picker renders in place and calls `onChange` on every change.
 * A dialog renders nothing in place and calls `onClose` when it closes, after `onChange` if the user confirmed.
 * A dialog reopens when `onChange` or `onClose` changes identity, so both must be memoized.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time'
  /** Epoch milliseconds. */
  value: number
  /** The latest selectable time. Android ignores it in `time` mode, so the caller validates the result. */
  maximum: number
  colorScheme: 'light' | 'dark'
  accentColor: string
  /** A BCP 47 tag. Android's dialogs follow the system language instead. */
  locale: string
  accessibilityLabel: string
  /** Receives `value` with its date or its time of day replaced, according to `mode`. */
  onChange: (time: number) => void
  onClose: () => void
}

export type DateTimePicker = ComponentType<DateTimePickerProps>
