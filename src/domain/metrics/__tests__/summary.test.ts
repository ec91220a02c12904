import {shiftDay} from '@domain/time/days'
import {listTrailingDays, TODAY} from '@test/healthRecords'

import {rankChanges, summarizeMetric} from '../summary'

function createValues(norm, recent, {lastDay = TODAY, normDayCount = 28, recentDayCount = 7} = {}) {
  return [
    ...listTrailingDays(normDayCount, shiftDay(lastDay, -7)).map(day => ({day, value: norm})),
    ...listTrailingDays(recentDayCount, lastDay).map(day => ({day, value: recent}))
  ]
}

const summarizeToday = (type, values) => summarizeMetric(type, values, TODAY, TODAY)

describe('summarizeMetric', () => {
  it('reports a change from exactly 5%', () => {
    expect(summarizeToday('restingHR', createValues(60, 57))).toMatchObject({kind: 'percentChange', deltaPct: -5})
  })

  it('calls a change steady that only rounds to 5%', () => {
    expect(summarizeToday('hrv', createValues(100, 104.9)).kind).toBe('steady')
  })

  it.each([
    [4, 14, 'percentChange'],
    [3, 14, 'insufficientData'],
    [4, 13, 'insufficientData']
  ])('with %i recent and %i earlier days is %s', (recentDayCount, normDayCount, kind) => {
    expect(summarizeToday('hrv', createValues(50, 60, {recentDayCount, normDayCount})).kind).toBe(kind)
  })

  it('leaves out the incomplete total of today', () => {
    const values = [...createValues(5000, 6000, {lastDay: '2027-01-09'}), {day: TODAY, value: 12}]
    expect(summarizeToday('steps', values).deltaPct).toBe(20)
  })

  it('includes the total of an earlier day, which is complete', () => {
    expect(summarizeMetric('steps', createValues(5000, 6000), TODAY, '2027-01-15').deltaPct).toBe(20)
  })

  it.each([
    [0.3, 'degreeChange'],
    [0.29, 'steady']
  ])('calls a skin temperature change of %f degrees %s', (delta, kind) => {
    expect(summarizeToday('skinTempDelta', createValues(0.01, 0.01 + delta)).kind).toBe(kind)
  })

  it('gives no percentage of a norm of zero', () => {
    expect(summarizeToday('exerciseMin', createValues(0, 30)).kind).toBe('insufficientData')
  })

  it('gives the trend for a small change of weight', () => {
    expect(summarizeToday('weight', createValues(80, 80))).toEqual({kind: 'trend', trend: 80, weeklyRate: 0})
  })

  it('gives the percentage for a large change of weight', () => {
    expect(summarizeToday('weight', createValues(80, 72))).toMatchObject({kind: 'percentChange', deltaPct: -10})
  })
})

describe('rankChanges', () => {
  const rankTypes = recentByType =>
    rankChanges(
      Object.entries(recentByType).map(([type, recent]) => ({
        type,
        summary: summarizeToday(type, createValues(100, recent))
      }))
    ).map(({type}) => type)

  it('gives the three largest changes in either direction', () => {
    expect(rankTypes({hrv: 110, sleep: 70, spo2: 94, restingHR: 120})).toEqual(['sleep', 'restingHR', 'hrv'])
  })

  it('leaves out BMI, skin temperature and steady metrics', () => {
    expect(rankTypes({bmi: 150, skinTempDelta: 150, hrv: 101})).toEqual([])
  })
})
