import {act, fireEvent} from '@testing-library/react-native'

import {getText} from '../focusedScreen'
import {fireAccessibilityAction} from '../pressControl'
import {advanceTime} from '../renderApp'

const TYPED_TEXTS = ['72.5', '80,25', '175', '55', '21', '1990', '８０', '', ' ', '.', '-3', '0', '1e999', 'run', '🙂']
const PICKER_TEXTS = ['2027-01-03', '2026-12-24', '2027-06-01', '00:00', '23:59']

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
  for (let index = 0; index < count; index++) fireAccessibilityAction(element, name)
}

function pullToRefresh(element) {
  const control = element.find(({props}) => props.onRefresh && 'refreshing' in props)
  act(() => void control.props.onRefresh())
}

export function pressTwice(element) {
  fireEvent.press(element)
  fireEvent.press(element)
}

export const ELEMENT_ACTIONS = {
  press: createElementAction(isPressable, element => fireEvent.press(element)),
  doublePress: createElementAction(isPressable, pressTwice),
  longPress: createElementAction(isPressable, element => fireEvent(element, 'longPress')),
  type: createElementAction(isTextField, typeText),
  step: createElementAction(hasAccessibilityActions, performAccessibilityActions),
  refresh: createElementAction(isRefreshable, pullToRefresh)
}
