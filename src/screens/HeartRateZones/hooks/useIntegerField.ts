import {useState} from 'react'

import {parseInteger} from '@domain/input/parseNumber'
import {useLocalization} from '@i18n/localization'

export interface IntegerField {
  text: string
  setText: (text: string) => void
  /** Undefined for blank text, and the saved value while the text is invalid. */
  value: number | undefined
  error: string | undefined
  isDirty: boolean
}

/** An optional integer setting within inclusive limits. */
export function useIntegerField(savedValue: number | undefined, {min, max}: {min: number; max: number}): IntegerField {
  const {t} = useLocalization()
  const [text, setText] = useState(savedValue?.toString() ?? '')
  const value = text.trim() === '' ? undefined : parseInteger(text)
  const isDirty = value !== savedValue

  if (value === null || (value !== undefined && (value < min || value > max))) {
    // Strings, so that a year gets no digit grouping.
    const error = t('common.integerLimits', {min: String(min), max: String(max)})
    return {text, setText, value: savedValue, error, isDirty}
  }
  return {text, setText, value, error: undefined, isDirty}
}
