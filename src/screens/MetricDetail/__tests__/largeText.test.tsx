import {fireEvent, screen, within} from '@testing-library/react-native'

import {createNight, TODAY} from '@test/healthRecords'
import {renderApp} from '@test/renderApp'

function renderSleep(fontScale) {
  const data = {
    sources: [{id: 'watch', name: 'Watch'}],
    sleepIntervals: [createNight('2027-01-09', {stage: 'inBed'}), createNight(TODAY)]
  }
  return renderApp({path: '/metrics/sleep', data, fontScale})
}

test('the readout reserves the space of another night’s badge at 200% text', async () => {
  await renderSleep(2)
  expect(
    within(screen.getAllByTestId('readout-area')[0]).getByText('Time in bed only', {includeHiddenElements: true})
  ).not.toBeVisible()
})

test('the readout keeps the height that it has had', async () => {
  await renderSleep(2)
  const readoutArea = screen.getAllByTestId('readout-area')[0]
  fireEvent(readoutArea, 'layout', {nativeEvent: {layout: {width: 326, height: 210}}})
  expect(readoutArea).toHaveStyle({minHeight: 210})
})

test('a card’s hint has its own row at 200% text', async () => {
  await renderSleep(2)
  expect(screen.getByText('Last 14 nights')).toHaveStyle({width: '100%'})
})

test('the four ranges wrap in pairs at 200% text', async () => {
  await renderSleep(2)
  expect(screen.getByTestId('segment-week')).toHaveStyle({width: '50%'})
  expect(within(screen.getByTestId('segment-week')).getByText('Week').props.adjustsFontSizeToFit).toBeUndefined()
})

test.each([
  [1, 1],
  [2, 2]
])('at font scale %d, weekday and weekend take %d table(s)', async (fontScale, expectedCount) => {
  await renderSleep(fontScale)
  expect(screen.getAllByText('Bedtime', {includeHiddenElements: true})).toHaveLength(expectedCount)
})
