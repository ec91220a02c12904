import {act, screen} from '@testing-library/react-native'

import {HOUR_MS} from '@data/models/time'
import {getDayStart} from '@domain/time/days'
import {updateConfig} from '@store/configSlice'
import {createDailySamples, TODAY} from '@test/healthRecords'
import {pressButton, pressRole} from '@test/pressControl'
import {advanceTime} from '@test/renderApp'

import {renderMetric, selectEarlierValue} from './helpers'

const watchSamples = createDailySamples('restingHR', [50, 52, null, 54])
const samples = [...watchSamples, ...createDailySamples('restingHR', [null, 55, 61, 59], 'ring')]
const config = {sourcePriority: {restingHR: ['watch', 'ring']}}

async function renderComparison(type = 'restingHR', metricSamples = samples, options = {}) {
  const result = await renderMetric(type, metricSamples, {config, isPro: true, ...options})
  await pressButton('Compare source')
  return result
}

function expectComparedValues(first, second) {
  expect(screen.getByTestId('compared-value-1')).toHaveTextContent(first)
  expect(screen.getByTestId('compared-value-2')).toHaveTextContent(second)
}

describe('the source picker', () => {
  test('limits the chart to one source', async () => {
    await renderMetric('restingHR', samples, {config})
    await pressButton('Source: All sources')
    await pressRole('radio', 'Ring')
    expect(screen.getByTestId('latest-value')).toHaveTextContent('59 bpm')
  })

  test('omits a source that is turned off', async () => {
    await renderMetric('restingHR', samples, {config: {disabledSources: {restingHR: ['ring']}}})
    await pressButton('Source: All sources')
    expect(screen.getAllByRole('radio')).toHaveLength(2)
  })

  test('returns to all sources when the picked one is turned off', async () => {
    const {store} = await renderMetric('restingHR', samples, {config})
    await pressButton('Source: All sources')
    await pressRole('radio', 'Ring')
    act(() => void store.dispatch(updateConfig({disabledSources: {restingHR: ['ring']}})))
    await advanceTime()
    expect(screen.getByRole('button', {name: 'Source: All sources'})).toBeOnTheScreen()
  })
})

test('the picker’s placeholder, which its first render shows, is the translated choice', async () => {
  await renderMetric('restingHR', samples, {config: {...config, language: 'de'}})
  expect(screen.UNSAFE_getByProps({listMode: 'SCROLLVIEW'}).props.placeholder).toBe('Alle Quellen')
})

test('the contributing source follows the selected day', async () => {
  await renderMetric('restingHR', samples, {config})
  expect(screen.getByTestId('contributing-sources')).toHaveTextContent('Today · data from Watch')
  await selectEarlierValue(1)
  expect(screen.getByTestId('contributing-sources')).toHaveTextContent('Yesterday · data from Ring')
})

describe('Compare source', () => {
  test('gives each source’s average', async () => {
    await renderComparison()
    expectComparedValues('52 bpm', '58 bpm')
  })

  test('gives the mean difference over the days that both recorded', async () => {
    await renderComparison()
    expect(screen.getByTestId('mean-difference')).toHaveTextContent('−4 bpm')
    expect(screen.getByTestId('common-day-count')).toHaveTextContent('2')
  })

  test('shows both values of a selected day', async () => {
    await renderComparison()
    await selectEarlierValue(1)
    expectComparedValues('–', '61 bpm')
  })

  test('swaps the sources rather than comparing one with itself', async () => {
    await renderComparison()
    await pressButton('First source: Watch')
    await pressRole('radio', 'Ring')
    expectComparedValues('58 bpm', '52 bpm')
  })

  test('ends with all sources', async () => {
    await renderComparison()
    await pressButton('Stop comparing')
    expect(screen.getByTestId('latest-value')).toHaveTextContent('54 bpm')
  })

  test('explains why one source cannot be compared', async () => {
    await renderComparison('restingHR', watchSamples)
    expect(screen.getByText(/Only Watch provides this metric/)).toBeOnTheScreen()
  })

  test('compares weights in the selected unit', async () => {
    const weights = [...createDailySamples('weight', [80], 'phone'), ...createDailySamples('weight', [79], 'watch')]
    await renderComparison('weight', weights, {config: {units: 'imperial'}})
    expect(screen.getByTestId('mean-difference')).toHaveTextContent('+2.2 lb')
  })

  test('compares sleep durations', async () => {
    const start = getDayStart(TODAY)
    const sleepIntervals = [
      {stage: 'asleep', sourceId: 'ring', start, end: start + 7.5 * HOUR_MS},
      {stage: 'asleep', sourceId: 'watch', start, end: start + 7 * HOUR_MS}
    ]
    await renderComparison('sleep', [], {sleepIntervals})
    expectComparedValues('7 h 30 min', '7 h')
  })
})
