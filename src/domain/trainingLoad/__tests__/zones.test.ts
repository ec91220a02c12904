import {sum} from 'd3-array'
import fc from 'fast-check'

import {calculateZoneDurations, getZone, getZoneLowerBounds, getZoneRanges} from '../zones'

const MAX_HR = 200

function createWorkout(durationS, pauses = []) {
  return {start: 0, end: durationS * 1000, pauses}
}

function createPoint(startS, value, endS = startS) {
  return {start: startS * 1000, end: endS * 1000, value}
}

const pointsArbitrary = fc.array(
  fc
    .tuple(fc.integer({min: -60, max: 700}), fc.integer({min: 60, max: 210}), fc.constantFrom(0, 0, 5, 200))
    .map(([startS, value, durationS]) => createPoint(startS, value, startS + durationS)),
  {maxLength: 40}
)

describe('getZone', () => {
  it.each([
    [99.9, 0],
    [100, 1],
    [120, 2],
    [139, 2],
    [140, 3],
    [160, 4],
    [180, 5],
    [230, 5]
  ])('puts %d bpm of a 200 bpm maximum in zone %d', (bpm, expectedZone) => {
    expect(getZone(bpm, getZoneLowerBounds(MAX_HR))).toBe(expectedZone)
  })

  it('includes a lower bound that a fraction would miss by a rounding error', () => {
    expect(getZone(133, getZoneLowerBounds(190))).toBe(3)
  })
})

describe('getZoneRanges', () => {
  it('starts each zone at the first whole bpm inside it', () => {
    expect(getZoneRanges(187).slice(4)).toEqual([
      {low: 150, high: 168},
      {low: 169, high: 187}
    ])
  })
})

describe('calculateZoneDurations', () => {
  it('weights by time, not by sample count', () => {
    const points = [createPoint(0, 125), createPoint(100, 165), createPoint(105, 165), createPoint(110, 165)]
    expect(calculateZoneDurations(createWorkout(120), points, MAX_HR)).toEqual([0, 0, 100, 0, 20, 0])
  })

  it('extends an instantaneous sample by at most 120 s', () => {
    expect(calculateZoneDurations(createWorkout(600), [createPoint(0, 145)], MAX_HR)[3]).toBe(120)
  })

  it('counts the full duration of a condensed sample', () => {
    expect(calculateZoneDurations(createWorkout(600), [createPoint(0, 145, 500)], MAX_HR)[3]).toBe(500)
  })

  it('lists time below zone 1 at index 0', () => {
    expect(calculateZoneDurations(createWorkout(60), [createPoint(0, 80)], MAX_HR)[0]).toBe(60)
  })

  it('excludes paused time', () => {
    const workout = createWorkout(100, [{start: 20_000, end: 50_000}])
    expect(calculateZoneDurations(workout, [createPoint(0, 145)], MAX_HR)[3]).toBe(70)
  })

  it('excludes a pause that is never resumed', () => {
    const workout = createWorkout(100, [{start: 40_000}])
    expect(calculateZoneDurations(workout, [createPoint(0, 145), createPoint(60, 145)], MAX_HR)[3]).toBe(40)
  })

  it('never exceeds the active time', () => {
    const workout = createWorkout(600, [{start: 100_000, end: 200_000}])
    fc.assert(
      fc.property(pointsArbitrary, points => {
        expect(sum(calculateZoneDurations(workout, points, MAX_HR))).toBeLessThanOrEqual(500)
      })
    )
  })

  it('does not depend on the order or repetition of samples', () => {
    const workout = createWorkout(600)
    fc.assert(
      fc.property(pointsArbitrary, points => {
        expect(calculateZoneDurations(workout, [...points, ...points].reverse(), MAX_HR)).toEqual(
          calculateZoneDurations(workout, points, MAX_HR)
        )
      })
    )
  })
})
