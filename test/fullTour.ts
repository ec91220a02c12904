import {act, screen} from '@testing-library/react-native'

import englishWorkoutDetail from '../src/i18n/locales/en/workoutDetail.json'
import {refreshInBackground} from '../src/tasks/refreshInBackground'
import {enterMeasurement} from './bodyData'
import {openPath, PATHS_BY_SCREEN} from './deepLinks'
import {layOutFocusedScreen} from './focusedScreen'
import {pressButton, pressElement, pressTestId, pressTestIds} from './pressControl'
import {renderApp} from './renderApp'

export const LOGGED_WEIGHT = '73.45'

/** Opens a screen with each of its chart ranges, and leaves it. Returns the URIs of its images. */
async function visitPath(path) {
  await openPath(path)
  for (const testId of ['segment-month', 'segment-year']) {
    if (screen.queryByTestId(testId)) await pressTestId(testId)
  }
  const imageUris = layOutFocusedScreen().elements.flatMap(({props}) => props.source?.uri ?? [])
  await openPath('/')
  return imageUris
}

async function logWeight() {
  await openPath('/log/weight')
  await enterMeasurement(LOGGED_WEIGHT)
  await pressTestId('measurement-save')
}

async function rateAndShareWorkout() {
  await openPath('/workouts/run-2027-01-10')
  await pressTestIds('rate-effort', 'effort-7', 'effort-save')
  // Only Health Connect asks for consent to a route.
  const consentButton = screen.queryByText(englishWorkoutDetail.route.show)
  if (consentButton) await pressElement(consentButton)
  await openPath('/workouts/run-2027-01-10/card')
  layOutFocusedScreen()
  await pressTestId('card-share')
}

/**
 * Onboards, buys Pro, visits every screen, writes, shares, imports, runs the background task and meets failing reads.
 * `services` needs a generated history.
 */
export async function takeFullTour(services) {
  const imageUris = []
  await renderApp({services, isFirstLaunch: true, config: {stressAlerts: true}})
  await pressButton('Connect health data')
  await openPath('/paywall')
  await pressTestId('paywall-purchase')
  for (const path of Object.values(PATHS_BY_SCREEN).flat()) imageUris.push(...(await visitPath(path)))

  await logWeight()
  await rateAndShareWorkout()
  await openPath('/settings')
  await pressTestIds('settings-export', 'settings-import')

  await services.healthStore.requestBackgroundAccess()
  expect(await act(() => refreshInBackground(services))).toBe(true)
  services.healthStore.configure({readError: 'failed'})
  await visitPath('/metrics/sleep')
  return {imageUris}
}
