import {screen, within} from '@testing-library/react-native'

import {pressText} from '@test/pressControl'
import {renderApp, returnToForeground} from '@test/renderApp'

const renderAccess = behavior => renderApp({path: '/settings/access', behavior})

test('Health Connect lists the denied reads and writes', async () => {
  await renderAccess({platform: 'healthConnect', deniedReadTypes: ['hrv'], deniedWriteTypes: ['weight']})
  expect(screen.getByTestId('denied-reads')).toHaveTextContent('Not allowed to readHRV')
  expect(screen.getByTestId('denied-writes')).toHaveTextContent('Not allowed to saveWeight')
  expect(within(screen.getByTestId('readable-types')).queryByText('HRV')).toBeNull()
})

test('types that the platform lacks do not count as denied', async () => {
  await renderAccess({platform: 'healthConnect'})
  expect(screen.getByText('Connected to Health Connect')).toBeOnTheScreen()
  expect(screen.getByTestId('unsupported-types')).toHaveTextContent(/Stand hoursDaylight/)
})

test('Ask again shows the new grant', async () => {
  const {services} = await renderAccess({platform: 'healthConnect', deniedReadTypes: 'all'})
  jest
    .spyOn(services.healthStore, 'requestAccess')
    .mockImplementation(async () => services.healthStore.configure({deniedReadTypes: []}))
  await pressText('Ask again')
  expect(screen.getByText('Connected to Health Connect')).toBeOnTheScreen()
})

test('a grant in the system settings shows on return', async () => {
  const {services} = await renderAccess({deniedReadTypes: 'all'})
  jest
    .spyOn(services.healthStore, 'openAccessSettings')
    .mockImplementation(async () => services.healthStore.configure({deniedReadTypes: []}))
  await pressText('Open Settings')
  await returnToForeground()
  expect(screen.getByText('Connected to Apple Health')).toBeOnTheScreen()
})

test('HealthKit gives written steps in place of a second request', async () => {
  await renderAccess({deniedReadTypes: 'all'})
  expect(screen.getByText('Under Privacy, tap Apps, then Tidemark.')).toBeOnTheScreen()
  expect(screen.queryByText('Ask again')).toBeNull()
})

test('HealthKit does not claim that a read is allowed', async () => {
  await renderAccess()
  expect(screen.getByText(/^Apple Health doesn’t tell apps/)).toBeOnTheScreen()
  expect(screen.queryByText('Allowed to read')).toBeNull()
})

test('a missing Health Connect offers its installation', async () => {
  await renderAccess({platform: 'healthConnect', availability: 'installRequired'})
  expect(screen.getByText('Install or update')).toBeOnTheScreen()
})
