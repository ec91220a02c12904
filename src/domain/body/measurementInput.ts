import type {WritableType} from '@data/models/metric'
import {parseDecimal} from '@domain/input/parseNumber'
import {INCHES_PER_FOOT} from '@domain/units/conversions'

import {MEASUREMENT_LIMITS, type MeasurementUnit, stepAmount, toCanonicalValue, toUnitAmount} from './measurementUnits'

/** A measurement as typed. In `feetAndInches`, `text` holds the feet; in other units `inchesText` is empty. */
export interface MeasurementInput {
  unit: MeasurementUnit
  text: string
  inchesText: string
}

export type InputError = 'empty' | 'notANumber' | 'fractionalFeet' | 'outOfRange'

/** `value` is in canonical units. It is present whenever the text is a number, even one that is out of range. */
export type InputResult = {value: number; error?: 'outOfRange'} | {value?: undefined; error: InputError}

/** Where a stepper starts when the field holds no number, in canonical units. */
const STEPPER_START_VALUES: Record<WritableType, number> = {weight: 70, bodyFat: 25, height: 1.7}

function parseAmount({unit, text, inchesText}: MeasurementInput): number | InputError {
  if (text.trim() === '' && inchesText.trim() === '') return 'empty'
  if (unit !== 'feetAndInches') return parseDecimal(text) ?? 'notANumber'

  const feet = parseDecimal(text.trim() || '0')
  const inches = parseDecimal(inchesText.trim() || '0')
  if (feet === null || inches === null || inches < 0) return 'notANumber'
  // `5.10` usually means 5 ft 10 in, which is 9 inches more than 5.1 ft.
  return Number.isInteger(feet) ? feet * INCHES_PER_FOOT + inches : 'fractionalFeet'
}

export function parseMeasurementInput(type: WritableType, input: MeasurementInput): InputResult {
  const amount = parseAmount(input)
  if (typeof amount === 'string') return {error: amount}

  const value = toCanonicalValue(amount, input.unit)
  const {min, max} = MEASUREMENT_LIMITS[type]
  return value >= min && value <= max ? {value} : {value, error: 'outOfRange'}
}

/** The input that shows canonical `value` in `unit` with one decimal; a height omits a decimal of zero. */
export function createMeasurementInput(
  value: number | undefined,
  unit: MeasurementUnit,
  decimalSeparator: string
): MeasurementInput {
  if (value === undefined) return {unit, text: '', inchesText: ''}

  const tenths = Math.round(toUnitAmount(value, unit) * 10)
  const formatTenths = (tenthCount: number): string => (tenthCount / 10).toFixed(1).replace('.', decimalSeparator)
  const formatLength = (tenthCount: number): string => formatTenths(tenthCount).replace(`${decimalSeparator}0`, '')
  if (unit !== 'feetAndInches') {
    return {unit, text: unit === 'cm' ? formatLength(tenths) : formatTenths(tenths), inchesText: ''}
  }

  const feet = Math.floor(tenths / 10 / INCHES_PER_FOOT)
  return {unit, text: String(feet), inchesText: formatLength(tenths - feet * INCHES_PER_FOOT * 10)}
}

/**
 * `input` as shown in `unit`. Callers keep the typed input and convert only for display, so rounding never accumulates.
 * Text that is not a number is kept.
 */
export function convertMeasurementInput(
  input: MeasurementInput,
  unit: MeasurementUnit,
  decimalSeparator: string
): MeasurementInput {
  if (unit === input.unit) return input

  const amount = parseAmount(input)
  return typeof amount === 'string'
    ? {unit, text: input.text, inchesText: ''}
    : createMeasurementInput(toCanonicalValue(amount, input.unit), unit, decimalSeparator)
}

export function stepMeasurementInput(
  type: WritableType,
  input: MeasurementInput,
  direction: 1 | -1,
  decimalSeparator: string
): MeasurementInput {
  const {unit} = input
  const {value} = parseMeasurementInput(type, input)
  const nextValue =
    value === undefined
      ? STEPPER_START_VALUES[type]
      : toCanonicalValue(stepAmount(type, toUnitAmount(value, unit), unit, direction), unit)
  return createMeasurementInput(nextValue, unit, decimalSeparator)
}
