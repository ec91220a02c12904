import simplify from 'simplify-js'

import {createProjection, type PlanePoint} from './geometry'
import type {IndexRange, Track} from './track'

interface IndexedPoint extends PlanePoint {
  index: number
}

/**
 * The indexes of the points that keep the range's shape within `toleranceM`. Only points at least `spacingM`
 * apart along the track are considered, which bounds the cost of the Douglas-Peucker pass.
 */
export function simplifyTrack(
  {points, distancesM}: Track,
  {firstIndex, lastIndex}: IndexRange,
  {spacingM, toleranceM}: {spacingM: number; toleranceM: number}
): number[] {
  const project = createProjection(points[firstIndex])
  const candidates: IndexedPoint[] = []
  let nextDistanceM = -Infinity
  for (let index = firstIndex; index <= lastIndex; index++) {
    if (distancesM[index] > nextDistanceM || index === lastIndex) {
      const {x, y} = project(points[index])
      candidates.push({x, y, index})
      nextDistanceM = distancesM[index] + spacingM
    }
  }
  // simplify-js returns a subset of the objects that it receives.
  return (simplify(candidates, toleranceM, true) as IndexedPoint[]).map(({index}) => index)
}
