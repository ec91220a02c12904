import {extent, greatest} from 'd3-array'

import type {HealthSample} from '@data/models/sample'
import type {StressThresholds} from '@data/models/stress'
import type {DayKey} from '@data/models/time'
import {getStressThresholds, STRESS_RULE, type StressSignals} from '@domain/stress/stressRule'
import {getTrailingRange} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {loadIfGranted} from '../core/loadIfGranted'
import {loadDailyValues} from '../metrics/loadDailyValues'
import {loadSamples} from '../metrics/loadSamples'
import {loadUnmergedWorkouts} from '../workoutList/loadWorkouts'

export interface StressInputs {
  thresholds: StressThresholds
  signals: StressSignals
}

/** Devices measure HRV differently, so the baseline and the samples come from the source of the latest sample. */
async function loadBaseline(
  context: HealthContext,
  day: DayKey
): Promise<{thresholds: StressThresholds | null; hrvSamples: HealthSample[]}> {
  const range = getTrailingRange(day, STRESS_RULE.baselineDayCount + 1)
  const {samples} = await loadSamples(context, 'hrv', range)
  const sourceId = greatest(samples, sample => sample.end)?.sourceId
  const [dailyHrv, dailyRestingHR] = await Promise.all([
    sourceId === undefined ? [] : loadDailyValues(context, 'hrv', range, sourceId),
    loadIfGranted(loadDailyValues(context, 'restingHR', range))
  ])
  return {
    thresholds: getStressThresholds(dailyHrv, day, context.settings.restingHR ?? dailyRestingHR?.at(-1)?.value),
    hrvSamples: samples.filter(sample => sample.sourceId === sourceId)
  }
}

/** Null without an HRV baseline or a resting heart rate. */
export async function loadStressThresholds(context: HealthContext, day: DayKey): Promise<StressThresholds | null> {
  return (await loadBaseline(context, day)).thresholds
}

/** The rule's inputs for the HRV samples from `since` to the end of `day`. Null when there are no thresholds. */
export async function loadStressInputs(
  context: HealthContext,
  day: DayKey,
  since: number
): Promise<StressInputs | null> {
  const {thresholds, hrvSamples: baselineSamples} = await loadBaseline(context, day)
  if (!thresholds) return null

  const hrvSamples = baselineSamples.filter(sample => sample.end >= since)
  const lowSamples = hrvSamples.filter(sample => sample.value <= thresholds.maxHrv)
  const [firstTime, lastTime] = extent(lowSamples, sample => sample.end)
  if (firstTime === undefined) return {thresholds, signals: {hrvSamples, heartRateSamples: [], workouts: []}}

  const windowMs = thresholds.heartRateWindowMs
  const [heartRates, workouts] = await Promise.all([
    context.reader.query('heartRate', firstTime - windowMs, lastTime + windowMs + 1),
    loadIfGranted(loadUnmergedWorkouts(context, getTrailingRange(day, 2)))
  ])
  const disabledIds = context.settings.disabledSources.heartRate ?? []
  const heartRateSamples = heartRates.filter(sample => !disabledIds.includes(sample.sourceId))
  return {thresholds, signals: {hrvSamples, heartRateSamples, workouts: workouts ?? []}}
}

/** The inputs that decide whether an alert is due now. */
export function loadCurrentStressInputs(context: HealthContext): Promise<StressInputs | null> {
  return loadStressInputs(context, context.today, context.now - STRESS_RULE.maxSampleAgeMs)
}
