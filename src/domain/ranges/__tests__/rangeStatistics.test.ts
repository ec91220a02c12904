import {TODAY} from '@test/healthRecords'

import {getPeriod} from '../periods'
import {getRangeStatistics} from '../rangeStatistics'

const week = getPeriod('week', TODAY)
const values = [
  {day: '2027-01-01', value: 50_000},
  {day: '2027-01-08', value: 6000},
  {day: '2027-01-09', value: 9000},
  {day: TODAY, value: 300}
]

test('statistics cover the days inside the range', () => {
  expect(getRangeStatistics(values, week)).toEqual({mean: 5100, min: 300, max: 9000, dayCount: 3})
})

test('an incomplete today is left out', () => {
  expect(getRangeStatistics(values, week, TODAY)).toEqual({mean: 7500, min: 6000, max: 9000, dayCount: 2})
})

test('an incomplete today counts when it is the only day', () => {
  expect(getRangeStatistics([{day: TODAY, value: 300}], week, TODAY).mean).toBe(300)
})

test('a range without data has no statistics', () => {
  expect(getRangeStatistics([], week)).toBeNull()
})
