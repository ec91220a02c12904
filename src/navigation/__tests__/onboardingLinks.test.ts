import {screen} from '@testing-library/react-native'

import {openPath} from '@test/deepLinks'
import {pressButton} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'

test('a link that arrives during onboarding leaves onboarding open', async () => {
  await renderApp({isFirstLaunch: true})
  await openPath('/workouts')
  expect(screen.getByRole('button', {name: 'Connect health data'})).toBeOnTheScreen()
})

test('going back from a privacy link that launched the app leads to onboarding', async () => {
  await renderApp({isFirstLaunch: true, path: '/privacy'})
  await pressButton('Back')
  expect(screen.getByRole('button', {name: 'Connect health data'})).toBeOnTheScreen()
})

test('going back from a privacy link that was opened over the permission sheet leads to the dashboard', async () => {
  const {services} = await renderApp({isFirstLaunch: true})
  const accessStatus = await services.healthStore.getAccessStatus()
  let answerRequest
  jest.spyOn(services.healthStore, 'requestAccess').mockReturnValue(new Promise(resolve => (answerRequest = resolve)))
  await pressButton('Connect health data')
  await openPath('/privacy')
  answerRequest(accessStatus)
  await advanceTime()

  await pressButton('Back')

  expect(screen.getByTestId('tab-Dashboard')).toBeSelected()
})
