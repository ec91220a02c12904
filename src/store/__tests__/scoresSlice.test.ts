import {range} from 'd3-array'

import {shiftDay} from '@domain/time/days'

import {MAX_SCORE_ENTRY_COUNT, saveScoreEntries, scoresSlice} from '../scoresSlice'

describe('scoresSlice', () => {
  it('drops the entries of the earliest days beyond the limit', () => {
    const entries = Object.fromEntries(
      range(MAX_SCORE_ENTRY_COUNT + 1).map(index => [
        `workout-${index}`,
        {day: shiftDay('2020-01-01', index), fingerprint: 'a', value: true}
      ])
    )
    const state = scoresSlice.reducer(undefined, saveScoreEntries({table: 'workoutRouteFlags', entries}))
    expect(Object.keys(entries).filter(key => !(key in state.workoutRouteFlags))).toEqual(['workout-0'])
  })
})
