import {createHistoryItems} from '../listItems'
import {createWorkout} from './workouts'

test('heads the workouts of each local month, and marks the first and the last of them', () => {
  const workouts = ['2027-01-09T08:00', '2027-01-01T00:00', '2026-12-31T23:59'].map(time => createWorkout(time))
  expect(createHistoryItems(workouts)).toMatchObject([
    {kind: 'month', firstDay: '2027-01-01'},
    {isFirst: true, isLast: false},
    {isFirst: false, isLast: true},
    {kind: 'month', firstDay: '2026-12-01'},
    {isFirst: true, isLast: true}
  ])
})
