import type {AggregateResult, AggregateResultRecordType} from 'react-native-health-connect'

import type {TimeInterval} from '@data/models/time'
import type {Workout, WorkoutTotals} from '@data/models/workout'

import {omitZero, selectWorkoutsStartingIn} from '../common/workouts'
import {readOptional} from '../HealthStoreError'
import {readAggregate} from './aggregates'
import {getNativeCode} from './errors'
import type {HealthConnectClient} from './HealthConnectClient'
import {readNewestRecords, readRecords} from './records'
import {type ExerciseSession, toWorkout} from './toWorkout'

/** A malformed id is an invalid argument, and an unknown one has only its message. */
function isMissingRecordError(error: unknown): boolean {
  return getNativeCode(error) === 'ARGUMENT_VALIDATION_ERROR' || /no records|not found/i.test(String(error))
}

export function readSession(client: HealthConnectClient, workoutId: string): Promise<ExerciseSession | null> {
  return client.read('read of ExerciseSession', library =>
    library.readRecord('ExerciseSession', workoutId).catch((error: unknown) => {
      if (isMissingRecordError(error)) return null
      throw error
    })
  )
}

export async function readWorkout(client: HealthConnectClient, workoutId: string): Promise<Workout | null> {
  const session = await readSession(client, workoutId)
  return session && toWorkout(session)
}

export async function listWorkouts(client: HealthConnectClient, range: TimeInterval): Promise<Workout[]> {
  const sessions = await readRecords(client, 'ExerciseSession', range)
  return selectWorkoutsStartingIn(sessions.map(toWorkout), range, client.getTime())
}

export async function hasWorkoutBefore(client: HealthConnectClient, time: number): Promise<boolean> {
  return (await readNewestRecords(client, 'ExerciseSession', {start: 0, end: time}, 1)).length > 0
}

/** A session holds no metrics. They are its origin's other records within its time range. */
function readMetric<T extends AggregateResultRecordType>(
  client: HealthConnectClient,
  recordType: T,
  workout: Workout
): Promise<AggregateResult<T> | undefined> {
  return readOptional(readAggregate(client, recordType, workout, [workout.sourceId]), undefined)
}

async function readTotals(client: HealthConnectClient, workout: Workout): Promise<WorkoutTotals> {
  const [distance, energy] = await Promise.all([
    readMetric(client, 'Distance', workout),
    readMetric(client, 'ActiveCaloriesBurned', workout)
  ])
  return {
    distanceM: omitZero(distance?.DISTANCE.inMeters),
    energyKcal: omitZero(energy?.ACTIVE_CALORIES_TOTAL.inKilocalories)
  }
}

async function readMeanCadence(client: HealthConnectClient, workout: Workout): Promise<number | undefined> {
  if (workout.activityType === 'cycling') return (await readMetric(client, 'CyclingPedalingCadence', workout))?.RPM_AVG
  return (await readMetric(client, 'StepsCadence', workout))?.RATE_AVG
}

export async function getWorkoutTotals(
  client: HealthConnectClient,
  workoutId: string,
  listedWorkout?: Workout
): Promise<WorkoutTotals> {
  const workout = listedWorkout ?? (await readWorkout(client, workoutId))
  return workout ? readTotals(client, workout) : {}
}

export async function getWorkout(client: HealthConnectClient, workoutId: string): Promise<Workout | null> {
  const workout = await readWorkout(client, workoutId)
  if (!workout) return null
  const [totals, heartRate, cadence, power, elevation] = await Promise.all([
    readTotals(client, workout),
    readMetric(client, 'HeartRate', workout),
    readMeanCadence(client, workout),
    readMetric(client, 'Power', workout),
    readMetric(client, 'ElevationGained', workout)
  ])
  return {
    ...workout,
    ...totals,
    hasTotals: true,
    avgHR: omitZero(heartRate?.BPM_AVG),
    maxHR: omitZero(heartRate?.BPM_MAX),
    avgCadence: omitZero(cadence),
    avgPowerW: omitZero(power?.POWER_AVG.inWatts),
    elevGainM: omitZero(elevation?.ELEVATION_GAINED_TOTAL.inMeters)
  }
}
