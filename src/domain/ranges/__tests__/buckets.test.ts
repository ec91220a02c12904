import {getBucketMeans, getReadingRange} from '../buckets'
import {getPeriod} from '../periods'

const year = getPeriod('year', '2027-01-10')

test('a bucket is the mean of its days with data', () => {
  const values = [
    {day: '2026-12-01', value: 4000},
    {day: '2026-12-31', value: 8000}
  ]
  expect(getBucketMeans(values, year)[10]).toBe(6000)
})

test('a bucket without data is null, not zero', () => {
  expect(getBucketMeans([{day: '2020-01-01', value: 1}], year)).toEqual(Array(12).fill(null))
})

test('the reading range spans the daily minimums and maximums', () => {
  const values = [
    {day: '2027-01-01', value: 70, min: 48, max: 120},
    {day: '2027-01-02', value: 75, min: 52, max: 171}
  ]
  expect(getReadingRange(values)).toEqual({low: 48, high: 171})
})
