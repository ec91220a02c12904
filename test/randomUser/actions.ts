import {act} from '@testing-library/react-native'
import {bisectRight, cumsum} from 'd3-array'

import {openPath, PATHS_BY_SCREEN} from '../deepLinks'
import {advanceTime, returnToForeground} from '../renderApp'
import {dragCard, dragSource} from './drags'
import {ELEMENT_ACTIONS} from './elementActions'
import {recoverFromFaults, startFault} from './faults'
import {changeTimeZone, crossMidnight} from './timeChanges'
import {logWeight, rateWorkout} from './writes'

const UNUSUAL_PATHS = [
  ...['/metrics', '/log', '/entries', '/settings/sources', '/workouts'].map(path => `${path}/constructor`),
  ...['/workouts/deleted/map', '/workouts/deleted/card', '/log/steps', '/log/weight?clientId=deleted&time=noon'],
  ...['/metrics/steps', '/metrics/sleep', '/metrics/weight', '/activity', '/readiness', '/training-load'].flatMap(
    path => ['2026-12-17', '2027-02-31', '0001-01-01'].map(day => `${path}?day=${day}`)
  )
]

function goBack({screen: {sheet, navigation}}) {
  act(() => (sheet ? sheet.props.onRequestClose() : navigation.goBack()))
  return advanceTime(0)
}

/** A link opens nothing during onboarding, so a screen that the run has not reached comes first. */
function pickPath(session, log) {
  const screenNames = Object.keys(PATHS_BY_SCREEN)
  const unvisitedNames = screenNames.filter(name => !session.coverage.has(name))
  const screenName = session.pickLeastUsed(unvisitedNames.length > 0 ? unvisitedNames : screenNames)
  const path = session.pickLeastUsed(PATHS_BY_SCREEN[screenName])
  log(path)
  return path
}

function openUnusualPath(session, log) {
  const path = session.pickLeastUsed(UNUSUAL_PATHS)
  log(path)
  return openPath(path, 0)
}

/** Onboarding takes few actions, so a fault that starts at random would seldom meet it. */
async function reinstallApp(session, log) {
  await session.reinstallApp(session.random.pickItem(['/', '/privacy', '/readiness']))
  if (session.random.getBoolean(0.7)) await startFault(session, log)
}

const canGoBack = ({screen: {sheet, navigation}}) => sheet || navigation.canGoBack()

const PENDING_OUTCOME_FACTOR = 4

/**
 * `weight` is an action's relative frequency, which is higher until the action has run and reached any `outcome`.
 * Only an action with `isInput` may change a setting.
 */
export const ACTIONS = [
  {name: 'press', weight: 48, isInput: true, ...ELEMENT_ACTIONS.press},
  {name: 'double press', weight: 4, isInput: true, ...ELEMENT_ACTIONS.doublePress},
  {name: 'long press', weight: 2, ...ELEMENT_ACTIONS.longPress},
  {name: 'type', weight: 15, isInput: true, ...ELEMENT_ACTIONS.type},
  {name: 'step', weight: 14, isInput: true, ...ELEMENT_ACTIONS.step},
  {name: 'refresh', weight: 3, ...ELEMENT_ACTIONS.refresh},
  {name: 'back', weight: 8, isAvailable: canGoBack, run: goBack},
  {name: 'open link', weight: 10, run: (session, log) => openPath(pickPath(session, log), 0)},
  {name: 'open unusual link', weight: 3, run: openUnusualPath},
  {name: 'log weight', weight: 1.5, outcome: 'sample written', run: logWeight},
  {name: 'rate workout', weight: 1.5, isInput: true, outcome: 'saved rating checked', run: rateWorkout},
  {name: 'drag card', weight: 1.5, isInput: true, outcome: 'card order checked', run: dragCard},
  {name: 'drag source', weight: 1.5, isInput: true, outcome: 'source order checked', run: dragSource},
  {name: 'foreground', weight: 1, run: returnToForeground},
  {name: 'relaunch', weight: 1.5, run: (session, log) => session.relaunchApp(pickPath(session, log))},
  // During a fault, reads of the old process would still be pending.
  {name: 'reinstall', weight: 3, isInput: true, isAvailable: session => !session.hasFault, run: reinstallApp},
  {name: 'midnight', weight: 1.5, run: crossMidnight},
  {name: 'time zone', weight: 2, run: changeTimeZone},
  {name: 'fault', weight: 6, run: startFault},
  {name: 'recover', weight: 4, isAvailable: session => session.hasFault, run: recoverFromFaults}
]

export function pickAction(session) {
  const actions = ACTIONS.filter(({isAvailable}) => !isAvailable || isAvailable(session))
  const cumulativeWeights = cumsum(actions, ({name, weight, outcome = name}) =>
    session.coverage.has(outcome) ? weight : weight * PENDING_OUTCOME_FACTOR
  )
  return actions[bisectRight(cumulativeWeights, session.random.getUniform(0, cumulativeWeights.at(-1)))]
}
