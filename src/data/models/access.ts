import {METRIC_TYPES, type SampleType, WRITABLE_TYPES, type WritableType} from './metric'

export type ReadType = SampleType | 'sleep' | 'workouts'

export const READ_TYPES: readonly ReadType[] = [...METRIC_TYPES.filter(type => type !== 'bmi'), 'height', 'workouts']

export type WriteType = WritableType | 'effort'

export const WRITE_TYPES: readonly WriteType[] = [...WRITABLE_TYPES, 'effort']

export interface AccessStatus {
  platform: 'healthKit' | 'healthConnect'
  availability: 'available' | 'installRequired' | 'unavailable'
  /** Types that the platform does not have. */
  unsupportedTypes: ReadType[]
  /** HealthKit hides read denials: there this lists every type or none. */
  deniedReadTypes: ReadType[]
  deniedWriteTypes: WriteType[]
  canSaveEffort: boolean
  /** False when Health Connect would answer a background read with an error, or with only this app's records. */
  canReadInBackground: boolean
}

export interface RingGoals {
  activeEnergy: number
  exerciseMin: number
  standHours: number
  steps: number
}

export interface HealthProfile {
  birthDate?: number
  ringGoals: Partial<RingGoals>
}
