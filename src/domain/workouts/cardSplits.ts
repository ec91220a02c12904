import type {WorkoutAnalysis} from './analyzeWorkout'
import {getTotalDistanceM} from './distanceCurve'
import {calculateSplits, type Split} from './splits'

const MAX_CARD_SPLIT_COUNT = 11

const LENGTH_MULTIPLES = [1, 2, 5, 10, 20, 50, 100]

/** The splits of a share card: of the shortest round multiple of `splitLengthM` that gives few enough of them. */
export function calculateCardSplits(analysis: WorkoutAnalysis, splitLengthM: number): Split[] {
  if (!analysis.distance) return []
  const minMultiple = getTotalDistanceM(analysis.distance) / splitLengthM / MAX_CARD_SPLIT_COUNT
  const multiple = LENGTH_MULTIPLES.find(candidate => candidate >= minMultiple) ?? Math.ceil(minMultiple)
  return calculateSplits(analysis, splitLengthM * multiple)
}
