import {type ReactElement, useId} from 'react'
import {Circle, Defs, G, LinearGradient, Path, Stop} from 'react-native-svg'

import {useTheme} from '@styles/theme'

import {createAreaPath, createLinePath, getLineColorAt, listSegments} from '../geometry/lines'
import type {Plot} from '../geometry/plot'
import type {LineLayer} from '../types'

const ISOLATED_POINT_RADIUS = 2.75
const MAX_RING_COUNT = 12
const RING_RADIUS = 3.25
const END_DOT_RADIUS = 5

/** Two stops at each threshold make the color change without a blend. Offsets run from the top of the plot. */
function listThresholdStops(layer: LineLayer, plot: Plot): {offset: number; color: string}[] {
  const stops = (layer.thresholds ?? []).flatMap(({from, color}, index, thresholds) => {
    const offset = plot.yScale(from) / plot.height
    return [
      {offset, color: thresholds[index - 1]?.color ?? layer.color},
      {offset, color}
    ]
  })
  const [lowValueY, highValueY] = plot.yScale.range()
  return lowValueY > highValueY ? stops.reverse() : stops
}

export function Line({layer, plot}: {layer: LineLayer; plot: Plot}): ReactElement {
  const {colors} = useTheme()
  const id = useId()
  const segments = listSegments(layer.values, plot, layer.maxGap)
  const connectedSegments = segments.filter(segment => segment.length > 1)
  const isolatedPoints = segments.filter(segment => segment.length === 1).flat()
  const points = segments.flat()
  const ringPoints = layer.hasPoints && points.length <= MAX_RING_COUNT ? points : []
  const endPoint = points.at(-1)
  const thresholdStops = listThresholdStops(layer, plot)
  const verticalGradient = {gradientUnits: 'userSpaceOnUse', x1: 0, y1: 0, x2: 0, y2: plot.height} as const

  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}area`} {...verticalGradient}>
          <Stop offset={0} stopColor={layer.color} stopOpacity={0.34} />
          <Stop offset={1} stopColor={layer.color} stopOpacity={0} />
        </LinearGradient>
        {thresholdStops.length > 0 && (
          <LinearGradient id={`${id}stroke`} {...verticalGradient}>
            {thresholdStops.map(({offset, color}, index) => (
              <Stop key={index} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        )}
      </Defs>
      {layer.hasArea && <Path d={createAreaPath(connectedSegments, plot.height)} fill={`url(#${id}area)`} />}
      <Path
        d={createLinePath(connectedSegments)}
        fill="none"
        stroke={thresholdStops.length > 0 ? `url(#${id}stroke)` : layer.color}
        strokeWidth={layer.isDashed ? 1.75 : 2.5}
        strokeDasharray={layer.isDashed ? [3, 5] : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isolatedPoints.map(({x, y, value}, index) => (
        <Circle key={index} cx={x} cy={y} r={ISOLATED_POINT_RADIUS} fill={getLineColorAt(layer, value)} />
      ))}
      {ringPoints.map(({x, y}, index) => (
        <Circle key={index} cx={x} cy={y} r={RING_RADIUS} fill={colors.surface} stroke={layer.color} strokeWidth={2} />
      ))}
      {layer.hasEndDot && endPoint && (
        <Circle
          cx={endPoint.x}
          cy={endPoint.y}
          r={END_DOT_RADIUS}
          fill={getLineColorAt(layer, endPoint.value)}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </G>
  )
}
