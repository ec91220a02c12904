import {sum} from 'd3-array'
import fc from 'fast-check'

import {shiftDay} from '@domain/time/days'
import {createFiveKmRun} from '@test/workoutRecords'

import {MAX_WEEK_COUNT, sumByWeek} from '../weeks'

const RANGE = {firstDay: '2026-12-23', lastDay: '2027-01-07'}
const ALL_TIME = {firstDay: '1971-01-01', lastDay: '2027-01-10'}
const SUNDAY_RUN = createFiveKmRun('2027-01-03 08:00')

test('cuts the outer weeks to the range and keeps weeks without a workout', () => {
  expect(sumByWeek([SUNDAY_RUN], RANGE, 1)).toMatchObject([
    {firstDay: '2026-12-23', lastDay: '2026-12-27', distanceM: 0},
    {firstDay: '2026-12-28', lastDay: '2027-01-03', distanceM: 5000},
    {firstDay: '2027-01-04', lastDay: '2027-01-07', distanceM: 0}
  ])
})

test("a week starts on the locale's first weekday", () => {
  expect(sumByWeek([SUNDAY_RUN], RANGE, 0).at(-1)).toMatchObject({firstDay: '2027-01-03', count: 1})
})

test('a long range ends with the week of the latest workout', () => {
  const weeks = sumByWeek([createFiveKmRun('2019-03-06 08:00')], ALL_TIME, 1)
  expect(weeks.at(-1)).toMatchObject({firstDay: '2019-03-04', lastDay: '2019-03-10', count: 1})
})

test('the number of weeks is bounded', () => {
  expect(sumByWeek([createFiveKmRun('2017-01-01 08:00'), SUNDAY_RUN], ALL_TIME, 1)).toHaveLength(MAX_WEEK_COUNT)
})

test('the weeks of a year count every workout once', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(364)), fc.nat(6), (dayOffsets, firstWeekday) => {
      const workouts = dayOffsets.map(offset => createFiveKmRun(`${shiftDay('2026-01-01', offset)} 23:30`))
      const weeks = sumByWeek(workouts, {firstDay: '2026-01-01', lastDay: '2026-12-31'}, firstWeekday)
      expect(sum(weeks, ({count}) => count)).toBe(workouts.length)
    })
  )
})
