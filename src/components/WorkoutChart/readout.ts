import {getZoneName} from '@components/zoneAppearance'
import type {ActivityType} from '@data/models/activityTable'
import {SECOND_MS} from '@data/models/time'
import {getZone, getZoneLowerBounds} from '@domain/trainingLoad/zones'
import type {ChartType, WorkoutAnalysis} from '@domain/workouts/analyzeWorkout'
import {getDistanceAtTime} from '@domain/workouts/distanceCurve'
import {joinQuantity, MISSING_VALUE, type Quantity} from '@i18n/format/quantity'
import {formatWorkoutMetric} from '@i18n/format/workoutMetrics'
import type {Localization} from '@i18n/localization'

import {CHART_DEFINITIONS} from './chartDefinitions'
import type {ChartEntry} from './useWorkoutChart'

export interface ReadoutContext {
  type: ChartType
  analysis: WorkoutAnalysis
  activityType: ActivityType
  maxHR: number | undefined
  localization: Localization
}

export interface Readout {
  quantity: Quantity
  caption: string
}

/** The value, time, distance and zone at `entry`, or the whole workout's figure when there is none. */
export function createReadout(entry: ChartEntry | undefined, context: ReadoutContext): Readout {
  const {type, analysis, activityType, maxHR, localization} = context
  const {t, format} = localization
  const {metricKey} = CHART_DEFINITIONS[type]
  const formatValue = (value: number): Quantity => formatWorkoutMetric(metricKey, value, activityType, localization)

  if (!entry || entry.value === null) {
    const value = analysis.summary[metricKey]
    return {
      quantity: value === undefined ? [{value: MISSING_VALUE}] : formatValue(value),
      caption: t(type === 'elevation' ? 'workoutDetail.metric.elevGainM' : 'common.average')
    }
  }

  const {distance} = analysis
  const parts = [
    format.stopwatch(entry.timeMs / SECOND_MS),
    distance && joinQuantity(format.distance(getDistanceAtTime(distance, entry.timeMs), activityType)),
    type === 'heartRate' && maxHR !== undefined && getZoneName(t, getZone(entry.value, getZoneLowerBounds(maxHR)))
  ]
  return {quantity: formatValue(entry.value), caption: parts.filter(Boolean).join(' · ')}
}

export function describeReadout({quantity, caption}: Readout): string {
  return `${joinQuantity(quantity)}, ${caption}`
}
