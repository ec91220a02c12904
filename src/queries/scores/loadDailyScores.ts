import type {DailyScores} from '@data/models/scores'
import type {DayKey} from '@data/models/time'
import {calculateSleepDebt, SLEEP_DEBT_DAY_COUNT} from '@domain/sleep/sleepDebt'
import {getStressFlag, STRESS_RULE} from '@domain/stress/stressRule'
import {getDayEnd, getDayStart, getTrailingRange, toDayRange} from '@domain/time/days'
import type {HealthContext} from '@queries/core/healthContext'
import {loadIfGranted} from '@queries/core/loadIfGranted'
import {loadSamples} from '@queries/metrics/loadSamples'
import {loadSleepDays} from '@queries/sleep/loadSleepDays'
import {loadStressInputs, loadStressThresholds} from '@queries/stress/loadStressInputs'
import {loadUnmergedWorkouts} from '@queries/workoutList/loadWorkouts'

import {loadHeartRateBuckets} from './loadHeartRateBuckets'
import {loadReadiness} from './loadReadiness'
import {loadTrainingLoad} from './loadTrainingLoad'
import {loadThroughCache} from './scoreCache'

/** Everything that a day's stress flag depends on, with heart rate statistics in place of the samples. */
async function loadStressFlagInputs(context: HealthContext, day: DayKey): Promise<unknown> {
  const {heartRateWindowMs} = STRESS_RULE
  const heartRateInterval = {start: getDayStart(day) - heartRateWindowMs, end: getDayEnd(day) + heartRateWindowMs}
  const [thresholds, hrv, workouts, getBuckets] = await Promise.all([
    loadStressThresholds(context, day),
    loadSamples(context, 'hrv', toDayRange(day)),
    loadIfGranted(loadUnmergedWorkouts(context, getTrailingRange(day, 2))),
    loadHeartRateBuckets(context, [heartRateInterval])
  ])
  return [thresholds, hrv.samples, workouts, getBuckets(heartRateInterval), context.settings.disabledSources.heartRate]
}

async function loadStressFlag(context: HealthContext, day: DayKey): Promise<boolean> {
  const inputs = await loadIfGranted(loadStressInputs(context, day, getDayStart(day)))
  return inputs !== null && getStressFlag(inputs.signals, inputs.thresholds)
}

/** A type without access counts as empty. Only the stress flag needs reads that the dashboard does not make. */
export async function loadDailyScores(context: HealthContext, day: DayKey): Promise<DailyScores> {
  const [readiness, trainingLoad, sleepDays, stressFlagInputs] = await Promise.all([
    loadIfGranted(loadReadiness(context, day)),
    loadIfGranted(loadTrainingLoad(context, day)),
    loadIfGranted(loadSleepDays(context, getTrailingRange(day, SLEEP_DEBT_DAY_COUNT))),
    loadIfGranted(loadStressFlagInputs(context, day))
  ])
  const scores = {
    date: day,
    readiness: readiness?.status === 'scored' ? readiness.score : null,
    acuteLoad: trainingLoad?.acuteLoad ?? 0,
    chronicLoad: trainingLoad?.chronicLoad ?? 0,
    sleepDebtMin: Math.round(calculateSleepDebt(sleepDays ?? [], day).debtMin)
  }
  const [dailyScores] = await loadThroughCache(context, 'dailyScores', [
    {
      key: day,
      day,
      inputs: [scores, stressFlagInputs],
      compute: async () => ({...scores, stressFlag: await loadStressFlag(context, day)})
    }
  ])
  return dailyScores
}
