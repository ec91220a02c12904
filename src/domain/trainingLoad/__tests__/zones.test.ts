import {sum} from 'd3-array'
import fc from 'fast-check'

import {createPause, createSeriesPoint} from '@test/recordings'
import {createWorkout} from '@test/workoutRecords'

import {calculateZoneDurations, getZone, getZoneLowerBounds, getZoneRanges} from '../zones'

const MAX_HR = 200

const pointsArbitrary = fc.array(
  fc
    .tuple(fc.integer({min: -60, max: 700}), fc.integer({min: 60, max: 210}), fc.constantFrom(0, 0, 5, 200))
    .map(([startS, value, durationS]) => createSeriesPoint(startS, value, startS + durationS)),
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
    const points = [
      createSeriesPoint(0, 125),
      createSeriesPoint(100, 165),
      createSeriesPoint(105, 165),
      createSeriesPoint(110, 165)
    ]
    expect(calculateZoneDurations(createWorkout({elapsedS: 120}), points, MAX_HR)).toEqual([0, 0, 100, 0, 20, 0])
  })

  it('extends an instantaneous sample by at most 120 s', () => {
    expect(calculateZoneDurations(createWorkout({elapsedS: 600}), [createSeriesPoint(0, 145)], MAX_HR)[3]).toBe(120)
  })

  it('counts the full duration of a condensed sample', () => {
    expect(calculateZoneDurations(createWorkout({elapsedS: 600}), [createSeriesPoint(0, 145, 500)], MAX_HR)[3]).toBe(
      500
    )
  })

  it('lists time below zone 1 at index 0', () => {
    expect(calculateZoneDurations(createWorkout({elapsedS: 60}), [createSeriesPoint(0, 80)], MAX_HR)[0]).toBe(60)
  })

  it('excludes paused time', () => {
    const workout = createWorkout({elapsedS: 100, pauses: [createPause(20, 50)]})
    expect(calculateZoneDurations(workout, [createSeriesPoint(0, 145)], MAX_HR)[3]).toBe(70)
  })

  it('excludes a pause that is never resumed', () => {
    const workout = createWorkout({elapsedS: 100, pauses: [createPause(40)]})
    expect(calculateZoneDurations(workout, [createSeriesPoint(0, 145), createSeriesPoint(60, 145)], MAX_HR)[3]).toBe(40)
  })

  it('never exceeds the active time', () => {
    const workout = createWorkout({elapsedS: 600, pauses: [createPause(100, 200)]})
    fc.assert(
      fc.property(pointsArbitrary, points => {
        expect(sum(calculateZoneDurations(workout, points, MAX_HR))).toBeLessThanOrEqual(500)
      })
    )
  })

  it('does not depend on the order or repetition of samples', () => {
    const workout = createWorkout({elapsedS: 600})
    fc.assert(
      fc.property(pointsArbitrary, points => {
        expect(calculateZoneDurations(workout, [...points, ...points].reverse(), MAX_HR)).toEqual(
          calculateZoneDurations(workout, points, MAX_HR)
        )
      })
    )
  })
})
