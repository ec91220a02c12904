import {sum} from 'd3-array'
import fc from 'fast-check'

import {MINUTE_MS} from '@data/models/time'
import {createNight, createSleepInterval, parseTime, TODAY} from '@test/healthRecords'

import {listStageTotals} from '../sleepDurations'
import {buildSleepSessions} from '../sleepSessions'

const intervalsArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom('inBed', 'awake', 'asleep', 'core', 'deep', 'rem'), fc.nat(3000), fc.nat(400))
    .map(([stage, startMin, durationMin]) => {
      const start = parseTime('2027-01-05 00:00') + startMin * MINUTE_MS
      return {stage, start, end: start + durationMin * MINUTE_MS, sourceId: 'watch', sourceName: 'Watch'}
    }),
  {maxLength: 30}
)

describe('buildSleepSessions', () => {
  it('counts a night once when a source writes it whole and in stages', () => {
    const [session] = buildSleepSessions([
      createNight(TODAY, {stage: 'asleep'}),
      createNight(TODAY, {stage: 'deep', wakeTime: '00:15'})
    ])
    expect(listStageTotals(session, ['deep', 'asleep'])).toEqual([
      {stage: 'deep', minutes: 75, sharePct: 18},
      {stage: 'asleep', minutes: 345, sharePct: 82}
    ])
  })

  it('leaves out time awake and time in bed', () => {
    const sessions = buildSleepSessions([
      createNight(TODAY, {stage: 'inBed', bedtime: '22:00', wakeTime: '08:00'}),
      createNight(TODAY, {wakeTime: '02:00'}),
      createNight(TODAY, {stage: 'awake', bedtime: '02:00', wakeTime: '02:30'}),
      createNight(TODAY, {bedtime: '02:30'})
    ])
    expect(sessions).toMatchObject([{asleepMin: 390, start: parseTime('2027-01-09 23:00')}])
  })

  it.each([
    ['03:00', 1],
    ['03:01', 2]
  ])('makes sleep until 01:00 and from %s into %i sessions', (bedtime, sessionCount) => {
    const intervals = [createNight(TODAY, {wakeTime: '01:00'}), createNight(TODAY, {bedtime})]
    expect(buildSleepSessions(intervals)).toHaveLength(sessionCount)
  })

  it('joins a night that is interrupted across midnight, on the day it ends', () => {
    const intervals = [
      createSleepInterval('core', '2027-01-09 21:30', '2027-01-09 23:45'),
      createNight(TODAY, {bedtime: '00:30'})
    ]
    expect(buildSleepSessions(intervals)).toMatchObject([{day: TODAY, asleepMin: 465}])
  })

  it('keeps sources apart', () => {
    const sessions = buildSleepSessions([createNight(TODAY), createNight(TODAY, {sourceId: 'ring', wakeTime: '07:00'})])
    expect(sessions.map(({asleepMin}) => asleepMin)).toEqual([420, 480])
  })

  it.each([
    ['forward', '2026-03-29', 360],
    ['back', '2026-10-25', 480]
  ])('measures elapsed time when the clocks go %s', (_, day, asleepMin) => {
    expect(buildSleepSessions([createNight(day)])).toMatchObject([{day, asleepMin}])
  })

  it('never gives more sleep than the length of the session', () => {
    fc.assert(
      fc.property(intervalsArbitrary, intervals =>
        buildSleepSessions(intervals).every(({asleepMin, start, end}) => asleepMin <= (end - start) / MINUTE_MS)
      )
    )
  })

  it('gives stage shares that add up to 100', () => {
    const sumShares = session =>
      sum(listStageTotals(session, ['rem', 'core', 'deep', 'asleep']), total => total.sharePct)
    fc.assert(
      fc.property(intervalsArbitrary, intervals =>
        buildSleepSessions(intervals).every(session => sumShares(session) === 100)
      )
    )
  })

  it('does not depend on the order or repetition of intervals', () => {
    fc.assert(
      fc.property(intervalsArbitrary, intervals => {
        expect(buildSleepSessions([...intervals, ...intervals].reverse())).toEqual(buildSleepSessions(intervals))
      })
    )
  })
})
