import {screen, within} from '@testing-library/react-native'

import {Chart} from '@components/charts/Chart'
import {createNight, listTrailingDays, TODAY} from '@test/healthRecords'
import {fireAccessibilityAction, pressElement, pressTestId} from '@test/pressControl'
import {renderApp, returnToForeground} from '@test/renderApp'

const SOURCES = [{id: 'watch', name: 'Watch'}]

function renderSleep(sleepIntervals, options = {}) {
  return renderApp({path: '/metrics/sleep', data: {sources: SOURCES, sleepIntervals}, ...options})
}

function decrementSelection(chartName, stepCount) {
  for (let step = 0; step < stepCount; step++) {
    const chart = screen.getByRole('adjustable', {name: chartName})
    fireAccessibilityAction(chart, 'decrement')
  }
}

const createNap = day => createNight(day, {bedtime: '14:00', wakeTime: '14:25'})

it('shows the main sleep with its nap apart', async () => {
  await renderSleep([createNight(TODAY, {wakeTime: '06:20'}), createNap(TODAY)])
  expect(screen.getByTestId('latest-value')).toHaveTextContent('7 h 20 min')
  expect(screen.getByTestId('nap-duration')).toHaveTextContent('25 min')
})

it('shows the stage totals of the selected night', async () => {
  await renderSleep([
    createNight('2027-01-09'),
    createNight('2027-01-09', {stage: 'deep', wakeTime: '00:10'}),
    createNight(TODAY)
  ])
  decrementSelection(/Sleep duration/, 2)
  expect(screen.getByTestId('stage-total-deep')).toHaveTextContent('1 h 10 min')
})

it('names the selected stage with its times', async () => {
  await renderSleep([createNight(TODAY), createNight(TODAY, {stage: 'rem', bedtime: '05:15'})])
  decrementSelection(/Sleep stages/, 1)
  expect(screen.getByText('REM: 05:15 – 06:00')).toBeOnTheScreen()
})

it('explains a night without stages', async () => {
  await renderSleep([createNight(TODAY, {stage: 'asleep'})])
  expect(screen.getByText('Watch recorded when you slept, but no sleep stages.')).toBeOnTheScreen()
  expect(screen.queryByTestId('stage-total-deep')).toBeNull()
})

it('labels a night with only time in bed', async () => {
  await renderSleep([createNight(TODAY, {stage: 'inBed'})])
  expect(within(screen.getByTestId('sleep-stages')).getByText(/only your time in bed/)).toBeOnTheScreen()
})

it('leaves time in bed and short sleep out of the average', async () => {
  await renderSleep([
    createNight('2027-01-08'),
    createNap('2027-01-09'),
    createNight(TODAY, {stage: 'inBed', wakeTime: '10:00'})
  ])
  expect(screen.getByTestId('range-average')).toHaveTextContent('7:00')
})

it('shows Sleep Debt with the nights that it rests on, also from before the period', async () => {
  await renderSleep([createNight('2026-12-28'), createNight(TODAY)])
  expect(screen.getByTestId('sleep-debt')).toHaveTextContent('1 h 18 min')
  expect(screen.getByText('Based on 2 of 14 nights')).toBeOnTheScreen()
})

it('shows the Sleep Debt of a selected day', async () => {
  await renderSleep([createNight('2027-01-09', {wakeTime: '06:30'}), createNight(TODAY)])
  decrementSelection(/Sleep Debt/, 2)
  expect(screen.getByTestId('sleep-debt')).toHaveTextContent('30 min')
})

it('compares weekday and weekend bedtimes across midnight', async () => {
  await renderSleep([
    createNight('2027-01-06', {bedtime: '23:10'}),
    createNight('2027-01-07', {bedtime: '00:10'}),
    createNight(TODAY, {bedtime: '01:15'})
  ])
  expect(screen.getByTestId('weekday-bedtime')).toHaveTextContent('23:40')
  expect(screen.getByTestId('weekend-bedtime')).toHaveTextContent('01:15')
})

it('averages the nights of a month on the year chart', async () => {
  await renderSleep([createNight('2027-01-02'), createNight(TODAY, {wakeTime: '07:00'})], {isPro: true})
  await pressTestId('segment-year')
  expect(screen.getByTestId('latest-value')).toHaveTextContent('7 h 30 min')
})

it('gives the naps of a month as a daily average', async () => {
  await renderSleep([createNight('2027-01-02'), createNap('2027-01-02'), createNight(TODAY), createNap(TODAY)], {
    isPro: true
  })
  await pressTestId('segment-year')
  expect(screen.getByText('Naps: 25 min a day')).toBeOnTheScreen()
})

it('marks the linked day on the Sleep Debt chart', async () => {
  await renderSleep([createNight('2027-01-05'), createNight(TODAY)], {path: '/metrics/sleep?day=2027-01-05'})
  const debtChart = screen.UNSAFE_getAllByType(Chart).find(({props}) => props.testID === 'sleep-debt-chart')
  expect(debtChart.props.layers).toMatchObject([{highlightedIndex: 1}])
})

it('shows no debt without any night', async () => {
  await renderSleep([])
  expect(screen.getByTestId('latest-value')).toHaveTextContent('No data recorded')
  expect(screen.queryByTestId('sleep-debt')).toBeNull()
})

it('loads the nights on a retry after a failure', async () => {
  const {services} = await renderSleep(
    listTrailingDays(3).map(day => createNight(day)),
    {behavior: {readError: 'failed'}}
  )
  services.healthStore.configure({readError: null})
  await pressElement(screen.getAllByRole('button', {name: 'Try again'})[0])
  expect(screen.getByTestId('stage-total-core')).toHaveTextContent('7 h')
})

it('shows a night that synced while the app was in the background', async () => {
  const {services} = await renderSleep([createNight('2027-01-09')])
  services.healthStore.addData({sleepIntervals: [createNight(TODAY, {wakeTime: '07:10'})]})
  await returnToForeground()
  expect(screen.getByTestId('latest-value')).toHaveTextContent('8 h 10 min')
})
