import {toDayKey} from '@domain/time/days'

import {calculateBmiSeries, getBmiBandIndex} from '../bmi'

const createWeight = (isoTime, value) => ({day: toDayKey(Date.parse(isoTime)), time: Date.parse(isoTime), value})
const HEIGHTS = [
  {end: Date.parse('2019-05-01T10:00:00Z'), value: 1.6},
  {end: Date.parse('2026-05-01T10:00:00Z'), value: 2}
]

test.each([
  ['a height recorded years earlier', '2026-05-01T09:59:00Z', 25],
  ['a height recorded at the same time', '2026-05-01T10:00:00Z', 16],
  ['the earliest height when none precedes it', '2018-01-01T10:00:00Z', 25]
])('a weight uses %s', (_description, isoTime, expectedBmi) => {
  expect(calculateBmiSeries([createWeight(isoTime, 64)], HEIGHTS)[0].value).toBeCloseTo(expectedBmi, 9)
})

test('there is no BMI without a height', () => {
  expect(calculateBmiSeries([createWeight('2026-05-01T10:00:00Z', 64)], [])).toEqual([])
})

test.each([
  [18.44, 0],
  [18.5, 1],
  [24.96, 2],
  [41, 3]
])('a BMI of %d lies in band %d, as its displayed value does', (bmi, expectedIndex) => {
  expect(getBmiBandIndex(bmi)).toBe(expectedIndex)
})
