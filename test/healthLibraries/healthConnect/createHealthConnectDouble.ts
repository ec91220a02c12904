import {HOUR_MS} from '@data/models/time'
import {createHealthConnectStore} from '@service/healthStore/healthConnect/createHealthConnectStore'

import {FakeStorage} from '../../../dev/fakes/FakeStorage'
import {APP_ID, DoubleHistory, type DoubleOptions} from '../DoubleHistory'
import {LibraryUsage} from '../LibraryUsage'
import {aggregateGroups, aggregateRange} from './nativeAggregates'
import {KNOWN_RECORD_TYPES, listNewestRecords, listRecords, toExerciseSession, toLocations} from './nativeRecords'

const WRITTEN_TYPES = {Weight: 'weight', BodyFat: 'bodyFat', Height: 'height'}
const SPECIAL_PERMISSIONS = ['ReadHealthDataHistory', 'BackgroundAccessPermission']
const MAX_GROUP_COUNT = 5000

export function createHealthConnectError(code: string, message = 'Health Connect failed') {
  return Object.assign(new Error(message), {code})
}

/** A mass in a unit that the library does not know is written as grams. */
function getWrittenValue({weight, height, percentage}) {
  if (weight) return weight.unit === 'kilograms' ? weight.value : weight.value / 1000
  return height?.value ?? percentage
}

/** The Health Connect adapter on a double of its library. Access starts granted, and `state` changes the device. */
export function createHealthConnectDouble(options: DoubleOptions) {
  const history = new DoubleHistory(options)
  const usage = new LibraryUsage()
  let isInitialized = false
  const state = {
    sdkStatus: 3,
    deniedReadTypes: [] as string[],
    isWriteDenied: false,
    grantsRouteConsent: true,
    hasBackgroundAccess: false,
    /** Without the history permission, a range that starts earlier is refused. */
    historyStart: -Infinity,
    /** Null from Android 14 on. */
    lastPageToken: null as string | null
  }

  function checkAccess(isDenied) {
    if (!isInitialized) throw createHealthConnectError('CLIENT_NOT_INITIALIZED')
    if (isDenied) throw createHealthConnectError('PERMISSION_ERROR')
  }

  function beginRead(recordType, request) {
    const {startTime, endTime} = request.timeRangeFilter
    const range = [startTime ? Date.parse(startTime) : -Infinity, Date.parse(endTime)]
    checkAccess(state.deniedReadTypes.includes(recordType) || range[0] < state.historyStart)
    if (Object.values(request).some(value => value === undefined || value === null)) {
      throw createHealthConnectError('UNKNOWN_ERROR', 'A key has no value')
    }
    if (range[0] >= range[1]) throw createHealthConnectError('ARGUMENT_VALIDATION_ERROR')
    return range
  }

  /** The history permission is never listed. */
  function listGrantedPermissions() {
    checkAccess(false)
    const readTypes = KNOWN_RECORD_TYPES.filter(recordType => !state.deniedReadTypes.includes(recordType))
    if (state.hasBackgroundAccess) readTypes.push('BackgroundAccessPermission')
    return [
      ...readTypes.map(recordType => ({accessType: 'read', recordType})),
      ...Object.keys(state.isWriteDenied ? {} : WRITTEN_TYPES).map(recordType => ({accessType: 'write', recordType}))
    ]
  }

  function readGroups(request, interval) {
    const [from, to] = beginRead(request.recordType, request)
    if (interval === 'hour' && (to - from) / HOUR_MS > MAX_GROUP_COUNT) {
      throw createHealthConnectError('ARGUMENT_VALIDATION_ERROR', 'Number of buckets must not exceed 5000')
    }
    return aggregateGroups(history, request.recordType, from, to, interval, request.dataOriginFilter)
  }

  const library = usage.track({
    getSdkStatus: async () => state.sdkStatus,
    openHealthConnectSettings() {},
    async initialize() {
      if (state.sdkStatus !== 3) throw createHealthConnectError('SERVICE_UNAVAILABLE')
      return (isInitialized = true)
    },
    getGrantedPermissions: async () => listGrantedPermissions(),
    async requestPermission(permissions) {
      const recordTypes = permissions.map(({recordType}) => recordType)
      const knownTypes = [...KNOWN_RECORD_TYPES, ...SPECIAL_PERMISSIONS]
      if (!recordTypes.every(recordType => knownTypes.includes(recordType))) throw new Error('The app crashed')
      state.hasBackgroundAccess ||= recordTypes.includes('BackgroundAccessPermission')
      return listGrantedPermissions()
    },
    async readRecords(recordType, request) {
      const {ascendingOrder = true, pageSize = 1000, pageToken = '0', dataOriginFilter} = request
      const [from, to] = beginRead(recordType, request)
      const pageEnd = Number(pageToken) + pageSize
      const records = ascendingOrder
        ? listRecords(history, recordType, from, to, dataOriginFilter)
        : listNewestRecords(history, recordType, from, to, dataOriginFilter, pageEnd)
      return {
        records: records.slice(Number(pageToken), pageEnd),
        pageToken: pageEnd < records.length ? String(pageEnd) : state.lastPageToken
      }
    },
    async readRecord(recordType, id) {
      checkAccess(state.deniedReadTypes.includes(recordType))
      const workout = history.findWorkout(id)
      if (!workout) throw createHealthConnectError('UNDERLYING_ERROR', 'No records')
      return toExerciseSession(workout)
    },
    async requestExerciseRoute(id) {
      if (state.grantsRouteConsent) return toLocations(history.findWorkout(id).route)
      throw createHealthConnectError('UNKNOWN_ERROR', 'Request to access exercise route denied')
    },
    aggregateRecord: async request =>
      aggregateRange(history, request.recordType, ...beginRead(request.recordType, request), request.dataOriginFilter),
    aggregateGroupByPeriod: async request => readGroups(request, 'day'),
    aggregateGroupByDuration: async request => readGroups(request, 'hour'),
    async insertRecords([record]) {
      checkAccess(state.isWriteDenied)
      const {clientRecordId: clientId, clientRecordVersion: version} = record.metadata
      const type = WRITTEN_TYPES[record.recordType]
      history.write({type, value: getWrittenValue(record), time: Date.parse(record.time), clientId, version})
    },
    async deleteRecordsByUuids(recordType, ids) {
      checkAccess(state.isWriteDenied)
      history.deleteOwnSamples(WRITTEN_TYPES[recordType], id => ids.includes(id))
    }
  })

  const linking = {openURL: jest.fn(async () => true), openSettings: jest.fn(async () => {})}
  const appState = {currentState: 'active'}
  const dependencies = {library, linking, appState, storage: new FakeStorage(), clock: options.clock, appId: APP_ID}
  return {store: createHealthConnectStore(dependencies), dependencies, library, linking, appState, state, usage}
}
