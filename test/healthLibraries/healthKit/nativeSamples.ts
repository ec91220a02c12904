import {getSampleId} from '../../../dev/health/records'

export const QUANTITY_PREFIX = 'HKQuantityTypeIdentifier'
const STAND_HOUR = 'HKCategoryTypeIdentifierAppleStandHour'
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis'
const WRIST_TEMPERATURE_BASELINE = 35

/** By identifier suffix: the type, the unit that the double answers in, and its factor from the canonical unit. */
const QUANTITY_TYPES = {
  StepCount: ['steps', 'count'],
  ActiveEnergyBurned: ['activeEnergy', 'kcal'],
  AppleExerciseTime: ['exerciseMin', 'min'],
  TimeInDaylight: ['daylightMin', 'min'],
  HeartRate: ['heartRate', 'count/min'],
  RestingHeartRate: ['restingHR', 'count/min'],
  HeartRateVariabilitySDNN: ['hrv', 'ms'],
  OxygenSaturation: ['spo2', '%', 0.01],
  RespiratoryRate: ['respRate', 'count/min'],
  AppleSleepingWristTemperature: ['skinTempDelta', 'degC'],
  BodyMass: ['weight', 'kg'],
  BodyFatPercentage: ['bodyFat', '%', 0.01],
  Height: ['height', 'm'],
  VO2Max: ['vo2max', 'ml/(kg*min)']
}

const SLEEP_VALUES = {inBed: 0, asleep: 1, awake: 2, core: 3, deep: 4, rem: 5}

export function getSampleType(identifier) {
  if (identifier === STAND_HOUR) return 'standHours'
  if (identifier === SLEEP) return 'sleep'
  return QUANTITY_TYPES[identifier.replace(QUANTITY_PREFIX, '')][0]
}

/** Throws without the expected unit, where the library would silently answer in the user's preferred one. */
export function getUnitConversion(identifier, unit) {
  const [type, expectedUnit, factor = 1] = QUANTITY_TYPES[identifier.replace(QUANTITY_PREFIX, '')]
  if (unit !== expectedUnit) throw new Error(`${identifier} needs unit ${expectedUnit}, not ${unit}`)
  const offset = type === 'skinTempDelta' ? WRIST_TEMPERATURE_BASELINE : 0
  return {toNative: value => value * factor + offset, toCanonical: quantity => (quantity - offset) / factor}
}

export function toNativeSource(history, sourceId) {
  return {bundleIdentifier: sourceId, name: history.getSourceName(sourceId)}
}

export function toBaseSample(history, record) {
  return {
    uuid: getSampleId(record),
    startDate: new Date(record.start),
    endDate: new Date(record.end),
    sourceRevision: {source: toNativeSource(history, record.sourceId)},
    metadata: record.clientId ? {HKMetadataKeySyncIdentifier: record.clientId} : {}
  }
}

export function getDateRange(filter) {
  return [filter?.date?.startDate?.getTime() ?? -Infinity, filter?.date?.endDate?.getTime() ?? Date.UTC(2100, 0)]
}

/** An empty `sources` matches every source, and a malformed `uuid` every sample. */
export function matchesFilter(id, sourceId, filter) {
  const {sources = [], uuids, uuid} = filter ?? {}
  return (
    (sources.length === 0 || sources.some(source => source.bundleIdentifier === sourceId)) &&
    (!uuids || uuids.includes(id)) &&
    (!/^[\da-f-]{36}$/i.test(uuid) || uuid === id)
  )
}

/** Newest first unless `ascending`. A `limit` of 0 is unlimited. */
export function applyQueryOptions(samples, {filter, limit, ascending}) {
  const matches = samples.filter(({uuid, sourceRevision}) =>
    matchesFilter(uuid, sourceRevision.source.bundleIdentifier, filter)
  )
  if (!ascending) matches.reverse()
  return limit > 0 ? matches.slice(0, limit) : matches
}

export function listQuantitySamples(history, identifier, {filter, unit}) {
  const {toNative} = getUnitConversion(identifier, unit)
  return history.listAllSamples(getSampleType(identifier), ...getDateRange(filter)).map(record => ({
    ...toBaseSample(history, record),
    quantityType: identifier,
    unit,
    quantity: toNative(record.value)
  }))
}

export function listCategorySamples(history, identifier, {filter}) {
  const [from, to] = getDateRange(filter)
  if (identifier === SLEEP) {
    const intervals = history.listSleepIntervals(Math.max(from, history.start), to)
    return intervals.map(interval => ({...toBaseSample(history, interval), value: SLEEP_VALUES[interval.stage]}))
  }
  const hours = history.listAllSamples('standHours', from, to)
  return hours.map(hour => ({...toBaseSample(history, hour), value: hour.value > 0 ? 0 : 1}))
}

/** Empty buckets are omitted, and a per-source row names its source. */
export function listStatistics(history, [identifier, statistics, , components, {filter, unit}], isMerged) {
  const {toNative} = getUnitConversion(identifier, unit)
  const toQuantity = (statistic, value) =>
    statistics.includes(statistic) ? {unit, quantity: toNative(value)} : undefined
  return history
    .aggregate(getSampleType(identifier), ...getDateRange(filter), components.day ? 'day' : 'hour', {isMerged})
    .map(bucket => ({
      startDate: new Date(bucket.start),
      endDate: new Date(bucket.end),
      sumQuantity: toQuantity('cumulativeSum', bucket.value),
      averageQuantity: toQuantity('discreteAverage', bucket.value),
      minimumQuantity: toQuantity('discreteMin', bucket.min),
      maximumQuantity: toQuantity('discreteMax', bucket.max),
      ...(isMerged ? {sources: []} : {source: toNativeSource(history, bucket.sourceId)})
    }))
}
