import {RefreshControl} from 'react-native'
import {fireEvent, screen, within} from '@testing-library/react-native'

import {createSample, parseTime} from '@test/healthRecords'
import {advanceTime, renderApp, returnToForeground} from '@test/renderApp'

const data = {samples: [createSample('steps', 3000)]}
const laterSteps = {samples: [createSample('steps', 500, '2027-01-10 17:00')]}
const getSteps = () => screen.getByTestId('metric-value-steps')
const getStepsCard = () => within(screen.getByTestId('metric-card-steps'))

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
  await advanceTime()
}

test('pull to refresh reads the store again', async () => {
  const {services} = await renderApp({data})
  services.healthStore.addData(laterSteps)
  await pullToRefresh()
  expect(getSteps()).toHaveTextContent('3,500')
})

test('a slow refresh keeps the last value under a spinner', async () => {
  const {services} = await renderApp({data})
  services.healthStore.configure({delayMs: 20_000})
  await pullToRefresh()
  expect(getSteps()).toHaveTextContent('3,000')
  expect(getStepsCard().getByLabelText('Refreshing')).toBeOnTheScreen()
})

test('a failed refresh keeps the last value and says that it failed', async () => {
  const {services} = await renderApp({data})
  services.healthStore.configure({readError: 'failed'})
  await pullToRefresh()
  expect(getSteps()).toHaveTextContent('3,000')
  expect(getStepsCard().getByText(/Couldn’t refresh/)).toBeOnTheScreen()
})

test('access that was revoked in the background hides the value on return', async () => {
  const {services} = await renderApp({data, behavior: {platform: 'healthConnect'}})
  services.healthStore.configure({deniedReadTypes: ['steps']})
  await returnToForeground()
  expect(getSteps()).toHaveTextContent('Access not granted')
})

test('the dashboard starts the new day at midnight', async () => {
  const {services} = await renderApp({data, now: parseTime('2027-01-10 23:59:50')})
  services.clock.advance(15_000)
  await advanceTime(15_000)
  await advanceTime()
  expect(screen.getByText(/Monday,? 11 January/)).toBeOnTheScreen()
  expect(getSteps()).toHaveTextContent('No data recorded')
})

test('a change of time zone regroups the day', async () => {
  await renderApp({data})
  setTimeZone('America/Los_Angeles')
  await returnToForeground()
  await advanceTime()
  expect(getSteps()).toHaveTextContent('No data recorded')
})
