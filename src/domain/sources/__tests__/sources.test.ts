import {sum} from 'd3-array'
import fc from 'fast-check'

import {HOUR_MS} from '@data/models/time'
import {createSample, listTrailingDays, TODAY} from '@test/healthRecords'

import {mergeBucketsBySource} from '../mergeBuckets'
import {mergeMeasurements} from '../mergeMeasurements'
import {orderSources} from '../orderSources'

const SOURCE_IDS = ['watch', 'phone', 'ring']

function createBucket(hour, sourceId, value) {
  return {start: hour * HOUR_MS, end: (hour + 1) * HOUR_MS, sourceId, value}
}

const sumValues = buckets => sum(buckets, bucket => bucket.value)

describe('mergeBucketsBySource', () => {
  const buckets = [createBucket(9, 'watch', 2000), createBucket(9, 'phone', 1800), createBucket(12, 'phone', 700)]
  const bucketsArbitrary = fc.uniqueArray(
    fc.tuple(fc.nat(23), fc.constantFrom(...SOURCE_IDS), fc.nat(5000)).map(values => createBucket(...values)),
    {selector: ({start, sourceId}) => `${start} ${sourceId}`}
  )

  it('takes each hour from the first source that has it', () => {
    expect(mergeBucketsBySource(buckets, ['watch', 'phone']).map(({value}) => value)).toEqual([2000, 700])
  })

  it('drops a source that is not listed', () => {
    expect(sumValues(mergeBucketsBySource(buckets, ['watch']))).toBe(2000)
  })

  it('never exceeds the sum of its sources', () => {
    fc.assert(fc.property(bucketsArbitrary, all => sumValues(mergeBucketsBySource(all, SOURCE_IDS)) <= sumValues(all)))
  })

  it('never falls below the first source', () => {
    fc.assert(
      fc.property(
        bucketsArbitrary,
        all => sumValues(mergeBucketsBySource(all, SOURCE_IDS)) >= sumValues(mergeBucketsBySource(all, ['watch']))
      )
    )
  })

  it('does not depend on the order of the buckets', () => {
    fc.assert(
      fc.property(bucketsArbitrary, all => {
        expect(mergeBucketsBySource([...all].reverse(), SOURCE_IDS)).toEqual(mergeBucketsBySource(all, SOURCE_IDS))
      })
    )
  })
})

describe('orderSources', () => {
  const sources = SOURCE_IDS.map(id => ({id, name: id}))
  const listOrder = (priority, records) => orderSources(sources, priority, records, TODAY).map(({id}) => id)
  const createRecords = (sourceId, days) => days.map(day => ({sourceId, day}))

  it('puts listed sources first, and ignores an id that the phone lacks', () => {
    expect(listOrder(['other', 'watch'], createRecords('ring', [TODAY]))).toEqual(['watch', 'ring', 'phone'])
  })

  it('orders unlisted sources by days with data, not by records', () => {
    const records = [...createRecords('ring', [TODAY, TODAY, TODAY]), ...createRecords('watch', listTrailingDays(2))]
    expect(listOrder([], records)).toEqual(['watch', 'ring', 'phone'])
  })

  it('counts only the last 30 days', () => {
    const records = [...createRecords('ring', ['2026-12-10', '2026-12-11']), ...createRecords('watch', ['2026-12-12'])]
    expect(listOrder([], records)).toEqual(['watch', 'phone', 'ring'])
  })

  it('orders equal sources by name', () => {
    expect(listOrder([], [])).toEqual(['phone', 'ring', 'watch'])
  })

  it('puts a source with sleep stages before one with more days', () => {
    const records = [...createRecords('phone', listTrailingDays(9)), {sourceId: 'watch', day: TODAY, hasStages: true}]
    expect(listOrder([], records)[0]).toBe('watch')
  })
})

describe('mergeMeasurements', () => {
  const createWeight = (value, time, sourceId) => createSample('weight', value, `${TODAY} ${time}`, sourceId)
  const listValues = samples => mergeMeasurements(samples, ['scale', 'phone']).map(({value}) => value)

  it('keeps the first source of a measurement within 5 minutes', () => {
    expect(listValues([createWeight(70, '07:00', 'scale'), createWeight(71, '07:05', 'phone')])).toEqual([70])
  })

  it('keeps both sources after more than 5 minutes', () => {
    expect(listValues([createWeight(70, '07:00', 'scale'), createWeight(71, '07:06', 'phone')])).toEqual([70, 71])
  })

  it('keeps repeated measurements of one source', () => {
    expect(listValues([createWeight(70, '07:00', 'scale'), createWeight(71, '07:01', 'scale')])).toEqual([70, 71])
  })
})
