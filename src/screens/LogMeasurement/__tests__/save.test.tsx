import {fireEvent, screen} from '@testing-library/react-native'

import {HealthStoreError} from '@service/healthStore/HealthStoreError'
import {createBodyServices, createMeasurement, enterMeasurement, listStoredSamples} from '@test/bodyData'
import {getTime} from '@test/healthRecords'
import {enterText, fireAccessibilityAction, pressButton, pressElement, pressTestId} from '@test/pressControl'
import {advanceTime, renderApp, returnToForeground} from '@test/renderApp'

async function renderPath(path, {config, ...storeOptions} = {}) {
  return renderApp({path, config, services: await createBodyServices(storeOptions)})
}

async function saveText(text) {
  await enterMeasurement(text)
  await pressButton('Save')
  await advanceTime()
}

test('acceptance 5: a logged weight is in the health store and on today’s chart', async () => {
  const {services} = await renderPath('/metrics/weight')
  await pressButton('Log weight')
  await saveText('72.5')

  expect(await listStoredSamples(services)).toMatchObject([{value: 72.5, end: services.clock.now()}])
  fireAccessibilityAction(screen.getByRole('adjustable'), 'decrement')
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: 'Today: 72.5 kg, trend 72.5 kg'})
})

test('a save from a deep link ends on the metric’s detail', async () => {
  await renderPath('/log/bodyFat')
  await saveText('18,4')
  expect(screen.getByTestId('latest-value')).toHaveTextContent('18.4 %')
})

test('a saved weight updates the dashboard’s weight and BMI', async () => {
  await renderPath('/log/weight', {samples: [createMeasurement('weight', 90, 1), createMeasurement('height', 2, 900)]})
  await saveText('88')
  await pressButton('Back')

  expect(screen.getByTestId('metric-value-weight')).toHaveTextContent('88.0 kg')
  expect(screen.getByTestId('metric-value-bmi')).toHaveTextContent('22.0')
})

test('a height in feet and inches ends on BMI', async () => {
  await renderPath('/log/height', {samples: [createMeasurement('weight', 72.5, 1)], config: {units: 'imperial'}})
  await enterText('measurement-inches-input', '10')
  await saveText('5')

  expect(screen.getByTestId('latest-value')).toHaveTextContent('22.9')
})

test('a backdated entry is saved at the picked time and shown on the detail', async () => {
  const {services} = await renderPath('/log/weight')
  await pressTestId('measurement-date')
  await enterText('date-time-picker', '2026-10-02')
  await pressTestId('measurement-time')
  await enterText('date-time-picker', '06:45')
  await saveText('74')

  expect(await listStoredSamples(services)).toMatchObject([{end: getTime(100, '06:45')}])
  expect(screen.getByTestId('range-average')).toHaveTextContent('74.0 kg')
})

test('a save returns the detail from an earlier period to the new entry', async () => {
  await renderPath('/metrics/weight', {samples: [createMeasurement('weight', 80, 40)]})
  await pressButton(/Previous/)
  await pressButton('Log weight')
  await saveText('72.5')

  expect(screen.getByTestId('latest-value')).toHaveTextContent('72.5 kg')
})

test('a double tap writes once', async () => {
  const {services} = await renderPath('/log/weight')
  const saveSample = jest.spyOn(services.healthStore, 'saveSample')
  await enterMeasurement('72.5')
  const saveButton = screen.getByTestId('measurement-save')
  fireEvent.press(saveButton)
  await pressElement(saveButton)

  expect(saveSample).toHaveBeenCalledTimes(1)
})

test('a retry after a write that failed only in its response leaves one sample', async () => {
  const {services} = await renderPath('/log/weight')
  const saveSample = services.healthStore.saveSample.bind(services.healthStore)
  jest.spyOn(services.healthStore, 'saveSample').mockImplementationOnce(async sample => {
    await saveSample(sample)
    throw new HealthStoreError('failed', 'saveSample timed out.')
  })
  await saveText('72.5')
  await saveText('72.6')

  expect(await listStoredSamples(services)).toMatchObject([{value: 72.6}])
})

test('two separate saves write two samples', async () => {
  const {services} = await renderPath('/log/weight')
  await saveText('72.5')
  services.clock.advance(60_000)
  await pressButton('Log weight')
  await saveText('72.6')

  expect(await listStoredSamples(services)).toHaveLength(2)
})

test('a failed write keeps the input, shows the error and writes nothing', async () => {
  const {services} = await renderPath('/log/weight', {behavior: {writeError: 'failed'}})
  await saveText('72,5')

  expect(screen.getByTestId('measurement-input')).toHaveDisplayValue('72,5')
  expect(screen.getByTestId('write-error')).toHaveTextContent(/Couldn’t save/)
  expect(await listStoredSamples(services)).toEqual([])
})

test('the error of a failed write replaces the caption', async () => {
  await renderPath('/log/weight', {behavior: {writeError: 'failed'}})
  await saveText('72.5')
  expect(screen.queryByText(/^Saves to/)).toBeNull()
})

test('a failed read does not prevent logging', async () => {
  const {services} = await renderPath('/log/weight', {behavior: {readError: 'failed'}})
  await saveText('72.5')
  services.healthStore.configure({readError: null})

  expect(await listStoredSamples(services)).toHaveLength(1)
})

describe('denied write access', () => {
  const DENIED = {behavior: {deniedWriteTypes: ['weight']}}

  test('offers Open Settings', async () => {
    const {services} = await renderPath('/log/weight', DENIED)
    const openAccessSettings = jest.spyOn(services.healthStore, 'openAccessSettings')
    await pressButton('Open Settings')

    expect(openAccessSettings).toHaveBeenCalled()
  })

  test('disables Save until the user returns with access', async () => {
    const {services} = await renderPath('/log/weight', DENIED)
    await enterMeasurement('72.5')
    expect(screen.getByTestId('measurement-save')).toBeDisabled()

    services.healthStore.configure({deniedWriteTypes: []})
    await returnToForeground()
    expect(screen.getByTestId('measurement-save')).toBeEnabled()
  })
})

describe('editing', () => {
  const ownSamples = [createMeasurement('weight', 72.5748, 2)]
  const EDIT_PATH = `/log/weight?clientId=own-0&time=${getTime(2)}`

  test('replaces the entry and keeps its time', async () => {
    const {services} = await renderPath(EDIT_PATH, {ownSamples})
    await saveText('71')
    expect(await listStoredSamples(services)).toMatchObject([{value: 71, end: getTime(2)}])
  })

  test('of only the time keeps the unrounded value', async () => {
    const {services} = await renderPath(EDIT_PATH, {ownSamples})
    await pressTestId('measurement-time')
    await enterText('date-time-picker', '09:15')
    await pressButton('Save')

    expect(await listStoredSamples(services)).toMatchObject([{value: 72.5748, end: getTime(2, '09:15')}])
  })

  test('that fails leaves the old entry', async () => {
    const {services} = await renderPath(EDIT_PATH, {ownSamples, behavior: {writeError: 'failed'}})
    await saveText('71')
    expect(await listStoredSamples(services)).toMatchObject([{value: 72.5748}])
  })

  test('of a deleted entry says that it was not found', async () => {
    await renderPath(EDIT_PATH)
    expect(screen.getByText('Entry not found')).toBeOnTheScreen()
  })
})
