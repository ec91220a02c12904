import {screen} from '@testing-library/react-native'

import {createSample} from '@test/healthRecords'
import {renderApp} from '@test/renderApp'

function renderActivity(samples) {
  return renderApp({path: '/activity', data: {samples}})
}

it('says what to do on a day without activity', async () => {
  await renderActivity([])
  expect(screen.getByText('No activity recorded')).toBeOnTheScreen()
})

it('counts steps as activity, although they have no ring', async () => {
  await renderActivity([createSample('steps', 3000)])
  expect(screen.queryByText('No activity recorded')).toBeNull()
})

it('charts only the types that have data', async () => {
  await renderActivity([createSample('steps', 3000)])
  expect(screen.getAllByTestId(/^hourly-chart-/).map(chart => chart.props.testID)).toEqual(['hourly-chart-steps'])
})
