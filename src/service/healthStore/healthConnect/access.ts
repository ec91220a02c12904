import type {AccessStatus, ReadType} from '@data/models/access'
import {WRITABLE_TYPES} from '@data/models/metric'

import {toHealthStoreError} from './errors'
import type {HealthConnectClient} from './HealthConnectClient'
import type {HealthConnectLibrary} from './HealthConnectLibrary'
import {recordFirstGrant} from './historyLimit'
import {
  isSupportedType,
  RECORD_TYPES,
  SUPPORTED_TYPES,
  UNSUPPORTED_TYPES,
  WORKOUT_DETAIL_RECORD_TYPES
} from './recordTypes'

type Permission = Parameters<HealthConnectLibrary['requestPermission']>[0][number]
type Availability = AccessStatus['availability']

/** By `SdkAvailabilityStatus`. */
const AVAILABILITIES: Partial<Record<number, Availability>> = {2: 'installRequired', 3: 'available'}
const INSTALL_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata'
const HISTORY_PERMISSION: Permission = {accessType: 'read', recordType: 'ReadHealthDataHistory'}
const BACKGROUND_PERMISSION: Permission = {accessType: 'read', recordType: 'BackgroundAccessPermission'}

function includesPermission(permissions: Permission[], {accessType, recordType}: Permission): boolean {
  return permissions.some(permission => permission.accessType === accessType && permission.recordType === recordType)
}

async function getAvailability(client: HealthConnectClient): Promise<Availability> {
  try {
    return AVAILABILITIES[await client.dependencies.library.getSdkStatus()] ?? 'unavailable'
  } catch (error) {
    throw toHealthStoreError('getSdkStatus', error)
  }
}

async function listGrantedPermissions(client: HealthConnectClient): Promise<Permission[]> {
  const granted = await client.call('getGrantedPermissions', library => library.getGrantedPermissions())
  client.canReadInBackground = includesPermission(granted, BACKGROUND_PERMISSION)
  return granted
}

export async function getAccessStatus(client: HealthConnectClient): Promise<AccessStatus> {
  const availability = await getAvailability(client)
  const granted = availability === 'available' ? await listGrantedPermissions(client) : []
  // The time only refines a hint about missing history, so a storage failure must not hide the access status.
  if (granted.length > 0) await recordFirstGrant(client).catch(() => undefined)

  return {
    platform: 'healthConnect',
    availability,
    unsupportedTypes: UNSUPPORTED_TYPES,
    deniedReadTypes: SUPPORTED_TYPES.filter(
      type => !includesPermission(granted, {accessType: 'read', recordType: RECORD_TYPES[type]})
    ),
    deniedWriteTypes: WRITABLE_TYPES.filter(
      type => !includesPermission(granted, {accessType: 'write', recordType: RECORD_TYPES[type]})
    ),
    canSaveEffort: false,
    canReadInBackground: includesPermission(granted, BACKGROUND_PERMISSION)
  }
}

function listPermissions(types: readonly ReadType[]): Permission[] {
  const readRecordTypes = new Set([
    ...types.filter(isSupportedType).map(type => RECORD_TYPES[type]),
    ...(types.includes('workouts') ? WORKOUT_DETAIL_RECORD_TYPES : [])
  ])
  const writeRecordTypes = WRITABLE_TYPES.filter(type => types.includes(type)).map(type => RECORD_TYPES[type])
  return [
    ...[...readRecordTypes].map(recordType => ({accessType: 'read' as const, recordType})),
    ...writeRecordTypes.map(recordType => ({accessType: 'write' as const, recordType})),
    HISTORY_PERMISSION
  ]
}

export async function requestAccess(client: HealthConnectClient, types: readonly ReadType[]): Promise<AccessStatus> {
  if ((await getAvailability(client)) === 'available') {
    await client.showDialog('requestPermission', library => library.requestPermission(listPermissions(types)))
  }
  return getAccessStatus(client)
}

export async function requestBackgroundAccess(client: HealthConnectClient): Promise<boolean> {
  if ((await getAvailability(client)) !== 'available') return false
  if (includesPermission(await listGrantedPermissions(client), BACKGROUND_PERMISSION)) return true
  const granted = await client.showDialog('requestPermission', library =>
    library.requestPermission([BACKGROUND_PERMISSION])
  )
  return includesPermission(granted, BACKGROUND_PERMISSION)
}

/** `openHealthConnectSettings` crashes the app unless Health Connect is available. */
export async function openAccessSettings(client: HealthConnectClient): Promise<void> {
  const {library, linking} = client.dependencies
  const availability = await getAvailability(client)
  if (availability === 'available') library.openHealthConnectSettings()
  else if (availability === 'installRequired') await linking.openURL(INSTALL_URL)
  else await linking.openSettings()
}
