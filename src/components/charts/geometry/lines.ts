import {area, curveMonotoneX, line} from 'd3-shape'

import type {ValueRange} from '@data/models/sample'

import type {LineLayer, Series} from '../types'
import {getIndexX, type Plot} from './plot'

interface Point {
  x: number
  y: number
  value: number
}

/** Splits a series into the runs of points that a line connects. See `LineLayer.maxGap`. */
export function listSegments(values: Series, plot: Plot, maxGap?: number): Point[][] {
  const segments: Point[][] = []
  let previousIndex: number | null = null
  for (const [index, value] of values.entries()) {
    if (value === null) continue
    const isConnected =
      previousIndex !== null &&
      (maxGap === undefined ? index === previousIndex + 1 : plot.xValues[index] - plot.xValues[previousIndex] <= maxGap)
    if (!isConnected) segments.push([])
    segments[segments.length - 1].push({x: getIndexX(plot, index), y: plot.yScale(value), value})
    previousIndex = index
  }
  return segments
}

// A monotone curve never overshoots, so it shows no peak that the data lacks.
export function createLinePath(segments: Point[][]): string {
  const createPath = line<Point>(
    point => point.x,
    point => point.y
  )
    .curve(curveMonotoneX)
    .digits(1)
  return segments.map(segment => createPath(segment)).join('')
}

export function createAreaPath(segments: Point[][], baselineY: number): string {
  const createPath = area<Point>(
    point => point.x,
    baselineY,
    point => point.y
  )
    .curve(curveMonotoneX)
    .digits(1)
  return segments.map(segment => createPath(segment)).join('')
}

export function createBandPath(ranges: (ValueRange | null)[], plot: Plot): string {
  const createPath = area<ValueRange | null>()
    .defined(range => range !== null)
    .x((_, index) => getIndexX(plot, index))
    .y0(range => plot.yScale(range?.low ?? 0))
    .y1(range => plot.yScale(range?.high ?? 0))
    .curve(curveMonotoneX)
    .digits(1)
  return createPath(ranges) ?? ''
}

export function getLineColorAt(
  {color, thresholds = []}: Pick<LineLayer, 'color' | 'thresholds'>,
  value: number
): string {
  return thresholds.filter(({from}) => from <= value).at(-1)?.color ?? color
}
