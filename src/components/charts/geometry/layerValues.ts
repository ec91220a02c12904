import {extent, range} from 'd3-array'

import type {ValueRange} from '@data/models/sample'

import type {ChartLayer, XAxis} from '../types'

export function getExtent(values: (number | null)[]): ValueRange | null {
  const [low, high] = extent(values, value => value)
  return low === undefined ? null : {low, high}
}

function listRangeEnds(ranges: (ValueRange | null)[]): number[] {
  return ranges.flatMap(valueRange => (valueRange ? [valueRange.low, valueRange.high] : []))
}

/** The values of `layer` that the y axis must include. */
export function listYValues(layer: ChartLayer): (number | null)[] {
  switch (layer.kind) {
    case 'bars':
      return [0, ...layer.values.map((value, index) => (value ?? 0) + (layer.stacked?.values[index] ?? 0))]
    case 'rangeBars':
      return listRangeEnds(layer.ranges)
    case 'line':
    case 'dots':
      return layer.values
    case 'band':
      return listRangeEnds([layer.range].flat())
    case 'referenceLine':
      return [layer.value]
    case 'spans':
      return layer.spans.flatMap(({row}) => [row - 0.5, row + 0.5])
    case 'intervals':
    case 'backdrop':
      return []
  }
}

function hasDataAt(layer: ChartLayer, index: number): boolean {
  switch (layer.kind) {
    case 'bars':
      return typeof (layer.values[index] ?? layer.stacked?.values[index]) === 'number'
    case 'rangeBars':
      return Boolean(layer.ranges[index])
    case 'line':
    case 'dots':
      return typeof layer.values[index] === 'number'
    case 'spans':
      return index < layer.spans.length
    default:
      return false
  }
}

export function listXValues(xAxis: XAxis): number[] {
  return xAxis.kind === 'buckets' ? range(xAxis.count) : xAxis.values
}

/** The indexes at which some layer has data, in ascending order. Only these can be selected. */
export function listSelectableIndexes(layers: ChartLayer[], xAxis: XAxis): number[] {
  return range(listXValues(xAxis).length).filter(index => layers.some(layer => hasDataAt(layer, index)))
}
