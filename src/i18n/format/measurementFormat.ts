import type {WritableType} from '@data/models/metric'
import {createMeasurementInput, type MeasurementInput} from '@domain/body/measurementInput'
import {UNITS_BY_TYPE} from '@domain/body/measurementUnits'

import type {Localization} from '../localization'
import type {Quantity} from './quantity'

export function getDecimalSeparator({format}: Localization): string {
  return format.number(0, 1).charAt(1)
}

/** The input that shows canonical `value` in the user's unit system. */
export function createInitialInput(
  type: WritableType,
  value: number | undefined,
  localization: Localization
): MeasurementInput {
  return createMeasurementInput(value, UNITS_BY_TYPE[type][localization.units], getDecimalSeparator(localization))
}

/** An entry's value. A height keeps the decimal that it was typed with, which `format.height` rounds. */
export function formatMeasurement(type: WritableType, value: number, localization: Localization): Quantity {
  const {t, format} = localization
  if (type !== 'height') return format.metric(type, value)

  const {unit, text, inchesText} = createInitialInput(type, value, localization)
  if (unit === 'cm') return [{value: text, unit: t('common.unit.cm')}]
  return [
    {value: text, unit: t('common.unit.ft')},
    {value: inchesText, unit: t('common.unit.in')}
  ]
}
