import {createBodyServices, createMeasurement} from '@test/bodyData'
import {createLoaderContext} from '@test/createLoaderApp'

import {loadEntries} from '../loadEntries'

async function createContext(storeOptions, config = {}) {
  const {healthStore} = await createBodyServices(storeOptions)
  return {healthStore, context: await createLoaderContext({healthStore, config})}
}

const listValues = ({entries}) => entries.map(({sample}) => sample.value)
const createWeightHistory = dayCount =>
  Array.from({length: dayCount}, (_, daysAgo) => createMeasurement('weight', 70 + daysAgo / 100, daysAgo))

test('every entry is listed once, newest first, across windows', async () => {
  const samples = createWeightHistory(900)
  const {context} = await createContext({samples})
  expect(listValues(await loadEntries(context, 'weight', 1000))).toEqual(samples.map(({value}) => value))
})

test('the last entry of a page has the value before it', async () => {
  const {context} = await createContext({samples: createWeightHistory(200)})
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
  const {context, healthStore} = await createContext({samples: createWeightHistory(3000)})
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
