import {greatest} from 'd3-array'

import {READINESS_TERMS, type ReadinessPoints, type ReadinessTerm} from './readinessScore'

/** Three smaller terms together keep the score inside the typical level, so `neutral` never contradicts the label. */
const MIN_NOTABLE_POINTS = 4

/** `heart` stands for HRV and resting heart rate together. A mixed reason names the largest term of each sign. */
export type ReadinessReason =
  | 'neutral'
  | `${'raised' | 'lowered'}.${ReadinessTerm | 'heart'}`
  | {[Raising in ReadinessTerm]: `mixed.${Raising}.${Exclude<ReadinessTerm, Raising>}`}[ReadinessTerm]

/** Names the terms that explain a score. */
export function getReadinessReason(points: ReadinessPoints): ReadinessReason {
  const raisingTerms = READINESS_TERMS.filter(term => points[term] >= MIN_NOTABLE_POINTS)
  const loweringTerms = READINESS_TERMS.filter(term => points[term] <= -MIN_NOTABLE_POINTS)
  const raisingTerm = greatest(raisingTerms, term => points[term])
  const loweringTerm = greatest(loweringTerms, term => -points[term])
  const isHeart = (terms: ReadinessTerm[]): boolean => terms.includes('hrv') && terms.includes('restingHR')

  // The two terms differ, because their signs do.
  if (raisingTerm && loweringTerm) return `mixed.${raisingTerm}.${loweringTerm}` as ReadinessReason
  if (raisingTerm) return `raised.${isHeart(raisingTerms) ? 'heart' : raisingTerm}`
  if (loweringTerm) return `lowered.${isHeart(loweringTerms) ? 'heart' : loweringTerm}`
  return 'neutral'
}
