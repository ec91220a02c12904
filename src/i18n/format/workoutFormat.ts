import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import type {UnitSystem} from '@data/models/config'
import type {Workout} from '@data/models/workout'
import {METRES_PER_FOOT, METRES_PER_KILOMETRE, METRES_PER_MILE, METRES_PER_YARD} from '@domain/units/conversions'

import type {Translate} from '../createTranslator'
import type {NumberFormat} from './numberFormat'
import type {Quantity} from './quantity'

/** Each length with its size in metres. */
const LENGTH_UNITS = {
  metric: {
    long: {name: 'km', metres: METRES_PER_KILOMETRE},
    swim: {name: 'm', metres: 1},
    elevation: {name: 'm', metres: 1}
  },
  imperial: {
    long: {name: 'mi', metres: METRES_PER_MILE},
    swim: {name: 'yd', metres: METRES_PER_YARD},
    elevation: {name: 'ft', metres: METRES_PER_FOOT}
  }
} as const

const SECONDS_PER_HOUR = 3600

export interface WorkoutFormat {
  /** `9.24 km`; `1,400 m` for a swim. */
  distance(metres: number, activityType: ActivityType): Quantity
  elevation(metres: number): Quantity
  /** In the sport's own terms: `5:07 /km`, `28.2 km/h` or `2:06 /100 m`. `metresPerSecond` must be positive. */
  speed(metresPerSecond: number, activityType: ActivityType): Quantity
  /** `Outdoor run` where the store says where it took place, else the activity's name. */
  workoutTitle(workout: Pick<Workout, 'activityType' | 'isIndoor'>): string
}

export function createWorkoutFormat(units: UnitSystem, t: Translate, numbers: NumberFormat): WorkoutFormat {
  const {long, swim, elevation} = LENGTH_UNITS[units]
  return {
    distance(metres, activityType) {
      const {speedStyle} = ACTIVITIES[activityType]
      if (speedStyle === 'swimPace') {
        return [{value: numbers.number(metres / swim.metres), unit: t(`common.unit.${swim.name}`)}]
      }
      const value = metres / long.metres
      const fractionDigits = speedStyle === 'pace' && value < 100 ? 2 : 1
      return [{value: numbers.number(value, fractionDigits), unit: t(`common.unit.${long.name}`)}]
    },
    elevation: metres => [{value: numbers.number(metres / elevation.metres), unit: t(`common.unit.${elevation.name}`)}],
    speed(metresPerSecond, activityType) {
      const {speedStyle} = ACTIVITIES[activityType]
      if (speedStyle === 'speed') {
        const value = numbers.number((metresPerSecond * SECONDS_PER_HOUR) / long.metres, 1)
        return [{value, unit: t(`common.speedUnit.${long.name}`)}]
      }
      const metres = speedStyle === 'pace' ? long.metres : 100 * swim.metres
      const unitName = speedStyle === 'pace' ? long.name : swim.name
      return [{value: numbers.stopwatch(metres / metresPerSecond), unit: t(`common.paceUnit.${unitName}`)}]
    },
    workoutTitle({activityType: type, isIndoor}) {
      const hasLocationTitle = type === 'running' || type === 'walking' || type === 'cycling' || type === 'swimming'
      if (!hasLocationTitle || isIndoor === undefined) return t(`common.activity.${type}`)
      return t(isIndoor ? `common.indoorActivity.${type}` : `common.outdoorActivity.${type}`)
    }
  }
}
