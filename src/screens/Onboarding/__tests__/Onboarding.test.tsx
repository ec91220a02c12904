import {fireEvent, screen} from '@testing-library/react-native'

import {createSample} from '@test/healthRecords'
import {pressButton} from '@test/pressControl'
import {advanceTime, relaunchApp, renderApp, returnToForeground} from '@test/renderApp'

const data = {samples: [createSample('steps', 3000)]}

async function connectHealthData() {
  await pressButton('Connect health data')
  await advanceTime()
}

test('onboarding shows the privacy message and the not-medical notice', async () => {
  await renderApp({isFirstLaunch: true})
  expect(screen.getByText('No account, no server, no tracking.')).toBeOnTheScreen()
  expect(screen.getByText(/Not medical advice/)).toBeOnTheScreen()
})

test('no sample is read before the user connects', async () => {
  const {services} = await renderApp({isFirstLaunch: true, data})
  const readSpies = ['query', 'queryStatistics', 'listWorkouts'].map(name => jest.spyOn(services.healthStore, name))
  await relaunchApp(services)
  expect(readSpies.flatMap(spy => spy.mock.calls)).toEqual([])
})

test('connecting leads to the dashboard, and a relaunch opens on it', async () => {
  const {services} = await renderApp({isFirstLaunch: true, data})
  await connectHealthData()
  await relaunchApp(services)
  expect(screen.getByTestId('metric-value-steps')).toHaveTextContent('3,000')
})

test('acceptance 1: a denial on first launch shows "Access not granted" and Open Settings', async () => {
  const {services} = await renderApp({
    isFirstLaunch: true,
    data,
    behavior: {deniedReadTypes: 'all', deniedWriteTypes: 'all'}
  })
  const openSpy = jest.spyOn(services.healthStore, 'openAccessSettings')
  await connectHealthData()
  expect(screen.getByRole('heading', {name: 'Access not granted'})).toBeOnTheScreen()
  fireEvent.press(screen.getAllByRole('button', {name: 'Open Settings'})[0])
  expect(openSpy).toHaveBeenCalledTimes(1)
})

test('a request that fails stays on onboarding and says so', async () => {
  const {services} = await renderApp({isFirstLaunch: true})
  jest.spyOn(services.healthStore, 'requestAccess').mockRejectedValue(new Error('The sheet did not open.'))
  await connectHealthData()
  expect(screen.getByText('Couldn’t ask for access')).toBeOnTheScreen()
  expect(screen.getByRole('button', {name: 'Connect health data'})).toBeEnabled()
})

test('a missing Health Connect offers its installation until it is there', async () => {
  const {services} = await renderApp({
    isFirstLaunch: true,
    behavior: {platform: 'healthConnect', availability: 'installRequired'}
  })
  expect(screen.getByRole('button', {name: 'Install or update'})).toBeOnTheScreen()
  services.healthStore.configure({availability: 'available'})
  await returnToForeground()
  expect(screen.getByRole('button', {name: 'Connect health data'})).toBeOnTheScreen()
})

test('a deep link before onboarding opens onboarding', async () => {
  await renderApp({isFirstLaunch: true, path: '/readiness'})
  expect(screen.getByRole('button', {name: 'Connect health data'})).toBeOnTheScreen()
})
