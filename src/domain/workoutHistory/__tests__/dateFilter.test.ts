import {resolveDateFilter, setRangeBound} from '../dateFilter'

const SUNDAY = '2027-01-10'

test.each([
  ['thisWeek', '2027-01-04'],
  ['thisMonth', '2027-01-01'],
  ['last30Days', '2026-12-12'],
  ['last90Days', '2026-10-13'],
  ['thisYear', '2027-01-01']
])('%s starts on %s', (preset, firstDay) => {
  expect(resolveDateFilter(preset, SUNDAY, 1)).toEqual({firstDay, lastDay: SUNDAY})
})

test("thisWeek starts on the locale's first weekday", () => {
  expect(resolveDateFilter('thisWeek', SUNDAY, 0).firstDay).toBe(SUNDAY)
})

test('a bound that passes the other one moves both', () => {
  const range = setRangeBound({firstDay: '2027-01-05', lastDay: SUNDAY}, 'lastDay', '2027-01-02')
  expect(range).toEqual({firstDay: '2027-01-02', lastDay: '2027-01-02'})
})
