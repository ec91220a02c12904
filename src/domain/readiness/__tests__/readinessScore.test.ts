import fc from 'fast-check'

import {getReadinessReason} from '../readinessReason'
import {calculateReadinessScore, getReadinessLevel} from '../readinessScore'

const zScoreArbitrary = fc.double({min: -8, max: 8, noNaN: true})
const inputsArbitrary = fc.record({
  hrvZScore: zScoreArbitrary,
  restingHRZScore: zScoreArbitrary,
  asleepMin: fc.integer({min: 180, max: 1200})
})

function calculateExactPoints({hrvZScore, restingHRZScore, asleepMin}) {
  return {hrv: 15 * hrvZScore, restingHR: -15 * restingHRZScore, sleep: Math.min(20 * (asleepMin / 480 - 1), 20)}
}

describe('calculateReadinessScore', () => {
  it('adds the three terms to 50', () => {
    expect(calculateReadinessScore({hrvZScore: 1, restingHRZScore: -0.4, asleepMin: 360})).toEqual({
      score: 66,
      unclampedScore: 66,
      points: {hrv: 15, restingHR: 6, sleep: -5}
    })
  })

  it('gives a missing term 0 points', () => {
    expect(calculateReadinessScore({hrvZScore: 0.5}).points).toEqual({hrv: 8, restingHR: 0, sleep: 0})
  })

  it('rounds up the largest remainder when separate rounding would lose a point', () => {
    // The exact points are 3.45, 1.35 and 0.25.
    const {points} = calculateReadinessScore({hrvZScore: 0.23, restingHRZScore: -0.09, asleepMin: 486})
    expect(points).toEqual({hrv: 4, restingHR: 1, sleep: 0})
  })

  it('caps the sleep term at 20 points', () => {
    expect(calculateReadinessScore({hrvZScore: 0, asleepMin: 1200}).score).toBe(70)
  })

  it('keeps the score before the clamp', () => {
    expect(calculateReadinessScore({hrvZScore: 4})).toMatchObject({score: 100, unclampedScore: 110})
  })

  it('is an integer from 0 to 100', () => {
    fc.assert(
      fc.property(inputsArbitrary, inputs => {
        const {score} = calculateReadinessScore(inputs)
        expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true)
      })
    )
  })

  it('has contributions that lead from 50 to the rounded score before the clamp', () => {
    fc.assert(
      fc.property(inputsArbitrary, inputs => {
        const {points} = calculateReadinessScore(inputs)
        const exact = calculateExactPoints(inputs)
        expect(50 + points.hrv + points.restingHR + points.sleep).toBe(
          50 + Math.round(exact.hrv + exact.restingHR + exact.sleep)
        )
      })
    )
  })

  it('shows each contribution within one point of its exact value', () => {
    fc.assert(
      fc.property(inputsArbitrary, fc.constantFrom('hrv', 'restingHR', 'sleep'), (inputs, term) => {
        const error = calculateReadinessScore(inputs).points[term] - calculateExactPoints(inputs)[term]
        expect(Math.abs(error)).toBeLessThan(1)
      })
    )
  })
})

describe('getReadinessLevel', () => {
  it.each([
    [39, 'low'],
    [40, 'typical'],
    [64, 'typical'],
    [65, 'high']
  ])('labels %d as %s', (score, expectedLevel) => {
    expect(getReadinessLevel(score)).toBe(expectedLevel)
  })
})

describe('getReadinessReason', () => {
  it('names nothing when every term is small', () => {
    expect(getReadinessReason({hrv: 3, restingHR: -3, sleep: 1})).toBe('neutral')
  })

  it('names both heart terms when they agree', () => {
    expect(getReadinessReason({hrv: 12, restingHR: 6, sleep: -1})).toBe('raised.heart')
  })

  it('names the largest term of each sign when terms disagree', () => {
    expect(getReadinessReason({hrv: 5, restingHR: 9, sleep: -7})).toBe('mixed.restingHR.sleep')
  })

  it('never contradicts the level', () => {
    fc.assert(
      fc.property(inputsArbitrary, inputs => {
        const {score, points} = calculateReadinessScore(inputs)
        const patternByLevel = {high: /^(raised|mixed)/, low: /^(lowered|mixed)/, typical: /./}
        expect(getReadinessReason(points)).toMatch(patternByLevel[getReadinessLevel(score)])
      })
    )
  })
})
