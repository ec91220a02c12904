import {screen} from '@testing-library/react-native'
import {range} from 'd3-array'

import {openPath} from '../deepLinks'
import {dragRow} from '../dragRow'
import {returnToForeground} from '../renderApp'

const CARD_LIST = {testId: 'dashboard-list', rowTestId: /^metric-card-/, gestureTestId: 'card-drag'}
const SOURCE_LIST = {testId: 'source-list', rowTestId: /^source-handle-/, gestureTestId: 'source-drag'}
const TYPES_WITH_SEVERAL_SOURCES = ['sleep', 'hrv', 'weight']

/** Returns whether a drag was checked, which a fault prevents when it keeps the rows from appearing. */
async function dragRandomRow({testId, rowTestId, gestureTestId}, {random}, log) {
  const listRowIds = () => screen.queryAllByTestId(rowTestId).map(row => row.props.testID)
  const rowIds = listRowIds()
  if (rowIds.length < 2) return false

  const fromIndex = random.pickItem(range(rowIds.length))
  const toIndex = random.pickItem(range(rowIds.length).filter(index => index !== fromIndex))
  const isRefreshed = random.getBoolean(0.5)
  log(`${rowIds[fromIndex]} from ${fromIndex} to ${toIndex}${isRefreshed ? ', with a refresh' : ''}`)
  await dragRow({
    list: screen.getByTestId(testId),
    rows: screen.getAllByTestId(rowTestId),
    gestureTestId,
    fromIndex,
    toIndex,
    beforeDrop: isRefreshed ? returnToForeground : undefined
  })
  if (listRowIds().length !== rowIds.length) return false

  expect(listRowIds()).toEqual(rowIds.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, rowIds[fromIndex]))
  return true
}

export async function dragCard(session, log) {
  await openPath('/')
  if (await dragRandomRow(CARD_LIST, session, log)) session.coverage.add('card order checked')
}

export async function dragSource(session, log) {
  // A gesture's test id must be unique, so this first closes any other source list.
  await openPath('/', 0)
  await openPath(`/settings/sources/${session.pickLeastUsed(TYPES_WITH_SEVERAL_SOURCES)}`)
  if (await dragRandomRow(SOURCE_LIST, session, log)) session.coverage.add('source order checked')
}
