import type {AuthorizationStatus} from '@kingstinct/react-native-healthkit'
import {min} from 'd3-array'

import {type AccessStatus, READ_TYPES, type ReadType, WRITE_TYPES, type WriteType} from '@data/models/access'

import {readOptional} from '../HealthStoreError'
import type {HealthKitClient} from './HealthKitClient'
import {EFFORT, getIdentifier, listReadIdentifiers, WRITE_IDENTIFIERS} from './identifiers'
import {querySources} from './sources'

const NOT_DETERMINED: AuthorizationStatus = 0
const SHARING_DENIED: AuthorizationStatus = 1
const SHARING_AUTHORIZED: AuthorizationStatus = 2
const HEALTH_APP_URL = 'x-apple-health://'

function getWriteStatus(client: HealthKitClient, type: WriteType): Promise<AuthorizationStatus> {
  return client.call('authorizationStatusFor', library => library.authorizationStatusFor(WRITE_IDENTIFIERS[type]))
}

async function hasReadableData(client: HealthKitClient): Promise<boolean> {
  for (const type of READ_TYPES) {
    const sources = await readOptional(querySources(client, type), [])
    if (sources.some(source => source.bundleIdentifier !== client.dependencies.appId)) return true
  }
  return false
}

/** A denied read looks like an empty store, so reads count as denied when nothing is writable and nothing readable. */
export async function getAccessStatus(client: HealthKitClient): Promise<AccessStatus> {
  if (!client.isAvailable()) {
    return {
      platform: 'healthKit',
      availability: 'unavailable',
      unsupportedTypes: [],
      deniedReadTypes: [...READ_TYPES],
      deniedWriteTypes: [...WRITE_TYPES],
      canSaveEffort: false,
      canReadInBackground: false
    }
  }

  const writeTypes = WRITE_TYPES.filter(type => client.isSupported(WRITE_IDENTIFIERS[type]))
  const writeStatuses = await Promise.all(writeTypes.map(type => getWriteStatus(client, type)))
  const isReadable = writeStatuses.includes(SHARING_AUTHORIZED) || (await hasReadableData(client))
  const supportedTypes = READ_TYPES.filter(type => client.isSupported(getIdentifier(type)))
  return {
    platform: 'healthKit',
    availability: 'available',
    unsupportedTypes: READ_TYPES.filter(type => !supportedTypes.includes(type)),
    deniedReadTypes: isReadable ? [] : supportedTypes,
    deniedWriteTypes: writeTypes.filter((_, index) => writeStatuses[index] === SHARING_DENIED),
    canSaveEffort: client.isSupported(EFFORT),
    canReadInBackground: true
  }
}

export async function requestAccess(client: HealthKitClient, types: readonly ReadType[]): Promise<AccessStatus> {
  if (client.isAvailable()) {
    const writeTypes = WRITE_TYPES.filter(type => types.includes(type === 'effort' ? 'workouts' : type))
    await client.requestAuthorization(
      listReadIdentifiers(types),
      writeTypes.map(type => WRITE_IDENTIFIERS[type])
    )
  }
  return getAccessStatus(client)
}

/** Asks for a write type that no request has covered, such as effort after an update to iOS 18. */
export async function requestMissingWriteAccess(client: HealthKitClient, type: WriteType): Promise<void> {
  if ((await getWriteStatus(client, type)) !== NOT_DETERMINED) return
  await client.requestAuthorization([WRITE_IDENTIFIERS[type]], [WRITE_IDENTIFIERS[type]])
}

/** The Health app lists only the types that were requested, so the permission sheet comes first for the others. */
export async function openAccessSettings(client: HealthKitClient): Promise<void> {
  if (client.isAvailable() && !(await client.isEverythingRequested())) {
    await requestAccess(client, READ_TYPES)
    return
  }
  const {linking} = client.dependencies
  await linking.openURL(HEALTH_APP_URL).catch(() => linking.openSettings())
}

/** Before iOS 27 the history cannot be limited, and the library returns no dates. */
export async function getHistoryStart(client: HealthKitClient): Promise<number | null> {
  const identifiers = READ_TYPES.map(getIdentifier).filter(identifier => client.isSupported(identifier))
  const dates = await client.call('getEarliestAuthorizedSampleDates', library =>
    library.getEarliestAuthorizedSampleDates(identifiers)
  )
  return min(Object.values(dates), date => date.getTime()) ?? null
}
