import {getTrailingRange} from '@domain/time/days'
import {createLoaderContext} from '@test/createLoaderApp'
import {createNight, createSample, listTrailingDays, parseTime, TODAY} from '@test/healthRecords'

import {loadDailyValues} from '../loadDailyValues'

const SOURCES = ['watch', 'phone', 'ring', 'scale'].map(id => ({id, name: id}))

async function loadValues(
  type,
  samples,
  {dayCount = 1, lastDay = TODAY, sourceId, sleepIntervals = [], ...options} = {}
) {
  const context = await createLoaderContext({data: {sources: SOURCES, samples, sleepIntervals}, ...options})
  const values = await loadDailyValues(context, type, getTrailingRange(lastDay, dayCount), sourceId)
  return values.map(({value}) => value)
}

describe('a total', () => {
  const createSteps = () => [
    createSample('steps', 2000, `${TODAY} 09:10`),
    createSample('steps', 1800, `${TODAY} 09:10`, 'phone'),
    createSample('steps', 700, `${TODAY} 12:10`, 'phone')
  ]

  it.each([
    ['is the merge of the store by default', {}, [2700]],
    ['follows the priority hour by hour', {sourcePriority: {steps: ['phone']}}, [2500]],
    ['leaves out a source that is off', {disabledSources: {steps: ['phone']}}, [2000]],
    ['is missing when every source is off', {disabledSources: {steps: ['phone', 'watch']}}, []],
    ['ignores ids that the phone lacks', {sourcePriority: {steps: ['old']}, disabledSources: {steps: ['gone']}}, [2700]]
  ])('%s', async (_, config, expected) => {
    expect(await loadValues('steps', createSteps(), {config})).toEqual(expected)
  })

  it('follows the priority when its first source has no recent data', async () => {
    const samples = [...createSteps(), createSample('steps', 50, '2026-06-01 09:10', 'ring')]
    const config = {sourcePriority: {steps: ['ring']}}
    // The unlisted sources follow by name, so the phone comes before the watch.
    expect(await loadValues('steps', samples, {config})).toEqual([2500])
  })

  it('can come from one source', async () => {
    expect(await loadValues('steps', createSteps(), {sourceId: 'phone'})).toEqual([2500])
  })

  it('has 25 hours on the day that the clocks go back', async () => {
    const samples = ['02:10+02:00', '02:10+01:00', '23:50'].flatMap(time =>
      ['watch', 'phone'].map(sourceId => createSample('steps', 100, `2026-10-25 ${time}`, sourceId))
    )
    const config = {sourcePriority: {steps: ['phone']}}
    expect(await loadValues('steps', samples, {lastDay: '2026-10-25', config})).toEqual([300])
  })

  it('is missing on the day that is only partly readable', async () => {
    const samples = listTrailingDays(2).flatMap(day =>
      ['08:00', '16:00'].map(time => createSample('steps', 500, `${day} ${time}`))
    )
    const behavior = {historyStart: parseTime('2027-01-09 12:00')}
    expect(await loadValues('steps', samples, {dayCount: 7, behavior})).toEqual([1000])
  })
})

describe.each(['hrv', 'heartRate'])('the vital %s', type => {
  const createSamples = () => [
    createSample(type, 50, '2027-01-08 03:00', 'ring'),
    createSample(type, 60, '2027-01-09 03:00'),
    createSample(type, 60, `${TODAY} 03:00`),
    createSample(type, 70, `${TODAY} 04:00`),
    createSample(type, 99, `${TODAY} 04:00`, 'ring')
  ]

  it.each([7, 365])('is the mean from the first source of each day over %i days', async dayCount => {
    const config = {sourcePriority: {[type]: ['watch']}}
    expect(await loadValues(type, createSamples(), {dayCount, config})).toEqual([50, 60, 65])
  })

  it('orders the sources of an earlier period by the last 30 days', async () => {
    const samples = [
      ...listTrailingDays(3, '2026-06-10').map(day => createSample(type, 40, `${day} 03:00`, 'ring')),
      createSample(type, 55, '2026-06-10 03:00'),
      createSample(type, 60, `${TODAY} 03:00`)
    ]
    expect(await loadValues(type, samples, {dayCount: 3, lastDay: '2026-06-10'})).toEqual([40, 40, 55])
  })
})

it('counts a vital on the day on which its sample ends', async () => {
  const sample = {...createSample('restingHR', 52, `${TODAY} 06:00`), start: parseTime('2027-01-09 22:00')}
  expect(await loadValues('restingHR', [sample], {lastDay: '2027-01-09'})).toEqual([])
})

it('counts a vital that ends at midnight on the first day of a range', async () => {
  const sample = {...createSample('restingHR', 52, '2026-06-10 00:00'), start: parseTime('2026-06-09 00:00')}
  expect(await loadValues('restingHR', [sample], {lastDay: '2026-06-10'})).toEqual([52])
})

it('takes the latest measurement of a day from any source', async () => {
  const samples = [
    createSample('weight', 81, `${TODAY} 06:00`, 'scale'),
    createSample('weight', 80, `${TODAY} 12:00`, 'phone')
  ]
  expect(await loadValues('weight', samples, {config: {sourcePriority: {weight: ['scale']}}})).toEqual([80])
})

it('computes BMI from a height of any age', async () => {
  const samples = [createSample('height', 2, '2015-03-01 12:00'), createSample('weight', 80, `${TODAY} 07:00`)]
  expect(await loadValues('bmi', samples)).toEqual([20])
})

it('prefers the sleep of a source with stages', async () => {
  const sleepIntervals = [
    createNight(TODAY),
    createNight(TODAY, {stage: 'asleep', wakeTime: '08:00', sourceId: 'phone'})
  ]
  expect(await loadValues('sleep', [], {sleepIntervals})).toEqual([420])
})

describe('a night more than 30 days ago', () => {
  const lastDay = '2026-06-10'
  const createNights = () => [
    createNight(lastDay),
    createNight(lastDay, {stage: 'asleep', wakeTime: '08:00', sourceId: 'phone'})
  ]

  it('comes from the source with stages', async () => {
    expect(await loadValues('sleep', [], {sleepIntervals: createNights(), lastDay})).toEqual([420])
  })

  it('comes from a prioritized source without stages', async () => {
    const config = {sourcePriority: {sleep: ['phone']}}
    expect(await loadValues('sleep', [], {sleepIntervals: createNights(), lastDay, config})).toEqual([540])
  })
})

it('does not end a night at the end of the range', async () => {
  const sleepIntervals = [
    createNight('2026-06-10', {bedtime: '20:00', wakeTime: '23:30'}),
    createNight('2026-06-11', {bedtime: '00:30'})
  ]
  expect(await loadValues('sleep', [], {sleepIntervals, lastDay: '2026-06-10'})).toEqual([])
})

it.each(['healthKit', 'healthConnect'])('rejects a type that is denied on %s', async platform => {
  const behavior = {platform, deniedReadTypes: ['steps']}
  await expect(loadValues('steps', [], {behavior})).rejects.toMatchObject({code: 'notGranted'})
})
