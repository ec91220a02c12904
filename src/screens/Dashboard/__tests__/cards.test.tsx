import {fireEvent, screen, within} from '@testing-library/react-native'

import {createDailySamples, createNight, createSample, TODAY} from '@test/healthRecords'
import {pressElement} from '@test/pressControl'
import {renderApp} from '@test/renderApp'

const getValue = type => screen.getByTestId(`metric-value-${type}`)
const getCard = type => within(screen.getByTestId(`metric-card-${type}`))

test("a card shows today's value with its unit", async () => {
  await renderApp({data: {samples: [createSample('restingHR', 52)]}})
  expect(getValue('restingHR')).toHaveTextContent('52 bpm')
})

test("yesterday's total does not pass for today's", async () => {
  await renderApp({data: {samples: createDailySamples('steps', [9000, null])}})
  expect(getValue('steps')).toHaveTextContent('No data recorded')
})

test('a measurement from an earlier day carries its date', async () => {
  await renderApp({data: {samples: [createSample('weight', 72.5, '2026-06-24 07:00')]}})
  expect(getValue('weight')).toHaveTextContent('72.5 kg')
  expect(getCard('weight').getByText('24 Jun 2026, 07:00')).toBeOnTheScreen()
})

test('the sleep card gives bedtime and wake time', async () => {
  await renderApp({data: {sleepIntervals: [createNight(TODAY, {bedtime: '23:04', wakeTime: '06:40'})]}})
  expect(getValue('sleep')).toHaveTextContent('7 h 36 min')
  expect(getCard('sleep').getByText('23:04 – 06:40')).toBeOnTheScreen()
})

test('time in bed is labelled as such', async () => {
  await renderApp({data: {sleepIntervals: [createNight(TODAY, {stage: 'inBed'})]}})
  expect(getCard('sleep').getByText('Time in bed only')).toBeOnTheScreen()
})

test('a vital is placed against its usual range', async () => {
  await renderApp({data: {samples: createDailySamples('hrv', [50, 52, 50, 52, 50, 52, 50, 70])}})
  expect(getCard('hrv').getByText('Above your usual range')).toBeOnTheScreen()
})

test('a card says so when every source is off', async () => {
  await renderApp({data: {samples: [createSample('steps', 3000)]}, config: {disabledSources: {steps: ['watch']}}})
  expect(getValue('steps')).toHaveTextContent('Every source is off')
})

test('a denied type leaves the other cards readable', async () => {
  await renderApp({
    data: {samples: [createSample('steps', 3000)]},
    behavior: {platform: 'healthConnect', deniedReadTypes: ['sleep']}
  })
  expect(getValue('sleep')).toHaveTextContent('Access not granted')
  expect(getValue('steps')).toHaveTextContent('3,000')
})

test('a failed card loads again on retry', async () => {
  const {services} = await renderApp({
    data: {samples: [createSample('spo2', 97)]},
    behavior: {readError: 'failed', failingTypes: ['spo2']}
  })
  expect(getValue('spo2')).toHaveTextContent('Couldn’t load')
  services.healthStore.configure({readError: null})
  await pressElement(screen.getAllByRole('button', {name: 'Try again'}).at(-1))
  expect(getValue('spo2')).toHaveTextContent('97 %')
})

test('cards show skeletons until the store answers', async () => {
  await renderApp({behavior: {delayMs: 20_000}})
  expect(getCard('steps').getAllByTestId('skeleton')).not.toHaveLength(0)
})

test('types that Health Connect lacks have no card', async () => {
  await renderApp({behavior: {platform: 'healthConnect'}})
  expect(screen.queryByTestId('metric-card-standHours')).toBeNull()
})

test("a tap opens the metric's detail", async () => {
  await renderApp({data: {samples: [createSample('steps', 3000)]}})
  fireEvent.press(screen.getByTestId('metric-card-steps'))
  expect(await screen.findByTestId('latest-value')).toHaveTextContent('3,000')
})
