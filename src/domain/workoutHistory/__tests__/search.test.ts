import {createFiveKmRun} from '@test/workoutRecords'

import {createSearchIndex, filterWorkouts} from '../search'

const INDEX = createSearchIndex(
  [
    createFiveKmRun('2027-01-04 00:00', {id: 'hills', notes: 'Côte repeats (5×)'}),
    createFiveKmRun('2027-01-06 23:59', {id: 'ride', activityType: 'cycling', durationS: 3600, notes: 'Repeats'}),
    createFiveKmRun('2027-01-07 00:00', {id: 'easy'})
  ],
  ({activityType}) => activityType
)

function findIds(filter) {
  const range = {firstDay: '2027-01-01', lastDay: '2027-01-10'}
  return filterWorkouts(INDEX, {text: '', activityType: null, minDurationMin: 0, range, ...filter}).map(({id}) => id)
}

test('a blank search matches every workout, newest first', () => {
  expect(findIds({text: '  '})).toEqual(['easy', 'ride', 'hills'])
})

test('each word must match the name or the notes', () => {
  expect(findIds({text: 'repeats run'})).toEqual(['hills'])
})

test('punctuation is matched as text', () => {
  expect(findIds({text: '(5'})).toEqual(['hills'])
})

test('the date range includes both of its days completely', () => {
  expect(findIds({range: {firstDay: '2027-01-04', lastDay: '2027-01-06'}})).toEqual(['ride', 'hills'])
})

test('the minimum duration is inclusive', () => {
  expect(findIds({minDurationMin: 60})).toEqual(['ride'])
})
