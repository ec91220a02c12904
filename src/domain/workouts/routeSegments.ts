import {bisectLeft} from 'd3-array'

import type {Coordinate} from '@data/models/route'
import {SECOND_MS} from '@data/models/time'

import {getTotalDistanceM} from './distanceCurve'
import {simplifyTrack} from './simplifyTrack'
import {getMeanValue, type StepSeries} from './stepSeries'
import {getPosition, type IndexRange, type Track} from './track'

const MAX_SEGMENT_COUNT = 120
const MIN_SEGMENT_LENGTH_M = 60
const MAX_CANDIDATE_COUNT = 3000
const TOLERANCE_M = 2

interface TimedCoordinate extends Coordinate {
  timeMs: number
}

/** A simplified piece of the route, short enough to be drawn in one color. */
export interface RouteSegment {
  coordinates: TimedCoordinate[]
  /** True when a pause or a position jump precedes the segment. */
  followsGap: boolean
  speedMps: number
  avgHR?: number
}

function divideSection({distancesM}: Track, section: IndexRange, lengthM: number): IndexRange[] {
  const ranges: IndexRange[] = []
  for (let firstIndex = section.firstIndex; firstIndex < section.lastIndex;) {
    const lastIndex = bisectLeft(distancesM, distancesM[firstIndex] + lengthM, firstIndex + 1, section.lastIndex)
    ranges.push({firstIndex, lastIndex})
    firstIndex = lastIndex
  }
  return ranges
}

export function createRouteSegments(track: Track, heartRate: StepSeries): RouteSegment[] {
  const {points, timesMs, distancesM} = track
  const totalM = getTotalDistanceM(track)
  const segmentLengthM = Math.max(totalM / MAX_SEGMENT_COUNT, MIN_SEGMENT_LENGTH_M)
  const precision = {spacingM: totalM / MAX_CANDIDATE_COUNT, toleranceM: TOLERANCE_M}

  return track.sections.flatMap(section =>
    divideSection(track, section, segmentLengthM).map(range => {
      const startMs = timesMs[range.firstIndex]
      const endMs = timesMs[range.lastIndex]
      return {
        coordinates: simplifyTrack(track, range, precision).map(index => ({
          lat: points[index].lat,
          lon: points[index].lon,
          timeMs: timesMs[index]
        })),
        followsGap: range.firstIndex === section.firstIndex,
        speedMps: ((distancesM[range.lastIndex] - distancesM[range.firstIndex]) * SECOND_MS) / (endMs - startMs),
        avgHR: getMeanValue(heartRate, startMs, endMs)
      }
    })
  )
}

/** Joins consecutive segments that have the same key and no gap between them. */
export function joinSegments<Key>(
  segments: readonly RouteSegment[],
  getKey: (segment: RouteSegment) => Key
): {key: Key; coordinates: TimedCoordinate[]}[] {
  const lines: {key: Key; coordinates: TimedCoordinate[]}[] = []
  for (const segment of segments) {
    const key = getKey(segment)
    const line = lines.at(-1)
    if (line && line.key === key && !segment.followsGap) line.coordinates.push(...segment.coordinates.slice(1))
    else lines.push({key, coordinates: [...segment.coordinates]})
  }
  return lines
}

/** The lines of the simplified route between two active times. */
export function sliceRoute(track: Track, segments: RouteSegment[], fromMs: number, toMs: number): Coordinate[][] {
  return joinSegments(segments, () => null).flatMap(({coordinates}) => {
    const startMs = coordinates[0].timeMs
    const endMs = coordinates[coordinates.length - 1].timeMs
    if (endMs <= fromMs || startMs >= toMs) return []
    const line: Coordinate[] = coordinates.filter(({timeMs}) => timeMs >= fromMs && timeMs <= toMs)
    if (fromMs > startMs) line.unshift(getPosition(track, fromMs))
    if (toMs < endMs) line.push(getPosition(track, toMs))
    return [line]
  })
}
