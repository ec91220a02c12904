import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import type {UnitSystem} from '@data/models/config'

import {getSplitLengthM} from './splits'

const SWIM_UNITS_PER_SPLIT = 100

/** The size of the unit in which a sport states distance: a kilometre or mile, and a metre or yard for a swim. */
export function getDistanceUnitM(activityType: ActivityType, units: UnitSystem): number {
  const isSwim = ACTIVITIES[activityType].speedStyle === 'swimPace'
  return getSplitLengthM(activityType, units) / (isSwim ? SWIM_UNITS_PER_SPLIT : 1)
}
