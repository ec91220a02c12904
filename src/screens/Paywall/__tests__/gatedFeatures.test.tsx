import {fireEvent, screen} from '@testing-library/react-native'

import {createDailySamples, createNight, createSample, listTrailingDays} from '@test/healthRecords'
import {pressTestId} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'
import {createRecordedRun} from '@test/workoutScreens'

const DAY_COUNT = 10
const RANGE_CONTROLS = ['segment-sixMonths', 'segment-year']
const DATA = {
  sources: [
    {id: 'watch', name: 'Watch'},
    {id: 'phone', name: 'Phone'}
  ],
  samples: [
    ...createDailySamples('hrv', Array(DAY_COUNT).fill(50)),
    ...createDailySamples('restingHR', Array(DAY_COUNT).fill(55)),
    ...createDailySamples('weight', Array(DAY_COUNT).fill(70)),
    createSample('hrv', 48, undefined, 'phone')
  ],
  sleepIntervals: listTrailingDays(DAY_COUNT).flatMap(day => createNight(day)),
  workouts: [createRecordedRun()]
}

async function renderControls(path) {
  await renderApp({path, data: DATA, config: {maxHR: 200}})
  return screen.getAllByRole(/^(button|tab|radio|switch)$/)
}

const isMounted = element => screen.root.findAll(node => node === element).length > 0

/** Presses every control of the screen at `path` without Pro, and lists those that opened the paywall. */
async function listGatedControls(path) {
  const gatedIds = []
  let controls = await renderControls(path)
  for (let index = 0; index < controls.length; index++) {
    // A screen stays mounted under whatever it opens, so a restart is needed only when a press removed this control.
    if (!isMounted(controls[index])) {
      screen.unmount()
      controls = await renderControls(path)
    }
    fireEvent.press(controls[index])
    await advanceTime(100)
    if (screen.queryByTestId('paywall')) {
      gatedIds.push(controls[index].props.testID)
      await pressTestId('paywall-close')
    }
  }
  return gatedIds.sort()
}

test.each([
  ['/metrics/hrv', ['compare-source', ...RANGE_CONTROLS]],
  ['/metrics/sleep', RANGE_CONTROLS],
  ['/metrics/weight', RANGE_CONTROLS],
  ['/readiness', RANGE_CONTROLS],
  ['/training-load', RANGE_CONTROLS],
  ['/workouts/workout', ['share-card', 'share-workout']],
  ['/settings', ['settings-export', 'settings-pro']]
])('on %s only %j open the paywall', async (path, expectedIds) => {
  expect(await listGatedControls(path)).toEqual(expectedIds)
})

test.each([
  '/',
  '/activity',
  '/customize',
  '/workouts',
  '/workouts/workout/map',
  '/log/weight',
  '/entries/weight',
  '/settings/access',
  '/settings/sources',
  '/settings/sources/hrv',
  '/settings/stress-alerts',
  '/settings/zones',
  '/about'
])('on %s nothing opens the paywall', async path => {
  expect(await listGatedControls(path)).toEqual([])
})
