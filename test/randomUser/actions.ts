import {act, fireEvent, screen} from '@testing-library/react-native'
import {bisectRight, cumsum} from 'd3-array'

import {openPath, PATHS_BY_SCREEN, WORKOUT_IDS} from '../deepLinks'
import {getText} from '../focusedScreen'
import {advanceTime, returnToForeground} from '../renderApp'
import {crossMidnight, FAULTS, recoverFromFaults} from './faults'

const TYPED_TEXTS = ['72.5', '80,25', '175', '55', '21', '1990', '８０', '', ' ', '.', '-3', '0', '1e999', 'run', '🙂']
const PICKER_TEXTS = ['2027-01-03', '2026-12-24', '2027-06-01', '00:00', '23:59']

const UNUSUAL_PATHS = [
  ...['/metrics', '/log', '/entries', '/settings/sources', '/workouts'].map(path => `${path}/constructor`),
  ...['/workouts/deleted/map', '/workouts/deleted/card', '/log/steps', '/log/weight?clientId=deleted&time=noon'],
  ...['/metrics/steps', '/metrics/sleep', '/metrics/weight', '/activity', '/readiness', '/training-load'].flatMap(
    path => ['2026-12-17', '2027-02-31', '0001-01-01'].map(day => `${path}?day=${day}`)
  )
]

const isPressable = ({props}) => props.accessible && props.onStartShouldSetResponder?.()
const isTextField = ({type}) => type === 'TextInput'
const hasAccessibilityActions = ({props}) => props.accessibilityActions?.length > 0 && props.onAccessibilityAction
const isRefreshable = ({props}) => props.refreshControl

function describeElement(element) {
  const {testID, accessibilityLabel, 'aria-label': ariaLabel} = element.props
  return testID ?? accessibilityLabel ?? ariaLabel ?? getText(element)
}

/** An action on one element that matches `isTarget`. It is available only while the screen has one. */
function createElementAction(isTarget, operate) {
  const listTargets = session => session.screen.touchableElements.filter(isTarget)
  return {
    isAvailable: session => listTargets(session).length > 0,
    run(session, log) {
      // Without their digits, the days of a calendar or the rows of a list count as one control.
      const getKey = target => `${session.screen.route.name} ${describeElement(target).replace(/\d/g, '')}`
      const element = session.pickLeastUsed(listTargets(session), getKey)
      log(describeElement(element))
      operate(element, session, log)
      return advanceTime(0)
    }
  }
}

function typeText(element, {random}, log) {
  const text = random.pickItem(element.props.testID === 'date-time-picker' ? PICKER_TEXTS : TYPED_TEXTS)
  log(JSON.stringify(text))
  fireEvent.changeText(element, text)
  if (random.getBoolean(0.3)) fireEvent(element, 'submitEditing')
}

function performAccessibilityActions(element, {random}, log) {
  const {name} = random.pickItem(element.props.accessibilityActions)
  const count = random.pickItem([1, 2, 5])
  log(`${name} × ${count}`)
  for (let index = 0; index < count; index++)
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName: name}})
}

function pullToRefresh(element) {
  const control = element.find(({props}) => props.onRefresh && 'refreshing' in props)
  act(() => void control.props.onRefresh())
}

function pressTwice(element) {
  fireEvent.press(element)
  fireEvent.press(element)
}

function goBack({screen: {sheet, navigation}}) {
  act(() => (sheet ? sheet.props.onRequestClose() : navigation.goBack()))
  return advanceTime(0)
}

function pickPath(session, log) {
  const screenName = session.pickLeastUsed(Object.keys(PATHS_BY_SCREEN))
  const path = session.pickLeastUsed(PATHS_BY_SCREEN[screenName])
  log(path)
  return path
}

function openUnusualPath(session, log) {
  const path = session.pickLeastUsed(UNUSUAL_PATHS)
  log(path)
  return openPath(path, 0)
}

/** A fault can keep the control from appearing. */
async function pressIfPresent(testID, press = fireEvent.press) {
  const element = screen.queryByTestId(testID)
  if (element) press(element)
  await advanceTime(100)
}

/** The second save is the retry that a user makes after an error. */
async function logWeight(session) {
  await openPath('/log/weight')
  session.readScreen()
  const input = screen.queryByTestId('measurement-input')
  if (input) fireEvent.changeText(input, session.random.getUniform(70, 90).toFixed(1))
  await advanceTime(100)
  await pressIfPresent('measurement-save', pressTwice)
  await pressIfPresent('measurement-save')
}

async function rateWorkout({random}) {
  await openPath(`/workouts/${random.pickItem(WORKOUT_IDS)}`)
  for (const testID of ['rate-effort', `effort-${random.pickItem([2, 5, 7, 10])}`, 'effort-save'])
    await pressIfPresent(testID)
}

async function startFault(session, log) {
  const name = session.pickLeastUsed(Object.keys(FAULTS))
  log(name)
  session.coverage.add(name)
  session.hasFault = true
  FAULTS[name](session)
  if (session.random.getBoolean(0.5)) await returnToForeground()
}

/** `weight` is an action's relative frequency. Only an action with `isInput` may change a setting. */
export const ACTIONS = [
  {name: 'press', weight: 48, isInput: true, ...createElementAction(isPressable, element => fireEvent.press(element))},
  {name: 'double press', weight: 4, isInput: true, ...createElementAction(isPressable, pressTwice)},
  {name: 'long press', weight: 2, ...createElementAction(isPressable, element => fireEvent(element, 'longPress'))},
  {name: 'type', weight: 15, isInput: true, ...createElementAction(isTextField, typeText)},
  {
    name: 'step',
    weight: 14,
    isInput: true,
    ...createElementAction(hasAccessibilityActions, performAccessibilityActions)
  },
  {name: 'refresh', weight: 3, ...createElementAction(isRefreshable, pullToRefresh)},
  {
    name: 'back',
    weight: 8,
    isAvailable: ({screen: {sheet, navigation}}) => sheet || navigation.canGoBack(),
    run: goBack
  },
  {name: 'open link', weight: 9, run: (session, log) => openPath(pickPath(session, log), 0)},
  {name: 'open unusual link', weight: 3, run: openUnusualPath},
  {name: 'log weight', weight: 1.5, run: logWeight},
  {name: 'rate workout', weight: 1.5, isInput: true, run: rateWorkout},
  {name: 'foreground', weight: 1, run: returnToForeground},
  {name: 'relaunch', weight: 1.5, run: (session, log) => session.relaunchApp(pickPath(session, log))},
  {name: 'midnight', weight: 1.5, run: crossMidnight},
  {name: 'fault', weight: 6, run: startFault},
  {name: 'recover', weight: 4, isAvailable: session => session.hasFault, run: recoverFromFaults}
]

export function pickAction(session) {
  const actions = ACTIONS.filter(({isAvailable}) => !isAvailable || isAvailable(session))
  const cumulativeWeights = cumsum(actions, ({weight}) => weight)
  return actions[bisectRight(cumulativeWeights, session.random.getUniform(0, cumulativeWeights.at(-1)))]
}
