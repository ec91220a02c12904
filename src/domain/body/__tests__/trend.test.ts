import fc from 'fast-check'

import {shiftDay} from '@domain/time/days'

import {calculateTrend, calculateTrendChange, calculateWeeklyRate, TREND_LOOKBACK_DAYS} from '../trend'

const FIRST_DAY = '2026-03-01'
const createValues = pairs => pairs.map(([dayOffset, value]) => ({day: shiftDay(FIRST_DAY, dayOffset), value}))

const weightSeries = fc
  .uniqueArray(fc.tuple(fc.nat(400), fc.double({min: 20, max: 400, noNaN: true})), {
    minLength: 1,
    selector: ([dayOffset]) => dayOffset
  })
  .map(pairs => createValues(pairs.sort(([left], [right]) => left - right)))

describe('calculateTrend', () => {
  test('is empty without values', () => {
    expect(calculateTrend([])).toEqual([])
  })

  test('starts at the first value', () => {
    expect(calculateTrend(createValues([[0, 80]]))).toEqual([{day: FIRST_DAY, value: 80}])
  })

  test.each([
    [1, 79.734],
    [7, 78.736],
    [60, 78]
  ])('a value %d days later moves the trend from 80 to %d', (dayOffset, expected) => {
    const values = createValues([
      [0, 80],
      [dayOffset, 78]
    ])
    expect(calculateTrend(values)[1].value).toBeCloseTo(expected, 3)
  })

  test('stays between the lowest and the highest value', () => {
    fc.assert(
      fc.property(weightSeries, values => {
        const weights = values.map(({value}) => value)
        for (const {value} of calculateTrend(values)) {
          expect(value).toBeGreaterThanOrEqual(Math.min(...weights) - 1e-9)
          expect(value).toBeLessThanOrEqual(Math.max(...weights) + 1e-9)
        }
      })
    )
  })

  test('values before the lookback move the trend by less than the displayed 0.1 kg', () => {
    fc.assert(
      fc.property(weightSeries, values => {
        const lookbackStart = shiftDay(values.at(-1).day, -TREND_LOOKBACK_DAYS)
        const recentTrend = calculateTrend(values.filter(({day}) => day >= lookbackStart))
        expect(Math.abs(recentTrend.at(-1).value - calculateTrend(values).at(-1).value)).toBeLessThan(0.1)
      })
    )
  })
})

describe('calculateWeeklyRate', () => {
  const LAST_DAY = shiftDay(FIRST_DAY, 30)
  const createLine = (dayOffsets, dailySlope) =>
    createValues(dayOffsets.map(offset => [offset, 80 + offset * dailySlope]))

  test('recovers the slope of any straight line, across a clock change', () => {
    fc.assert(
      fc.property(fc.double({min: -0.5, max: 0.5, noNaN: true}), dailySlope => {
        expect(calculateWeeklyRate(createLine([3, 11, 12, 30], dailySlope), LAST_DAY)).toBeCloseTo(dailySlope * 7, 9)
      })
    )
  })

  test('is the least-squares slope of scattered values', () => {
    const values = createValues([
      [9, 80],
      [16, 81],
      [23, 78],
      [30, 79]
    ])
    expect(calculateWeeklyRate(values, LAST_DAY)).toBeCloseTo(-0.6, 9)
  })

  test('ignores values outside the 28 days that end on lastDay', () => {
    const values = [...createValues([[2, 120]]), ...createLine([3, 10, 20, 30], 0), ...createValues([[31, 40]])]
    expect(calculateWeeklyRate(values, LAST_DAY)).toBe(0)
  })

  test('needs 4 values', () => {
    expect(calculateWeeklyRate(createLine([10, 20, 30], 0.1), LAST_DAY)).toBeNull()
  })

  test('needs 7 days between the first and the last value', () => {
    expect(calculateWeeklyRate(createLine([24, 26, 28, 30], 0.1), LAST_DAY)).toBeNull()
    expect(calculateWeeklyRate(createLine([23, 26, 28, 30], 0.1), LAST_DAY)).toBeCloseTo(0.7)
  })
})

describe('calculateTrendChange', () => {
  const trend = createValues([
    [0, 90],
    [10, 80],
    [20, 78.5]
  ])

  test('uses only the values in the range', () => {
    expect(calculateTrendChange(trend, {firstDay: trend[1].day, lastDay: trend[2].day})).toBe(-1.5)
  })

  test('needs two values', () => {
    expect(calculateTrendChange(trend, {firstDay: trend[2].day, lastDay: trend[2].day})).toBeNull()
  })
})
