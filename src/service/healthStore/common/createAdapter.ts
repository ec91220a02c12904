import type {TimeInterval} from '@data/models/time'
import type {Workout} from '@data/models/workout'

import type {HealthStore, SourceSelection} from '../HealthStore'
import type {PlatformOperations} from './PlatformOperations'
import {isSourceSelected} from './samples'
import {alignRange} from './statistics'

/** Both libraries read an empty source filter as no filter, and Health Connect rejects an empty range. */
function isEmptyRequest(range: TimeInterval, selection?: SourceSelection): boolean {
  return range.start >= range.end || (Array.isArray(selection) && selection.length === 0)
}

/** Builds a `HealthStore` from a platform's operations and the behavior that both platforms share. */
export function createAdapter<Client extends {getTime(): number}>(
  client: Client,
  platform: PlatformOperations<Client>
): HealthStore {
  // Saves the lookup of a workout before its series or totals. Every list replaces its entries.
  const listedWorkouts = new Map<string, Workout>()
  let writeVersion = 0

  return {
    async query(type, start, end, sourceIds) {
      if (isEmptyRequest({start, end}, sourceIds)) return []
      const samples = await platform.query(client, type, {start, end})
      return samples.filter(sample => isSourceSelected(sample.sourceId, sourceIds))
    },
    async queryStatistics(type, start, end, interval, selection) {
      if (isEmptyRequest({start, end}, selection)) return []
      return platform.queryStatistics(client, {type, range: alignRange({start, end}, interval), interval, selection})
    },
    async listSleepIntervals(start, end) {
      return isEmptyRequest({start, end}) ? [] : platform.listSleepIntervals(client, {start, end})
    },
    async listWorkouts(start, end) {
      if (isEmptyRequest({start, end})) return []
      const workouts = await platform.listWorkouts(client, {start, end})
      workouts.forEach(workout => listedWorkouts.set(workout.id, workout))
      return workouts
    },
    getWorkoutSeries: (id, seriesType) => platform.getWorkoutSeries(client, id, seriesType, listedWorkouts.get(id)),
    saveSample(sample) {
      // Only a higher version replaces a sample, so it must rise within a millisecond and across launches.
      writeVersion = Math.max(writeVersion + 1, client.getTime())
      return platform.saveSample(client, sample, writeVersion)
    },
    requestAccess: types => platform.requestAccess(client, types),
    requestBackgroundAccess: () => platform.requestBackgroundAccess(client),
    getAccessStatus: () => platform.getAccessStatus(client),
    openAccessSettings: () => platform.openAccessSettings(client),
    getProfile: () => platform.getProfile(client),
    getHistoryStart: () => platform.getHistoryStart(client),
    listSources: type => platform.listSources(client, type),
    listLatestSamples: (type, before, sourceIds) => platform.listLatestSamples(client, type, before, sourceIds),
    deleteSample: (type, id) => platform.deleteSample(client, type, id),
    hasWorkoutBefore: time => platform.hasWorkoutBefore(client, time),
    getWorkout: id => platform.getWorkout(client, id),
    getWorkoutTotals: id => platform.getWorkoutTotals(client, id, listedWorkouts.get(id)),
    getRoute: id => platform.getRoute(client, id),
    requestRoute: id => platform.requestRoute(client, id),
    saveEffort: (id, effort) => platform.saveEffort(client, id, effort)
  }
}
