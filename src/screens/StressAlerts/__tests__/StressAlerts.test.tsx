import {fireEvent, screen} from '@testing-library/react-native'

import {HOUR_MS} from '@data/models/time'
import {pressTestId} from '@test/pressControl'
import {renderApp, returnToForeground} from '@test/renderApp'
import {addHrvDrop, createStressBaseline} from '@test/stressData'

import {FakeNotifications} from '../../../../dev/fakes/FakeNotifications'

function renderScreen(options) {
  return renderApp({path: '/settings/stress-alerts', data: {samples: createStressBaseline()}, ...options})
}

function createNotifications(permission) {
  return Object.assign(new FakeNotifications(), {permission})
}

async function pressSwitch() {
  await pressTestId('stress-alerts-switch')
}

async function triggerAlert(services) {
  addHrvDrop(services)
  await returnToForeground()
}

it('acceptance 12: an HRV drop sends one notification, and a second one within 2 hours sends none', async () => {
  const {services} = await renderScreen({notifications: createNotifications('undetermined')})
  await pressSwitch()

  await triggerAlert(services)
  expect(services.notifications.posted).toHaveLength(1)

  services.clock.advance(HOUR_MS)
  await triggerAlert(services)
  expect(services.notifications.posted).toHaveLength(1)
})

it('keeps the cooldown when alerts are turned off and on', async () => {
  const {services} = await renderScreen({config: {stressAlerts: true}})
  await triggerAlert(services)
  await pressSwitch()
  await pressSwitch()
  services.clock.advance(HOUR_MS)
  await triggerAlert(services)
  expect(services.notifications.posted).toHaveLength(1)
})

it('shows the time of the last alert', async () => {
  const {services} = await renderScreen({config: {stressAlerts: true}})
  await triggerAlert(services)
  expect(screen.getByText('Last alert: Today, 18:00')).toBeOnTheScreen()
})

it('stays off and explains why when notifications are refused', async () => {
  await renderScreen({notifications: createNotifications('denied')})
  await pressSwitch()
  expect(screen.getByTestId('stress-alerts-switch')).not.toBeChecked()
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen()
})

it('opens the system settings from the explanation', async () => {
  const notifications = createNotifications('denied')
  const openSettings = jest.spyOn(notifications, 'openSettings')
  await renderScreen({notifications, config: {stressAlerts: true}})
  fireEvent.press(screen.getByRole('button', {name: 'Open Settings'}))
  expect(openSettings).toHaveBeenCalledTimes(1)
})

it('drops the explanation once notifications are allowed', async () => {
  const {services} = await renderScreen({notifications: createNotifications('denied'), config: {stressAlerts: true}})
  services.notifications.permission = 'granted'
  await returnToForeground()
  expect(screen.queryByText('Notifications are off')).toBeNull()
})

it('turns on and explains the limit when background access is refused', async () => {
  await renderScreen({behavior: {platform: 'healthConnect', grantsBackgroundAccess: false}})
  await pressSwitch()
  expect(screen.getByTestId('stress-alerts-switch')).toBeChecked()
  expect(screen.getByText('Background access is off')).toBeOnTheScreen()
})

it('asks for background access when it is turned on', async () => {
  const {services} = await renderScreen({behavior: {platform: 'healthConnect'}})
  await pressSwitch()
  expect((await services.healthStore.getAccessStatus()).canReadInBackground).toBe(true)
  expect(screen.queryByText('Background access is off')).toBeNull()
})

it('shows the personal thresholds', async () => {
  await renderScreen()
  expect(screen.getByTestId('stress-max-hrv')).toHaveTextContent('45 ms')
  expect(screen.getByTestId('stress-min-heart-rate')).toHaveTextContent('75 bpm')
})

it('says what is missing without a baseline', async () => {
  await renderScreen({data: {}})
  expect(screen.getByText(/Alerts need 7 days of HRV/)).toBeOnTheScreen()
})

it('says when heart rate access is not granted', async () => {
  await renderScreen({behavior: {platform: 'healthConnect', deniedReadTypes: ['heartRate']}})
  expect(screen.getByText('Access not granted')).toBeOnTheScreen()
})
