import {createLoaderContext} from '@test/createLoaderApp'
import {createNight, createSample, listTrailingDays, TODAY} from '@test/healthRecords'

import {loadActivityRings} from '../loadActivityRings'
import {loadMetricOverview} from '../loadMetricOverview'
import {loadRecentChanges} from '../loadRecentChanges'

describe('the reading of a card', () => {
  async function loadReading(type, data, config) {
    return (await loadMetricOverview(await createLoaderContext({data, config}), type, TODAY)).reading
  }

  it('is never the total of an earlier day', async () => {
    const samples = [createSample('steps', 900, '2027-01-09 23:50')]
    expect(await loadReading('steps', {samples})).toEqual({kind: 'noData'})
  })

  it('is the latest measurement with its day, however old', async () => {
    const samples = [createSample('weight', 77, '2019-05-04 07:00')]
    expect((await loadReading('weight', {samples})).value).toMatchObject({day: '2019-05-04', value: 77})
  })

  it('skips an old measurement from a source that is off', async () => {
    const samples = [
      createSample('weight', 77, '2019-05-04 07:00'),
      createSample('weight', 90, '2020-01-01 07:00', 'scale')
    ]
    expect((await loadReading('weight', {samples}, {disabledSources: {weight: ['scale']}})).value.value).toBe(77)
  })

  it('takes an old measurement that two sources wrote from the first', async () => {
    const samples = [
      createSample('weight', 77, '2019-05-04 07:00'),
      createSample('weight', 78, '2019-05-04 07:02', 'app')
    ]
    expect((await loadReading('weight', {samples}, {sourcePriority: {weight: ['watch']}})).value.value).toBe(77)
  })

  it('says that BMI lacks a height', async () => {
    const samples = [createSample('weight', 77, `${TODAY} 07:00`)]
    expect(await loadReading('bmi', {samples})).toEqual({kind: 'noHeight'})
  })

  it('says that every source is off', async () => {
    const samples = [createSample('hrv', 60, `${TODAY} 03:00`)]
    expect(await loadReading('hrv', {samples}, {disabledSources: {hrv: ['watch']}})).toEqual({kind: 'sourcesOff'})
  })

  it('labels a night with only time in bed', async () => {
    const sleepIntervals = [createNight(TODAY, {stage: 'inBed'})]
    expect(await loadReading('sleep', {sleepIntervals})).toEqual({kind: 'inBed', minutes: 420})
  })
})

describe('loadRecentChanges', () => {
  const createData = () => ({
    samples: listTrailingDays(35).map((day, index) => createSample('hrv', index < 28 ? 50 : 60, `${day} 03:00`))
  })

  it('ranks the readable metrics when others are denied', async () => {
    const context = await createLoaderContext({data: createData(), behavior: {deniedReadTypes: ['steps']}})
    expect(await loadRecentChanges(context, TODAY)).toMatchObject([{type: 'hrv', deltaPct: 20}])
  })

  it('gives no ranking when a metric fails', async () => {
    const context = await createLoaderContext({
      data: createData(),
      behavior: {readError: 'failed', failingTypes: ['steps']}
    })
    await expect(loadRecentChanges(context, TODAY)).rejects.toMatchObject({code: 'failed'})
  })
})

describe('loadActivityRings', () => {
  const loadRings = async options => loadActivityRings(await createLoaderContext(options), TODAY)

  it('takes each goal from the store, else from the settings', async () => {
    const rings = await loadRings({data: {ringGoals: {activeEnergy: 720}}})
    expect(rings.map(({goal}) => goal)).toEqual([720, 30, 12])
  })

  it('has steps as the third ring on Health Connect', async () => {
    expect((await loadRings({behavior: {platform: 'healthConnect'}}))[2]).toMatchObject({type: 'steps', goal: 8000})
  })

  it('keeps the other rings when one is denied', async () => {
    const rings = await loadRings({behavior: {deniedReadTypes: ['exerciseMin']}})
    expect(rings.map(({isGranted}) => isGranted)).toEqual([true, false, true])
  })

  it('rejects when all three are denied', async () => {
    await expect(loadRings({behavior: {deniedReadTypes: 'all'}})).rejects.toMatchObject({code: 'notGranted'})
  })
})

it('bases the trend of an old weight on the entries before it', async () => {
  const samples = [
    ...listTrailingDays(20, '2026-10-12').map(day => createSample('weight', 80, `${day} 07:00`)),
    createSample('weight', 70, '2026-10-13 07:00')
  ]
  const {summary} = await loadMetricOverview(await createLoaderContext({data: {samples}}), 'weight', TODAY)
  expect(summary.trend).toBeCloseTo(78.67)
})
