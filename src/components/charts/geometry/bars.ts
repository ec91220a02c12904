import type {BarsLayer, RangeBarsLayer} from '../types'
import {getIndexX, type Plot} from './plot'

const MAX_BAR_RADIUS = 6
const MIN_BAR_HEIGHT = 2
const STACK_GAP = 1.5

export interface Bar {
  x: number
  y: number
  width: number
  height: number
  radius: number
  color: string
}

function createBar(plot: Plot, index: number, edges: [number, number], minHeight: number, color: string): Bar {
  const width = plot.barWidth
  const height = Math.max(Math.abs(edges[1] - edges[0]), minHeight)
  return {
    x: getIndexX(plot, index) - width / 2,
    y: (edges[0] + edges[1] - height) / 2,
    width,
    height,
    radius: Math.min(MAX_BAR_RADIUS, width / 2, height / 2),
    color
  }
}

/** The parts of the bar at `index`: none for a missing value, two for a stacked bar. A zero stays visible as a stub. */
export function listBarParts(layer: BarsLayer | RangeBarsLayer, plot: Plot, index: number): Bar[] {
  const {yScale} = plot
  const color = typeof layer.color === 'string' ? layer.color : layer.color[index]

  if (layer.kind === 'rangeBars') {
    const range = layer.ranges[index]
    return range ? [createBar(plot, index, [yScale(range.low), yScale(range.high)], MAX_BAR_RADIUS, color)] : []
  }

  const value = layer.values[index] ?? null
  const parts = value === null ? [] : [createBar(plot, index, [yScale(0), yScale(value)], MIN_BAR_HEIGHT, color)]
  const stackedValue = layer.stacked?.values[index]
  if (layer.stacked && stackedValue) {
    const base = value ?? 0
    const gap = value === null ? 0 : STACK_GAP
    const edges: [number, number] = [yScale(base) - gap, yScale(base + stackedValue) - gap]
    parts.push(createBar(plot, index, edges, MIN_BAR_HEIGHT, layer.stacked.color))
  }
  return parts
}
