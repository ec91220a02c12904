import fc from 'fast-check'

import {createNight, createSleepInterval, listTrailingDays, TODAY} from '@test/healthRecords'

import {buildSleepDays, listMainSleeps} from '../sleepDays'
import {calculateSleepDebt, listSleepDebtValues} from '../sleepDebt'
import {averageSleepDuration} from '../sleepDurations'
import {calculateSleepSchedule, selectNights, toScheduleRange} from '../sleepSchedule'
import {buildInBedPeriods, buildSleepSessions} from '../sleepSessions'

function buildDays(intervals, sourceIds = ['watch', 'ring']) {
  return buildSleepDays(buildSleepSessions(intervals), buildInBedPeriods(intervals), sourceIds, sourceIds)
}

const createNap = (day, wakeTime = '14:30') => createNight(day, {bedtime: '14:00', wakeTime})

describe('buildSleepDays', () => {
  it('keeps a nap apart from the main sleep', () => {
    expect(buildDays([createNight(TODAY), createNap(TODAY)])).toMatchObject([
      {main: {asleepMin: 420}, naps: [{asleepMin: 30}]}
    ])
  })

  it('uses the first source with a main sleep, not the first with any sleep', () => {
    expect(buildDays([createNap(TODAY), createNight(TODAY, {sourceId: 'ring'})])).toMatchObject([
      {main: {sourceId: 'ring'}, naps: []}
    ])
  })

  it.each([
    ['17:00', 'asleep'],
    ['16:59', 'shortSleep']
  ])('counts sleep from 14:00 to %s as %s', (wakeTime, kind) => {
    expect(averageSleepDuration(buildDays([createNap(TODAY, wakeTime)])).kind).toBe(kind)
  })

  it('gives the time in bed of a day without sleep', () => {
    const days = buildDays([createNight(TODAY, {stage: 'inBed'})])
    expect(averageSleepDuration(days)).toMatchObject({kind: 'inBed', minutes: 420})
  })

  it('leaves out a day that only an unlisted source recorded', () => {
    expect(buildDays([createNight(TODAY)], ['ring'])).toEqual([])
  })

  it('treats the day sleep of a shift worker as the main sleep', () => {
    const intervals = [
      createNight(TODAY, {bedtime: '03:00', wakeTime: '03:20'}),
      createNight(TODAY, {bedtime: '08:30', wakeTime: '15:30'})
    ]
    expect(buildDays(intervals)).toMatchObject([{day: TODAY, main: {asleepMin: 420}, naps: [{asleepMin: 20}]}])
  })

  it('keeps both sleeps when a flight west moves them onto one day', () => {
    const intervals = [
      createSleepInterval('core', '2027-01-09 03:00+01:00', '2027-01-09 10:00+01:00'),
      createSleepInterval('asleep', '2027-01-09 15:00+01:00', '2027-01-09 19:00+01:00'),
      createSleepInterval('core', '2027-01-09 22:00-08:00', '2027-01-10 06:00-08:00')
    ]
    setTimeZone('America/Los_Angeles')
    expect(buildDays(intervals)).toMatchObject([
      {day: '2027-01-09', main: {asleepMin: 420}, naps: [{asleepMin: 240}]},
      {day: TODAY, main: {asleepMin: 480}, naps: []}
    ])
  })

  it('assigns a night to its day in the current time zone', () => {
    const night = createSleepInterval('core', '2027-01-09 23:00+09:00', '2027-01-10 06:00+09:00')
    const berlinDay = buildDays([night])[0].day
    setTimeZone('Asia/Tokyo')
    expect([berlinDay, buildDays([night])[0].day]).toEqual(['2027-01-09', TODAY])
  })
})

describe('calculateSleepDebt', () => {
  const getDebt = intervals => calculateSleepDebt(buildDays(intervals), TODAY)

  it.each([
    [TODAY, 60],
    ['2026-12-28', 18],
    ['2026-12-27', 0]
  ])('weighs an hour missed on %s as %i minutes', (day, debtMin) => {
    expect(getDebt([createNight(day)]).debtMin).toBeCloseTo(debtMin)
  })

  it('counts a nap as sleep', () => {
    expect(getDebt([createNight(TODAY), createNap(TODAY)]).debtMin).toBe(30)
  })

  it('adds nothing for a day with only a nap or only time in bed', () => {
    const intervals = [createNight(TODAY), createNap('2027-01-08'), createNight('2027-01-07', {stage: 'inBed'})]
    expect(getDebt(intervals)).toEqual({debtMin: 60, nightCount: 1})
  })

  it('is never negative', () => {
    const wakeHours = fc.array(fc.integer({min: 1, max: 15}), {minLength: 14, maxLength: 14})
    fc.assert(
      fc.property(wakeHours, hours => {
        const nights = listTrailingDays(14).map((day, index) =>
          createNight(day, {wakeTime: `${String(hours[index]).padStart(2, '0')}:00`})
        )
        return getDebt(nights).debtMin >= 0
      })
    )
  })

  it('has no history before the first night', () => {
    const values = listSleepDebtValues(buildDays([createNight(TODAY)]), {firstDay: '2027-01-04', lastDay: TODAY})
    expect(values).toEqual([{day: TODAY, value: 60}])
  })
})

describe('calculateSleepSchedule', () => {
  const getSchedule = intervals => calculateSleepSchedule(listMainSleeps(buildDays(intervals)))
  const createNightsAroundMidnight = () => [
    createNight('2027-01-09', {bedtime: '23:20'}),
    createNight(TODAY, {bedtime: '00:40'})
  ]

  it('averages bedtimes on both sides of midnight to midnight', () => {
    expect(getSchedule(createNightsAroundMidnight()).bedtime).toBe(0)
  })

  it('measures the variation across midnight', () => {
    expect(getSchedule(createNightsAroundMidnight()).bedtimeVariationMin).toBe(40)
  })

  it('gives the clock time of waking after the clocks change', () => {
    expect(getSchedule([createNight('2026-03-29')]).wakeTime).toBe(6 * 60)
  })

  it('has no mean for opposite times', () => {
    expect(
      getSchedule([createNight('2027-01-08'), createNight(TODAY, {bedtime: '11:00', wakeTime: '18:00'})])
    ).toBeNull()
  })

  it('charts a bedtime before midnight as earlier than one after it', () => {
    expect(toScheduleRange(getSchedule([createNight(TODAY)]), 30)).toEqual({low: -60, high: 360})
  })

  it.each([
    ['weekday', ['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08']],
    ['weekend', ['2027-01-09', TODAY]]
  ])('selects the %s nights by the day on which they end', (kind, days) => {
    const mainSleeps = listMainSleeps(buildDays(listTrailingDays(7).map(day => createNight(day))))
    expect(selectNights(mainSleeps, kind).map(({day}) => day)).toEqual(days)
  })
})
