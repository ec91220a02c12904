import {screen} from '@testing-library/react-native'

import {DEFAULT_CONFIG} from '@data/models/config'
import {fireAccessibilityAction, pressTestId, pressText} from '@test/pressControl'
import {relaunchApp, renderApp} from '@test/renderApp'

const renderSettings = options => renderApp({path: '/settings', ...options})
const createFile = changes => JSON.stringify({version: 1, ...DEFAULT_CONFIG, ...changes})
const getFirstCardId = () => screen.getAllByTestId(/^metric-card-/)[0].props.testID

async function importText(services, text) {
  services.fileSharing.pickedText = text
  await pressTestId('settings-import')
}

test('acceptance 10: importing an export restores the card order', async () => {
  const {services} = await renderSettings({isPro: true, config: {cardOrder: ['hrv', 'steps']}})
  await pressTestId('settings-export')
  await pressTestId('tab-Dashboard')
  fireAccessibilityAction(screen.getByTestId('metric-card-steps'), 'moveUp')
  expect(getFirstCardId()).toBe('metric-card-steps')

  await pressTestId('tab-Settings')
  await importText(services, services.fileSharing.sharedFiles[0].json)
  await pressTestId('tab-Dashboard')

  expect(getFirstCardId()).toBe('metric-card-hrv')
})

test('acceptance 10: a text file is not recognised and changes nothing', async () => {
  const {services, store} = await renderSettings({config: {starMetric: 'hrv'}})
  const {config} = store.getState()
  await importText(services, 'Shopping list')
  expect(screen.getByText('File not recognised')).toBeOnTheScreen()
  expect(screen.getByText('The file isn’t valid JSON in UTF-8.')).toBeOnTheScreen()
  expect(store.getState().config).toBe(config)
})

describe('export', () => {
  it('holds the version and the configuration, and nothing of the profile', async () => {
    const profile = {birthYear: 1987, weightGoal: {targetKg: 70, startKg: 80}}
    const {services} = await renderSettings({isPro: true, profile})
    await pressTestId('settings-export')
    const [{fileName, json}] = services.fileSharing.sharedFiles
    expect(fileName).toBe('tidemark-settings-2027-01-10.json')
    expect(JSON.parse(json)).toEqual({version: 1, ...DEFAULT_CONFIG})
  })

  it('runs once after a purchase', async () => {
    const {services} = await renderSettings()
    await pressTestId('settings-export')
    expect(services.fileSharing.sharedFiles).toHaveLength(0)
    await pressTestId('paywall-purchase')
    expect(services.fileSharing.sharedFiles).toHaveLength(1)
  })

  it('reports a failed share', async () => {
    const {services} = await renderSettings({isPro: true})
    services.fileSharing.error = new Error('No space left on device.')
    await pressTestId('settings-export')
    expect(screen.getByText('Couldn’t export your settings')).toBeOnTheScreen()
  })
})

describe('import', () => {
  it('works without Pro and survives a relaunch', async () => {
    const {services} = await renderSettings()
    await importText(services, createFile({units: 'imperial'}))
    await relaunchApp(services, '/settings')
    expect(screen.getByText('Imperial')).toBeOnTheScreen()
  })

  it('can be undone from its notice', async () => {
    const {services, store} = await renderSettings({config: {maxHR: 190}})
    const {config} = store.getState()
    await importText(services, createFile({units: 'imperial'}))
    await pressText('Undo')
    expect(store.getState().config).toEqual(config)
  })

  it('confirms in the imported language', async () => {
    const {services} = await renderSettings()
    await importText(services, createFile({language: 'de'}))
    expect(screen.getByText('Einstellungen importiert')).toBeOnTheScreen()
  })

  it('names an unknown metric and applies none of the valid fields', async () => {
    const {services, store} = await renderSettings()
    await importText(services, createFile({units: 'imperial', starMetric: 'mood'}))
    expect(screen.getByText('“mood” isn’t a metric that Tidemark knows.')).toBeOnTheScreen()
    expect(store.getState().config).toMatchObject(DEFAULT_CONFIG)
  })

  it('accepts a file of exactly 256 KB', async () => {
    const {services} = await renderSettings()
    await importText(services, createFile().padEnd(256 * 1024))
    expect(screen.getByText('Settings imported')).toBeOnTheScreen()
  })

  it('refuses a larger file unread and removes its copy', async () => {
    const {services} = await renderSettings()
    const file = {sizeBytes: 256 * 1024 + 1, readText: jest.fn(), dispose: jest.fn()}
    jest.spyOn(services.fileSharing, 'pickFile').mockResolvedValue(file)
    await pressTestId('settings-import')
    expect(screen.getByText('The file is larger than 256 KB.')).toBeOnTheScreen()
    expect(file.readText).not.toHaveBeenCalled()
    expect(file.dispose).toHaveBeenCalled()
  })

  it('reports a file that cannot be decoded', async () => {
    const {services} = await renderSettings()
    const file = {sizeBytes: 10, readText: () => Promise.reject(new Error('Invalid UTF-8.')), dispose() {}}
    jest.spyOn(services.fileSharing, 'pickFile').mockResolvedValue(file)
    await pressTestId('settings-import')
    expect(screen.getByText('The file can’t be read as text.')).toBeOnTheScreen()
  })

  it('shows no notice when the picker is cancelled', async () => {
    const {services} = await renderSettings()
    await importText(services, null)
    expect(screen.queryByText(/^(File not recognised|Settings imported|Couldn’t)/)).toBeNull()
  })

  it('asks for both permissions before it turns stress alerts on', async () => {
    const {services} = await renderSettings({behavior: {platform: 'healthConnect'}})
    services.notifications.permission = 'undetermined'
    await importText(services, createFile({stressAlerts: true}))
    expect(services.notifications.permission).toBe('granted')
    expect((await services.healthStore.getAccessStatus()).canReadInBackground).toBe(true)
    expect(screen.getByText('On')).toBeOnTheScreen()
  })

  it('leaves stress alerts off when notifications are refused, and imports the rest', async () => {
    const {services, store} = await renderSettings()
    services.notifications.permission = 'denied'
    await importText(services, createFile({stressAlerts: true, units: 'imperial'}))
    expect(screen.getByText(/^Stress alerts stay off/)).toBeOnTheScreen()
    expect(store.getState().config).toMatchObject({stressAlerts: false, units: 'imperial'})
  })
})
