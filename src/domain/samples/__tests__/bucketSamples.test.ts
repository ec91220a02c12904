import {sum} from 'd3-array'
import fc from 'fast-check'

import {DAY_MS, HOUR_MS} from '@data/models/time'

import {bucketMergedSamples, bucketSamples, getBucketInterval} from '../bucketSamples'

/** The day before daylight saving time ends in Europe. */
const FIRST_START = Date.UTC(2026, 9, 24)

const totals = fc.array(
  fc
    .record({
      start: fc.integer({min: FIRST_START, max: FIRST_START + 2 * DAY_MS}),
      durationMs: fc.nat(5 * HOUR_MS),
      value: fc.nat(1000),
      sourceId: fc.constantFrom('watch', 'phone')
    })
    .map(sample => ({...sample, end: sample.start + sample.durationMs}))
)

const sumValues = items => sum(items, item => item.value)

it.each(['hour', 'day'])('preserves a total when it splits it by %s', interval => {
  fc.assert(
    fc.property(totals, samples => {
      expect(sumValues(bucketSamples('steps', samples, interval))).toBeCloseTo(sumValues(samples))
    })
  )
})

it('merges to a total between the first source and the sum of all sources', () => {
  fc.assert(
    fc.property(totals, samples => {
      const mergedTotal = sumValues(bucketMergedSamples('steps', samples, 'day', ['watch', 'phone']))
      expect(mergedTotal).toBeLessThanOrEqual(sumValues(samples) + 1e-6)
      expect(mergedTotal).toBeGreaterThanOrEqual(sumValues(samples.filter(({sourceId}) => sourceId === 'watch')) - 1e-6)
    })
  )
})

it('keeps the repeated hour of a DST change apart', () => {
  const secondHourStart = Date.UTC(2026, 9, 25, 1)
  expect(getBucketInterval(secondHourStart + 1, 'hour')).toEqual({
    start: secondHourStart,
    end: secondHourStart + HOUR_MS
  })
})
