import {listTrailingDays, TODAY} from '@test/healthRecords'

import {calculateTypicalRange, calculateUsualRange, getRangePosition, selectBaseline} from '../baseline'

// The mean is 50 and the sample standard deviation is 2.
const BASELINE = [48, 48, 48, 50, 52, 52, 52]

it('spans one standard deviation for the usual range', () => {
  expect(calculateUsualRange(BASELINE)).toEqual({low: 48, high: 52})
})

it('spans two standard deviations for the typical range', () => {
  expect(calculateTypicalRange(BASELINE)).toEqual({low: expect.closeTo(46), high: expect.closeTo(54)})
})

it('gives no range from six values', () => {
  expect(calculateUsualRange(BASELINE.slice(1))).toBeUndefined()
})

it('takes the 30 days before a day as its baseline', () => {
  const baseline = selectBaseline(
    listTrailingDays(40).map((day, value) => ({day, value})),
    TODAY
  )
  expect([baseline[0], baseline.at(-1)]).toEqual([9, 38])
})

it('finds a constant value within its own range', () => {
  expect(getRangePosition(14.1, calculateTypicalRange(Array(30).fill(14.1)))).toBe('within')
})
