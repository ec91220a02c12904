import {max} from 'd3-array'

import {SECOND_MS} from '@data/models/time'
import type {Workout} from '@data/models/workout'

import {type DistanceCurve, getTotalDistanceM} from './distanceCurve'
import type {ElevationProfile} from './elevation'
import {getMeanValue, type StepSeries} from './stepSeries'

/** A smaller difference between elapsed and active time is the recording device's rounding. */
const MIN_PAUSED_S = 5

/** A value is absent when it was not recorded. */
export interface WorkoutSummary {
  durationS: number
  /** Present only when the workout was paused. */
  elapsedS?: number
  distanceM?: number
  speedMps?: number
  energyKcal?: number
  avgHR?: number
  maxHR?: number
  avgCadence?: number
  avgPowerW?: number
  elevGainM?: number
}

interface RecordedSeries {
  distance: DistanceCurve | null
  elevation: ElevationProfile | null
  heartRate: StepSeries
  cadence: StepSeries
  power: StepSeries
}

/** Stores write 0 for a total that was not measured. */
function findPositive(...values: (number | undefined)[]): number | undefined {
  return values.find(value => value !== undefined && value > 0)
}

/** The store's own figures, completed from the recorded series. */
export function summarizeWorkout(workout: Workout, series: RecordedSeries): WorkoutSummary {
  const {durationS} = workout
  const elapsedS = (workout.end - workout.start) / SECOND_MS
  const distanceM = findPositive(workout.distanceM, series.distance ? getTotalDistanceM(series.distance) : undefined)
  return {
    durationS,
    elapsedS: elapsedS - durationS >= MIN_PAUSED_S ? elapsedS : undefined,
    distanceM,
    speedMps: distanceM !== undefined && durationS > 0 ? distanceM / durationS : undefined,
    energyKcal: findPositive(workout.energyKcal),
    avgHR: findPositive(workout.avgHR, getMeanValue(series.heartRate)),
    maxHR: findPositive(workout.maxHR, max(series.heartRate.values)),
    avgCadence: findPositive(workout.avgCadence, getMeanValue(series.cadence)),
    avgPowerW: findPositive(workout.avgPowerW, getMeanValue(series.power)),
    elevGainM: workout.elevGainM ?? series.elevation?.gainM
  }
}
