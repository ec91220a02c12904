import {screen} from '@testing-library/react-native'

import {pressTestId, pressText} from '@test/pressControl'
import {renderApp} from '@test/renderApp'

// A build embeds the app config, and Jest has none.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {expoConfig: {version: '3.4.5'}}
}))

test('About shows the disclaimer', async () => {
  await renderApp({path: '/about'})
  expect(screen.getByText(/^Tidemark is not medical advice/)).toBeOnTheScreen()
})

test('About shows the version of the app config', async () => {
  await renderApp({path: '/about'})
  expect(screen.getByText('3.4.5')).toBeOnTheScreen()
})

test('the privacy statement names the map provider', async () => {
  await renderApp({path: '/about'})
  await pressTestId('about-privacy')
  expect(screen.getByText(/^Map tiles come from your platform’s map provider/)).toBeOnTheScreen()
})

test('the rationale link opens the privacy statement before onboarding', async () => {
  await renderApp({path: '/privacy', isFirstLaunch: true})
  expect(screen.getByText('What it reads, and why')).toBeOnTheScreen()
})

test('onboarding links to the privacy statement', async () => {
  await renderApp({isFirstLaunch: true})
  await pressText('Read the privacy statement')
  expect(screen.getByTestId('privacy-screen')).toBeOnTheScreen()
})

test('a licence expands to its copyright notice and text', async () => {
  await renderApp({path: '/about'})
  await pressTestId('about-licenses')
  await pressTestId('license-OFL-1.1')
  expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen()
  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen()
})
