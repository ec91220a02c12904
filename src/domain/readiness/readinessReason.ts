import {greatest} from 'd3-array'

import type {ReadinessPoints, ReadinessTerm} from './readinessScore'

/** Three smaller terms together keep the score inside the typical level, so `neutral` never contradicts the label. */
const MIN_NOTABLE_POINTS = 4

const TERMS: ReadinessTerm[] = ['hrv', 'restingHR', 'sleep']

/** `heart` stands for HRV and resting heart rate together. */
type ReasonSubject = ReadinessTerm | 'heart'

/** The terms that explain a score. With both present, each is the largest single term of its sign. */
export interface ReadinessReason {
  raisedBy?: ReasonSubject
  loweredBy?: ReasonSubject
}

export function getReadinessReason(points: ReadinessPoints): ReadinessReason {
  const raisingTerms = TERMS.filter(term => points[term] >= MIN_NOTABLE_POINTS)
  const loweringTerms = TERMS.filter(term => points[term] <= -MIN_NOTABLE_POINTS)
  const isMixed = raisingTerms.length > 0 && loweringTerms.length > 0

  function selectSubject(terms: ReadinessTerm[]): ReasonSubject | undefined {
    if (!isMixed && terms.includes('hrv') && terms.includes('restingHR')) return 'heart'
    return greatest(terms, term => Math.abs(points[term]))
  }

  return {raisedBy: selectSubject(raisingTerms), loweredBy: selectSubject(loweringTerms)}
}
