import {type AccessStatus, READ_TYPES, type ReadType, WRITE_TYPES, type WriteType} from '@data/models/access'
import {HealthStoreError, type HealthStoreErrorCode} from '@service/healthStore/HealthStoreError'

export interface HealthStoreBehavior {
  /** `healthConnect` lacks some types, the profile and effort, lists workouts without totals and asks route consent. */
  platform: AccessStatus['platform']
  availability: AccessStatus['availability']
  /** A denied type reads as empty on HealthKit and rejects with `notGranted` on Health Connect. */
  deniedReadTypes: ReadType[] | 'all'
  deniedWriteTypes: WriteType[] | 'all'
  /** Reads of `failingTypes` reject with this code. */
  readError: HealthStoreErrorCode | null
  failingTypes: ReadType[] | 'all'
  writeError: HealthStoreErrorCode | null
  /** Evaluated for each read and write. */
  delayMs: number | (() => number)
  historyStart: number | null
  /** False is HealthKit before iOS 18. */
  canSaveEffort: boolean
  grantsRouteConsent: boolean
  grantsBackgroundAccess: boolean
  /** Health Connect's background permission. `requestBackgroundAccess` sets it. */
  hasBackgroundAccess: boolean
}

export const DEFAULT_BEHAVIOR: HealthStoreBehavior = {
  platform: 'healthKit',
  availability: 'available',
  deniedReadTypes: [],
  deniedWriteTypes: [],
  readError: null,
  failingTypes: 'all',
  writeError: null,
  delayMs: 0,
  historyStart: null,
  canSaveEffort: true,
  grantsRouteConsent: true,
  grantsBackgroundAccess: true,
  hasBackgroundAccess: false
}

const HEALTH_CONNECT_UNSUPPORTED_TYPES: ReadType[] = ['standHours', 'daylightMin']

export function toAccessStatus(behavior: HealthStoreBehavior): AccessStatus {
  const {platform, availability, deniedReadTypes, deniedWriteTypes} = behavior
  const unsupportedTypes = platform === 'healthConnect' ? HEALTH_CONNECT_UNSUPPORTED_TYPES : []
  const canSaveEffort = platform === 'healthKit' && behavior.canSaveEffort
  const supportedReadTypes = READ_TYPES.filter(type => !unsupportedTypes.includes(type))
  const supportedWriteTypes = WRITE_TYPES.filter(type => type !== 'effort' || canSaveEffort)
  return {
    platform,
    availability,
    unsupportedTypes,
    deniedReadTypes: deniedReadTypes === 'all' ? supportedReadTypes : deniedReadTypes,
    deniedWriteTypes: deniedWriteTypes === 'all' ? supportedWriteTypes : deniedWriteTypes,
    canSaveEffort,
    canReadInBackground: availability === 'available' && (platform === 'healthKit' || behavior.hasBackgroundAccess)
  }
}

/** Throws what a read of `type` rejects with. Returns false when the read succeeds but sees no data. */
export function checkReadAccess(behavior: HealthStoreBehavior, type: ReadType): boolean {
  const {platform, availability, unsupportedTypes, deniedReadTypes} = toAccessStatus(behavior)
  const createError = (code: HealthStoreErrorCode): Error => new HealthStoreError(code, `Reading ${type}: ${code}`)
  const isDenied = deniedReadTypes.includes(type)

  if (availability !== 'available') throw createError('unavailable')
  if (unsupportedTypes.includes(type)) return false
  if (isDenied && platform === 'healthConnect') throw createError('notGranted')
  if (behavior.readError && (behavior.failingTypes === 'all' || behavior.failingTypes.includes(type))) {
    throw createError(behavior.readError)
  }
  return !isDenied
}

/** Throws what a write of `type` rejects with. */
export function checkWriteAccess(behavior: HealthStoreBehavior, type: WriteType): void {
  const {availability, deniedWriteTypes, canSaveEffort} = toAccessStatus(behavior)
  const createError = (code: HealthStoreErrorCode): Error => new HealthStoreError(code, `Writing ${type}: ${code}`)

  if (availability !== 'available' || (type === 'effort' && !canSaveEffort)) throw createError('unavailable')
  if (deniedWriteTypes.includes(type)) throw createError('notGranted')
  if (behavior.writeError) throw createError(behavior.writeError)
}
