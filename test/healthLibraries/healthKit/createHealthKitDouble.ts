import {createHealthKitStore} from '@service/healthStore/healthKit/createHealthKitStore'

import {APP_ID, DoubleHistory, type DoubleOptions} from '../DoubleHistory'
import {LibraryUsage} from '../LibraryUsage'
import {
  applyQueryOptions,
  getDateRange,
  getSampleType,
  getUnitConversion,
  listCategorySamples,
  listQuantitySamples,
  listStatistics,
  matchesFilter,
  toNativeSource
} from './nativeSamples'
import {listRelatedSamples, toWorkoutProxy} from './nativeWorkouts'

const EFFORT = 'HKQuantityTypeIdentifierWorkoutEffortScore'
const WORKOUT = 'HKWorkoutTypeIdentifier'
const EMPTY_HISTORY = new DoubleHistory({})

/** Nitro passes an NSError on as its description, without a `code` property. */
export function createHealthKitError(code: number) {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "HealthKit failed" UserInfo={}`)
}

function toActivitySummary({activeEnergy = 0, exerciseMin = 0, standHours = 0}) {
  return {
    dateComponents: {era: 1, year: 2027, month: 1, day: 10},
    activityMoveMode: 1,
    activeEnergyBurnedGoal: {unit: 'kcal', quantity: activeEnergy},
    appleExerciseTimeGoal: {unit: 'min', quantity: exerciseMin},
    appleStandHoursGoal: {unit: 'count', quantity: standHours}
  }
}

/** The HealthKit adapter on a double of its library. Access starts granted, and `state` changes the device. */
export function createHealthKitDouble(options: DoubleOptions) {
  const history = new DoubleHistory(options)
  const usage = new LibraryUsage()
  const efforts = new Map<string, number>()
  const state = {
    isAvailable: true,
    isLocked: false,
    isReadDenied: false,
    isWriteDenied: false,
    /** The identifiers that this iOS version lacks. */
    missingIdentifiers: [] as string[],
    isRequested: (_identifier: string) => true
  }

  function beginRead(identifier) {
    if (state.missingIdentifiers.includes(identifier)) throw new Error(`Unknown identifier ${identifier}`)
    if (!state.isRequested(identifier)) throw createHealthKitError(5)
    if (state.isLocked) throw createHealthKitError(6)
    return state.isReadDenied ? EMPTY_HISTORY : history
  }

  function beginWrite(identifier) {
    if (!state.isRequested(identifier)) throw createHealthKitError(5)
    if (state.isWriteDenied) throw createHealthKitError(4)
  }

  const library = usage.track({
    isHealthDataAvailable: () => state.isAvailable,
    isProtectedDataAvailableAsync: async () => !state.isLocked,
    areObjectTypesAvailable: ids => Object.fromEntries(ids.map(id => [id, !state.missingIdentifiers.includes(id)])),
    getRequestStatusForAuthorization: async ({toRead}) => (toRead.every(state.isRequested) ? 2 : 1),
    getEarliestAuthorizedSampleDates: async () => ({}),
    authorizationStatusFor(identifier) {
      if (!state.isRequested(identifier)) return 0
      return state.isWriteDenied ? 1 : 2
    },
    async requestAuthorization({toRead}) {
      const wasRequested = state.isRequested
      state.isRequested = identifier => toRead.includes(identifier) || wasRequested(identifier)
      return true
    },
    async getDateOfBirthAsync() {
      const {birthDate} = beginRead('HKCharacteristicTypeIdentifierDateOfBirth')
      return birthDate === undefined ? undefined : new Date(birthDate)
    },
    async queryActivitySummary() {
      const {ringGoals} = beginRead('HKActivitySummaryTypeIdentifier')
      return ringGoals ? [toActivitySummary(ringGoals)] : []
    },
    async querySources(identifier) {
      const readable = beginRead(identifier)
      const sourceIds = identifier === WORKOUT ? [] : readable.listSourceIds(getSampleType(identifier))
      return sourceIds.map(sourceId => toNativeSource(readable, sourceId))
    },
    async queryQuantitySamples(identifier, query) {
      const listSamples = query.filter?.workout ? listRelatedSamples : listQuantitySamples
      return applyQueryOptions(listSamples(beginRead(identifier), identifier, query), query)
    },
    queryCategorySamples: async (identifier, query) =>
      applyQueryOptions(listCategorySamples(beginRead(identifier), identifier, query), query),
    queryStatisticsCollectionForQuantity: async (...args) => listStatistics(beginRead(args[0]), args, true),
    queryStatisticsCollectionForQuantitySeparateBySource: async (...args) =>
      listStatistics(beginRead(args[0]), args, false),
    async queryWorkoutSamples(query) {
      const readable = beginRead(WORKOUT)
      const [from, to] = getDateRange(query.filter)
      const records = query.filter?.uuids
        ? query.filter.uuids.flatMap(id => readable.findWorkout(id) ?? [])
        : readable.listWorkouts(Math.max(from, readable.start), Math.min(to, options.clock.now() + 1))
      return applyQueryOptions(
        records.map(record => toWorkoutProxy(readable, record, usage)),
        query
      )
    },
    async saveQuantitySample(identifier, unit, quantity, startDate, endDate, metadata) {
      beginWrite(identifier)
      history.write({
        type: getSampleType(identifier),
        value: getUnitConversion(identifier, unit).toCanonical(quantity),
        time: startDate.getTime(),
        clientId: metadata.HKMetadataKeySyncIdentifier,
        version: metadata.HKMetadataKeySyncVersion
      })
      return {quantityType: identifier, quantity, unit, startDate, endDate, metadata}
    },
    async deleteObjects(identifier, filter) {
      beginWrite(identifier)
      history.deleteOwnSamples(getSampleType(identifier), id => matchesFilter(id, APP_ID, filter))
    }
  })

  const effortModule = usage.track({
    async saveEffort(workoutId, effort) {
      beginWrite(EFFORT)
      if (!history.findWorkout(workoutId)) throw createHealthKitError(11)
      efforts.set(workoutId, effort)
    },
    listEfforts: async (from, to) =>
      beginRead(EFFORT)
        .listWorkouts(from, to)
        .map(({id, effortSaved}) => ({workoutId: id, effort: efforts.get(id) ?? effortSaved}))
        .filter(({effort}) => effort !== undefined)
  })

  const linking = {openURL: jest.fn(async () => true), openSettings: jest.fn(async () => {})}
  const store = createHealthKitStore({library, effortModule, linking, clock: options.clock, appId: APP_ID})
  return {store, library, linking, state, usage}
}
