import polyline from '@mapbox/polyline'

import type {Coordinate} from '@data/models/route'

import {createProjection, getDistanceM, toEquatorCoordinate} from './geometry'
import {simplifyTrack} from './simplifyTrack'
import type {IndexRange, Track} from './track'

const PRIVACY_RADIUS_M = 200
const MAX_CANDIDATE_COUNT = 1000
/** The simplification tolerance as a fraction of the route's length. */
const TOLERANCE_RATIO = 1 / 2500

/** The runs of at least two points that lie outside the privacy radius of both the start and the finish. */
function findPublicRanges({points, sections}: Track): IndexRange[] {
  const start = points[sections[0].firstIndex]
  const finish = points[sections[sections.length - 1].lastIndex]
  const ranges: IndexRange[] = []
  for (const section of sections) {
    let firstIndex = section.firstIndex
    for (let index = firstIndex; index <= section.lastIndex; index++) {
      if (Math.min(getDistanceM(start, points[index]), getDistanceM(finish, points[index])) <= PRIVACY_RADIUS_M) {
        if (index > firstIndex) ranges.push({firstIndex, lastIndex: index - 1})
        firstIndex = index + 1
      }
    }
    ranges.push({firstIndex, lastIndex: section.lastIndex})
  }
  return ranges.filter(({firstIndex, lastIndex}) => lastIndex > firstIndex)
}

/**
 * The route's shape for share cards and widgets, as one encoded polyline per continuous part. It omits every
 * point within 200 m of the start or finish and is shifted to begin at 0, 0. Empty when nothing remains.
 */
export function encodeOutline(track: Track): string[] {
  const ranges = findPublicRanges(track)
  if (ranges.length === 0) return []

  const lengthM = track.distancesM[track.distancesM.length - 1]
  const precision = {spacingM: lengthM / MAX_CANDIDATE_COUNT, toleranceM: lengthM * TOLERANCE_RATIO}
  const project = createProjection(track.points[ranges[0].firstIndex])
  return ranges.map(range =>
    polyline.encode(
      simplifyTrack(track, range, precision)
        .map(index => toEquatorCoordinate(project(track.points[index])))
        .map(({lat, lon}) => [lat, lon])
    )
  )
}

export function decodeOutline(outline: readonly string[]): Coordinate[][] {
  return outline.map(line => polyline.decode(line).map(([lat, lon]) => ({lat, lon})))
}
