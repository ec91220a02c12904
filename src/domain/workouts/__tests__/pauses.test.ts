import {getActiveIntervals, getActiveMs, getTotalActiveMs} from '../pauses'

const createIntervals = pauses => getActiveIntervals({start: 100, end: 200, pauses})

describe('getActiveIntervals', () => {
  it('spans a workout without pauses', () => {
    expect(createIntervals([])).toEqual([{start: 100, end: 200, offsetMs: 0}])
  })

  it('closes an open pause at the end of the workout', () => {
    expect(createIntervals([{start: 150}])).toEqual([{start: 100, end: 150, offsetMs: 0}])
  })

  it('merges unordered and overlapping pauses', () => {
    const pauses = [
      {start: 130, end: 160},
      {start: 120, end: 140},
      {start: 135, end: 138}
    ]

    expect(createIntervals(pauses)).toEqual([
      {start: 100, end: 120, offsetMs: 0},
      {start: 160, end: 200, offsetMs: 20}
    ])
  })

  it('clips pauses to the workout', () => {
    const pauses = [
      {start: 0, end: 110},
      {start: 190, end: 300},
      {start: 400, end: 500}
    ]

    expect(createIntervals(pauses)).toEqual([{start: 110, end: 190, offsetMs: 0}])
  })

  it('ignores a pause that ends before it starts', () => {
    expect(createIntervals([{start: 150, end: 140}])).toHaveLength(1)
  })
})

describe('getActiveMs', () => {
  it.each([
    ['before the start', 50, 0],
    ['before the pause', 110, 10],
    ['during the pause', 140, 20],
    ['after the pause', 170, 30],
    ['after the end', 250, 60]
  ])('counts the active time at an instant %s', (_, time, expected) => {
    expect(getActiveMs(createIntervals([{start: 120, end: 160}]), time)).toBe(expected)
  })
})

describe('getTotalActiveMs', () => {
  it('is 0 for a workout of zero duration', () => {
    expect(getTotalActiveMs(getActiveIntervals({start: 100, end: 100, pauses: []}))).toBe(0)
  })
})
