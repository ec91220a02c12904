import {screen} from '@testing-library/react-native'

import {describeControls} from '@test/accessibilityAudit'
import {openPath, PATHS_BY_SCREEN} from '@test/deepLinks'
import {layOutFocusedScreen} from '@test/focusedScreen'
import {createGeneratedStoreOptions} from '@test/generatedStore'
import {pressElement} from '@test/pressControl'
import {renderApp} from '@test/renderApp'

const PATHS = Object.values(PATHS_BY_SCREEN).flat()
const FIRST_PATHS = Object.values(PATHS_BY_SCREEN).map(([path]) => path)

/** A path, then the test ids to press to open a sheet or a second view. */
const SHEETS_AND_VIEWS = [
  ['/', 'open-calendar'],
  ['/customize', 'star-metric-row'],
  ['/readiness', 'about-button'],
  ['/training-load', 'about-button'],
  ['/metrics/steps', 'source-picker'],
  ['/metrics/hrv', 'compare-source'],
  ['/metrics/weight', 'weight-goal'],
  ['/entries/weight', 'entry-row'],
  ['/log/weight', 'measurement-increase', 'segment-height'],
  ['/workouts', 'filter-type'],
  ['/workouts', 'filter-duration'],
  ['/workouts', 'filter-dates', 'option-custom'],
  ['/workouts', 'segment-calendar'],
  ['/workouts/run-2027-01-10', 'rate-effort'],
  ['/settings', 'settings-language']
]

const controls = []

function recordControls(location) {
  const screenControls = describeControls(layOutFocusedScreen().touchableElements)
  expect(screenControls).not.toEqual([])
  controls.push(...screenControls.map(control => ({location, ...control})))
}

async function launchApp({behavior, ...options}) {
  await renderApp({...createGeneratedStoreOptions(behavior), ...options})
}

async function recordScreens(paths, options) {
  await launchApp(options)
  for (const path of paths) {
    await openPath(path)
    recordControls(path)
    await openPath('/')
  }
  screen.unmount()
}

async function recordSheetOrView([path, ...testIds], behavior = {}) {
  await launchApp({path, behavior, isPro: true})
  for (const testId of testIds) await pressElement(screen.getAllByTestId(testId)[0])
  recordControls([path, ...testIds].join(' > '))
  screen.unmount()
}

beforeAll(async () => {
  await recordScreens(PATHS, {isPro: true})
  await recordScreens(FIRST_PATHS, {behavior: {readError: 'failed'}})
  await recordScreens(['/'], {isFirstLaunch: true})
  for (const steps of SHEETS_AND_VIEWS) await recordSheetOrView(steps)
  // Only Health Connect has a ring for steps, and no goals of its own.
  await recordSheetOrView(['/customize', 'ring-goal-steps'], {platform: 'healthConnect'})
}, 400_000)

it('every control has a role', () => {
  expect(controls.filter(({role}) => !role)).toEqual([])
})

it('every control has a label', () => {
  expect(controls.filter(({label}) => !label)).toEqual([])
})

it('every control is at least 44 pt wide and high', () => {
  expect(controls.filter(({hasTouchTarget}) => !hasTouchTarget)).toEqual([])
})

it('no control is inside another accessible element', () => {
  expect(controls.filter(({isNested}) => isNested)).toEqual([])
})
