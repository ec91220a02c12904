import {METRES_PER_MILE} from '@domain/units/conversions'

import {type DistanceCurve, getTotalDistanceM} from './distanceCurve'
import {interpolateStep} from './interpolate'

const BEST_EFFORT_DISTANCES = [
  {name: 'kilometre', distanceM: 1000},
  {name: 'mile', distanceM: METRES_PER_MILE},
  {name: 'fiveKilometres', distanceM: 5000},
  {name: 'tenKilometres', distanceM: 10_000},
  {name: 'halfMarathon', distanceM: 21_097.5},
  {name: 'marathon', distanceM: 42_195}
] as const

export interface BestEffort {
  name: (typeof BEST_EFFORT_DISTANCES)[number]['name']
  durationMs: number
}

/** The shortest time for `lengthM` among the windows that start on a point of the curve. */
function findShortestWindowMs({timesMs, distancesM}: DistanceCurve, lengthM: number): number {
  let shortestMs = Infinity
  let endIndex = 1
  for (let startIndex = 0; startIndex < timesMs.length; startIndex++) {
    const targetM = distancesM[startIndex] + lengthM
    while (endIndex < distancesM.length && distancesM[endIndex] < targetM) endIndex++
    if (endIndex === distancesM.length) break
    const durationMs = interpolateStep(distancesM, timesMs, targetM, endIndex) - timesMs[startIndex]
    if (durationMs < shortestMs) shortestMs = durationMs
  }
  return shortestMs
}

function reverseCurve({timesMs, distancesM}: DistanceCurve): DistanceCurve {
  return {timesMs: timesMs.map(timeMs => -timeMs).reverse(), distancesM: distancesM.map(value => -value).reverse()}
}

/** The fastest continuous stretch of each standard distance that fits into the curve. */
export function findBestEfforts(curve: DistanceCurve): BestEffort[] {
  // On a piecewise linear curve the fastest window starts or ends on a point; the reversed curve covers the latter.
  const reversedCurve = reverseCurve(curve)
  return BEST_EFFORT_DISTANCES.filter(({distanceM}) => distanceM <= getTotalDistanceM(curve)).map(
    ({name, distanceM}) => ({
      name,
      durationMs: Math.min(findShortestWindowMs(curve, distanceM), findShortestWindowMs(reversedCurve, distanceM))
    })
  )
}
