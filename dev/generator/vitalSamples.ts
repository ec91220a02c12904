import {range} from 'd3-array'

import type {SampleType} from '@data/models/metric'
import {MINUTE_MS} from '@data/models/time'

import type {SampleRecord} from '../health/HealthData'
import {type DayProfile, getTimeOfDay} from './dayProfile'
import {Random} from './Random'
import {roundTo} from './rounding'
import type {WorkoutPlan} from './workoutPlans'
import {generateWorkoutHeartRate} from './workoutRecording'

const HEART_RATE_STEP_MS = 3 * MINUTE_MS
const WORKOUT_RECOVERY_MS = 25 * MINUTE_MS
const DAYTIME_HRV_HOURS = [14.6, 16.9]
const LATE_EVENING_HOUR = 22.5

export function createReading(type: SampleType, time: number, value: number, sourceId = 'watch'): SampleRecord {
  return {type, value, start: time, end: time, sourceId}
}

/** Evenly spaced times inside the night, or none when the watch was not worn. */
function listNightTimes({night, nightRecording}: DayProfile, count: number): number[] {
  if (nightRecording === 'inBedOnly') return []
  return range(count).map(index => Math.round(night.start + ((index + 0.5) / count) * (night.end - night.start)))
}

/** A workout adds one sample a minute, so that its denser series does not dominate the day's mean. */
export function generateHeartRate(profile: DayProfile, plans: WorkoutPlan[]): SampleRecord[] {
  const {night, restingHR} = profile
  const random = new Random(`heartRate ${profile.day}`)
  const workouts = plans.map(plan => plan.workout)
  const firstTime = profile.nightRecording === 'inBedOnly' ? night.end : profile.start
  const lateEvening = getTimeOfDay(profile, LATE_EVENING_HOUR)

  const getExcessOverResting = (time: number): number => {
    if (time < night.end || time > lateEvening) return random.getNormal(-1, 2.2)
    const recentWorkout = workouts.find(({end}) => time > end && time < end + WORKOUT_RECOVERY_MS)
    const recoveryExcess = recentWorkout ? 30 * (1 - (time - recentWorkout.end) / WORKOUT_RECOVERY_MS) : 0
    return random.getNormal(15, 4.5) + recoveryExcess + (random.getBoolean(0.08) ? random.getUniform(10, 30) : 0)
  }
  const backgroundSamples = range(firstTime, profile.end, HEART_RATE_STEP_MS)
    .filter(time => !workouts.some(({start, end}) => time >= start && time <= end))
    .map(time => createReading('heartRate', time, Math.round(restingHR + getExcessOverResting(time))))
  const workoutSamples = plans
    .flatMap(generateWorkoutHeartRate)
    .filter(({start}) => start % MINUTE_MS === 0)
    .map(({start, value}) => createReading('heartRate', start, value))
  return backgroundSamples.concat(workoutSamples)
}

export function generateRestingHeartRate({night, restingHR}: DayProfile): SampleRecord[] {
  return [createReading('restingHR', night.end + 10 * MINUTE_MS, restingHR)]
}

/** HRV is higher asleep than awake, and the ring reads lower than the watch. */
export function generateHrv(profile: DayProfile): SampleRecord[] {
  const random = new Random(`hrv ${profile.day}`)
  const nightMean = 53 + 10 * profile.fitness + 6 * profile.recovery
  const createHrv = (time: number, factor: number, sourceId?: string): SampleRecord =>
    createReading('hrv', time, roundTo(nightMean * factor * random.getNormal(1, 0.035), 1), sourceId)

  return [
    ...listNightTimes(profile, 4).map(time => createHrv(time, 1)),
    ...DAYTIME_HRV_HOURS.map(hour => createHrv(getTimeOfDay(profile, hour), 0.92)),
    ...listNightTimes(profile, profile.hasRing ? 6 : 0).map(time => createHrv(time, 0.9, 'ring'))
  ]
}

export function generateOxygenSaturation(profile: DayProfile): SampleRecord[] {
  const random = new Random(`spo2 ${profile.day}`)
  const nightMean = random.getNormal(96.9, 0.45)
  return listNightTimes(profile, 8).map(time =>
    createReading('spo2', time, Math.min(100, Math.round(random.getNormal(nightMean, 0.8))))
  )
}

export function generateRespiratoryRate(profile: DayProfile): SampleRecord[] {
  const random = new Random(`respRate ${profile.day}`)
  const nightMean = random.getNormal(14.3 - 0.2 * profile.recovery, 0.2)
  return listNightTimes(profile, 10).map(time =>
    createReading('respRate', time, roundTo(random.getNormal(nightMean, 0.5), 1))
  )
}

export function generateSkinTemperature(profile: DayProfile): SampleRecord[] {
  const random = new Random(`skinTempDelta ${profile.day}`)
  return listNightTimes(profile, 1).map(time =>
    createReading('skinTempDelta', time, roundTo(random.getNormal(-0.1 * profile.recovery, 0.16), 2))
  )
}
