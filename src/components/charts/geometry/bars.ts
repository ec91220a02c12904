import type {BarsLayer, RangeBarsLayer} from '../types'
import {getIndexX, type Plot} from './plot'

/** The opacity of the bars beside the selected or highlighted one. */
export const DIMMED_BAR_OPACITY = 0.6

const MAX_BAR_RADIUS = 6
const MIN_BAR_HEIGHT = 2
const STACK_GAP = 1.5
const MAX_MARK_SIZE = 7
const MARK_SIZE_RATIO = 0.6

interface Bar {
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

function listRangeBarParts(layer: RangeBarsLayer, plot: Plot, index: number, color: string): Bar[] {
  const range = layer.ranges[index]
  if (!range) return []

  const bar = createBar(plot, index, [plot.yScale(range.low), plot.yScale(range.high)], MAX_BAR_RADIUS, color)
  const markValue = layer.marks?.values[index] ?? null
  if (!layer.marks || markValue === null) return [bar]

  const markY = plot.yScale(markValue)
  const markSize = Math.min(MAX_MARK_SIZE, plot.barWidth * MARK_SIZE_RATIO)
  return [bar, createBar({...plot, barWidth: markSize}, index, [markY, markY], markSize, layer.marks.color)]
}

function listValueBarParts(layer: BarsLayer, plot: Plot, index: number, color: string): Bar[] {
  const {yScale} = plot
  const value = layer.values[index] ?? null
  const parts = value === null ? [] : [createBar(plot, index, [yScale(0), yScale(value)], MIN_BAR_HEIGHT, color)]
  const stackedValue = layer.stacked?.values[index]
  if (!layer.stacked || !stackedValue) return parts

  const base = value ?? 0
  const gap = value === null ? 0 : STACK_GAP
  const edges: [number, number] = [yScale(base) - gap, yScale(base + stackedValue) - gap]
  return [...parts, createBar(plot, index, edges, MIN_BAR_HEIGHT, layer.stacked.color)]
}

/** The bar at `index` and its stacked part or mark. A missing value has no parts, and a zero stays visible as a stub. */
export function listBarParts(layer: BarsLayer | RangeBarsLayer, plot: Plot, index: number): Bar[] {
  const color = typeof layer.color === 'string' ? layer.color : layer.color[index]
  return layer.kind === 'bars'
    ? listValueBarParts(layer, plot, index, color)
    : listRangeBarParts(layer, plot, index, color)
}

/** True when the layer's bars are dimmed even without a selection. */
export function hasHighlightedBar(layer: BarsLayer | RangeBarsLayer): boolean {
  return typeof layer.highlightedIndex === 'number'
}
