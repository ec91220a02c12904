import type {Coordinate, RouteDrawing, RouteLine} from '@data/models/route'
import {applyOpacity} from '@styles/theme'

export const ROUTE_STROKE_WIDTH = 4

const DIMMED_OPACITY = 0.4
const HIGHLIGHT_WIDTH_RATIO = 1.5

export interface RouteStroke extends RouteLine {
  width: number
}

export interface RouteMarkerItem {
  key: string
  kind: 'distance' | 'start' | 'finish' | 'cursor'
  coordinate: Coordinate
  label?: string
}

/** The route's lines and the highlight, from back to front. */
export function listStrokes(
  {lines, highlightedLines = []}: Pick<RouteDrawing, 'lines' | 'highlightedLines'>,
  highlightColor: string,
  width = ROUTE_STROKE_WIDTH
): RouteStroke[] {
  const isDimmed = highlightedLines.length > 0
  return [
    ...lines.map(({coordinates, color}) => ({
      coordinates,
      color: isDimmed ? applyOpacity(color, DIMMED_OPACITY) : color,
      width
    })),
    ...highlightedLines.map(coordinates => ({coordinates, color: highlightColor, width: width * HIGHLIGHT_WIDTH_RATIO}))
  ]
}

/** The markers, from back to front. */
export function listMarkers(
  drawing: Pick<RouteDrawing, 'distanceMarkers' | 'start' | 'finish' | 'cursor'>
): RouteMarkerItem[] {
  const markers: RouteMarkerItem[] = (drawing.distanceMarkers ?? []).map(marker => ({
    ...marker,
    key: marker.label,
    kind: 'distance'
  }))
  for (const kind of ['start', 'finish', 'cursor'] as const) {
    const coordinate = drawing[kind]
    if (coordinate) markers.push({key: kind, kind, coordinate})
  }
  return markers
}
