import type {SampleType} from '@data/models/metric'
import type {HealthSample, NewSample, StatisticsBucket} from '@data/models/sample'
import type {SleepInterval} from '@data/models/sleep'
import type {TimeInterval} from '@data/models/time'
import type {SeriesPoint, SeriesType, Workout, WorkoutTotals} from '@data/models/workout'

import type {HealthStore} from '../HealthStore'
import type {StatisticsRequest} from './statistics'

/** The operations to which `createAdapter` adds behavior. They never get an empty range or source selection. */
interface WrappedOperations<Client> {
  query(client: Client, type: SampleType, range: TimeInterval): Promise<HealthSample[]>
  queryStatistics(client: Client, request: StatisticsRequest): Promise<StatisticsBucket[]>
  listSleepIntervals(client: Client, range: TimeInterval): Promise<SleepInterval[]>
  listWorkouts(client: Client, range: TimeInterval): Promise<Workout[]>
  getWorkoutSeries(client: Client, id: string, seriesType: SeriesType, listedWorkout?: Workout): Promise<SeriesPoint[]>
  getWorkoutTotals(client: Client, id: string, listedWorkout?: Workout): Promise<WorkoutTotals>
  saveSample(client: Client, sample: NewSample, version: number): Promise<void>
}

/** What a platform implements: each `HealthStore` method as a function whose first parameter is its client. */
export type PlatformOperations<Client> = WrappedOperations<Client> & {
  [Name in Exclude<keyof HealthStore, keyof WrappedOperations<Client>>]: (
    client: Client,
    ...args: Parameters<HealthStore[Name]>
  ) => ReturnType<HealthStore[Name]>
}
