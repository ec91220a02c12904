import {range} from 'd3-array'
import fc from 'fast-check'

import {getDayStart, shiftDay} from '@domain/time/days'
import {createSample} from '@test/healthRecords'

import {calculateReadiness} from '../readiness'
import {buildReadinessSeries} from '../readinessSeries'

const DST_DAY = '2027-03-28'

function getLocalTime(daysAgo, hour, minute = 0) {
  return new Date(getDayStart(shiftDay(DST_DAY, -daysAgo))).setHours(hour, minute)
}

/** The calculation ignores a sample's type, so this serves for resting heart rate too. */
function createReading(daysAgo, value, {hour = 3, minute = 0, sourceId = 'watch'} = {}) {
  return createSample('hrv', value, getLocalTime(daysAgo, hour, minute), sourceId)
}

function createEarlierReadings(dayCount, value, options?) {
  return range(1, dayCount + 1).map(daysAgo => createReading(daysAgo, value, options))
}

function createSleep(daysAgo, asleepMin = 480) {
  return {
    day: shiftDay(DST_DAY, -daysAgo),
    start: getLocalTime(daysAgo + 1, 22),
    end: getLocalTime(daysAgo, 7),
    asleepMin
  }
}

function calculateFromSamples({hrv = [], restingHR = [], mainSleeps = [], today = DST_DAY}) {
  const sourceIds = ['watch', 'ring']
  const series = buildReadinessSeries({
    hrv: {samples: hrv, sourceIds},
    restingHR: {samples: restingHR, sourceIds},
    mainSleeps
  })
  return calculateReadiness(series, DST_DAY, today)
}

const typicalHrv = [...createEarlierReadings(10, 60), createReading(0, 60)]

describe('the HRV term', () => {
  it('uses the sample standard deviation of the baseline', () => {
    // The mean is 50, and the sample standard deviation is 10.
    const baseline = [40, 40, 40, 50, 60, 60, 60].map((value, index) => createReading(index + 1, value))
    expect(calculateFromSamples({hrv: [...baseline, createReading(0, 70)]}).score).toBe(80)
  })

  it('uses a deviation of at least 2 ms', () => {
    expect(calculateFromSamples({hrv: [...createEarlierReadings(7, 60), createReading(0, 58)]}).score).toBe(35)
  })

  it('ignores days before the 30-day baseline', () => {
    expect(calculateFromSamples({hrv: [...typicalHrv, createReading(31, 200)]}).hrv.baselineMean).toBe(60)
  })

  it('compares sleep with sleep, whatever the daytime values', () => {
    const hrv = [...typicalHrv, ...createEarlierReadings(10, 30, {hour: 14})]
    const readiness = calculateFromSamples({hrv, mainSleeps: range(11).map(daysAgo => createSleep(daysAgo))})
    expect(readiness).toMatchObject({score: 50, hrv: {window: 'sleep'}})
  })

  it('counts a sample before midnight toward the sleep that ends the next morning', () => {
    const hrv = [...createEarlierReadings(10, 60), createReading(1, 62, {hour: 23})]
    const readiness = calculateFromSamples({hrv, mainSleeps: range(11).map(daysAgo => createSleep(daysAgo))})
    expect(readiness.hrv).toMatchObject({window: 'sleep', value: 62})
  })

  it('uses the morning window while fewer than 7 nights have HRV', () => {
    const readiness = calculateFromSamples({hrv: typicalHrv, mainSleeps: range(7).map(daysAgo => createSleep(daysAgo))})
    expect(readiness.hrv.window).toBe('morning')
  })

  it('ends the morning window at 08:00 local time on a daylight saving day', () => {
    const todaySamples = [createReading(0, 62, {hour: 8}), createReading(0, 20, {hour: 8, minute: 1})]
    expect(calculateFromSamples({hrv: [...createEarlierReadings(10, 60), ...todaySamples]}).hrv.value).toBe(62)
  })

  it('uses the second source with its own baseline when the first has no value today', () => {
    const ringSamples = [...createEarlierReadings(7, 90, {sourceId: 'ring'}), createReading(0, 90, {sourceId: 'ring'})]
    expect(calculateFromSamples({hrv: [...createEarlierReadings(20, 50), ...ringSamples]})).toMatchObject({
      score: 50,
      hrv: {sourceName: 'ring'}
    })
  })
})

describe('the resting heart rate term', () => {
  it('uses a deviation of at least 1 bpm', () => {
    const restingHR = [...createEarlierReadings(7, 55), createReading(0, 57)]
    expect(calculateFromSamples({hrv: typicalHrv, restingHR})).toMatchObject({score: 20, isProvisional: false})
  })

  it("makes today's score provisional until the value arrives", () => {
    expect(calculateFromSamples({hrv: typicalHrv, restingHR: createEarlierReadings(7, 55)})).toMatchObject({
      score: 50,
      isProvisional: true
    })
  })

  it('is not recorded, and the score is final, on a past day', () => {
    const readiness = calculateFromSamples({
      hrv: typicalHrv,
      restingHR: createEarlierReadings(7, 55),
      today: shiftDay(DST_DAY, 1)
    })
    expect(readiness).toMatchObject({isProvisional: false, restingHR: {status: 'notRecorded'}})
  })

  it('gives no points before it has 7 baseline days', () => {
    const restingHR = [...createEarlierReadings(6, 55), createReading(0, 70)]
    expect(calculateFromSamples({hrv: typicalHrv, restingHR})).toMatchObject({
      score: 50,
      restingHR: {status: 'calibrating'}
    })
  })
})

describe('without a score', () => {
  it('counts today among the calibration days', () => {
    expect(calculateFromSamples({hrv: [...createEarlierReadings(3, 60), createReading(0, 60)]})).toMatchObject({
      status: 'calibrating',
      dayCount: 4
    })
  })

  it('reaches 7 calibration days one day before the first score', () => {
    expect(calculateFromSamples({hrv: [...createEarlierReadings(6, 60), createReading(0, 60)]})).toMatchObject({
      status: 'calibrating',
      dayCount: 7
    })
  })

  it("calibrates a new source instead of using the old source's baseline", () => {
    const hrv = [
      ...createEarlierReadings(20, 50),
      createReading(1, 90, {sourceId: 'ring'}),
      createReading(0, 90, {sourceId: 'ring'})
    ]
    expect(calculateFromSamples({hrv})).toMatchObject({status: 'calibrating', dayCount: 2})
  })

  it('counts the source with the most days when none has a sample today', () => {
    const hrv = [...createEarlierReadings(2, 50), ...createEarlierReadings(5, 90, {sourceId: 'ring'})]
    expect(calculateFromSamples({hrv})).toMatchObject({status: 'calibrating', dayCount: 5})
  })

  it('reports a missing value when a baseline exists', () => {
    expect(calculateFromSamples({hrv: createEarlierReadings(7, 60)}).status).toBe('noHrvOnDay')
  })

  it('reports that there is no HRV at all', () => {
    expect(calculateFromSamples({restingHR: createEarlierReadings(20, 55)}).status).toBe('noHrvData')
  })
})

describe('properties', () => {
  const valueArbitrary = fc.double({min: 10, max: 200, noNaN: true})
  const baselineArbitrary = fc
    .array(fc.array(valueArbitrary, {minLength: 1, maxLength: 4}), {minLength: 7, maxLength: 30})
    .map(days => days.flatMap((values, index) => values.map((value, hour) => createReading(index + 1, value, {hour}))))

  it('never falls when HRV rises', () => {
    fc.assert(
      fc.property(
        baselineArbitrary,
        valueArbitrary,
        fc.nat(50),
        fc.integer({min: 180, max: 700}),
        (baseline, value, rise, asleepMin) => {
          const calculateScore = hrv =>
            calculateFromSamples({hrv: [...baseline, createReading(0, hrv)], mainSleeps: [createSleep(0, asleepMin)]})
              .score
          expect(calculateScore(value + rise)).toBeGreaterThanOrEqual(calculateScore(value))
        }
      )
    )
  })

  it('does not depend on the order of samples', () => {
    const samplesArbitrary = baselineArbitrary
      .map(baseline => [...baseline, createReading(0, 70)])
      .chain(samples => fc.tuple(fc.constant(samples), fc.shuffledSubarray(samples, {minLength: samples.length})))
    fc.assert(
      fc.property(samplesArbitrary, ([samples, shuffled]) => {
        expect(calculateFromSamples({hrv: shuffled, restingHR: shuffled})).toEqual(
          calculateFromSamples({hrv: samples, restingHR: samples})
        )
      })
    )
  })
})
