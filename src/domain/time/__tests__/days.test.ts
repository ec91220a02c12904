import fc from 'fast-check'

import {HOUR_MS} from '@data/models/time'

import {
  countDaysBetween,
  getDayEnd,
  getDayStart,
  getTrailingRange,
  listDays,
  shiftDay,
  sliceByDay,
  toDayKey
} from '../days'

test('a time belongs to its local day, whatever the UTC date', () => {
  setTimeZone('America/Los_Angeles')
  expect(toDayKey(Date.parse('2027-01-10T03:00:00Z'))).toBe('2027-01-09')
})

test('the day on which clocks go back lasts 25 hours', () => {
  expect(getDayEnd('2026-10-25') - getDayStart('2026-10-25')).toBe(25 * HOUR_MS)
})

test('a day whose midnight is skipped starts at 01:00 of the same day', () => {
  setTimeZone('America/Santiago')
  expect(toDayKey(getDayStart('2026-09-06'))).toBe('2026-09-06')
})

test('a trailing range crosses the year boundary', () => {
  expect(listDays(getTrailingRange('2027-01-01', 3))).toEqual(['2026-12-30', '2026-12-31', '2027-01-01'])
})

test('countDaysBetween inverts shiftDay', () => {
  fc.assert(
    fc.property(fc.integer({min: -4000, max: 4000}), dayCount => {
      expect(countDaysBetween('2027-01-10', shiftDay('2027-01-10', dayCount))).toBe(dayCount)
    })
  )
})

test('a slice by day includes both ends of the range and skips missing days', () => {
  const entries = ['2027-01-01', '2027-01-03', '2027-01-06', '2027-01-07'].map(day => ({day}))
  expect(sliceByDay(entries, {firstDay: '2027-01-03', lastDay: '2027-01-06'})).toEqual(entries.slice(1, 3))
})
