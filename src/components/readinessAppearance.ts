import type {AccentColor} from '@data/models/appearance'
import type {DayKey} from '@data/models/time'
import type {Readiness, UnscoredReadiness} from '@domain/readiness/readiness'
import {getReadinessLevel, MAX_SCORE, type ReadinessLevel} from '@domain/readiness/readinessScore'
import {MORNING_CUTOFF_HOUR} from '@domain/readiness/readinessSeries'
import {MIN_BASELINE_DAY_COUNT} from '@domain/statistics/baseline'
import type {Localization} from '@i18n/localization'

const LEVEL_COLORS: Record<ReadinessLevel, AccentColor> = {high: 'accent', typical: 'body', low: 'warning'}

export function getReadinessColor(score: number): AccentColor {
  return LEVEL_COLORS[getReadinessLevel(score)]
}

export function getReadinessLabel(score: number, {t}: Localization): string {
  return t(`scores.readiness.level.${getReadinessLevel(score)}`)
}

/** How far a gauge is filled: by the score, or by the progress of calibration. */
export function getReadinessFraction(readiness: Readiness): number {
  if (readiness.status === 'scored') return readiness.score / MAX_SCORE
  return readiness.status === 'calibrating' ? readiness.dayCount / MIN_BASELINE_DAY_COUNT : 0
}

interface UnscoredText {
  /** Replaces the score. */
  title: string
  /** One short line, for a tile. */
  hint: string
  message: string
}

type UnscoredState = 'calibrating' | 'calibrated' | 'pastCalibrating' | 'noHrvToday' | 'noHrvOnDay' | 'noHrvData'

function getUnscoredState(readiness: UnscoredReadiness, isToday: boolean): UnscoredState {
  if (readiness.status !== 'calibrating') {
    return readiness.status === 'noHrvOnDay' && isToday ? 'noHrvToday' : readiness.status
  }
  if (!isToday) return 'pastCalibrating'
  return readiness.dayCount === MIN_BASELINE_DAY_COUNT ? 'calibrated' : 'calibrating'
}

export function describeUnscoredReadiness(
  readiness: UnscoredReadiness,
  today: DayKey,
  {t, format}: Localization
): UnscoredText {
  const state = getUnscoredState(readiness, readiness.day === today)
  const titleState = state === 'noHrvToday' || state === 'noHrvOnDay' ? state : 'calibrating'
  const values = {
    dayCount: readiness.status === 'calibrating' ? readiness.dayCount : 0,
    requiredCount: MIN_BASELINE_DAY_COUNT,
    time: format.timeOfDay(MORNING_CUTOFF_HOUR * 60)
  }
  return {
    title: t(`scores.readiness.unscored.${titleState}.title`, values),
    hint: t(`scores.readiness.unscored.${state}.hint`),
    message: t(`scores.readiness.unscored.${state}.message`, values)
  }
}
