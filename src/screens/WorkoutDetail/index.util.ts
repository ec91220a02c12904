import type {AccentColor} from '@data/models/appearance'
import type {WorkoutMetricKey} from '@i18n/format/workoutMetrics'
import type {Localization} from '@i18n/localization'

export const METRIC_TEST_IDS: Partial<Record<WorkoutMetricKey, string>> = {
  distanceM: 'workout-distance',
  durationS: 'workout-duration',
  speedMps: 'workout-pace',
  elevGainM: 'workout-elevation-gain',
  load: 'workout-load'
}

interface EffortLevel {
  name: 'easy' | 'moderate' | 'hard' | 'allOut'
  color: AccentColor
}

/** The bands of Apple's effort scale, so that a rating reads the same in both apps. */
export function getEffortLevel(effort: number): EffortLevel {
  if (effort <= 3) return {name: 'easy', color: 'body'}
  if (effort <= 6) return {name: 'moderate', color: 'accent'}
  return effort <= 8 ? {name: 'hard', color: 'warning'} : {name: 'allOut', color: 'heart'}
}

export function getEffortLabel(effort: number, {t}: Localization): string {
  return t(`workoutDetail.effort.level.${getEffortLevel(effort).name}`)
}
