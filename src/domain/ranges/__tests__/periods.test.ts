import fc from 'fast-check'

import {CHART_RANGES} from '@data/models/time'
import {isDayInRange, listDays, shiftDay} from '@domain/time/days'
import {TODAY} from '@test/healthRecords'

import {findBucketIndex, getPeriod, getPeriodOffset} from '../periods'

const rangeArbitrary = fc.constantFrom(...CHART_RANGES)
const dayArbitrary = fc.integer({min: -1500, max: 0}).map(dayCount => shiftDay(TODAY, dayCount))

test.each([
  ['week', '2027-01-04', 7],
  ['month', '2026-12-12', 30],
  ['sixMonths', '2026-07-13', 26],
  ['year', '2026-02-01', 12]
])('the current %s starts on %s and has %i buckets', (range, firstDay, bucketCount) => {
  const period = getPeriod(range, TODAY)
  expect([period.firstDay, period.lastDay, period.buckets.length]).toEqual([firstDay, TODAY, bucketCount])
})

test('a year that ends on the 31st has a whole February', () => {
  expect(getPeriod('year', '2028-03-31').buckets[10]).toEqual({firstDay: '2028-02-01', lastDay: '2028-02-29'})
})

test('the buckets cover each day of the period once', () => {
  fc.assert(
    fc.property(rangeArbitrary, dayArbitrary, fc.nat(5), (range, today, offset) => {
      const period = getPeriod(range, today, offset)
      expect(period.buckets.flatMap(listDays)).toEqual(listDays(period))
    })
  )
})

test('the previous period ends on the day before this one starts', () => {
  fc.assert(
    fc.property(rangeArbitrary, dayArbitrary, fc.nat(5), (range, today, offset) => {
      expect(getPeriod(range, today, offset + 1).lastDay).toBe(shiftDay(getPeriod(range, today, offset).firstDay, -1))
    })
  )
})

test('getPeriodOffset finds the period that holds the day', () => {
  fc.assert(
    fc.property(rangeArbitrary, dayArbitrary, (range, day) => {
      expect(isDayInRange(day, getPeriod(range, TODAY, getPeriodOffset(range, TODAY, day)))).toBe(true)
    })
  )
})

test('a future day gives the current period', () => {
  expect(getPeriodOffset('week', TODAY, '2030-01-01')).toBe(0)
})

test('a day outside the period has no bucket', () => {
  expect(findBucketIndex(getPeriod('week', TODAY), '2027-01-03')).toBeNull()
})
