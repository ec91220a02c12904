import type {UnitSystem} from '@data/models/config'
import type {MetricType} from '@data/models/metric'
import {METRICS, type MetricUnit} from '@data/models/metricTable'
import type {ValueRange} from '@data/models/sample'
import {FAHRENHEIT_PER_CELSIUS, INCHES_PER_FOOT, KG_PER_POUND, METRES_PER_INCH} from '@domain/units/conversions'

import type {Translate} from '../createTranslator'
import type {TranslationKey} from '../translations'
import type {NumberFormat} from './numberFormat'
import {joinQuantity, type Quantity} from './quantity'

interface DisplayUnit {
  label?: TranslationKey
  /** Display units per canonical unit. */
  factor?: number
}

const METRIC_UNITS: Record<MetricUnit, DisplayUnit> = {
  count: {},
  kcal: {label: 'common.unit.kcal'},
  minutes: {label: 'common.unit.minutes'},
  hours: {label: 'common.unit.hours'},
  sleepMinutes: {label: 'common.unit.hours', factor: 1 / 60},
  bpm: {label: 'common.unit.bpm'},
  ms: {label: 'common.unit.ms'},
  percent: {label: 'common.unit.percent'},
  breathsPerMinute: {label: 'common.unit.perMinute'},
  celsiusDelta: {label: 'common.unit.celsius'},
  kg: {label: 'common.unit.kg'},
  bmi: {},
  vo2: {label: 'common.unit.vo2'}
}

const DISPLAY_UNITS: Record<UnitSystem, Record<MetricUnit, DisplayUnit>> = {
  metric: METRIC_UNITS,
  imperial: {
    ...METRIC_UNITS,
    celsiusDelta: {label: 'common.unit.fahrenheit', factor: FAHRENHEIT_PER_CELSIUS},
    kg: {label: 'common.unit.lb', factor: 1 / KG_PER_POUND}
  }
}

/** Every argument is in the canonical unit. */
export interface MetricFormat {
  metric(type: MetricType, value: number): Quantity
  /** A difference with its sign: `−0.4 kg`. */
  metricChange(type: MetricType, change: number): Quantity
  /** The value without its unit, for tight spaces. Sleep reads `7:36`. */
  metricNumber(type: MetricType, value: number): string
  /**
   * `46–62`, or one number for equal bounds, without the unit.
   * Sleep reads `6:56–7:45 h`, so that it is not taken for times of day.
   */
  metricRange(type: MetricType, range: ValueRange): string
  /** The value in the display unit, for chart axes. Sleep is in hours. */
  convertMetric(type: MetricType, value: number): number
  metricUnit(type: MetricType): string | undefined
  /** `7 h 36 min` */
  duration(minutes: number): Quantity
  height(metres: number): Quantity
}

export function createMetricFormat(units: UnitSystem, t: Translate, numbers: NumberFormat): MetricFormat {
  const getDisplayUnit = (type: MetricType): DisplayUnit => DISPLAY_UNITS[units][METRICS[type].unit]
  const convertMetric = (type: MetricType, value: number): number => value * (getDisplayUnit(type).factor ?? 1)

  function getUnitLabel(type: MetricType): string | undefined {
    const {label} = getDisplayUnit(type)
    return label && t(label)
  }

  function formatDuration(minutes: number): Quantity {
    const totalMinutes = Math.round(minutes)
    const hoursPart = {value: numbers.number(Math.floor(totalMinutes / 60)), unit: t('common.unit.hours')}
    const minutesPart = {value: numbers.number(totalMinutes % 60), unit: t('common.unit.minutes')}
    if (totalMinutes < 60) return [minutesPart]
    return totalMinutes % 60 === 0 ? [hoursPart] : [hoursPart, minutesPart]
  }

  function formatMetricNumber(type: MetricType, value: number): string {
    const {unit, fractionDigits} = METRICS[type]
    if (unit === 'sleepMinutes') return numbers.hoursAndMinutes(value)
    const formatNumber = unit === 'celsiusDelta' ? numbers.signedNumber : numbers.number
    return formatNumber(convertMetric(type, value), fractionDigits)
  }

  return {
    convertMetric,
    metricUnit: getUnitLabel,
    metricNumber: formatMetricNumber,
    duration: formatDuration,
    metric: (type, value) =>
      type === 'sleep' ? formatDuration(value) : [{value: formatMetricNumber(type, value), unit: getUnitLabel(type)}],
    metricChange(type, change) {
      if (type === 'sleep') return [{value: numbers.signedNumber(change), unit: t('common.unit.minutes')}]
      const value = numbers.signedNumber(convertMetric(type, change), METRICS[type].fractionDigits)
      return [{value, unit: getUnitLabel(type)}]
    },
    metricRange(type, {low, high}) {
      const bounds = {from: formatMetricNumber(type, low), to: formatMetricNumber(type, high)}
      const key = METRICS[type].unit === 'celsiusDelta' ? 'common.signedRange' : 'common.numberRange'
      const text = bounds.from === bounds.to ? bounds.from : t(key, bounds)
      return type === 'sleep' ? joinQuantity([{value: text, unit: t('common.unit.hours')}]) : text
    },
    height(metres) {
      if (units === 'metric') return [{value: numbers.number(metres * 100), unit: t('common.unit.cm')}]
      const inches = Math.round(metres / METRES_PER_INCH)
      return [
        {value: numbers.number(Math.floor(inches / INCHES_PER_FOOT)), unit: t('common.unit.ft')},
        {value: numbers.number(inches % INCHES_PER_FOOT), unit: t('common.unit.in')}
      ]
    }
  }
}
