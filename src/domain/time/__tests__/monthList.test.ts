import {createMonthListItems} from '../monthList'

test('heads the values of each local month, and marks the first and the last of them', () => {
  const times = ['2027-01-09T08:00', '2027-01-01T00:00', '2026-12-31T23:59']
  expect(createMonthListItems(times, Date.parse)).toEqual([
    {kind: 'month', firstDay: '2027-01-01'},
    {kind: 'row', value: '2027-01-09T08:00', isFirst: true, isLast: false},
    {kind: 'row', value: '2027-01-01T00:00', isFirst: false, isLast: true},
    {kind: 'month', firstDay: '2026-12-01'},
    {kind: 'row', value: '2026-12-31T23:59', isFirst: true, isLast: true}
  ])
})
