import type {RecordType} from 'react-native-health-connect'

import type {ReadType} from '@data/models/access'

/** The library crashes on a record type that it does not know, so every request is built from these tables. */
export const RECORD_TYPES = {
  steps: 'Steps',
  activeEnergy: 'ActiveCaloriesBurned',
  exerciseMin: 'ExerciseSession',
  heartRate: 'HeartRate',
  restingHR: 'RestingHeartRate',
  hrv: 'HeartRateVariabilityRmssd',
  spo2: 'OxygenSaturation',
  respRate: 'RespiratoryRate',
  skinTempDelta: 'SkinTemperature',
  weight: 'Weight',
  bodyFat: 'BodyFat',
  height: 'Height',
  vo2max: 'Vo2Max',
  sleep: 'SleepSession',
  workouts: 'ExerciseSession'
} as const satisfies Partial<Record<ReadType, RecordType>>

/** The cadence types share the permissions of steps and exercise sessions. */
export const WORKOUT_DETAIL_RECORD_TYPES: RecordType[] = ['Distance', 'ElevationGained', 'Speed', 'Power']

export type SupportedType = keyof typeof RECORD_TYPES

export const SUPPORTED_TYPES = Object.keys(RECORD_TYPES) as SupportedType[]
export const UNSUPPORTED_TYPES: ReadType[] = ['standHours', 'daylightMin']

export function isSupportedType<T extends ReadType>(type: T): type is T & SupportedType {
  return type in RECORD_TYPES
}
