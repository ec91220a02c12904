import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import type {UnitSystem} from '@data/models/config'
import {METRES_PER_KILOMETRE, METRES_PER_MILE, METRES_PER_YARD} from '@domain/units/conversions'

const SWIM_UNITS_PER_SPLIT = 100

function isSwim(activityType: ActivityType): boolean {
  return ACTIVITIES[activityType].speedStyle === 'swimPace'
}

/** The size of the unit in which a sport states distance: a kilometre or mile, and a metre or yard for a swim. */
export function getDistanceUnitM(activityType: ActivityType, units: UnitSystem): number {
  if (isSwim(activityType)) return units === 'metric' ? 1 : METRES_PER_YARD
  return units === 'metric' ? METRES_PER_KILOMETRE : METRES_PER_MILE
}

/** A kilometre or mile, and 100 m or 100 yd for a swim. */
export function getSplitLengthM(activityType: ActivityType, units: UnitSystem): number {
  return getDistanceUnitM(activityType, units) * (isSwim(activityType) ? SWIM_UNITS_PER_SPLIT : 1)
}
