import {fireEvent, screen} from '@testing-library/react-native'

import {createBodyServices, createMeasurement, enterMeasurement, listStoredSamples} from '@test/bodyData'
import {enterText, pressButton, pressRole, pressTestId} from '@test/pressControl'
import {advanceTime, renderApp, returnToForeground} from '@test/renderApp'

async function renderForm({path = '/log/weight', config, ...storeOptions} = {}) {
  return renderApp({path, config, services: await createBodyServices(storeOptions)})
}

const getInput = () => screen.getByTestId('measurement-input')
const selectUnit = name => pressRole('radio', name)
const LAST_WEIGHT = {samples: [createMeasurement('weight', 72.94, 400)]}

describe('validation', () => {
  test('acceptance 6: 900 kg disables Save and shows the range', async () => {
    await renderForm(LAST_WEIGHT)
    await enterMeasurement('900')

    expect(screen.getByTestId('measurement-error')).toHaveTextContent('Enter a weight between 20 and 400 kg')
    expect(screen.getByTestId('measurement-save')).toBeDisabled()
  })

  test.each([
    ['weight', 'metric', '', 'Enter a weight'],
    ['weight', 'metric', '72.5.1', /isn’t a number/],
    ['weight', 'imperial', '900', 'Enter a weight between 44.1 and 881.8 lb'],
    ['bodyFat', 'metric', '71', 'Enter a body fat percentage between 2 and 70 %'],
    ['height', 'metric', '1,78', 'Enter a height between 50 and 250 cm'],
    ['height', 'imperial', '9', 'Enter a height between 1 ft 8 in and 8 ft 2 in']
  ])('%s in %s units typed as %j disables Save and names the cause', async (type, units, text, expectedMessage) => {
    await renderForm({...LAST_WEIGHT, path: `/log/${type}`, config: {units}})
    await enterMeasurement(text)

    expect(screen.getByTestId('measurement-error')).toHaveTextContent(expectedMessage)
    expect(screen.getByTestId('measurement-save')).toBeDisabled()
  })

  test('a future time disables Save', async () => {
    await renderForm(LAST_WEIGHT)
    await pressTestId('measurement-time')
    await enterText('date-time-picker', '18:01')

    expect(screen.getByTestId('measurement-error')).toHaveTextContent(/in the future/)
    expect(screen.getByTestId('measurement-save')).toBeDisabled()
  })

  test('the keyboard’s return key does not save invalid input', async () => {
    const {services} = await renderForm()
    await enterMeasurement('900')
    fireEvent(getInput(), 'submitEditing')
    await advanceTime()

    expect(await listStoredSamples(services)).toEqual([])
  })
})

describe('value', () => {
  test('is prefilled from the last entry, however old', async () => {
    await renderForm(LAST_WEIGHT)
    expect(getInput()).toHaveDisplayValue('72.9')
  })

  test('is prefilled with the language’s decimal separator', async () => {
    await renderForm({...LAST_WEIGHT, config: {language: 'de'}})
    expect(getInput()).toHaveDisplayValue('72,9')
  })

  test('is compared with the last entry', async () => {
    await renderForm(LAST_WEIGHT)
    await enterMeasurement('72.5')
    expect(screen.getByTestId('measurement-hint')).toHaveTextContent('−0.4 kg from your last entry')
  })

  test('moves by 0.1 kg with a stepper', async () => {
    await renderForm(LAST_WEIGHT)
    await pressButton('Increase')
    expect(getInput()).toHaveDisplayValue('73.0')
  })

  test('moves repeatedly until a long press ends', async () => {
    await renderForm(LAST_WEIGHT)
    const button = screen.getByRole('button', {name: 'Decrease'})
    fireEvent(button, 'longPress')
    for (let stepCount = 0; stepCount < 3; stepCount++) await advanceTime(80)
    fireEvent(button, 'pressOut')
    await advanceTime()

    expect(getInput()).toHaveDisplayValue('72.6')
  })

  test('returns to the typed text after switching units twice', async () => {
    await renderForm()
    await enterMeasurement('72,55')
    await selectUnit('lb')
    expect(getInput()).toHaveDisplayValue('159.9')
    await selectUnit('kg')
    expect(getInput()).toHaveDisplayValue('72,55')
  })

  test('is saved as typed while another unit is displayed', async () => {
    const {services} = await renderForm()
    await enterMeasurement('72.5')
    await selectUnit('lb')
    await pressButton('Save')

    expect(await listStoredSamples(services)).toMatchObject([{value: 72.5}])
  })

  test('survives a refresh on the next day', async () => {
    const {services} = await renderForm(LAST_WEIGHT)
    await enterMeasurement('71.2')
    services.clock.advance(24 * 3_600_000)
    await returnToForeground()

    expect(getInput()).toHaveDisplayValue('71.2')
  })
})

describe('unsaved input', () => {
  test('is kept when the user goes back and then chooses to keep editing', async () => {
    await renderForm()
    await enterMeasurement('71.2')
    await pressButton('Back')
    await pressButton('Keep editing')

    expect(getInput()).toHaveDisplayValue('71.2')
  })

  test('is discarded after a confirmation', async () => {
    await renderForm()
    await enterMeasurement('71.2')
    await pressButton('Back')
    await pressButton('Discard')

    expect(screen.queryByTestId('measurement-input')).toBeNull()
  })

  test('needs a confirmation before the type changes', async () => {
    await renderForm()
    await enterMeasurement('71.2')
    await pressTestId('segment-bodyFat')
    await pressButton('Discard')

    expect(screen.getByLabelText('Body fat (%)')).toHaveDisplayValue('')
  })

  test('does not include a switch of units', async () => {
    await renderForm(LAST_WEIGHT)
    await selectUnit('lb')
    await pressButton('Back')

    expect(screen.queryByTestId('measurement-input')).toBeNull()
  })
})

test('a link with a type that cannot be logged opens the weight form', async () => {
  await renderForm({path: '/log/steps'})
  expect(screen.getByLabelText('Weight (kg)')).toBeOnTheScreen()
})

test('the picker’s callbacks keep their identity, so that Android’s dialog does not reopen', async () => {
  const DateTimePicker = jest.fn(() => null)
  await renderApp({path: '/log/weight', DateTimePicker})
  await pressTestId('measurement-date')
  const [{onChange, onClose}] = DateTimePicker.mock.lastCall
  DateTimePicker.mockClear()
  await enterMeasurement('72')

  expect(DateTimePicker.mock.lastCall[0]).toMatchObject({onChange, onClose})
})
