import {act, screen} from '@testing-library/react-native'
import ReorderableList from 'react-native-reorderable-list'

import {dragRow} from '@test/dragRow'
import {createSample, TODAY} from '@test/healthRecords'
import {fireAccessibilityAction, pressButton, pressRole, pressText} from '@test/pressControl'
import {advanceTime, relaunchApp, renderApp} from '@test/renderApp'

const SOURCES = [
  {id: 'watch', name: 'Watch'},
  {id: 'phone', name: 'Phone'}
]

function renderSources({path = '/settings/sources/steps', ...options} = {}) {
  const samples = [
    createSample('steps', 300, '2027-01-09 09:10'),
    createSample('steps', 2000, `${TODAY} 09:10`),
    createSample('steps', 1800, `${TODAY} 09:10`, 'phone'),
    createSample('weight', 70, '2025-03-02 07:00', 'phone')
  ]
  return renderApp({path, data: {sources: SOURCES, samples}, ...options})
}

const listHandles = () => screen.getAllByTestId(/^source-handle-/)
const listSourceIds = () => listHandles().map(handle => handle.props.testID.replace('source-handle-', ''))

function movePhoneUp() {
  fireAccessibilityAction(screen.getByTestId('source-handle-phone'), 'moveUp')
}

it('opens a metric from the list of data sources', async () => {
  await renderSources({path: '/settings/sources'})
  await pressText('Watch · Phone')
  expect(listSourceIds()).toEqual(['watch', 'phone'])
})

it('lists only the metrics that the platform has', async () => {
  await renderSources({path: '/settings/sources', behavior: {platform: 'healthConnect'}})
  expect(screen.queryByTestId('data-sources-standHours')).toBeNull()
  expect(screen.getByTestId('data-sources-steps')).toBeOnTheScreen()
})

it('gives the day of the last data, however old', async () => {
  await renderSources({path: '/settings/sources/weight'})
  expect(screen.getByText('Last data: 2 Mar 2025')).toBeOnTheScreen()
})

it('keeps a dragged order after a relaunch', async () => {
  const {services} = await renderSources()
  const list = screen.getByTestId('source-list')
  await dragRow({list, rows: listHandles(), gestureTestId: 'source-drag', fromIndex: 1, toIndex: 0})
  await relaunchApp(services, '/settings/sources/steps')
  expect(listSourceIds()).toEqual(['phone', 'watch'])
})

it('applies a drop that reaches the handler of an earlier render to the latest order', async () => {
  await renderSources()
  const {onReorder} = screen.UNSAFE_getAllByType(ReorderableList).at(-1).props
  movePhoneUp()
  act(() => onReorder({from: 1, to: 0}))
  expect(listSourceIds()).toEqual(['watch', 'phone'])
})

it('updates the card after a move', async () => {
  await renderSources()
  movePhoneUp()
  await pressButton('Back')
  expect(screen.getByTestId('metric-value-steps')).toHaveTextContent('1,800')
})

it('offers no move beyond the ends of the list', async () => {
  await renderSources()
  const actionNames = listHandles().map(handle => handle.props.accessibilityActions.map(({name}) => name))
  expect(actionNames).toEqual([['moveDown'], ['moveUp']])
})

it('says on the card that every source is off', async () => {
  await renderSources()
  await pressRole('switch', /Watch/)
  await pressRole('switch', /Phone/)
  await pressButton('Back')
  expect(screen.getByTestId('metric-value-steps')).toHaveTextContent('Every source is off')
})

it('keeps the id of a source that this phone lacks', async () => {
  const {store} = await renderSources({config: {sourcePriority: {steps: ['oldWatch']}}})
  movePhoneUp()
  await advanceTime()
  expect(store.getState().config.sourcePriority.steps).toEqual(['phone', 'watch', 'oldWatch'])
})

describe('a reset', () => {
  const config = {sourcePriority: {steps: ['phone', 'watch'], hrv: ['ring']}, disabledSources: {steps: ['watch']}}

  it('restores the default order and turns every source on', async () => {
    await renderSources({config})
    await pressButton('Reset to default')
    expect(listSourceIds()).toEqual(['watch', 'phone'])
    expect(screen.getByRole('switch', {name: /Watch/})).toBeChecked()
  })

  it('can be undone', async () => {
    const {store} = await renderSources({config})
    await pressButton('Reset to default')
    await pressButton('Undo')
    expect(store.getState().config).toMatchObject(config)
  })
})

it.each([
  ['a metric without sources', {path: '/settings/sources/hrv'}, 'No sources yet'],
  ['a denied metric', {behavior: {deniedReadTypes: ['steps']}}, 'Access not granted'],
  ['an unknown metric', {path: '/settings/sources/mood'}, 'Metric not found']
])('explains %s', async (_, options, title) => {
  await renderSources(options)
  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen()
})
