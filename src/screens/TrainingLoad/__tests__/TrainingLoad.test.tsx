import {fireEvent, screen, within} from '@testing-library/react-native'

import {getTime} from '@test/healthRecords'
import {fireAccessibilityAction, pressButton, pressTestId} from '@test/pressControl'
import {renderApp} from '@test/renderApp'
import {createRun, createRunData} from '@test/workoutRecords'

/** Two of the seven runs in the 28 days fall in the last 7. */
const RUN_DATA = createRunData([0, 3, 8, 12, 16, 20, 24, 60])

function renderTrainingLoad(options = {}) {
  return renderApp({path: '/training-load', data: RUN_DATA, config: {maxHR: 200}, ...options})
}

function addWorkouts(...workouts) {
  return {...RUN_DATA, workouts: [...RUN_DATA.workouts, ...workouts]}
}

describe('the ratio', () => {
  it('shows acute load, chronic load, their ratio and its band', async () => {
    await renderTrainingLoad()
    expect(screen.getByTestId('acute-load')).toHaveTextContent('240')
    expect(screen.getByTestId('chronic-load')).toHaveTextContent('210')
    expect(screen.getByTestId('load-ratio')).toHaveTextContent('1.14')
    expect(screen.getByTestId('load-band')).toHaveTextContent('Optimal')
  })

  it('describes the ratio in a sentence', async () => {
    await renderTrainingLoad()
    expect(screen.getByText('You trained 14% more in these 7 days than in your usual week.')).toBeVisible()
  })

  it('shows the day of the route', async () => {
    await renderTrainingLoad({path: '/training-load?day=2027-01-06'})
    expect(screen.getByTestId('acute-load')).toHaveTextContent('120')
  })

  it('builds a baseline while the workouts go back less than 28 days', async () => {
    await renderTrainingLoad({data: createRunData([0, 3, 8, 12, 27])})
    expect(screen.getByTestId('load-band')).toHaveTextContent('Building baseline')
    expect(screen.getByText(/go back less than 28 days/)).toBeVisible()
  })

  it('counts the workout days while there are fewer than 4', async () => {
    await renderTrainingLoad({data: createRunData([0, 3, 8, 60])})
    expect(screen.getByText(/These 28 days have 3/)).toBeVisible()
  })

  it('explains the formula in a sheet', async () => {
    await renderTrainingLoad()
    await pressButton('How Training load works')
    expect(screen.getByText('0.80–1.30')).toBeOnTheScreen()
  })
})

describe('the workouts', () => {
  it('counts a run that two apps saved once and marks it', async () => {
    await renderTrainingLoad({data: addWorkouts(createRun(0, {id: 'copy', sourceId: 'phone'}))})
    expect(screen.getByTestId('acute-load')).toHaveTextContent('240')
    expect(screen.getByTestId('workout-row-run-0')).toHaveTextContent(/Merged with phone/)
  })

  it('marks a load without heart rate as estimated', async () => {
    await renderTrainingLoad({data: addWorkouts(createRun(1))})
    expect(screen.getByTestId('workout-row-run-1')).toHaveTextContent(/80estimated load$/)
  })

  it('lists the earlier workouts of the 28 days on request', async () => {
    await renderTrainingLoad()
    fireEvent.press(screen.getByRole('button', {name: 'Show 5 earlier workouts'}))
    expect(screen.getByTestId('workout-row-run-24')).toBeVisible()
  })

  it('shares the load of the selected range by activity and zone', async () => {
    await renderTrainingLoad({data: addWorkouts(createRun(1, {activityType: 'strength'}))})
    await pressTestId('segment-week')
    const expectedShares = ['Running75%', 'Strength25%', 'Zone 375%', 'Estimated25%']
    const shares = screen.getAllByTestId('load-share')
    expect(shares).toHaveLength(expectedShares.length)
    expectedShares.forEach((text, index) => expect(shares[index]).toHaveTextContent(text))
  })

  it('reads out the acute and chronic load of a selected day', async () => {
    await renderTrainingLoad()
    const chart = within(screen.getByTestId('load-trend-chart')).getByRole('adjustable')
    fireAccessibilityAction(chart, 'decrement')
    fireAccessibilityAction(chart, 'decrement')
    expect(screen.getByTestId('trend-readout')).toHaveTextContent('Yesterday120in 7 days · norm 180')
  })
})

describe('the Pro ranges', () => {
  it('stays on Month when the paywall is closed', async () => {
    await renderTrainingLoad()
    await pressTestId('segment-year')
    await pressTestId('paywall-close')
    expect(screen.getByTestId('trend-readout')).toHaveTextContent(/^Today/)
  })

  it('averages only the days from the first workout on in a Year bucket', async () => {
    await renderTrainingLoad({isPro: true, data: createRunData([0, 3])})
    await pressTestId('segment-year')
    expect(screen.getByTestId('daily-load-readout')).toHaveTextContent('January 202760a day on average')
  })
})

describe('max heart rate', () => {
  it('names where it comes from', async () => {
    await renderTrainingLoad({data: {...RUN_DATA, birthDate: Date.parse('1986-06-01')}, config: {}})
    expect(screen.getByTestId('max-heart-rate')).toHaveTextContent(/220 minus your age180 bpm/)
  })

  it('asks for the setting when there is none', async () => {
    await renderTrainingLoad({data: {workouts: RUN_DATA.workouts}, config: {}})
    expect(screen.getByRole('button', {name: 'Set max heart rate'})).toBeVisible()
  })
})

describe('without data', () => {
  it('says how to get a load when the 28 days have no workout', async () => {
    await renderTrainingLoad({data: createRunData([60])})
    expect(screen.getByText(/No workout was recorded in these 28 days/)).toBeVisible()
  })

  it('suggests checking access when the store has no workout at all', async () => {
    await renderTrainingLoad({data: {}})
    expect(screen.getByText(/check that Tidemark may read them/)).toBeVisible()
  })

  it('says when earlier workouts cannot be read', async () => {
    await renderTrainingLoad({behavior: {platform: 'healthConnect', historyStart: getTime(30, '00:00')}})
    expect(screen.getByText('Earlier data can’t be read')).toBeVisible()
  })

  it('offers the settings when access to workouts is denied', async () => {
    await renderTrainingLoad({behavior: {platform: 'healthConnect', deniedReadTypes: ['workouts']}})
    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeVisible()
  })

  it('fails instead of estimating when heart rate cannot be read', async () => {
    await renderTrainingLoad({behavior: {readError: 'failed', failingTypes: ['heartRate']}})
    expect(screen.getByRole('button', {name: 'Try again'})).toBeVisible()
  })
})
