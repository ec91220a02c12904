import {render, screen} from '@testing-library/react-native'

import {pressButton} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'
import {App} from '../../../App'
import * as dashboardHeader from '../../Dashboard/components/DashboardHeader'

async function reopenApp() {
  await pressButton('Reopen Tidemark')
  await advanceTime()
}

test('a render error shows the recovery screen, which reopens the app', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation()
  const headerSpy = jest.spyOn(dashboardHeader, 'DashboardHeader').mockImplementation(() => {
    throw new Error('The header failed to render.')
  })
  await renderApp()
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  headerSpy.mockRestore()
  consoleSpy.mockRestore()
  await reopenApp()
  expect(screen.getByRole('heading', {name: 'Today'})).toBeOnTheScreen()
})

test('unreadable storage shows the recovery screen until it can be read', async () => {
  jest.useFakeTimers()
  const services = createFakeServices()
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('The database is locked.'))
  render(<App services={services} />)
  await advanceTime()
  await reopenApp()
  expect(screen.getByRole('button', {name: 'Connect health data'})).toBeOnTheScreen()
})
