import type {
  ObjectTypeIdentifier,
  QuantityTypeIdentifier,
  SampleTypeIdentifier,
  SampleTypeIdentifierWriteable
} from '@kingstinct/react-native-healthkit'

import type {ReadType, WriteType} from '@data/models/access'
import type {SampleType} from '@data/models/metric'

export type QuantitySampleType = Exclude<SampleType, 'standHours'>

/** Every query passes `unit`, because the library defaults to the user's preferred one. */
export interface QuantityMapping {
  identifier: QuantityTypeIdentifier
  unit: string
  /** The canonical value is HealthKit's value times `scale`. */
  scale?: number
}

export const STAND_HOUR = 'HKCategoryTypeIdentifierAppleStandHour'
export const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis'
export const WORKOUT = 'HKWorkoutTypeIdentifier'
export const WORKOUT_ROUTE = 'HKWorkoutRouteTypeIdentifier'
export const EFFORT = 'HKQuantityTypeIdentifierWorkoutEffortScore'
export const ACTIVITY_SUMMARY = 'HKActivitySummaryTypeIdentifier'
export const DATE_OF_BIRTH = 'HKCharacteristicTypeIdentifierDateOfBirth'

/** The only types that the app asks to share. Wrist temperature is typed as writable, but HealthKit forbids it. */
export const WRITE_IDENTIFIERS = {
  weight: 'HKQuantityTypeIdentifierBodyMass',
  bodyFat: 'HKQuantityTypeIdentifierBodyFatPercentage',
  height: 'HKQuantityTypeIdentifierHeight',
  effort: EFFORT
} as const satisfies Record<WriteType, SampleTypeIdentifierWriteable>

export const QUANTITIES: Record<QuantitySampleType, QuantityMapping> = {
  steps: {identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count'},
  activeEnergy: {identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal'},
  exerciseMin: {identifier: 'HKQuantityTypeIdentifierAppleExerciseTime', unit: 'min'},
  daylightMin: {identifier: 'HKQuantityTypeIdentifierTimeInDaylight', unit: 'min'},
  heartRate: {identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min'},
  restingHR: {identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min'},
  hrv: {identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms'},
  spo2: {identifier: 'HKQuantityTypeIdentifierOxygenSaturation', unit: '%', scale: 100},
  respRate: {identifier: 'HKQuantityTypeIdentifierRespiratoryRate', unit: 'count/min'},
  skinTempDelta: {identifier: 'HKQuantityTypeIdentifierAppleSleepingWristTemperature', unit: 'degC'},
  weight: {identifier: WRITE_IDENTIFIERS.weight, unit: 'kg'},
  bodyFat: {identifier: WRITE_IDENTIFIERS.bodyFat, unit: '%', scale: 100},
  height: {identifier: WRITE_IDENTIFIERS.height, unit: 'm'},
  vo2max: {identifier: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/(kg*min)'}
}

export const WORKOUT_QUANTITIES = {
  footDistance: {identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning', unit: 'm'},
  cyclingDistance: {identifier: 'HKQuantityTypeIdentifierDistanceCycling', unit: 'm'},
  swimmingDistance: {identifier: 'HKQuantityTypeIdentifierDistanceSwimming', unit: 'm'},
  wheelchairDistance: {identifier: 'HKQuantityTypeIdentifierDistanceWheelchair', unit: 'm'},
  runningSpeed: {identifier: 'HKQuantityTypeIdentifierRunningSpeed', unit: 'm/s'},
  cyclingSpeed: {identifier: 'HKQuantityTypeIdentifierCyclingSpeed', unit: 'm/s'},
  runningPower: {identifier: 'HKQuantityTypeIdentifierRunningPower', unit: 'W'},
  cyclingPower: {identifier: 'HKQuantityTypeIdentifierCyclingPower', unit: 'W'},
  cyclingCadence: {identifier: 'HKQuantityTypeIdentifierCyclingCadence', unit: 'count/min'}
} satisfies Record<string, QuantityMapping>

export function getIdentifier(type: ReadType): SampleTypeIdentifier {
  if (type === 'standHours') return STAND_HOUR
  if (type === 'sleep') return SLEEP
  if (type === 'workouts') return WORKOUT
  return QUANTITIES[type].identifier
}

/** Everything that reading `types` involves, and the profile. */
export function listReadIdentifiers(types: readonly ReadType[]): ObjectTypeIdentifier[] {
  const workoutDetails: ObjectTypeIdentifier[] = types.includes('workouts')
    ? [WORKOUT_ROUTE, EFFORT, ...Object.values(WORKOUT_QUANTITIES).map(({identifier}) => identifier)]
    : []
  return [...types.map(getIdentifier), ...workoutDetails, ACTIVITY_SUMMARY, DATE_OF_BIRTH]
}
