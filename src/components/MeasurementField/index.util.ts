import type {WritableType} from '@data/models/metric'
import type {InputError} from '@domain/body/measurementInput'
import {getLimitsInUnit, type MeasurementUnit} from '@domain/body/measurementUnits'
import {INCHES_PER_FOOT} from '@domain/units/conversions'
import {joinQuantity} from '@i18n/format/quantity'
import type {Localization} from '@i18n/localization'

export function getUnitLabel(unit: MeasurementUnit, {t}: Localization): string {
  return unit === 'feetAndInches' ? t('body.field.feetAndInches') : t(`common.unit.${unit}`)
}

function formatLimits(
  type: WritableType,
  unit: MeasurementUnit,
  {t, format}: Localization
): {min: string; max: string} {
  const {min, max} = getLimitsInUnit(type, unit)
  if (unit === 'feetAndInches') {
    const formatInches = (inches: number): string =>
      joinQuantity([
        {value: format.number(Math.floor(inches / INCHES_PER_FOOT)), unit: t('common.unit.ft')},
        {value: format.number(inches % INCHES_PER_FOOT), unit: t('common.unit.in')}
      ])
    return {min: formatInches(min), max: formatInches(max)}
  }
  const formatAmount = (amount: number): string => format.number(amount, Number.isInteger(amount) ? 0 : 1)
  return {min: formatAmount(min), max: joinQuantity([{value: formatAmount(max), unit: t(`common.unit.${unit}`)}])}
}

export function formatInputError(
  type: WritableType,
  error: InputError,
  unit: MeasurementUnit,
  localization: Localization
): string {
  const {t} = localization
  if (error === 'outOfRange') return t(`body.field.outOfRange.${type}`, formatLimits(type, unit, localization))
  return error === 'empty' ? t(`body.field.empty.${type}`) : t(`body.field.${error}`)
}
