import {useMemo} from 'react'

import {getSplitLengthM} from '@domain/workouts/distanceUnit'
import {calculateSplits, type Split} from '@domain/workouts/splits'
import {useLocalization} from '@i18n/localization'
import type {WorkoutDetails} from '@queries/workoutDetail/loadWorkoutDetails'

/** The splits in the user's units. */
export function useWorkoutSplits({workout, analysis}: WorkoutDetails): Split[] {
  const {units} = useLocalization()
  const splitLengthM = getSplitLengthM(workout.activityType, units)
  return useMemo(() => calculateSplits(analysis, splitLengthM), [analysis, splitLengthM])
}
