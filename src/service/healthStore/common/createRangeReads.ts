import type {SampleType} from '@data/models/metric'
import type {HealthSample, StatisticsBucket} from '@data/models/sample'
import type {SleepInterval} from '@data/models/sleep'
import type {TimeInterval} from '@data/models/time'
import type {SeriesPoint, SeriesType, Workout} from '@data/models/workout'

import type {HealthStore, SourceSelection} from '../HealthStore'
import {isSourceSelected} from './samples'
import {alignRange, type StatisticsRequest} from './statistics'

/** A platform's reads. They never receive an empty range or an empty source selection. */
interface PlatformReads<Client> {
  readSamples(client: Client, type: SampleType, range: TimeInterval): Promise<HealthSample[]>
  queryStatistics(client: Client, request: StatisticsRequest): Promise<StatisticsBucket[]>
  listSleepIntervals(client: Client, range: TimeInterval): Promise<SleepInterval[]>
  listWorkouts(client: Client, range: TimeInterval): Promise<Workout[]>
  getWorkoutSeries(client: Client, id: string, seriesType: SeriesType, listedWorkout?: Workout): Promise<SeriesPoint[]>
}

type RangeReads = Pick<
  HealthStore,
  'query' | 'queryStatistics' | 'listSleepIntervals' | 'listWorkouts' | 'getWorkoutSeries'
>

/** Both libraries read an empty source filter as no filter, and Health Connect rejects an empty range. */
function isEmptyRequest(range: TimeInterval, selection?: SourceSelection): boolean {
  return range.start >= range.end || (Array.isArray(selection) && selection.length === 0)
}

export function createRangeReads<Client>(client: Client, reads: PlatformReads<Client>): RangeReads {
  // Saves a lookup per series. Every list replaces its entries.
  const listedWorkouts = new Map<string, Workout>()

  return {
    async query(type, start, end, sourceIds) {
      if (isEmptyRequest({start, end}, sourceIds)) return []
      const samples = await reads.readSamples(client, type, {start, end})
      return samples.filter(sample => isSourceSelected(sample.sourceId, sourceIds))
    },
    async queryStatistics(type, start, end, interval, selection) {
      if (isEmptyRequest({start, end}, selection)) return []
      return reads.queryStatistics(client, {type, range: alignRange({start, end}, interval), interval, selection})
    },
    async listSleepIntervals(start, end) {
      return isEmptyRequest({start, end}) ? [] : reads.listSleepIntervals(client, {start, end})
    },
    async listWorkouts(start, end) {
      if (isEmptyRequest({start, end})) return []
      const workouts = await reads.listWorkouts(client, {start, end})
      workouts.forEach(workout => listedWorkouts.set(workout.id, workout))
      return workouts
    },
    getWorkoutSeries: (id, seriesType) => reads.getWorkoutSeries(client, id, seriesType, listedWorkouts.get(id))
  }
}
