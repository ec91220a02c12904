import {screen} from '@testing-library/react-native'

import {DARK_PALETTE} from '@styles/palette'
import {createSample} from '@test/healthRecords'
import {pressTestId, pressText} from '@test/pressControl'
import {relaunchApp, renderApp} from '@test/renderApp'

import {LIFETIME_ENTITLEMENT} from '../../../../dev/fakes/FakeBilling'

const renderSettings = options => renderApp({path: '/settings', ...options})

test('imperial units apply to the dashboard', async () => {
  await renderSettings({data: {samples: [createSample('weight', 80)]}})
  await pressTestId('settings-units')
  await pressTestId('option-imperial')
  await pressTestId('tab-Dashboard')
  expect(screen.getByTestId('metric-card-weight')).toHaveTextContent(/176\.4/)
})

test('a language, listed in its own name, applies without a restart', async () => {
  await renderSettings()
  await pressTestId('settings-language')
  await pressText('日本語')
  expect(screen.getByText('心拍ゾーン')).toBeOnTheScreen()
})

test('System returns to the language of the phone', async () => {
  await renderSettings({config: {language: 'de'}})
  await pressTestId('settings-language')
  await pressTestId('option-system')
  expect(screen.getByText('Heart rate zones')).toBeOnTheScreen()
})

test('the dark appearance survives a relaunch', async () => {
  const {services} = await renderSettings({config: {appearance: 'light'}})
  await pressTestId('settings-appearance')
  await pressTestId('option-dark')
  await relaunchApp(services, '/settings')
  expect(screen.getByText('Units')).toHaveStyle({color: DARK_PALETTE.textPrimary})
})

test('Restore purchases shows the restored plan', async () => {
  const {services} = await renderSettings()
  services.billing.configure({restorableEntitlement: LIFETIME_ENTITLEMENT})
  await pressTestId('settings-restore')
  expect(screen.getByText('Your plan: Lifetime')).toBeOnTheScreen()
})

test.each([
  [{}, 'Connected'],
  [{deniedWriteTypes: ['weight']}, 'Partial'],
  [{platform: 'healthConnect', deniedReadTypes: ['hrv']}, 'Partial'],
  [{platform: 'healthConnect', deniedReadTypes: 'all'}, 'Not granted'],
  [{platform: 'healthConnect', availability: 'installRequired'}, 'Unavailable']
])('the health access row with %j reads %s', async (behavior, value) => {
  await renderSettings({behavior})
  expect(screen.getByText(value)).toBeOnTheScreen()
})

test.each([
  ['settings-access', 'Health access'],
  ['settings-sources', 'Data sources'],
  ['settings-zones', 'Heart rate zones'],
  ['settings-stress-alerts', 'Stress alerts'],
  ['settings-customize', 'Customise'],
  ['settings-widgets', 'Widgets and watch'],
  ['settings-about', 'About']
])('%s opens %s', async (testId, title) => {
  await renderSettings()
  await pressTestId(testId)
  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen()
})
