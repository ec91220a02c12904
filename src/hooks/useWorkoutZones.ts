import {useMemo} from 'react'

import type {ZoneDurations} from '@data/models/scores'
import {sumZoneDurations} from '@domain/trainingLoad/zones'
import type {WorkoutAnalysis} from '@domain/workouts/analyzeWorkout'

/** Null without a max heart rate or without heart rate samples. */
export function useWorkoutZones({heartRate}: WorkoutAnalysis, maxHR: number | undefined): ZoneDurations | null {
  return useMemo(
    () => (maxHR === undefined || heartRate.values.length === 0 ? null : sumZoneDurations(heartRate, maxHR)),
    [heartRate, maxHR]
  )
}
