import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import type {WorkoutSummary} from '@domain/workouts/summary'

import type {Localization} from '../localization'
import type {Quantity} from './quantity'

/** A workout's figures in display order. */
const WORKOUT_METRIC_KEYS = [
  'distanceM',
  'durationS',
  'speedMps',
  'avgHR',
  'energyKcal',
  'avgCadence',
  'elevGainM',
  'avgPowerW',
  'maxHR',
  'elapsedS',
  'vo2max',
  'load'
] as const

export type WorkoutMetricKey = (typeof WORKOUT_METRIC_KEYS)[number]

export interface WorkoutMetric {
  key: WorkoutMetricKey
  label: string
  quantity: Quantity
}

interface WorkoutFigures extends WorkoutSummary {
  vo2max?: number
  load?: number
  isLoadEstimated?: boolean
}

/** `value` is in the unit that `key` names. */
export function formatWorkoutMetric(
  key: WorkoutMetricKey,
  value: number,
  activityType: ActivityType,
  {t, format}: Localization
): Quantity {
  const formatCount = (unit?: string): Quantity => [{value: format.number(value), unit}]
  switch (key) {
    case 'distanceM':
      return format.distance(value, activityType)
    case 'durationS':
    case 'elapsedS':
      return [{value: format.stopwatch(value)}]
    case 'speedMps':
      return format.speed(value, activityType)
    case 'avgHR':
    case 'maxHR':
      return formatCount(t('common.unit.bpm'))
    case 'energyKcal':
      return formatCount(t('common.unit.kcal'))
    case 'avgCadence':
      return formatCount(t(activityType === 'cycling' ? 'workoutDetail.unit.rpm' : 'workoutDetail.unit.spm'))
    case 'elevGainM':
      return format.elevation(value)
    case 'avgPowerW':
      return formatCount(t('workoutDetail.unit.watts'))
    case 'vo2max':
      return [{value: format.number(value, 1)}]
    case 'load':
      return formatCount()
  }
}

/** The figures that are present, labelled and formatted in the sport's own terms. */
export function listWorkoutMetrics(
  figures: WorkoutFigures,
  activityType: ActivityType,
  localization: Localization
): WorkoutMetric[] {
  const {t} = localization

  function getLabel(key: WorkoutMetricKey): string {
    if (key === 'speedMps' && ACTIVITIES[activityType].speedStyle !== 'speed') return t('workoutDetail.metric.pace')
    if (key === 'load' && figures.isLoadEstimated) return t('workoutDetail.metric.estimatedLoad')
    return t(`workoutDetail.metric.${key}`)
  }

  return WORKOUT_METRIC_KEYS.flatMap(key => {
    const value = figures[key]
    if (value === undefined) return []
    return {key, label: getLabel(key), quantity: formatWorkoutMetric(key, value, activityType, localization)}
  })
}
