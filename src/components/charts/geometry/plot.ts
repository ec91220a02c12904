import {bisectCenter, max, range} from 'd3-array'
import {type ScaleLinear, scaleLinear} from 'd3-scale'

import type {ValueRange} from '@data/models/sample'

import type {ChartLayer, XAxis, YAxis} from '../types'
import {estimateTextWidth, layOutLabels, type PositionedLabel} from './labels'
import {getExtent, listXValues, listYValues} from './layerValues'
import {getInnerTicks, getNearestTicks, listBucketTickSets, listThinnedTickSets} from './ticks'

/** Padding for a dot on the edge of the data and for half a y label. */
export const PLOT_INSET = 8
const BUCKET_AXIS_INSET = 2
const Y_MARGIN_RATIO = 0.05
const Y_LABEL_GAP = 8
const MAX_BAR_WIDTH = 26
const BAR_WIDTH_RATIO = 0.64
const UNIT_DOMAIN = {low: 0, high: 1}

/** The drawing area and its scales, in points. */
export interface Plot {
  width: number
  height: number
  xValues: number[]
  xScale: ScaleLinear<number, number>
  yScale: ScaleLinear<number, number>
  barWidth: number
}

export interface ChartLayout {
  plot: Plot
  xLabels: PositionedLabel[]
  yLabels: {text: string; y: number}[]
}

interface LayoutInput {
  width: number
  height: number
  fontSize: number
  xAxis: XAxis
  yAxis: YAxis
  layers: ChartLayer[]
}

/** Widens a flat or nearly flat extent, so that the data sits between grid lines and noise is not magnified. */
function widenExtent({low, high}: ValueRange, minSpan: number): ValueRange {
  if (high - low >= minSpan) return {low, high}
  const centredLow = (low + high - minSpan) / 2
  const widenedLow = low >= 0 ? Math.max(0, centredLow) : centredLow
  return {low: widenedLow, high: widenedLow + minSpan}
}

function resolveYAxis(yAxis: YAxis, layers: ChartLayer[]): {domain: ValueRange; ticks: number[]} {
  if (yAxis.domain) return {domain: yAxis.domain, ticks: yAxis.ticks ?? getInnerTicks(yAxis.domain, yAxis)}
  const extent = widenExtent(getExtent(layers.flatMap(listYValues)) ?? UNIT_DOMAIN, 2 * (yAxis.minTickStep ?? 1))
  const ticks = yAxis.ticks ?? getNearestTicks(extent, yAxis)
  // Keeps the extreme values off the edges of the plot. Zero needs no margin, since bars start there.
  const margin = (extent.high - extent.low) * Y_MARGIN_RATIO
  const low = extent.low === 0 ? 0 : extent.low - margin
  return {domain: {low: Math.min(low, ...ticks), high: Math.max(extent.high + margin, ...ticks)}, ticks}
}

function resolveXAxis(xAxis: XAxis): {domain: ValueRange; tickSets: number[][]; inset: number} {
  if (xAxis.kind === 'buckets') {
    const tickSets = xAxis.ticks ? listThinnedTickSets(xAxis.ticks) : listBucketTickSets(xAxis.count)
    return {domain: {low: -0.5, high: xAxis.count - 0.5}, tickSets, inset: BUCKET_AXIS_INSET}
  }
  const domain = xAxis.domain ?? getExtent(xAxis.values) ?? UNIT_DOMAIN
  return {domain, tickSets: listThinnedTickSets(xAxis.ticks ?? getInnerTicks(domain, xAxis)), inset: PLOT_INSET}
}

export function createChartLayout({width, height, fontSize, xAxis, yAxis, layers}: LayoutInput): ChartLayout {
  const y = resolveYAxis(yAxis, layers)
  const yRange = yAxis.isInverted ? [PLOT_INSET, height - PLOT_INSET] : [height - PLOT_INSET, PLOT_INSET]
  const yScale = scaleLinear([y.domain.low, y.domain.high], yRange).clamp(true)
  const yLabels = y.ticks.map(tick => ({text: yAxis.formatTick(tick), y: yScale(tick)}))

  const labelTexts = yLabels.map(({text}) => text).concat(yAxis.widestLabel ?? [])
  const plotWidth = width - (max(labelTexts, text => estimateTextWidth(text, fontSize) + Y_LABEL_GAP) ?? 0)
  const x = resolveXAxis(xAxis)
  const xScale = scaleLinear([x.domain.low, x.domain.high], [x.inset, plotWidth - x.inset]).clamp(true)
  const xValues = listXValues(xAxis)
  const barWidth = Math.min(MAX_BAR_WIDTH, (plotWidth / xValues.length) * BAR_WIDTH_RATIO)
  const xLabelSets = x.tickSets.map(ticks => ticks.map(tick => ({text: xAxis.formatTick(tick), x: xScale(tick)})))

  return {
    plot: {width: plotWidth, height, xValues, xScale, yScale, barWidth},
    xLabels: layOutLabels(xLabelSets, plotWidth, fontSize),
    yLabels
  }
}

/** A plot without axes, which the data fills from edge to edge. */
export function createSparklinePlot(width: number, height: number, valueCount: number, layers: ChartLayer[]): Plot {
  const {low, high} = getExtent(layers.flatMap(listYValues)) ?? UNIT_DOMAIN
  return {
    width,
    height,
    xValues: range(valueCount),
    xScale: scaleLinear([0, valueCount - 1], [PLOT_INSET / 2, width - PLOT_INSET]),
    yScale: scaleLinear([low, high], [height - PLOT_INSET, PLOT_INSET]),
    barWidth: 0
  }
}

export function getIndexX({xScale, xValues}: Plot, index: number): number {
  return xScale(xValues[index])
}

/** The index of the span under `x`, else the selectable index nearest to it. `selectableIndexes` must not be empty. */
export function findIndexAtX(plot: Plot, layers: ChartLayer[], selectableIndexes: number[], x: number): number {
  const xValue = plot.xScale.invert(x)
  const spans = layers.find(layer => layer.kind === 'spans')?.spans ?? []
  const spanIndex = spans.findIndex(({start, end}) => xValue >= start && xValue < end)
  if (spanIndex !== -1) return spanIndex

  const selectableXValues = selectableIndexes.map(index => plot.xValues[index])
  return selectableIndexes[bisectCenter(selectableXValues, xValue)]
}
