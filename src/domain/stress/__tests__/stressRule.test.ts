import fc from 'fast-check'

import {HOUR_MS, MINUTE_MS} from '@data/models/time'
import {shiftDay} from '@domain/time/days'

import {evaluateStress, getStressFlag, getStressThresholds} from '../stressRule'
import vectors from './stressVectors.json'

const DAY = '2027-01-10'
const {thresholds} = vectors

function createDailyHrv(dayCount, value = 60) {
  return Array.from({length: dayCount}, (_, index) => ({day: shiftDay(DAY, -1 - index), value}))
}

function createStressSignals(time) {
  return {hrvSamples: [{end: time, value: 30}], heartRateSamples: [{end: time, value: 90}], workouts: []}
}

describe('getStressThresholds', () => {
  it('gives the thresholds of the test vectors for an HRV of 60 ms and a resting rate of 55 bpm', () => {
    expect(getStressThresholds(createDailyHrv(7), DAY, 55)).toEqual(thresholds)
  })

  it('needs seven baseline days', () => {
    expect(getStressThresholds(createDailyHrv(6), DAY, 55)).toBeNull()
  })

  it('needs a resting heart rate', () => {
    expect(getStressThresholds(createDailyHrv(30), DAY, undefined)).toBeNull()
  })

  it('leaves the day itself and the 31st day before it out of the baseline', () => {
    const dailyHrv = [...createDailyHrv(30), {day: DAY, value: 5}, {day: shiftDay(DAY, -31), value: 500}]
    expect(getStressThresholds(dailyHrv, DAY, 55).maxHrv).toBe(45)
  })
})

describe('evaluateStress', () => {
  it.each(vectors.cases)('$name', ({signals, storedAlert, now, expected}) => {
    expect(evaluateStress(signals, thresholds, storedAlert, now)).toEqual(expected)
  })

  it('leaves two hours of real time between alerts, however often the clock is set back', () => {
    const step = fc.record({
      elapsedMin: fc.integer({min: 0, max: 150}),
      setBackMin: fc.oneof(fc.constant(0), fc.integer({min: 1, max: 3000}))
    })
    fc.assert(
      fc.property(fc.array(step), steps => {
        let realTime = 0
        let clockTime = 0
        let storedAlert = null
        let lastAlertRealTime = -Infinity
        for (const {elapsedMin, setBackMin} of steps) {
          realTime += elapsedMin * MINUTE_MS
          clockTime += (elapsedMin - setBackMin) * MINUTE_MS
          const decision = evaluateStress(createStressSignals(clockTime), thresholds, storedAlert, clockTime)
          storedAlert = decision.lastAlert
          if (!decision.shouldNotify) continue
          expect(realTime - lastAlertRealTime).toBeGreaterThanOrEqual(2 * HOUR_MS)
          lastAlertRealTime = realTime
        }
      })
    )
  })
})

describe('getStressFlag', () => {
  it('is true when an earlier sample of the day met the conditions', () => {
    const signals = createStressSignals(0)
    signals.hrvSamples.push({end: 10 * HOUR_MS, value: 70})
    expect(getStressFlag(signals, thresholds)).toBe(true)
  })

  it('is false when a workout covers the sample', () => {
    const signals = {...createStressSignals(HOUR_MS), workouts: [{start: 0, end: 2 * HOUR_MS}]}
    expect(getStressFlag(signals, thresholds)).toBe(false)
  })

  it('is false without a baseline', () => {
    expect(getStressFlag(createStressSignals(0), null)).toBe(false)
  })
})
