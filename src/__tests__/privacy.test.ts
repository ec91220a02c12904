import {Platform} from 'react-native'
import {act, fireEvent, screen} from '@testing-library/react-native'

import {openPath, PATHS_BY_SCREEN} from '@test/deepLinks'
import {layOutFocusedScreen} from '@test/focusedScreen'
import {advanceTime, renderApp} from '@test/renderApp'

import {createFakeServices, REFERENCE_TIME} from '../../dev/fakes/createFakeServices'
import {GeneratedHistory} from '../../dev/generator/GeneratedHistory'
import englishWorkoutDetail from '../i18n/locales/en/workoutDetail.json'
import {refreshInBackground} from '../tasks/refreshInBackground'

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket']
const LOG_METHODS = ['log', 'info', 'debug', 'warn', 'error'] as const
const RECORD_READS = ['query', 'getLatestSample', 'listSleepIntervals', 'getWorkoutSeries', 'getRoute', 'requestRoute']
/** React Native prints this fixed text once, when react-native-dropdown-picker first renders. */
const LIBRARY_WARNING = /^SafeAreaView has been deprecated/
const LOGGED_WEIGHT = '73.45'

const remoteImageUris = []
let services

async function pressControls(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId))
    await advanceTime()
  }
}

/** Opens a screen with each of its chart ranges, and leaves it. */
async function visitPath(path) {
  await openPath(path)
  for (const testId of ['segment-month', 'segment-year']) {
    if (screen.queryByTestId(testId)) await pressControls(testId)
  }
  const {elements} = layOutFocusedScreen()
  remoteImageUris.push(...elements.map(({props}) => props.source?.uri).filter(uri => /^https?:/.test(uri)))
  await openPath('/')
}

/** Buys Pro, visits every screen, writes, shares, meets failing reads and runs the background task. */
async function takeFullTour() {
  await renderApp({services, path: '/paywall', config: {stressAlerts: true}})
  await pressControls('paywall-purchase')
  for (const path of Object.values(PATHS_BY_SCREEN).flat()) await visitPath(path)

  await openPath('/log/weight')
  fireEvent.changeText(screen.getByTestId('measurement-input'), LOGGED_WEIGHT)
  await advanceTime()
  await pressControls('measurement-save')
  await openPath('/workouts/run-2027-01-10')
  await pressControls('rate-effort', 'effort-7', 'effort-save')
  // Only Health Connect asks for consent to a route.
  screen.queryAllByText(englishWorkoutDetail.route.show).forEach(button => fireEvent.press(button))
  await advanceTime()
  await openPath('/settings')
  await pressControls('settings-export')

  await services.healthStore.requestBackgroundAccess()
  expect(await act(() => refreshInBackground(services))).toBe(true)
  services.healthStore.configure({readError: 'failed'})
  await visitPath('/metrics/sleep')
}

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
  services = createFakeServices({
    history: new GeneratedHistory(REFERENCE_TIME, 45),
    behavior: {platform: Platform.OS === 'ios' ? 'healthKit' : 'healthConnect'}
  })
  for (const name of NETWORK_APIS) Object.defineProperty(globalThis, name, {value: jest.fn()})
  for (const name of LOG_METHODS) jest.spyOn(console, name).mockImplementation()
  for (const name of RECORD_READS) jest.spyOn(services.healthStore, name)
  await takeFullTour()
}, 300_000)

it.each(NETWORK_APIS)('a full tour never calls %s', name => {
  expect(globalThis[name]).not.toHaveBeenCalled()
})

it('a full tour shows no remote image', () => {
  expect(remoteImageUris).toEqual([])
})

it.each(LOG_METHODS)('a full tour logs nothing through console.%s', name => {
  expect(jest.mocked(console[name]).mock.calls.filter(([message]) => !LIBRARY_WARNING.test(message))).toEqual([])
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
  ['the exported configuration', () => services.fileSharing.sharedFiles.find(({json}) => json).json]
])('%s holds no coordinate', async (_, getText) => {
  const points = (await listReadRecords()).filter(record => 'lat' in record)
  const numbers = listNumbers(getText())

  expect(points.length).toBeGreaterThan(100)
  expect(points.filter(({lat, lon}) => numbers.has(lat) || numbers.has(lon))).toEqual([])
})
