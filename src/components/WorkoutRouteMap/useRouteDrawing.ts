import {useMemo} from 'react'

import type {RouteDrawing} from '@data/models/route'
import {METRES_PER_KILOMETRE, METRES_PER_MILE} from '@domain/units/conversions'
import type {WorkoutAnalysis} from '@domain/workouts/analyzeWorkout'
import {sliceRoute} from '@domain/workouts/routeSegments'
import type {Split} from '@domain/workouts/splits'
import {useLocalization} from '@i18n/localization'
import {useMaxHeartRate} from '@queries/scores/useMaxHeartRate'
import {useTheme} from '@styles/theme'

import {createRouteLines, listDistanceMarkers, type RouteColoring} from './index.util'

export type WorkoutDrawing = Omit<RouteDrawing, 'padding' | 'cursor'>

interface Options {
  prefersSpeed?: boolean
  highlightedSplit?: Split
}

interface Result {
  /** Null for a workout without a route. */
  drawing: WorkoutDrawing | null
  coloredBy: RouteColoring['by']
}

/** The route colored by zone where heart rate and a max heart rate allow it, else by speed. */
export function useRouteDrawing(analysis: WorkoutAnalysis, {prefersSpeed, highlightedSplit}: Options): Result {
  const {route, distance} = analysis
  const theme = useTheme()
  const {units} = useLocalization()
  const maxHR = useMaxHeartRate().data?.bpm
  const hasZones = maxHR !== undefined && analysis.charts.heartRate.length > 0
  const zoneMaxHR = hasZones && !prefersSpeed ? maxHR : undefined

  const drawing = useMemo(() => {
    if (!route) return null
    const {track, segments} = route
    const unitM = units === 'metric' ? METRES_PER_KILOMETRE : METRES_PER_MILE
    const coloring: RouteColoring = zoneMaxHR === undefined ? {by: 'speed'} : {by: 'zone', maxHR: zoneMaxHR}
    return {
      lines: createRouteLines(segments, coloring, theme),
      highlightedLines:
        highlightedSplit && sliceRoute(track, segments, highlightedSplit.startMs, highlightedSplit.endMs),
      start: segments[0].coordinates[0],
      finish: segments.at(-1)?.coordinates.at(-1),
      distanceMarkers: distance ? listDistanceMarkers(track, distance, unitM) : []
    }
  }, [route, distance, units, zoneMaxHR, theme, highlightedSplit])

  return {drawing, coloredBy: zoneMaxHR === undefined ? 'speed' : 'zone'}
}
