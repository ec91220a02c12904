import type {ValueRange} from '@data/models/sample'

/** One entry per index of the x axis. Null is a missing value, which is never drawn as zero. */
export type Series = (number | null)[]

interface Axis {
  formatTick: (value: number) => string
  /** Replaces the automatic round ticks. */
  ticks?: number[]
  /** Makes the automatic ticks round in base 60, for values in seconds or minutes. */
  isDuration?: boolean
  /** The smallest distance between automatic ticks. The default is 1. */
  minTickStep?: number
  /** Replaces the extent of the data. */
  domain?: ValueRange
}

/** Equal slots, such as days. An x value is a bucket's index. */
export interface BucketAxis extends Pick<Axis, 'formatTick' | 'ticks'> {
  kind: 'buckets'
  count: number
}

/** `values` holds the x value of each index, in ascending order. */
export interface ContinuousAxis extends Axis {
  kind: 'continuous'
  values: number[]
}

export type XAxis = BucketAxis | ContinuousAxis

export interface YAxis extends Axis {
  /** Puts low values at the top, as for pace or bedtime. */
  isInverted?: boolean
  /** Reserves this label's width, so that stacked charts share their x positions. */
  widestLabel?: string
}

interface BarStyle {
  /** One color, or one per index. */
  color: string | string[]
  /** The one bar at full strength while nothing is selected. Without it, all are. */
  highlightedIndex?: number | null
}

/** Bars from zero. A negative value points down. */
export interface BarsLayer extends BarStyle {
  kind: 'bars'
  values: Series
  /** A second, non-negative part on top of each bar. */
  stacked?: {values: Series; color: string}
}

export interface RangeBarsLayer extends BarStyle {
  kind: 'rangeBars'
  ranges: (ValueRange | null)[]
  /** A dot on each bar, such as its mean. */
  marks?: {values: Series; color: string}
}

export interface LineLayer {
  kind: 'line'
  values: Series
  color: string
  hasArea?: boolean
  hasEndDot?: boolean
  /** Draws a ring at each value, unless there are too many to tell apart. */
  hasPoints?: boolean
  /** The point that is marked while nothing is selected. */
  highlightedIndex?: number | null
  isDashed?: boolean
  /** The longest x distance that the line bridges. Without it, the line breaks at each null and nowhere else. */
  maxGap?: number
  /** The color from each y value upward, in ascending order. `color` applies below the first. */
  thresholds?: {from: number; color: string}[]
}

export interface DotsLayer {
  kind: 'dots'
  values: Series
  color: string
}

/** One range across the chart, or one per index for a band that follows a line. */
export interface BandLayer {
  kind: 'band'
  range: ValueRange | (ValueRange | null)[]
  color: string
}

export interface ReferenceLineLayer {
  kind: 'referenceLine'
  value: number
  color: string
}

/** Shades the full height between x values. */
export interface IntervalsLayer {
  kind: 'intervals'
  intervals: {start: number; end: number}[]
  color: string
}

/** One horizontal block per index, centred on the row at y = `row`, as for sleep stages. Rows are 1 apart. */
export interface SpansLayer {
  kind: 'spans'
  spans: {start: number; end: number; row: number; color: string}[]
}

/** A low-opacity area behind the data, on a y scale of its own. */
export interface BackdropLayer {
  kind: 'backdrop'
  values: Series
  color: string
}

export type ChartLayer =
  | BarsLayer
  | RangeBarsLayer
  | LineLayer
  | DotsLayer
  | BandLayer
  | ReferenceLineLayer
  | IntervalsLayer
  | SpansLayer
  | BackdropLayer
