import {AppState, Dimensions, Linking} from 'react-native'
import {act, render, screen} from '@testing-library/react-native'

import {updateConfig} from '@store/configSlice'
import {loadStore} from '@store/loadStore'
import {updateProfile} from '@store/profileSlice'

import {createFakeServices} from '../dev/fakes/createFakeServices'
import {LIFETIME_ENTITLEMENT} from '../dev/fakes/FakeBilling'
import {App} from '../src/App'

const appStateListeners = new Set()

/** Lets timers and promises run for `durationMs` of fake time. */
export async function advanceTime(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Sends the app to the background and back. */
export async function returnToForeground() {
  for (const state of ['background', 'active']) {
    AppState.currentState = state
    await act(async () => appStateListeners.forEach(listener => listener(state)))
  }
  await advanceTime()
}

async function mountApp(services, path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`tidemark:/${path}`)
  AppState.currentState = 'active'
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener)
    return {remove: () => appStateListeners.delete(listener)}
  })
  render(<App services={services} />)
  await advanceTime()
  await advanceTime()
  return {services, store: await loadStore(services)}
}

/**
 * Renders the whole app on fakes and fake timers at the deep link `path`, after onboarding unless `isFirstLaunch`.
 * Options that are not listed here go to `createFakeServices`.
 */
export async function renderApp(options = {}) {
  const {path = '/', config, profile, isPro, isFirstLaunch, fontScale = 1, services, ...fakeOptions} = options
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale}})
  jest.useFakeTimers()
  const appServices = services ?? createFakeServices(fakeOptions)
  if (isPro) appServices.billing.configure({entitlement: LIFETIME_ENTITLEMENT})
  const store = await loadStore(appServices)
  store.dispatch(updateProfile({hasCompletedOnboarding: !isFirstLaunch, ...profile}))
  store.dispatch(updateConfig(config ?? {}))
  return mountApp(appServices, path)
}

/** Terminates the app and starts it again on the same fakes, with only what it wrote to storage. */
export async function relaunchApp(services, path = '/') {
  await advanceTime()
  screen.unmount()
  return mountApp({...services}, path)
}
