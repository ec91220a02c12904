import {TODAY} from '@test/healthRecords'

import {getPeriod} from '../periods'
import {compareSources} from '../sourceComparison'

const week = getPeriod('week', TODAY)
const watchValues = [
  {day: '2027-01-07', value: 20_000},
  {day: '2027-01-08', value: 8000},
  {day: '2027-01-09', value: 5000},
  {day: TODAY, value: 3000}
]
const phoneValues = [
  {day: '2027-01-08', value: 7000},
  {day: '2027-01-09', value: 5400},
  {day: TODAY, value: 100}
]

test('each mean covers that source’s own complete days', () => {
  expect(compareSources(watchValues, phoneValues, week, TODAY)).toMatchObject({firstMean: 11_000, secondMean: 6200})
})

test('the difference covers only the complete days that both recorded', () => {
  expect(compareSources(watchValues, phoneValues, week, TODAY).difference).toMatchObject({mean: 300, dayCount: 2})
})

test('sources without a common day have no difference', () => {
  expect(compareSources(watchValues.slice(0, 1), phoneValues, week).difference).toBeNull()
})
