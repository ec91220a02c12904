import {MINUTE_MS} from '@data/models/time'

import type {SampleRecord} from '../health/HealthData'
import type {DayProfile} from './dayProfile'
import {Random} from './Random'
import {roundTo} from './rounding'
import {createReading} from './vitalSamples'
import type {WorkoutPlan} from './workoutPlans'

const HEIGHT_M = 1.79
const WEIGH_IN_PROBABILITY = 0.88
const PHONE_COPY_PROBABILITY = 0.15

/** From 0 today toward 1 in the distant past. */
function getExcessWeightFraction({daysAgo}: DayProfile): number {
  return 1 - Math.exp(-daysAgo / 220)
}

function findWeighInTime({day, daysAgo, night}: DayProfile): number | null {
  const hasWeighIn = daysAgo === 0 || new Random(`weighIn ${day}`).getBoolean(WEIGH_IN_PROBABILITY)
  return hasWeighIn ? night.end + 12 * MINUTE_MS : null
}

/** The phone now and then holds a copy of the scale's measurement. */
export function generateWeight(profile: DayProfile): SampleRecord[] {
  const time = findWeighInTime(profile)
  if (time === null) return []
  const random = new Random(`weight ${profile.day}`)
  const weekendGainKg = profile.weekday <= 1 ? 0.15 : 0
  const weightKg = roundTo(random.getNormal(74.1 + 6.5 * getExcessWeightFraction(profile) + weekendGainKg, 0.24), 1)
  const sample = createReading('weight', time, weightKg, 'scale')
  const hasCopy = random.getBoolean(PHONE_COPY_PROBABILITY)
  return hasCopy ? [sample, createReading('weight', time + MINUTE_MS, weightKg, 'phone')] : [sample]
}

export function generateBodyFat(profile: DayProfile): SampleRecord[] {
  const time = findWeighInTime(profile)
  const percent = new Random(`bodyFat ${profile.day}`).getNormal(17.4 + 4.6 * getExcessWeightFraction(profile), 0.22)
  return time === null ? [] : [createReading('bodyFat', time, roundTo(percent, 1), 'scale')]
}

/** The watch estimates VO₂ max at the end of each outdoor run. */
export function generateVo2Max(profile: DayProfile, plans: WorkoutPlan[]): SampleRecord[] {
  const value = roundTo(new Random(`vo2max ${profile.day}`).getNormal(44.2 + 6 * profile.fitness, 0.18), 1)
  return plans
    .filter(({session}) => session.activityType === 'running' && !session.isIndoor)
    .map(({workout}) => createReading('vo2max', workout.end, value))
}

export function generateHeight({night}: DayProfile): SampleRecord[] {
  return [createReading('height', night.end, HEIGHT_M, 'phone')]
}
