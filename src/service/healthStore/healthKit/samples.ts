import type {FilterForSamples} from '@kingstinct/react-native-healthkit'

import type {SampleType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {DAY_MS, type TimeInterval} from '@data/models/time'
import {TEMPERATURE_BASELINE_NIGHTS, toTemperatureDeltas} from '@domain/temperature/temperatureDeltas'

import {keepPlausibleSamples, selectInRange, selectLatestSamples} from '../common/samples'
import {LATEST_SAMPLE_COUNT} from '../HealthStore'
import {toDateFilter} from './dateFilter'
import type {HealthKitClient} from './HealthKitClient'
import {QUANTITIES, type QuantitySampleType, STAND_HOUR} from './identifiers'
import {querySources, toSampleOrigin} from './sources'

/** `HKCategoryValueAppleStandHour.stood`. An idle hour is 1. */
const STOOD = 0
const TEMPERATURE_LOOKBACK_MS = (TEMPERATURE_BASELINE_NIGHTS + 2) * DAY_MS

interface SampleQuery {
  filter: FilterForSamples
  /** 0 is unlimited. The library sorts newest first. */
  limit: number
}

async function readStandHours(client: HealthKitClient, query: SampleQuery): Promise<HealthSample[]> {
  const samples = await client.read(STAND_HOUR, library => library.queryCategorySamples(STAND_HOUR, query))
  return samples
    .filter(sample => sample.value === STOOD)
    .map(sample => ({id: sample.uuid, type: 'standHours', value: 1, ...toSampleOrigin(sample)}))
}

async function readQuantities(
  client: HealthKitClient,
  type: QuantitySampleType,
  query: SampleQuery
): Promise<HealthSample[]> {
  const {identifier, unit, scale = 1} = QUANTITIES[type]
  const samples = await client.read(identifier, library => library.queryQuantitySamples(identifier, {...query, unit}))
  return samples.map(sample => {
    const result: HealthSample = {id: sample.uuid, type, value: sample.quantity * scale, ...toSampleOrigin(sample)}
    const syncId = sample.metadata.HKMetadataKeySyncIdentifier
    if (result.sourceId === client.dependencies.appId && typeof syncId === 'string') result.clientId = syncId
    return result
  })
}

/** Plausible samples as HealthKit stores them: a wrist temperature is still absolute. */
async function readStoredSamples(
  client: HealthKitClient,
  type: SampleType,
  query: SampleQuery
): Promise<HealthSample[]> {
  const samples = await (type === 'standHours' ? readStandHours(client, query) : readQuantities(client, type, query))
  return keepPlausibleSamples(type, samples, client.getTime())
}

export async function readSamples(
  client: HealthKitClient,
  type: SampleType,
  range: TimeInterval
): Promise<HealthSample[]> {
  const isTemperature = type === 'skinTempDelta'
  const start = isTemperature ? range.start - TEMPERATURE_LOOKBACK_MS : range.start
  const samples = await readStoredSamples(client, type, {filter: toDateFilter({start, end: range.end}), limit: 0})
  return selectInRange(isTemperature ? toTemperatureDeltas(samples) : samples, range, client.getTime())
}

export async function listLatestSamples(
  client: HealthKitClient,
  type: SampleType,
  before: number,
  sourceIds?: string[]
): Promise<HealthSample[]> {
  const filter: FilterForSamples = {date: {endDate: new Date(Math.min(before, client.getTime() + 1))}}
  if (sourceIds) {
    filter.sources = (await querySources(client, type)).filter(source => sourceIds.includes(source.bundleIdentifier))
    // The library reads an empty `sources` as every source.
    if (filter.sources.length === 0) return []
  }

  const storedSamples = await readStoredSamples(client, type, {filter, limit: LATEST_SAMPLE_COUNT})
  const samples = selectLatestSamples(storedSamples, before)
  if (samples.length === 0 || type !== 'skinTempDelta') return samples

  const deltas = await readSamples(client, type, {start: samples[0].start, end: samples[samples.length - 1].end + 1})
  return selectLatestSamples(deltas, before, sourceIds)
}
