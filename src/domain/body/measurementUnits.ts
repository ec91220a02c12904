import type {UnitSystem} from '@data/models/config'
import type {WritableType} from '@data/models/metric'
import {clamp} from '@domain/statistics/clamp'
import {KG_PER_POUND, METRES_PER_INCH} from '@domain/units/conversions'

/** An amount in `feetAndInches` is the total number of inches. */
export type MeasurementUnit = 'kg' | 'lb' | 'percent' | 'cm' | 'feetAndInches'

export interface Limits {
  min: number
  max: number
}

interface UnitDefinition {
  /** Canonical units (kg, percent or metres) per unit. */
  factor: number
  /** Stepper increments per unit: 10 gives steps of 0.1. */
  stepsPerUnit: number
}

const UNITS: Record<MeasurementUnit, UnitDefinition> = {
  kg: {factor: 1, stepsPerUnit: 10},
  lb: {factor: KG_PER_POUND, stepsPerUnit: 10},
  percent: {factor: 1, stepsPerUnit: 10},
  cm: {factor: 0.01, stepsPerUnit: 1},
  feetAndInches: {factor: METRES_PER_INCH, stepsPerUnit: 1}
}

export const UNITS_BY_TYPE: Record<WritableType, Record<UnitSystem, MeasurementUnit>> = {
  weight: {metric: 'kg', imperial: 'lb'},
  bodyFat: {metric: 'percent', imperial: 'percent'},
  height: {metric: 'cm', imperial: 'feetAndInches'}
}

/** Inclusive, in canonical units. */
export const MEASUREMENT_LIMITS: Record<WritableType, Limits> = {
  weight: {min: 20, max: 400},
  bodyFat: {min: 2, max: 70},
  height: {min: 0.5, max: 2.5}
}

export function toCanonicalValue(amount: number, unit: MeasurementUnit): number {
  return amount * UNITS[unit].factor
}

export function toUnitAmount(value: number, unit: MeasurementUnit): number {
  return value / UNITS[unit].factor
}

/** The limits in `unit`, rounded inward to a step, so that both are valid input. */
export function getLimitsInUnit(type: WritableType, unit: MeasurementUnit): Limits {
  const {min, max} = MEASUREMENT_LIMITS[type]
  const {stepsPerUnit} = UNITS[unit]
  return {
    min: Math.ceil(toUnitAmount(min, unit) * stepsPerUnit) / stepsPerUnit,
    max: Math.floor(toUnitAmount(max, unit) * stepsPerUnit) / stepsPerUnit
  }
}

/** `amount` rounded to a step, moved by one step in `direction` and clamped to the limits of `type`. */
export function stepAmount(type: WritableType, amount: number, unit: MeasurementUnit, direction: 1 | -1): number {
  const {min, max} = getLimitsInUnit(type, unit)
  const {stepsPerUnit} = UNITS[unit]
  return clamp((Math.round(amount * stepsPerUnit) + direction) / stepsPerUnit, min, max)
}

/** `value` minus `previousValue` in `unit`, each rounded to one decimal first, so that it matches the displayed values. */
export function calculateDisplayedChange(value: number, previousValue: number, unit: MeasurementUnit): number {
  return (Math.round(toUnitAmount(value, unit) * 10) - Math.round(toUnitAmount(previousValue, unit) * 10)) / 10
}
