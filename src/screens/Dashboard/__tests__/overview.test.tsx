import {onlineManager} from '@tanstack/react-query'
import {fireEvent, screen, within} from '@testing-library/react-native'

import {createDailySamples, createSample, parseTime} from '@test/healthRecords'
import {fireAccessibilityAction, pressButton, pressElement} from '@test/pressControl'
import {renderApp, returnToForeground} from '@test/renderApp'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'

const FRIDAY_RUN = {
  id: 'run',
  activityType: 'running',
  start: parseTime('2027-01-08 08:00'),
  end: parseTime('2027-01-08 08:50'),
  distanceM: 10_000,
  sourceId: 'watch'
}

async function chooseDay(day) {
  fireEvent.press(screen.getByRole('button', {name: 'Choose a day'}))
  await pressElement(await screen.findByTestId(`calendar-day-${day}`))
}

test('acceptance 11: without a network the dashboard and charts load', async () => {
  const onlineSpy = jest.spyOn(onlineManager, 'isOnline').mockReturnValue(false)
  const services = createFakeServices({data: {samples: createDailySamples('steps', [5000, 3000])}})
  services.billing.configure({isReachable: false})
  await renderApp({services})
  expect(screen.getByTestId('metric-value-steps')).toHaveTextContent('3,000')
  fireEvent.press(screen.getByTestId('metric-card-steps'))
  expect(await screen.findByTestId(/chart$/)).toBeOnTheScreen()
  onlineSpy.mockRestore()
})

test('an empty store shows the connect hint', async () => {
  await renderApp()
  expect(screen.getByText('No health data yet')).toBeOnTheScreen()
})

describe('without Health Connect', () => {
  const behavior = {platform: 'healthConnect', availability: 'installRequired'}

  test('the install hint replaces the cards', async () => {
    await renderApp({behavior})
    expect(screen.getByText('Health Connect is needed')).toBeOnTheScreen()
    expect(screen.queryByTestId('metric-card-steps')).not.toBeOnTheScreen()
  })

  test('the cards appear once it is installed', async () => {
    const {services} = await renderApp({behavior, data: {samples: [createSample('steps', 3000)]}})
    services.healthStore.configure({availability: 'available'})
    await returnToForeground()
    expect(await screen.findByTestId('metric-value-steps')).toHaveTextContent('3,000')
  })
})

test('the rings use the goals of the store before those of the settings', async () => {
  await renderApp({data: {samples: [createSample('activeEnergy', 486)], ringGoals: {activeEnergy: 600}}})
  expect(screen.getByTestId('ring-value-activeEnergy')).toHaveTextContent('486 / 600 kcal')
})

test('the rings open the day hour by hour', async () => {
  const samples = [createSample('steps', 400, '2027-01-10 08:10'), createSample('steps', 900, '2027-01-10 12:30')]
  await renderApp({data: {samples}})
  fireEvent.press(screen.getByTestId('rings-card'))
  const chart = await screen.findByRole('adjustable', {name: 'Steps by hour, 1,300 in total'})
  fireAccessibilityAction(chart, 'decrement')
  expect(chart).toHaveAccessibilityValue({text: '12:00 – 13:00: 900'})
})

test('a change of 5% or more is a sentence that opens its metric', async () => {
  const values = [...Array(28).fill(50), ...Array(7).fill(47)]
  await renderApp({data: {samples: createDailySamples('restingHR', values)}})
  fireEvent.press(screen.getByText('Resting heart rate is 6% lower than your recent norm.'))
  expect(await screen.findByTestId('latest-value')).toHaveTextContent('47 bpm')
})

describe('another day', () => {
  const data = {samples: createDailySamples('steps', [7000, 5000, 3000]), workouts: [FRIDAY_RUN]}

  test('the cards show the chosen day', async () => {
    await renderApp({data})
    await chooseDay('2027-01-08')
    expect(screen.getByTestId('metric-value-steps')).toHaveTextContent('7,000')
  })

  test.each(['healthKit', 'healthConnect'])("the day's workouts appear with their distance on %s", async platform => {
    await renderApp({data, behavior: {platform}})
    await chooseDay('2027-01-08')
    expect(within(screen.getByTestId('workout-row-run')).getByText('10.00 km')).toBeOnTheScreen()
  })

  test('one tap leads back to today', async () => {
    await renderApp({data})
    await chooseDay('2027-01-08')
    await pressButton('Back to today')
    expect(screen.getByTestId('metric-value-steps')).toHaveTextContent('3,000')
  })

  test("the calendar names each day's Readiness", async () => {
    await renderApp({data: {samples: createDailySamples('hrv', [...Array(10).fill(50), 52])}})
    fireEvent.press(screen.getByRole('button', {name: 'Choose a day'}))
    expect(await screen.findByLabelText(/10 January, Readiness 65, Well recovered/)).toBeOnTheScreen()
  })
})

test('a store with only workouts does not count as empty', async () => {
  await renderApp({data: {workouts: [FRIDAY_RUN]}})
  expect(screen.queryByText('No health data yet')).not.toBeOnTheScreen()
})
