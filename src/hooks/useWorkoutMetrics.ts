import {calculateWorkoutLoad, isLoadEstimated} from '@domain/trainingLoad/workoutLoad'
import {listWorkoutMetrics, type WorkoutMetric} from '@i18n/format/workoutMetrics'
import {useLocalization} from '@i18n/localization'
import {useMaxHeartRate} from '@queries/scores/useMaxHeartRate'
import type {WorkoutDetails} from '@queries/workoutDetail/loadWorkoutDetails'
import {useSavedEffort} from '@queries/workoutDetail/useEffortRating'

import {useWorkoutZones} from './useWorkoutZones'

/** A workout's recorded figures in display order. The load joins them once the max heart rate is known. */
export function useWorkoutMetrics({workout, analysis, vo2max}: WorkoutDetails): WorkoutMetric[] {
  const localization = useLocalization()
  const {data: maxHeartRate} = useMaxHeartRate()
  const effortSaved = useSavedEffort(workout)
  const zoneDurations = useWorkoutZones(analysis, maxHeartRate?.bpm)
  const load = calculateWorkoutLoad({...workout, effortSaved}, zoneDurations, maxHeartRate?.bpm ?? null)
  const loadFigures = maxHeartRate === undefined ? {} : {load: load.load, isLoadEstimated: isLoadEstimated(load)}
  return listWorkoutMetrics({...analysis.summary, vo2max, ...loadFigures}, workout.activityType, localization)
}
