import {least, mean} from 'd3-array'

import type {DailyValue} from '@data/models/sample'
import type {StressAlert, StressThresholds} from '@data/models/stress'
import {type DayKey, HOUR_MS, MINUTE_MS, type TimeInterval} from '@data/models/time'
import {getPrecedingRange, isDayInRange} from '@domain/time/days'

export const STRESS_RULE = {
  baselineDayCount: 30,
  minBaselineDayCount: 7,
  hrvDropFraction: 0.25,
  heartRateRiseBpm: 20,
  heartRateWindowMs: 10 * MINUTE_MS,
  maxSampleAgeMs: 90 * MINUTE_MS,
  workoutRecoveryMs: 30 * MINUTE_MS,
  cooldownMs: 2 * HOUR_MS
}

/** A sample counts at its end time. */
export interface StressSample {
  end: number
  value: number
}

export interface StressSignals {
  hrvSamples: StressSample[]
  heartRateSamples: StressSample[]
  workouts: TimeInterval[]
}

export interface StressDecision {
  shouldNotify: boolean
  /** The record to store before notifying. */
  lastAlert: StressAlert | null
}

/** Values of `dailyHrv` outside the 30 days before `day` are ignored. Null without a baseline or `restingHeartRate`. */
export function getStressThresholds(
  dailyHrv: DailyValue[],
  day: DayKey,
  restingHeartRate: number | null | undefined
): StressThresholds | null {
  const baselineRange = getPrecedingRange(day, STRESS_RULE.baselineDayCount)
  const baseline = dailyHrv.filter(dailyValue => isDayInRange(dailyValue.day, baselineRange))
  const meanHrv = mean(baseline, dailyValue => dailyValue.value)
  if (baseline.length < STRESS_RULE.minBaselineDayCount || !meanHrv || !restingHeartRate) return null

  return {
    maxHrv: meanHrv * (1 - STRESS_RULE.hrvDropFraction),
    minHeartRate: restingHeartRate + STRESS_RULE.heartRateRiseBpm,
    heartRateWindowMs: STRESS_RULE.heartRateWindowMs,
    maxSampleAgeMs: STRESS_RULE.maxSampleAgeMs,
    workoutRecoveryMs: STRESS_RULE.workoutRecoveryMs,
    cooldownMs: STRESS_RULE.cooldownMs
  }
}

function isStressSample(hrv: StressSample, signals: StressSignals, thresholds: StressThresholds): boolean {
  if (hrv.value > thresholds.maxHrv) return false

  const heartRate = least(signals.heartRateSamples, sample => Math.abs(sample.end - hrv.end))
  if (!heartRate || Math.abs(heartRate.end - hrv.end) > thresholds.heartRateWindowMs) return false
  if (heartRate.value < thresholds.minHeartRate) return false

  return !signals.workouts.some(({start, end}) => start <= hrv.end && hrv.end <= end + thresholds.workoutRecoveryMs)
}

/** A day's `stressFlag`, given that day's HRV samples. Heart rate matters only near samples up to `maxHrv`. */
export function getStressFlag(signals: StressSignals, thresholds: StressThresholds | null): boolean {
  return thresholds !== null && signals.hrvSamples.some(hrv => isStressSample(hrv, signals, thresholds))
}

/** Mirrored by `targets/watch/StressRule.swift`. Both are tested against `stressVectors.json`. */
export function evaluateStress(
  signals: StressSignals,
  thresholds: StressThresholds,
  storedAlert: StressAlert | null,
  now: number
): StressDecision {
  // After the clock is set back, the cooldown restarts at `now`: it neither ends early nor lasts until the old time.
  const lastAlert = storedAlert && {...storedAlert, time: Math.min(storedAlert.time, now)}
  const noAlert = {shouldNotify: false, lastAlert}

  const pastSamples = signals.hrvSamples.filter(sample => sample.end <= now)
  const hrv = least(pastSamples, sample => now - sample.end)
  if (!hrv || now - hrv.end >= thresholds.maxSampleAgeMs) return noAlert
  if (lastAlert && (now - lastAlert.time < thresholds.cooldownMs || lastAlert.sampleTime === hrv.end)) return noAlert
  if (!isStressSample(hrv, signals, thresholds)) return noAlert

  return {shouldNotify: true, lastAlert: {time: now, sampleTime: hrv.end}}
}
