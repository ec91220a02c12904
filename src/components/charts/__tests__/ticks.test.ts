import fc from 'fast-check'

import {getBucketTicks, getInnerTicks, getNearestTicks} from '../geometry/ticks'

test('step counts get round thousands', () => {
  expect(getNearestTicks({low: 0, high: 13_284}, {})).toEqual([0, 5000, 10_000, 15_000])
})

test('a pace in seconds gets half minutes', () => {
  expect(getNearestTicks({low: 274, high: 352}, {isDuration: true})).toEqual([270, 300, 330, 360])
})

test('a night in hours gets a line at 8', () => {
  expect(getNearestTicks({low: 0, high: 8.3}, {isDuration: true})).toEqual([0, 4, 8])
})

test('a fractional step has no floating point error', () => {
  expect(getNearestTicks({low: -0.2, high: 0.1}, {minTickStep: 0.1})).toEqual([-0.2, -0.1, 0, 0.1])
})

test('a workout of 47 minutes gets quarter hours inside its domain', () => {
  expect(getInnerTicks({low: 0, high: 2838}, {isDuration: true})).toEqual([0, 900, 1800, 2700])
})

test('any extent gets two to four ticks', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -500, max: 90_000}),
      fc.integer({min: 2, max: 90_000}),
      fc.boolean(),
      (low, span, isDuration) => {
        const ticks = getNearestTicks({low, high: low + span}, {isDuration})
        expect(ticks.length).toBeGreaterThanOrEqual(2)
        expect(ticks.length).toBeLessThanOrEqual(4)
      }
    )
  )
})

test('a week labels each day', () => {
  expect(getBucketTicks(7)).toEqual([0, 1, 2, 3, 4, 5, 6])
})

test('a month has four labels from its first day to its last', () => {
  expect(getBucketTicks(30)).toEqual([0, 10, 19, 29])
})
