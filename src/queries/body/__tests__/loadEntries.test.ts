import {createHealthContext} from '@queries/core/healthContext'
import {updateConfig} from '@store/configSlice'
import {loadStore} from '@store/loadStore'
import {createBodyServices, createMeasurement} from '@test/bodyData'

import {loadEntries} from '../loadEntries'

async function createContext(storeOptions, config = {}) {
  const services = await createBodyServices(storeOptions)
  const store = await loadStore(services)
  store.dispatch(updateConfig(config))
  const {healthStore, clock} = services
  return {healthStore, context: createHealthContext(healthStore, store, clock.now())}
}

const listValues = ({entries}) => entries.map(({sample}) => sample.value)
const createDailySamples = dayCount =>
  Array.from({length: dayCount}, (_, daysAgo) => createMeasurement('weight', 70 + daysAgo / 100, daysAgo))

test('every entry is listed once, newest first, across windows', async () => {
  const samples = createDailySamples(900)
  const {context} = await createContext({samples})
  expect(listValues(await loadEntries(context, 'weight', 1000))).toEqual(samples.map(({value}) => value))
})

test('the last entry of a page has the value before it', async () => {
  const {context} = await createContext({samples: createDailySamples(200)})
  const {entries, hasMore} = await loadEntries(context, 'weight', 90)
  expect({previousValue: entries.at(-1).previousValue, hasMore}).toEqual({previousValue: 70.9, hasMore: true})
})

test('a gap of years costs one more read', async () => {
  const {context, healthStore} = await createContext({
    samples: [createMeasurement('weight', 80, 3000), createMeasurement('weight', 70, 0)]
  })
  const query = jest.spyOn(healthStore, 'query')

  expect(listValues(await loadEntries(context, 'weight', 100))).toEqual([70, 80])
  expect(query).toHaveBeenCalledTimes(2)
})

test('the first entries cost one read, however long the history', async () => {
  const {context, healthStore} = await createContext({samples: createDailySamples(3000)})
  const query = jest.spyOn(healthStore, 'query')
  await loadEntries(context, 'weight', 4)

  expect(query).toHaveBeenCalledTimes(1)
})

test('a source that is turned off does not end the paging', async () => {
  const samples = [createMeasurement('weight', 80, 2000), createMeasurement('weight', 75, 500, {sourceId: 'phone'})]
  const {context} = await createContext({samples}, {disabledSources: {weight: ['phone']}})
  expect(listValues(await loadEntries(context, 'weight', 100))).toEqual([80])
})

describe('within 5 minutes of a preferred source’s sample', () => {
  const CONFIG = {sourcePriority: {weight: ['scale']}}
  const preferredSample = createMeasurement('weight', 70, 0)
  const duplicate = createMeasurement('weight', 70.1, 0, {timeOfDay: '07:02', sourceId: 'phone'})

  test('another app’s sample is merged', async () => {
    const {context} = await createContext({samples: [preferredSample, duplicate]}, CONFIG)
    expect(listValues(await loadEntries(context, 'weight', 10))).toEqual([70])
  })

  test('an own sample stays listed', async () => {
    const {context} = await createContext({samples: [preferredSample], ownSamples: [duplicate]}, CONFIG)
    expect(listValues(await loadEntries(context, 'weight', 10))).toEqual([70.1, 70])
  })
})
