import {act, screen} from '@testing-library/react-native'
import ReorderableList from 'react-native-reorderable-list'

import {dragRow} from '@test/dragRow'
import {fireAccessibilityAction} from '@test/pressControl'
import {relaunchApp, renderApp} from '@test/renderApp'

import * as cardTitle from '../components/CardTitle'

const getCards = () => screen.getAllByTestId(/^metric-card-/)
const listFirstCards = () =>
  getCards()
    .slice(0, 3)
    .map(card => card.props.testID.replace('metric-card-', ''))

function dragCard(fromIndex, toIndex) {
  return dragRow({
    list: screen.getByTestId('dashboard-list'),
    rows: getCards(),
    gestureTestId: 'card-drag',
    fromIndex,
    toIndex
  })
}

test('acceptance 2: a card dragged from position 3 to 1 is first after a relaunch', async () => {
  const {services} = await renderApp()
  expect(listFirstCards()).toEqual(['sleep', 'restingHR', 'steps'])
  await dragCard(2, 0)
  await relaunchApp(services)
  expect(listFirstCards()).toEqual(['steps', 'sleep', 'restingHR'])
})

test('a drag renders none of the cards that stay in place', async () => {
  await renderApp()
  const titleSpy = jest.spyOn(cardTitle, 'CardTitle')
  await dragCard(2, 0)
  const renderedTypes = new Set(titleSpy.mock.calls.map(([props]) => props.type))
  titleSpy.mockRestore()
  expect(renderedTypes).toEqual(new Set(['steps', 'sleep', 'restingHR']))
})

test('a screen reader action moves a card', async () => {
  await renderApp()
  fireAccessibilityAction(screen.getByTestId('metric-card-steps'), 'moveUp')
  expect(listFirstCards()).toEqual(['sleep', 'steps', 'restingHR'])
})

test('the first card cannot move up', async () => {
  await renderApp()
  fireAccessibilityAction(screen.getByTestId('metric-card-sleep'), 'moveUp')
  expect(listFirstCards()).toEqual(['sleep', 'restingHR', 'steps'])
})

test('a drop that reaches the handler of an earlier render moves the dragged card', async () => {
  await renderApp()
  const {onReorder} = screen.UNSAFE_getByType(ReorderableList).props
  fireAccessibilityAction(screen.getByTestId('metric-card-steps'), 'moveUp')
  act(() => onReorder({from: 2, to: 0}))
  expect(listFirstCards()).toEqual(['restingHR', 'sleep', 'steps'])
})
