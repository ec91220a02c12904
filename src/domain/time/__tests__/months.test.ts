import {getMonthRange, listCalendarWeeks} from '../months'

test('a month range steps back from the 31st into a leap February', () => {
  expect(getMonthRange('2028-03-31', -1)).toEqual({firstDay: '2028-02-01', lastDay: '2028-02-29'})
})

test.each([
  [1, 4],
  [0, 5],
  [6, 6]
])('with first weekday %i, Friday 1 January is in column %i', (firstWeekday, expectedColumn) => {
  const [firstWeek] = listCalendarWeeks(getMonthRange('2027-01-10'), firstWeekday)
  expect(firstWeek.indexOf('2027-01-01')).toBe(expectedColumn)
})
