import {screen} from '@testing-library/react-native'

import {listTrailingDays} from '@test/healthRecords'
import {pressTestIds, pressText} from '@test/pressControl'
import {advanceTime, returnToForeground} from '@test/renderApp'
import {createFiveKmRun} from '@test/workoutRecords'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'
import {MAX_AUTOMATIC_COUNT, MAX_REQUESTED_COUNT} from '../hooks/useCompletedWorkouts'
import {listRowIds, renderHistory, typeSearch} from './helpers'

const getTotals = () => screen.getByTestId('workout-totals-running')

/** One run of 5 km on each of `dayCount` days. */
async function renderDailyRuns(dayCount, platform = 'healthConnect') {
  const workouts = listTrailingDays(dayCount).map(day =>
    createFiveKmRun(`${day} 08:00`, {id: day, notes: day < '2026-09' ? 'Summer' : undefined})
  )
  const services = createFakeServices({data: {sources: [{id: 'watch', name: 'Watch'}], workouts}, behavior: {platform}})
  const totalsSpy = jest.spyOn(services.healthStore, 'getWorkoutTotals')
  await renderHistory(workouts, {services})
  await advanceTime()
  return {healthStore: services.healthStore, totalsSpy}
}

const showAllTime = () => pressTestIds('filter-dates', 'option-allTime')

test('3,000 workouts mount one screen of rows and read no route or series', async () => {
  const {healthStore} = await renderDailyRuns(3000, 'healthKit')
  const spies = ['getRoute', 'getWorkoutSeries', 'getWorkoutTotals'].map(name => jest.spyOn(healthStore, name))
  spies.forEach(spy => spy.mockClear())
  await showAllTime()

  expect(screen.getByTestId('workout-count-running')).toHaveTextContent('3,000')
  expect(listRowIds().length).toBeLessThan(30)
  spies.forEach(spy => expect(spy).not.toHaveBeenCalled())
})

describe('on Health Connect', () => {
  test('the default range loads its own totals and no others', async () => {
    const {totalsSpy} = await renderDailyRuns(100)
    expect(getTotals()).toHaveTextContent(/150.0 km/)
    expect(totalsSpy).toHaveBeenCalledTimes(30)
  })

  test('a long list shows no partial distance or energy', async () => {
    await renderDailyRuns(MAX_AUTOMATIC_COUNT + 10)
    await showAllTime()
    expect(getTotals()).not.toHaveTextContent(/km|kcal/)
  })

  test('a long list completes the rows that a filter brings into view', async () => {
    await renderDailyRuns(200)
    await showAllTime()
    await typeSearch('summer')
    await advanceTime()
    await advanceTime()
    expect(screen.getByTestId('workout-row-2026-08-31')).toHaveTextContent(/5.00 km/)
  })

  test('a long list loads its totals on request', async () => {
    await renderDailyRuns(60)
    await showAllTime()
    await pressTestIds('load-totals')
    expect(getTotals()).toHaveTextContent(/300.0 km/)
  })

  test('a refresh does not repeat a request', async () => {
    const {totalsSpy} = await renderDailyRuns(100)
    await showAllTime()
    await pressTestIds('load-totals')
    totalsSpy.mockClear()
    await returnToForeground()
    expect(totalsSpy.mock.calls.length).toBeLessThan(MAX_AUTOMATIC_COUNT)
  })

  test('a list over the limit asks for a narrower filter', async () => {
    await renderDailyRuns(MAX_REQUESTED_COUNT + 1)
    await showAllTime()
    expect(screen.getByTestId('totals-notice')).toHaveTextContent(/Filter to 400 workouts or fewer/)
  })

  test('a failed request can be retried', async () => {
    const {totalsSpy} = await renderDailyRuns(60)
    await showAllTime()
    totalsSpy.mockRejectedValueOnce(new Error('The quota is exhausted.'))
    await pressTestIds('load-totals')
    expect(getTotals()).not.toHaveTextContent(/km/)

    await pressText('Try again')
    expect(getTotals()).toHaveTextContent(/300.0 km/)
  })
})
