import {pairs} from 'd3-array'
import fc from 'fast-check'

import {listBarParts} from '../geometry/bars'
import {layOutLabels} from '../geometry/labels'
import {listSelectableIndexes} from '../geometry/layerValues'
import {getLineColorAt, listSegments} from '../geometry/lines'
import {createChartLayout, findIndexAtX, getIndexX} from '../geometry/plot'

const xAxis = {kind: 'buckets', count: 5, formatTick: String}

function createPlot(layers, options = {}) {
  const yAxis = {formatTick: String}
  return createChartLayout({width: 256, height: 160, fontSize: 11, xAxis, yAxis, layers, ...options}).plot
}

function createLine(values) {
  return {kind: 'line', values, color: 'red'}
}

test('bars start at zero', () => {
  const plot = createPlot([{kind: 'bars', values: [900, 950, 1000, 980, 990], color: 'red'}])
  expect(plot.yScale.domain()[0]).toBe(0)
})

test('a negative bar hangs from the zero line', () => {
  const layer = {kind: 'bars', values: [-3, 4, 1, 1, 1], color: 'red'}
  const plot = createPlot([layer])
  expect(listBarParts(layer, plot, 0)[0].y).toBeCloseTo(plot.yScale(0))
})

test('a stacked part sits above its bar', () => {
  const layer = {kind: 'bars', values: [6, 7, 7, 7, 7], color: 'red', stacked: {values: [2], color: 'blue'}}
  const [bar, stackedPart] = listBarParts(layer, createPlot([layer]), 0)
  expect(stackedPart.y + stackedPart.height).toBeLessThan(bar.y)
})

test('a missing value has no bar, and a zero has one', () => {
  const layer = {kind: 'bars', values: [null, 0, 5, 5, 5], color: 'red'}
  const plot = createPlot([layer])
  expect([0, 1].map(index => listBarParts(layer, plot, index).length)).toEqual([0, 1])
})

test('a flat series is drawn in the middle', () => {
  expect(createPlot([createLine([97, 97, 97, 97, 97])]).yScale(97)).toBe(80)
})

test('an inverted axis puts low values at the top', () => {
  const {yScale} = createPlot([createLine([270, 330])], {yAxis: {formatTick: String, isInverted: true}})
  expect(yScale(270)).toBeLessThan(yScale(330))
})

test('a backdrop does not change the y scale', () => {
  const line = createLine([120, 150, 140, 160, 155])
  const backdrop = {kind: 'backdrop', values: [900, 950, 1000, 1200, 900], color: 'gray'}
  expect(createPlot([backdrop, line]).yScale.domain()).toEqual(createPlot([line]).yScale.domain())
})

test('a line breaks at a missing value', () => {
  const line = createLine([1, 2, null, 4, null])
  expect(listSegments(line.values, createPlot([line])).map(segment => segment.length)).toEqual([2, 1])
})

test('a line bridges gaps up to maxGap', () => {
  const line = createLine([1, null, 3, null, null, 6])
  const plot = createPlot([line], {xAxis: {...xAxis, count: 6}})
  expect(listSegments(line.values, plot, 2).map(segment => segment.length)).toEqual([2, 1])
})

test('a threshold color applies from its value upward', () => {
  const layer = {
    color: 'gray',
    thresholds: [
      {from: 100, color: 'blue'},
      {from: 150, color: 'red'}
    ]
  }
  expect([99, 100, 150].map(value => getLineColorAt(layer, value))).toEqual(['gray', 'blue', 'red'])
})

test('a touch in a gap finds the nearest index with data', () => {
  const layers = [createLine([1, null, null, null, 5])]
  const plot = createPlot(layers)
  expect(findIndexAtX(plot, layers, listSelectableIndexes(layers, xAxis), getIndexX(plot, 3))).toBe(4)
})

test('a touch near the end of a long span finds that span', () => {
  const spans = [
    {start: 0, end: 90, row: 0, color: 'red'},
    {start: 90, end: 100, row: 1, color: 'blue'}
  ]
  const layers = [{kind: 'spans', spans}]
  const plot = createPlot(layers, {
    xAxis: {kind: 'continuous', values: [45, 95], domain: {low: 0, high: 100}, formatTick: String}
  })
  expect(findIndexAtX(plot, layers, [0, 1], plot.xScale(85))).toBe(0)
})

test('charts that reserve the same label have the same plot width', () => {
  const yAxis = {formatTick: String, widestLabel: '10000'}
  expect(createPlot([createLine([1, 5])], {yAxis}).width).toBe(createPlot([createLine([100, 500])], {yAxis}).width)
})

test('labels neither overlap nor leave the plot', () => {
  const labelArbitrary = fc.record({text: fc.string({minLength: 1, maxLength: 12}), x: fc.integer({min: 0, max: 220})})
  fc.assert(
    fc.property(fc.array(labelArbitrary, {minLength: 1, maxLength: 7}), labels => {
      const positioned = layOutLabels([labels.sort((first, second) => first.x - second.x)], 220, 11)
      const edges = [0, ...positioned.flatMap(({left, width}) => [left, left + width]), 220]
      expect(pairs(edges).every(([first, second]) => first <= second)).toBe(true)
    })
  )
})

test('four dates that do not fit become three evenly spaced ones', () => {
  const monthAxis = {kind: 'buckets', count: 30, formatTick: index => `12月${index + 1}日`}
  const layout = createChartLayout({
    width: 200,
    height: 160,
    fontSize: 11,
    xAxis: monthAxis,
    yAxis: {formatTick: String},
    layers: []
  })
  expect(layout.xLabels.map(({text}) => text)).toEqual(['12月1日', '12月16日', '12月30日'])
})

test('the mark of a range bar is centred on its value', () => {
  const layer = {kind: 'rangeBars', ranges: [{low: 50, high: 150}], color: 'red', marks: {values: [70], color: 'white'}}
  const plot = createPlot([layer])
  const [, mark] = listBarParts(layer, plot, 0)
  expect(mark.y + mark.height / 2).toBeCloseTo(plot.yScale(70))
})
