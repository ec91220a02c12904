import {SLEEP_NEED_MIN} from '@domain/sleep/sleepDebt'
import {clamp} from '@domain/statistics/clamp'
import {roundPreservingSum} from '@domain/statistics/roundPreservingSum'

export const BASE_SCORE = 50
export const MAX_SCORE = 100
const POINTS_PER_DEVIATION = 15
const MAX_SLEEP_POINTS = 20

/** The lowest score of each level above `low`. */
export const READINESS_THRESHOLDS = {typical: 40, high: 65}

export type ReadinessLevel = 'low' | 'typical' | 'high'

export const READINESS_TERMS = ['hrv', 'restingHR', 'sleep'] as const

export type ReadinessTerm = (typeof READINESS_TERMS)[number]

export type ReadinessPoints = Record<ReadinessTerm, number>

export interface ReadinessScore {
  score: number
  /** Whole points. `BASE_SCORE` plus their sum is `unclampedScore`. */
  points: ReadinessPoints
  unclampedScore: number
}

interface ScoreInputs {
  hrvZScore: number
  restingHRZScore?: number
  asleepMin?: number
}

/** A missing term contributes 0 points. */
export function calculateReadinessScore({
  hrvZScore,
  restingHRZScore = 0,
  asleepMin = SLEEP_NEED_MIN
}: ScoreInputs): ReadinessScore {
  const [hrv, restingHR, sleep] = roundPreservingSum([
    POINTS_PER_DEVIATION * hrvZScore,
    -POINTS_PER_DEVIATION * restingHRZScore,
    clamp(MAX_SLEEP_POINTS * (asleepMin / SLEEP_NEED_MIN - 1), -MAX_SLEEP_POINTS, MAX_SLEEP_POINTS)
  ])
  const unclampedScore = BASE_SCORE + hrv + restingHR + sleep
  return {score: clamp(unclampedScore, 0, MAX_SCORE), points: {hrv, restingHR, sleep}, unclampedScore}
}

export function getReadinessLevel(score: number): ReadinessLevel {
  if (score >= READINESS_THRESHOLDS.high) return 'high'
  return score >= READINESS_THRESHOLDS.typical ? 'typical' : 'low'
}
