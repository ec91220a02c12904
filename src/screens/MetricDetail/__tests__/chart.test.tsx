import {act, fireEvent, screen} from '@testing-library/react-native'
import {Rect} from 'react-native-svg'

import {METRIC_TYPES} from '@data/models/metric'
import {createDailySamples} from '@test/healthRecords'
import {pressRole} from '@test/pressControl'

import {renderMetric, selectEarlierValue} from './helpers'

const steps = createDailySamples('steps', [...Array(28).fill(5000), ...Array(6).fill(6000), 7500, 400])

test('the readout shows today’s total so far', async () => {
  await renderMetric('steps', steps)
  expect(screen.getByTestId('latest-value')).toHaveTextContent('400')
  expect(screen.getByTestId('readout-caption')).toHaveTextContent('Total so far')
})

test('an incomplete today does not lower the summary', async () => {
  await renderMetric('steps', steps)
  expect(screen.getByTestId('metric-summary')).toHaveTextContent('Step count is 24% higher than your recent norm.')
})

test('an incomplete today stays out of the statistics', async () => {
  await renderMetric('steps', steps)
  const statistics = ['average', 'minimum', 'maximum'].map(name => screen.getByTestId(`range-${name}`))
  expect(statistics[0]).toHaveTextContent('6,250')
  expect(statistics[1]).toHaveTextContent('6,000')
  expect(statistics[2]).toHaveTextContent('7,500')
})

test('a selected day replaces the readout', async () => {
  await renderMetric('steps', steps)
  await selectEarlierValue(1)
  expect(screen.getByTestId('latest-value')).toHaveTextContent('7,500')
})

test('a selection does not render the bars again', async () => {
  const renderRect = jest.spyOn(Rect.prototype, 'render')
  await renderMetric('steps', steps)
  await act(async () =>
    fireEvent(screen.getByTestId('metric-chart'), 'layout', {nativeEvent: {layout: {width: 300, height: 180}}})
  )
  expect(renderRect).toHaveBeenCalled()
  renderRect.mockClear()

  await selectEarlierValue(3)

  expect(renderRect).not.toHaveBeenCalled()
})

test('a screen reader hears the period and its statistics', async () => {
  await renderMetric('steps', steps)
  const name = 'Steps chart, 4 Jan – 10 Jan 2027. Average 6,250, minimum 6,000, maximum 7,500.'
  expect(screen.getByRole('adjustable', {name})).toBeOnTheScreen()
})

test('the usual range is the mean ± 1 standard deviation of the previous 30 days', async () => {
  await renderMetric('restingHR', createDailySamples('restingHR', [48, 48, 48, 52, 56, 56, 56, 90]))
  expect(screen.getByText('Usual range 48–56')).toBeOnTheScreen()
})

test('the usual range of a flat series is one value', async () => {
  await renderMetric('spo2', createDailySamples('spo2', Array(10).fill(98)))
  expect(screen.getByText('Usual range 98')).toBeOnTheScreen()
})

test('the minimum and maximum of heart rate are single readings', async () => {
  const samples = [
    ...createDailySamples('heartRate', [45, 60], 'watch', '04:00'),
    ...createDailySamples('heartRate', [171, 190])
  ]
  await renderMetric('heartRate', samples)
  expect(screen.getByTestId('range-minimum')).toHaveTextContent('45 bpm')
  expect(screen.getByTestId('range-maximum')).toHaveTextContent('171 bpm')
})

test('without a value today, the readout shows the latest day and names it', async () => {
  await renderMetric('vo2max', createDailySamples('vo2max', [48.2, null]))
  expect(screen.getByTestId('latest-value')).toHaveTextContent(/48\.2/)
  expect(screen.getByText('Yesterday')).toBeOnTheScreen()
})

test('a measurement from before the period is still shown', async () => {
  await renderMetric('vo2max', createDailySamples('vo2max', [47.1, ...Array(50).fill(null)]))
  expect(screen.getByTestId('latest-value')).toHaveTextContent(/47\.1/)
  expect(screen.getByText('No data in this period')).toBeOnTheScreen()
})

test('a Year chart of a total reads buckets and no samples', async () => {
  const {services} = await renderMetric('steps', steps, {isPro: true})
  const query = jest.spyOn(services.healthStore, 'query')
  await pressRole('tab', 'Year')
  expect(screen.getByText('January 2027')).toBeOnTheScreen()
  expect(query).not.toHaveBeenCalled()
})

test.each(METRIC_TYPES)('%s has an about text', async type => {
  await renderMetric(type, [])
  expect(screen.getByTestId('metric-about')).toHaveTextContent(/^[A-Z].{60,}\.$/)
})

test.each([
  ['healthKit', /records it as SDNN/],
  ['healthConnect', /records it as RMSSD/]
])('on %s the about text names the HRV measure', async (platform, expected) => {
  await renderMetric('hrv', [], {behavior: {platform}})
  expect(screen.getByTestId('metric-about')).toHaveTextContent(expected)
})
