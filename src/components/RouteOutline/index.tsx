import {type ReactElement, useMemo} from 'react'
import {StyleSheet, View} from 'react-native'
import Svg, {Polyline} from 'react-native-svg'

import type {RouteDrawing} from '@data/models/route'
import {fitRoute} from '@domain/workouts/viewport'
import {useViewSize} from '@hooks/useViewSize'
import {useTheme} from '@styles/theme'

import {MARKER_SIZE, RouteMarker} from './components/RouteMarker'
import {listMarkers, listStrokes, ROUTE_STROKE_WIDTH} from './index.util'

interface RouteOutlineProps extends RouteDrawing {
  /** Markers scale with it. */
  strokeWidth?: number
}

/** Draws a route without a base map, on a transparent background. It fills its parent. */
export function RouteOutline({
  lines,
  highlightedLines,
  padding,
  strokeWidth = ROUTE_STROKE_WIDTH,
  ...markers
}: RouteOutlineProps): ReactElement {
  const {colors} = useTheme()
  const {size, onLayout} = useViewSize()
  const project = useMemo(() => size && fitRoute({lines, padding}, size).project, [lines, padding, size])

  // Memoized, so that a moving cursor does not render the lines.
  const svg = useMemo(
    () =>
      project && (
        <Svg {...size}>
          {listStrokes({lines, highlightedLines}, colors.textPrimary, strokeWidth).map((stroke, index) => (
            <Polyline
              key={index}
              testID="route-line"
              points={stroke.coordinates.map(project).flatMap(({x, y}) => [x.toFixed(1), y.toFixed(1)])}
              fill="none"
              stroke={stroke.color}
              strokeWidth={stroke.width}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      ),
    [project, size, lines, highlightedLines, colors, strokeWidth]
  )

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout} testID="route-outline">
      {svg}
      {project &&
        listMarkers(markers).map(({key, kind, label, coordinate}) => {
          const {x, y} = project(coordinate)
          return (
            <View
              key={key}
              testID={`route-marker-${kind}`}
              style={{
                position: 'absolute',
                left: x - MARKER_SIZE / 2,
                top: y - MARKER_SIZE / 2,
                transform: [{scale: strokeWidth / ROUTE_STROKE_WIDTH}]
              }}>
              <RouteMarker kind={kind} label={label} />
            </View>
          )
        })}
    </View>
  )
}
