import type {AccessStatus, HealthProfile, ReadType, WriteType} from '@data/models/access'
import type {SampleType, WritableType} from '@data/models/metric'
import type {HealthSample, HealthSource, NewSample, StatisticsBucket, StatisticsInterval} from '@data/models/sample'
import type {SleepInterval} from '@data/models/sleep'
import type {RouteResult, SeriesPoint, SeriesType, Workout, WorkoutTotals} from '@data/models/workout'
import type {Clock} from '@service/clock/Clock'
import type {HealthStore, SourceSelection} from '@service/healthStore/HealthStore'
import {HealthStoreError} from '@service/healthStore/HealthStoreError'

import {waitForDelay} from '../fakes/waitForDelay'
import {checkReadAccess, checkWriteAccess, DEFAULT_BEHAVIOR, type HealthStoreBehavior, toAccessStatus} from './behavior'
import {EditableHistory} from './EditableHistory'
import type {HealthData, SampleRecord, SleepRecord} from './HealthData'
import type {HealthHistory} from './HealthHistory'
import {HistoryReader} from './HistoryReader'
import {timeCalls} from './readTimer'
import {getSampleId, toListedWorkout} from './records'

export interface FakeHealthStoreOptions {
  clock: Clock
  /** A generated history, to which `data` is added. */
  history?: HealthHistory
  data?: Partial<HealthData>
  behavior?: Partial<HealthStoreBehavior>
}

const APP_SOURCE: HealthSource = {id: 'tidemark', name: 'Tidemark'}

/** A health store in memory. */
export class FakeHealthStore implements HealthStore {
  private readonly clock: Clock
  private readonly history: EditableHistory
  private readonly effortsByWorkoutId = new Map<string, number>()
  private behavior: HealthStoreBehavior

  constructor({clock, history, data = {}, behavior}: FakeHealthStoreOptions) {
    this.clock = clock
    this.history = new EditableHistory(clock, history)
    this.history.add(data)
    this.behavior = {...DEFAULT_BEHAVIOR, ...behavior}
  }

  configure(changes: Partial<HealthStoreBehavior>): void {
    this.behavior = {...this.behavior, ...changes}
  }

  addData(data: Partial<HealthData>): void {
    this.history.add(data)
  }

  removeSamples(predicate: (sample: SampleRecord) => boolean): void {
    this.history.removeSamples(predicate)
  }

  removeSleepIntervals(predicate: (interval: SleepRecord) => boolean): void {
    this.history.removeSleepIntervals(predicate)
  }

  removeWorkout(workoutId: string): void {
    this.history.removeWorkout(workoutId)
  }

  async requestAccess(): Promise<AccessStatus> {
    return toAccessStatus(this.behavior)
  }

  async requestBackgroundAccess(): Promise<boolean> {
    if (this.behavior.grantsBackgroundAccess) this.configure({hasBackgroundAccess: true})
    return this.behavior.grantsBackgroundAccess
  }

  async getAccessStatus(): Promise<AccessStatus> {
    return toAccessStatus(this.behavior)
  }

  /** There is no system screen to open. `configure` stands for what a user would change there. */
  async openAccessSettings(): Promise<void> {}

  async getProfile(): Promise<HealthProfile> {
    const {birthDate, ringGoals = {}} = this.history
    const {platform, deniedReadTypes} = this.behavior
    return platform === 'healthKit' && deniedReadTypes !== 'all' ? {birthDate, ringGoals} : {ringGoals: {}}
  }

  async getHistoryStart(): Promise<number | null> {
    return this.behavior.historyStart
  }

  async listSources(type: SampleType | 'sleep'): Promise<HealthSource[]> {
    return (await this.beginRead(type)).listSources(type)
  }

  async query(type: SampleType, from: number, to: number, sourceIds?: string[]): Promise<HealthSample[]> {
    return (await this.beginRead(type)).listSamples(type, from, to, sourceIds)
  }

  async listLatestSamples(type: SampleType, before: number, sourceIds?: string[]): Promise<HealthSample[]> {
    return (await this.beginRead(type)).listLatestSamples(type, before, sourceIds)
  }

  async queryStatistics(
    type: SampleType,
    from: number,
    to: number,
    interval: StatisticsInterval,
    sourceIds?: SourceSelection
  ): Promise<StatisticsBucket[]> {
    return (await this.beginRead(type)).listStatistics(type, from, to, interval, sourceIds)
  }

  async listSleepIntervals(from: number, to: number): Promise<SleepInterval[]> {
    return (await this.beginRead('sleep')).listSleepIntervals(from, to)
  }

  async saveSample({clientId, type, value, time}: NewSample): Promise<void> {
    await this.beginWrite(type)
    this.history.removeSamples(sample => sample.type === type && sample.clientId === clientId)
    this.history.add({
      sources: [APP_SOURCE],
      samples: [{id: `${type}-${clientId}`, clientId, type, value, start: time, end: time, sourceId: APP_SOURCE.id}]
    })
  }

  /** As on both platforms, only a sample that this app wrote can be deleted. */
  async deleteSample(type: WritableType, id: string): Promise<void> {
    await this.beginWrite(type)
    this.history.removeSamples(sample => sample.clientId !== undefined && getSampleId(sample) === id)
  }

  async listWorkouts(from: number, to: number): Promise<Workout[]> {
    const workouts = (await this.beginRead('workouts')).listWorkouts(from, to)
    return workouts.map(workout => toListedWorkout(this.applyEffort(workout), this.behavior.platform))
  }

  async hasWorkoutBefore(time: number): Promise<boolean> {
    return (await this.beginRead('workouts')).hasWorkoutBefore(time)
  }

  async getWorkout(workoutId: string): Promise<Workout | null> {
    const workout = (await this.beginRead('workouts')).findWorkout(workoutId)
    return workout && this.applyEffort(workout)
  }

  async getWorkoutTotals(workoutId: string): Promise<WorkoutTotals> {
    const workout = (await this.beginRead('workouts')).findWorkout(workoutId)
    return {distanceM: workout?.distanceM, energyKcal: workout?.energyKcal}
  }

  async getWorkoutSeries(workoutId: string, seriesType: SeriesType): Promise<SeriesPoint[]> {
    const reader = await this.beginRead(seriesType === 'heartRate' ? 'heartRate' : 'workouts')
    return reader.listSeriesPoints(workoutId, seriesType)
  }

  getRoute(workoutId: string): Promise<RouteResult> {
    return this.readRoute(workoutId, false)
  }

  requestRoute(workoutId: string): Promise<RouteResult> {
    return this.readRoute(workoutId, this.behavior.grantsRouteConsent)
  }

  async saveEffort(workoutId: string, effort: number): Promise<void> {
    await this.beginWrite('effort')
    if (!this.history.findWorkout(workoutId)) throw new HealthStoreError('failed', 'saveEffort: unknown workoutId')
    this.effortsByWorkoutId.set(workoutId, effort)
  }

  private async readRoute(workoutId: string, hasConsent: boolean): Promise<RouteResult> {
    const points = (await this.beginRead('workouts')).listRoutePoints(workoutId)
    if (points.length === 0) return {status: 'none'}
    return hasConsent || this.behavior.platform === 'healthKit'
      ? {status: 'available', points}
      : {status: 'consentRequired'}
  }

  private applyEffort(workout: Workout): Workout {
    const effortSaved = this.effortsByWorkoutId.get(workout.id) ?? workout.effortSaved
    return {...workout, effortSaved: toAccessStatus(this.behavior).canSaveEffort ? effortSaved : undefined}
  }

  private async beginRead(type: ReadType): Promise<HistoryReader> {
    await this.waitForResponse()
    const history = checkReadAccess(this.behavior, type) ? this.history : new EditableHistory(this.clock)
    return timeCalls(new HistoryReader(history, this.behavior.historyStart, this.clock.now()))
  }

  private async beginWrite(type: WriteType): Promise<void> {
    await this.waitForResponse()
    checkWriteAccess(this.behavior, type)
  }

  private waitForResponse(): Promise<void> {
    const {delayMs} = this.behavior
    return waitForDelay(typeof delayMs === 'number' ? delayMs : delayMs())
  }
}
