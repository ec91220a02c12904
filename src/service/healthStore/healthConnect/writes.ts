import type {HealthConnectRecord, RecordingMethod} from 'react-native-health-connect'

import type {WritableType} from '@data/models/metric'
import type {NewSample} from '@data/models/sample'

import type {HealthConnectClient} from './HealthConnectClient'
import {RECORD_TYPES} from './recordTypes'

const MANUAL_ENTRY: RecordingMethod = 3

function toRecord({clientId, type, value, time}: NewSample, version: number): HealthConnectRecord {
  const fields = {
    time: new Date(time).toISOString(),
    metadata: {clientRecordId: clientId, clientRecordVersion: version, recordingMethod: MANUAL_ENTRY}
  }
  switch (type) {
    case 'weight':
      // The library writes a unit that it does not know, such as `kg`, as grams.
      return {...fields, recordType: 'Weight', weight: {value, unit: 'kilograms'}}
    case 'bodyFat':
      return {...fields, recordType: 'BodyFat', percentage: value}
    case 'height':
      return {...fields, recordType: 'Height', height: {value, unit: 'meters'}}
  }
}

export async function saveSample(client: HealthConnectClient, sample: NewSample, version: number): Promise<void> {
  await client.call(`save of ${sample.type}`, library => library.insertRecords([toRecord(sample, version)]))
}

export async function deleteSample(client: HealthConnectClient, type: WritableType, id: string): Promise<void> {
  await client.call(`delete of ${type}`, library => library.deleteRecordsByUuids(RECORD_TYPES[type], [id], []))
}
