import {useMemo} from 'react'

import {calculateCardSplits} from '@domain/workouts/cardSplits'
import {getSplitLengthM} from '@domain/workouts/distanceUnit'
import {useWorkoutZones} from '@hooks/useWorkoutZones'
import {useLocalization} from '@i18n/localization'
import {useMaxHeartRate} from '@queries/scores/useMaxHeartRate'
import type {WorkoutDetails} from '@queries/workoutDetail/loadWorkoutDetails'

import {createSplitsBreakdown, createZonesBreakdown} from '../breakdown'
import type {CardBreakdown} from '../card/CardContent'

/** The workout's splits, or its time in zones where it has none. */
export function useBreakdown({workout: {activityType}, analysis}: WorkoutDetails): CardBreakdown | null {
  const localization = useLocalization()
  const zoneDurations = useWorkoutZones(analysis, useMaxHeartRate().data?.bpm)
  return useMemo(() => {
    const splits = calculateCardSplits(analysis, getSplitLengthM(activityType, localization.units))
    return (
      createSplitsBreakdown(splits, activityType, localization) ??
      (zoneDurations && createZonesBreakdown(zoneDurations, localization))
    )
  }, [analysis, activityType, zoneDurations, localization])
}
