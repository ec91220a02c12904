import type {Metadata} from 'react-native-health-connect'

import type {SampleType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import type {TimeInterval} from '@data/models/time'

import {keepPlausibleSamples, selectInRange, selectLatestSamples} from '../common/samples'
import {LATEST_SAMPLE_COUNT} from '../HealthStore'
import type {HealthConnectClient} from './HealthConnectClient'
import {padRange, readNewestRecords, readRecords} from './records'
import {isSupportedType, RECORD_TYPES} from './recordTypes'
import {type RecordSampleType, SAMPLE_MAPPINGS, type SampleRecord} from './sampleMappings'
import {PHONE_SOURCE_ID, toSourceFields} from './sourceNames'

function toSamples<T extends RecordSampleType>(
  client: HealthConnectClient,
  type: T,
  records: SampleRecord<T>[]
): HealthSample[] {
  const samples = records.flatMap(record => {
    const {metadata = {}} = record as {metadata?: Metadata}
    const {id = '', dataOrigin, clientRecordId} = metadata
    const ownFields = dataOrigin === client.dependencies.appId && clientRecordId ? {clientId: clientRecordId} : {}
    const recordFields = {type, ...toSourceFields(metadata), ...ownFields}
    return SAMPLE_MAPPINGS[type]
      .toValues(record)
      .map((value, index) => ({...value, ...recordFields, id: index === 0 ? id : `${id}:${index}`}))
  })
  return keepPlausibleSamples(type, samples, client.getTime())
}

export async function readSamples(
  client: HealthConnectClient,
  type: SampleType,
  range: TimeInterval
): Promise<HealthSample[]> {
  if (!isSupportedType(type)) return []
  const recordRange = SAMPLE_MAPPINGS[type].isInterval ? padRange(range) : range
  const records = await readRecords(client, RECORD_TYPES[type], recordRange)
  return selectInRange(toSamples(client, type, records), range, client.getTime())
}

export async function listLatestSamples(
  client: HealthConnectClient,
  type: SampleType,
  before: number,
  sourceIds?: string[]
): Promise<HealthSample[]> {
  if (!isSupportedType(type) || sourceIds?.length === 0) return []
  const range = {start: 0, end: Math.min(before, client.getTime() + 1)}
  // The phone's origins are not known in advance, so they cannot be filtered natively.
  const dataOrigins = sourceIds?.includes(PHONE_SOURCE_ID) ? [] : sourceIds
  const records = await readNewestRecords(client, RECORD_TYPES[type], range, LATEST_SAMPLE_COUNT, dataOrigins)
  return selectLatestSamples(toSamples(client, type, records), before, sourceIds)
}
