import {quantile, range, tickStep} from 'd3-array'
import {scaleQuantize} from 'd3-scale'

import {getZoneFill} from '@components/zoneAppearance'
import type {DistanceMarker, RouteLine} from '@data/models/route'
import {getZone, getZoneLowerBounds} from '@domain/trainingLoad/zones'
import {type DistanceCurve, getTimeAtDistance, getTotalDistanceM} from '@domain/workouts/distanceCurve'
import {joinSegments, type RouteSegment} from '@domain/workouts/routeSegments'
import {getPosition, type Track} from '@domain/workouts/track'
import {type Theme, ZONE_COLORS} from '@styles/theme'

const APPROXIMATE_MARKER_COUNT = 7
/** A marker this close to the end, as a fraction of the distance, would cover the finish. */
const FINISH_CLEARANCE_RATIO = 0.02
/** The scale spans at least this fraction to each side of the median, so that an even pace is one color. */
const MIN_SPEED_SPREAD_RATIO = 0.1

export type RouteColoring = {by: 'zone'; maxHR: number} | {by: 'speed'}

function createSpeedColors(segments: RouteSegment[], {fills}: Theme): (segment: RouteSegment) => string {
  const [slow, typical, fast] = [0.1, 0.5, 0.9].map(p => quantile(segments, p, ({speedMps}) => speedMps) ?? 0)
  const domain = [
    Math.min(slow, typical * (1 - MIN_SPEED_SPREAD_RATIO)),
    Math.max(fast, typical * (1 + MIN_SPEED_SPREAD_RATIO))
  ]
  const getColor = scaleQuantize(domain, ZONE_COLORS)
  return ({speedMps}) => fills[getColor(speedMps)]
}

function createZoneColors(maxHR: number, theme: Theme): (segment: RouteSegment) => string {
  const lowerBounds = getZoneLowerBounds(maxHR)
  return ({avgHR = 0}) => getZoneFill(theme, getZone(avgHR, lowerBounds))
}

export function createRouteLines(segments: RouteSegment[], coloring: RouteColoring, theme: Theme): RouteLine[] {
  const getColor = coloring.by === 'zone' ? createZoneColors(coloring.maxHR, theme) : createSpeedColors(segments, theme)
  return joinSegments(segments, getColor).map(({key, coordinates}) => ({color: key, coordinates}))
}

/** A marker at every 1, 2, 5, 10… units of `unitM` metres. */
export function listDistanceMarkers(track: Track, distance: DistanceCurve, unitM: number): DistanceMarker[] {
  const unitCount = getTotalDistanceM(distance) / unitM
  const step = Math.max(1, tickStep(0, unitCount, APPROXIMATE_MARKER_COUNT))
  return range(step, unitCount * (1 - FINISH_CLEARANCE_RATIO), step).map(count => ({
    label: String(count),
    coordinate: getPosition(track, getTimeAtDistance(distance, count * unitM))
  }))
}
