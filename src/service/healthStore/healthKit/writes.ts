import type {QuantityTypeIdentifierWriteable} from '@kingstinct/react-native-healthkit'

import type {WritableType} from '@data/models/metric'
import type {NewSample} from '@data/models/sample'

import {HealthStoreError} from '../HealthStoreError'
import {requestMissingWriteAccess} from './access'
import type {HealthKitClient} from './HealthKitClient'
import {EFFORT, QUANTITIES, WRITE_IDENTIFIERS} from './identifiers'

export async function saveSample(client: HealthKitClient, sample: NewSample, version: number): Promise<void> {
  const {unit, scale = 1} = QUANTITIES[sample.type]
  const date = new Date(sample.time)
  // The library's typed keys HKSyncIdentifier and HKSyncVersion mean nothing to HealthKit, and do not deduplicate.
  const metadata = {
    HKMetadataKeySyncIdentifier: sample.clientId,
    HKMetadataKeySyncVersion: version,
    HKWasUserEntered: true
  }
  await requestMissingWriteAccess(client, sample.type)
  const identifier = WRITE_IDENTIFIERS[sample.type]
  const savedSample = await client.call(`save of ${sample.type}`, library =>
    library.saveQuantitySample<QuantityTypeIdentifierWriteable>(
      identifier,
      unit,
      sample.value / scale,
      date,
      date,
      metadata
    )
  )
  if (!savedSample) throw new HealthStoreError('failed', `HealthKit save of ${sample.type} failed: nothing was stored`)
}

export async function deleteSample(client: HealthKitClient, type: WritableType, id: string): Promise<void> {
  // With a malformed `uuid` the library drops the predicate, whereas a malformed entry of `uuids` matches nothing.
  await client.call(`delete of ${type}`, library => library.deleteObjects(WRITE_IDENTIFIERS[type], {uuids: [id]}))
}

export async function saveEffort(client: HealthKitClient, workoutId: string, effort: number): Promise<void> {
  if (!client.isSupported(EFFORT)) {
    throw new HealthStoreError('unavailable', 'HealthKit save of effort failed: it requires iOS 18')
  }
  await requestMissingWriteAccess(client, 'effort')
  await client.call('save of effort', () => client.dependencies.effortModule.saveEffort(workoutId, effort))
}
