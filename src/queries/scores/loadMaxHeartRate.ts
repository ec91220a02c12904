import {max, sort} from 'd3-array'

import type {Workout} from '@data/models/workout'
import {getTrailingRange} from '@domain/time/days'
import {getAge, type MaxHeartRate, resolveMaxHeartRate} from '@domain/trainingLoad/maxHeartRate'
import type {HealthContext} from '@queries/core/healthContext'
import {loadIfGranted} from '@queries/core/loadIfGranted'
import {loadUnmergedWorkouts} from '@queries/workoutList/loadWorkouts'

import {loadHeartRateBuckets} from './loadHeartRateBuckets'
import {loadHasStoredStatistics, loadWorkoutHeartRates} from './loadWorkoutContents'

const RECORDED_DAY_COUNT = 365

/** A day's highest heart rate bounds that of its workouts, so only the workouts that can raise the result are read. */
async function loadHighestWorkoutHeartRate(context: HealthContext): Promise<number | undefined> {
  const workouts =
    (await loadIfGranted(loadUnmergedWorkouts(context, getTrailingRange(context.today, RECORDED_DAY_COUNT)))) ?? []
  const getBuckets = await loadHeartRateBuckets(context, workouts)
  const loadPeakBpm = async (ownWorkouts: Workout[]): Promise<number> =>
    max(await loadWorkoutHeartRates(context, ownWorkouts, getBuckets), ({peakBpm}) => peakBpm) ?? 0
  const candidates = workouts.map(workout => ({
    workout,
    upperBound: max(getBuckets(workout), bucket => bucket.max) ?? 0
  }))

  // A day without samples gives no bound for a stored maximum.
  const unboundedWorkouts = workouts.filter(workout => getBuckets(workout).length === 0)
  let highestBpm = (await loadHasStoredStatistics(context)) ? await loadPeakBpm(unboundedWorkouts) : 0
  for (const {workout, upperBound} of sort(candidates, candidate => -candidate.upperBound)) {
    if (upperBound <= highestBpm) break
    highestBpm = Math.max(highestBpm, await loadPeakBpm([workout]))
  }
  return highestBpm > 0 ? highestBpm : undefined
}

/** Null when there is no setting, no age and no workout with heart rate in the last 365 days. */
export async function loadMaxHeartRate(context: HealthContext): Promise<MaxHeartRate | null> {
  const {reader, settings, now} = context
  const {birthDate} = await reader.getProfile()
  const age = getAge({birthDate, birthYear: settings.birthYear}, now)
  return (
    resolveMaxHeartRate({settingBpm: settings.maxHR, age}) ??
    resolveMaxHeartRate({highestRecordedBpm: await loadHighestWorkoutHeartRate(context)})
  )
}
