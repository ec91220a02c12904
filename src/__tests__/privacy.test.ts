import {Paths} from 'expo-file-system'

import {DEFAULT_CONFIG} from '@data/models/config'
import {MINUTE_MS} from '@data/models/time'
import {serializeConfig} from '@domain/configFile/configFile'
import {expoFileSharing} from '@service/fileSharing/expoFileSharing'
import {listFileNames, mockFileSharingLibraries} from '@test/fileSharingLibraries'
import {LOGGED_WEIGHT, takeFullTour} from '@test/fullTour'
import {createGeneratedStoreOptions} from '@test/generatedStore'
import {advanceTime} from '@test/renderApp'

import {createFakeServices} from '../../dev/fakes/createFakeServices'

jest.mock('expo-document-picker')
jest.mock('expo-sharing')
jest.mock('react-native-view-shot')

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket']
const LOG_METHODS = ['log', 'info', 'debug', 'warn', 'error'] as const
const RECORD_READS = [
  'query',
  'listLatestSamples',
  'listSleepIntervals',
  'getWorkoutSeries',
  'getRoute',
  'requestRoute'
]

const services = createFakeServices({...createGeneratedStoreOptions(), fileSharing: expoFileSharing})
const sharedFiles = mockFileSharingLibraries({pickedText: serializeConfig({...DEFAULT_CONFIG, stressAlerts: true})})
let tour

/** Every sample, sleep interval and route point that the health store returned during the tour. */
async function listReadRecords() {
  const responses = RECORD_READS.flatMap(name => services.healthStore[name].mock.results.map(({value}) => value))
  const results = (await Promise.allSettled(responses)).map(({value}) => value)
  return results.flatMap(result => result?.points ?? result ?? [])
}

function listNumbers(text) {
  return new Set(text.match(/-?\d+(\.\d+)?/g).map(Number))
}

const getStoredText = () => [...services.storage.items.values()].join()

beforeAll(async () => {
  for (const name of NETWORK_APIS) Object.defineProperty(globalThis, name, {value: jest.fn()})
  for (const name of LOG_METHODS) jest.spyOn(console, name).mockImplementation()
  for (const name of RECORD_READS) jest.spyOn(services.healthStore, name)
  tour = await takeFullTour(services)
  await advanceTime(MINUTE_MS)
}, 300_000)

it.each(NETWORK_APIS)('a full tour never calls %s', name => {
  expect(globalThis[name]).not.toHaveBeenCalled()
})

it('a full tour shows no remote image', () => {
  expect(tour.imageUris.filter(uri => /^https?:/.test(uri))).toEqual([])
})

it.each(LOG_METHODS)('a full tour logs nothing through console.%s', name => {
  expect(console[name]).not.toHaveBeenCalled()
})

it('the share sheet receives only the card and the configuration that the user shared', () => {
  expect(sharedFiles.map(({name}) => name)).toEqual([
    'tidemark-running-2027-01-10.png',
    'tidemark-settings-2027-01-10.json'
  ])
})

it.each(['cache', 'document'])('the %s directory holds no file a minute after the tour', name => {
  expect(listFileNames(Paths[name])).toEqual([])
})

it('storage holds only the documented slices', () => {
  const names = ['config', 'effortRatings', 'entitlement', 'profile', 'scores', 'stressAlerts']
  expect([...services.storage.items.keys()].sort()).toEqual(names.map(name => `persist:${name}`))
})

it('storage holds the time or id of no sample', async () => {
  const samples = (await listReadRecords()).filter(record => 'start' in record)
  const storedText = getStoredText()
  const storedNumbers = listNumbers(storedText)

  expect(samples.length).toBeGreaterThan(1000)
  expect(samples.filter(({start, end}) => storedNumbers.has(start) || storedNumbers.has(end))).toEqual([])
  expect(samples.filter(({id}) => id && storedText.includes(id))).toEqual([])
})

it('storage does not hold a logged measurement', async () => {
  expect(await listReadRecords()).toContainEqual(expect.objectContaining({value: Number(LOGGED_WEIGHT)}))
  expect(getStoredText()).not.toContain(LOGGED_WEIGHT)
})

it.each([
  ['storage', getStoredText],
  ['the widget snapshot', () => JSON.stringify(services.snapshotPublisher.snapshots)],
  ['the exported configuration', () => sharedFiles.find(({name}) => name.endsWith('.json')).text]
])('%s holds no coordinate', async (_, getText) => {
  const points = (await listReadRecords()).filter(record => 'lat' in record)
  const numbers = listNumbers(getText())

  expect(points.length).toBeGreaterThan(100)
  expect(points.filter(({lat, lon}) => numbers.has(lat) || numbers.has(lon))).toEqual([])
})
