import {act, screen} from '@testing-library/react-native'

import {advanceTime, renderApp} from '@test/renderApp'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'

it('opens the HRV screen after a tap on an alert', async () => {
  const {services} = await renderApp({path: '/about'})
  act(() => services.notifications.tapNotification())
  await advanceTime()
  expect(screen.getByTestId('metric-detail')).toHaveTextContent(/^\W*HRV/)
})

it('opens the HRV screen when the tap launches the app', async () => {
  const services = createFakeServices()
  services.notifications.tapNotification()
  await renderApp({services})
  expect(screen.getByTestId('metric-detail')).toHaveTextContent(/^\W*HRV/)
})
