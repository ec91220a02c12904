import {mean} from 'd3-array'

import type {SampleType} from '@data/models/metric'
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@data/models/time'

import {createReading} from '../generator/vitalSamples'
import type {FakeHealthStore} from '../health/FakeHealthStore'

const BASELINE_MS = 30 * DAY_MS
const HRV_FRACTION = 0.5
const HEART_RATE_EXCESS = 35

/** Adds a low HRV and a high heart rate a minute ago, and removes any workout that would explain them. */
export async function simulateHrvDrop(healthStore: FakeHealthStore, now: number): Promise<void> {
  const loadMean = async (type: SampleType): Promise<number | undefined> =>
    mean(await healthStore.query(type, now - BASELINE_MS, now), sample => sample.value)
  const [hrv, restingHR] = await Promise.all([loadMean('hrv'), loadMean('restingHR')])
  if (!hrv || !restingHR) throw new Error('An HRV drop needs a scenario with HRV and resting heart rate.')

  for (const workout of await healthStore.listWorkouts(now - DAY_MS, now)) {
    if (workout.end > now - HOUR_MS) healthStore.removeWorkout(workout.id)
  }
  const time = now - MINUTE_MS
  healthStore.removeSamples(({type, end}) => (type === 'hrv' || type === 'heartRate') && end >= time && end <= now)
  healthStore.addData({
    samples: [
      createReading('hrv', time, Math.round(hrv * HRV_FRACTION)),
      createReading('heartRate', time, Math.round(restingHR + HEART_RATE_EXCESS))
    ]
  })
}
