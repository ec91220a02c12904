import {median} from 'd3-array'

import type {YAxis} from '@components/charts/types'
import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import type {AccentColor} from '@data/models/appearance'
import {HOUR_MS, SECOND_MS} from '@data/models/time'
import {METRES_PER_FOOT} from '@domain/units/conversions'
import type {ChartType} from '@domain/workouts/analyzeWorkout'
import {getSplitLengthM} from '@domain/workouts/distanceUnit'
import type {WorkoutMetricKey} from '@i18n/format/workoutMetrics'
import type {Localization} from '@i18n/localization'

import type {ChartEntry} from './useWorkoutChart'

/** A pace slower than this multiple of the median is drawn at the chart's edge, so that a stop flattens nothing. */
const MAX_PACE_RATIO = 1.8
const MIN_PACE_TICK_STEP_S = 10
const MIN_TICK_STEP = 5

/** `metricKey` gives the chart's unit and the summary figure that its readout shows without a selection. */
export const CHART_DEFINITIONS = {
  heartRate: {metricKey: 'avgHR', color: 'heart'},
  speed: {metricKey: 'speedMps', color: 'body'},
  elevation: {metricKey: 'elevGainM', color: 'accent'},
  cadence: {metricKey: 'avgCadence', color: 'sleep'},
  power: {metricKey: 'avgPowerW', color: 'energy'}
} as const satisfies Record<ChartType, {metricKey: WorkoutMetricKey; color: AccentColor}>

interface ValueScale {
  yAxis: YAxis
  /** From the analysis's unit to the axis's. */
  convert: (value: number) => number
}

function isPaceChart(type: ChartType, activityType: ActivityType): boolean {
  return type === 'speed' && ACTIVITIES[activityType].speedStyle !== 'speed'
}

export function getChartName(type: ChartType, activityType: ActivityType, {t}: Localization): string {
  return t(`workoutDetail.chart.${isPaceChart(type, activityType) ? 'pace' : type}`)
}

export function createValueScale(
  type: ChartType,
  entries: ChartEntry[],
  activityType: ActivityType,
  {units, format}: Localization
): ValueScale {
  const unitLengthM = getSplitLengthM(activityType, units)
  if (isPaceChart(type, activityType)) {
    const slowestMps = (median(entries, ({value}) => value) ?? 0) / MAX_PACE_RATIO
    return {
      yAxis: {formatTick: format.stopwatch, isDuration: true, isInverted: true, minTickStep: MIN_PACE_TICK_STEP_S},
      convert: speedMps => unitLengthM / Math.max(speedMps, slowestMps)
    }
  }

  const factors: Partial<Record<ChartType, number>> = {
    speed: HOUR_MS / SECOND_MS / unitLengthM,
    elevation: units === 'metric' ? 1 : 1 / METRES_PER_FOOT
  }
  return {
    yAxis: {formatTick: value => format.number(value), minTickStep: type === 'speed' ? 1 : MIN_TICK_STEP},
    convert: value => value * (factors[type] ?? 1)
  }
}
