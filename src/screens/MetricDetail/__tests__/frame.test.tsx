import {screen} from '@testing-library/react-native'

import {getDayStart} from '@domain/time/days'
import {createDailySamples} from '@test/healthRecords'
import {pressButton, pressRole} from '@test/pressControl'

import {renderMetric, selectEarlierValue} from './helpers'

/** 1,000 on 2 December, rising by 100 a day to 4,900 today. */
const steps = createDailySamples(
  'steps',
  Array.from({length: 40}, (_, index) => 1000 + index * 100)
)

function getPeriodLabel() {
  return screen.getByTestId('period-label')
}

describe('periods', () => {
  test('stepping back shows the previous week', async () => {
    await renderMetric('steps', steps)
    await pressButton('Previous period')
    expect(getPeriodLabel()).toHaveTextContent('28 Dec 2026 – 3 Jan 2027')
    expect(screen.getByTestId('range-average')).toHaveTextContent('3,900')
  })

  test('the current period has no next one', async () => {
    await renderMetric('steps', steps)
    expect(screen.getByRole('button', {name: 'Next period'})).toBeDisabled()
  })

  test('the day param opens its period and its value', async () => {
    await renderMetric('steps?day=2026-12-23', steps)
    expect(getPeriodLabel()).toHaveTextContent('21 Dec – 27 Dec 2026')
    expect(screen.getByTestId('latest-value')).toHaveTextContent('3,100')
  })

  test('the summary of an earlier day gives its date', async () => {
    await renderMetric('steps?day=2027-01-05', steps)
    expect(screen.getByTestId('metric-summary')).toHaveTextContent(/^As of 5 Jan 2027: /)
  })

  test('an invalid day param opens the current period', async () => {
    await renderMetric('steps?day=2026-13-45', steps)
    expect(getPeriodLabel()).toHaveTextContent('4 Jan – 10 Jan 2027')
  })

  test('a change of range stays at the same point in time', async () => {
    await renderMetric('steps?day=2026-12-03', steps)
    await pressRole('tab', 'Month')
    expect(getPeriodLabel()).toHaveTextContent('12 Nov – 11 Dec 2026')
  })

  test('Today returns to the current period', async () => {
    await renderMetric('steps?day=2026-12-03', steps)
    await pressButton('Today')
    expect(getPeriodLabel()).toHaveTextContent('4 Jan – 10 Jan 2027')
  })

  test('a saved entry returns the chart to the current period', async () => {
    await renderMetric('weight', createDailySamples('weight', [80, null]))
    await pressButton('Previous period')
    await pressButton('Log weight')
    await pressButton('Save')
    expect(getPeriodLabel()).toHaveTextContent('12 Dec 2026 – 10 Jan 2027')
  })

  test('a change of range clears the selection', async () => {
    await renderMetric('steps', steps)
    await selectEarlierValue(3)
    await pressRole('tab', 'Month')
    expect(screen.getByTestId('latest-value')).toHaveTextContent('4,900')
  })
})

describe('the Star toggle', () => {
  test('makes the metric the Star Metric', async () => {
    const {store} = await renderMetric('steps', steps)
    await pressButton('Star Metric')
    expect(store.getState().config.starMetric).toBe('steps')
  })

  test('restores the previous Star Metric on a second tap', async () => {
    const {store} = await renderMetric('steps', steps, {config: {starMetric: 'hrv'}})
    await pressButton('Star Metric')
    await pressButton('Star Metric')
    expect(store.getState().config.starMetric).toBe('hrv')
  })

  test('explains how to replace the default Star Metric', async () => {
    await renderMetric('sleep', [])
    await pressButton('Star Metric')
    expect(screen.getByText('To change it, tap the star on another metric.')).toBeOnTheScreen()
  })
})

describe('states', () => {
  test('an unknown metric says so', async () => {
    await renderMetric('mood', [])
    expect(screen.getByText('Metric not found')).toBeOnTheScreen()
  })

  test('an empty metric on HealthKit says how to check access', async () => {
    await renderMetric('spo2', [], {behavior: {platform: 'healthKit'}})
    expect(screen.getByText(/open Health, tap your picture/)).toBeOnTheScreen()
  })

  test('a denied metric opens the access settings', async () => {
    const {services} = await renderMetric('steps', steps, {
      behavior: {platform: 'healthConnect', deniedReadTypes: ['steps']}
    })
    const openAccessSettings = jest.spyOn(services.healthStore, 'openAccessSettings')
    await pressButton('Open Settings')
    expect(openAccessSettings).toHaveBeenCalled()
  })

  test('a metric that the platform lacks says so and cannot be starred', async () => {
    await renderMetric('daylightMin', [], {behavior: {platform: 'healthConnect'}})
    expect(screen.getByText('Not available on this phone')).toBeOnTheScreen()
    expect(screen.queryByRole('button', {name: 'Star Metric'})).toBeNull()
  })

  test('a period before the readable history says why it is empty', async () => {
    const behavior = {platform: 'healthConnect', historyStart: getDayStart('2026-12-20')}
    await renderMetric('steps?day=2026-12-05', steps, {behavior})
    expect(screen.getByText(/lets Tidemark read from 20 Dec 2026 on/)).toBeOnTheScreen()
  })

  test('a retry after a failed read loads the chart and the source picker', async () => {
    const {services} = await renderMetric('steps', steps, {behavior: {readError: 'failed', failingTypes: 'all'}})
    services.healthStore.configure({readError: null})
    await pressButton('Try again')
    expect(screen.getByTestId('latest-value')).toHaveTextContent('4,900')
    expect(screen.getByRole('button', {name: 'Source: All sources'})).toBeOnTheScreen()
  })

  test('with every source off, the screen says so', async () => {
    await renderMetric('steps', steps, {config: {disabledSources: {steps: ['watch']}}})
    expect(screen.getByText('All sources are off')).toBeOnTheScreen()
  })
})
