import type {ActivityType} from '@data/models/activityTable'
import type {SeriesType} from '@data/models/workout'

import {QUANTITIES, type QuantityMapping, WORKOUT_QUANTITIES} from './identifiers'

type SeriesQuantities = Partial<Record<SeriesType, QuantityMapping>>

const {footDistance, runningSpeed, runningPower, cyclingDistance, cyclingSpeed, cyclingCadence, cyclingPower} =
  WORKOUT_QUANTITIES

/** HealthKit has no cadence type for activities on foot. There it is derived from steps. */
const ON_FOOT: SeriesQuantities = {distance: footDistance, cadence: QUANTITIES.steps}

const QUANTITIES_BY_ACTIVITY: Partial<Record<ActivityType, SeriesQuantities>> = {
  running: {...ON_FOOT, speed: runningSpeed, power: runningPower},
  walking: ON_FOOT,
  hiking: ON_FOOT,
  cycling: {distance: cyclingDistance, speed: cyclingSpeed, cadence: cyclingCadence, power: cyclingPower},
  swimming: {distance: WORKOUT_QUANTITIES.swimmingDistance},
  wheelchair: {distance: WORKOUT_QUANTITIES.wheelchairDistance}
}

export function getSeriesQuantity(activityType: ActivityType, seriesType: SeriesType): QuantityMapping | undefined {
  return seriesType === 'heartRate' ? QUANTITIES.heartRate : QUANTITIES_BY_ACTIVITY[activityType]?.[seriesType]
}
