import {screen} from '@testing-library/react-native'

import {createBodyServices, createMeasurement} from '@test/bodyData'
import {fireAccessibilityAction, pressButton, pressTestId} from '@test/pressControl'
import {renderApp} from '@test/renderApp'

async function renderDetail(type, samples, {behavior, ...options} = {}) {
  return renderApp({path: `/metrics/${type}`, services: await createBodyServices({samples, behavior}), ...options})
}

const WEEKLY_WEIGHTS = [81.5, 81, 80.5, 80].map((value, index) => createMeasurement('weight', value, 21 - 7 * index))
const HEIGHT = createMeasurement('height', 2, 1500, {sourceId: 'phone'})

describe('weight', () => {
  test('the trend weights each entry by the time since the previous one', async () => {
    await renderDetail('weight', [
      createMeasurement('weight', 84, 50),
      createMeasurement('weight', 80, 1),
      createMeasurement('weight', 77, 0)
    ])
    expect(screen.getByTestId('weight-trend')).toHaveTextContent('79.6 kg')
  })

  test('the weekly rate is given in the selected unit', async () => {
    await renderDetail('weight', WEEKLY_WEIGHTS, {config: {units: 'imperial'}})
    expect(screen.getByTestId('weekly-rate')).toHaveTextContent('−1.1 lb a week')
  })

  test('the change over the range is the change of the trend', async () => {
    await renderDetail('weight', WEEKLY_WEIGHTS)
    expect(screen.getByTestId('range-change')).toHaveTextContent('−1.2 kg since 20 Dec')
  })

  test('three weeks of entries give a 30-day change and no 90-day change', async () => {
    await renderDetail('weight', WEEKLY_WEIGHTS)
    expect(screen.getByTestId('trend-change-30')).toHaveTextContent('−1.2 kg')
    expect(screen.getByTestId('trend-change-90')).toHaveTextContent('–')
  })

  test('a weekly rate without recent changes does not mention them', async () => {
    await renderDetail(
      'weight',
      [20, 18, 15, 12].map(daysAgo => createMeasurement('weight', 80, daysAgo))
    )
    expect(screen.getByTestId('weekly-rate')).toBeOnTheScreen()
    expect(screen.queryByText(/three figures/)).toBeNull()
  })

  test('the day’s value is its latest entry, whatever the source priority', async () => {
    const samples = [
      createMeasurement('weight', 81, 0),
      createMeasurement('weight', 80.2, 0, {timeOfDay: '12:00', sourceId: 'phone'})
    ]
    await renderDetail('weight', samples, {config: {sourcePriority: {weight: ['scale', 'phone']}}})
    expect(screen.getByTestId('latest-value')).toHaveTextContent('80.2 kg')
  })

  test('an entry from before the range is shown with its date', async () => {
    await renderDetail('weight', [createMeasurement('weight', 81, 400)])
    expect(screen.getByTestId('latest-value')).toHaveTextContent('81.0 kg')
    expect(screen.getByText('6 Dec 2025, 07:00')).toBeOnTheScreen()
  })

  test('a range without entries has no statistics', async () => {
    await renderDetail('weight', [createMeasurement('weight', 81, 400)])
    expect(screen.queryByTestId('range-average')).toBeNull()
  })

  test.each(['week', 'month', 'sixMonths', 'year'])('a scrub on %s reads the same entry and trend', async range => {
    await renderDetail(
      'weight',
      [createMeasurement('weight', 84, 8), createMeasurement('weight', 80, 1), createMeasurement('weight', 77, 0)],
      {isPro: true}
    )
    await pressTestId(`segment-${range}`)
    for (let stepCount = 0; stepCount < 2; stepCount++) {
      fireAccessibilityAction(screen.getByRole('adjustable'), 'decrement')
    }

    expect(screen.getByTestId('latest-value')).toHaveTextContent('80.0 kg')
    expect(screen.getByText('Trend 81.5 kg')).toBeOnTheScreen()
  })

  test('the BMI tile opens BMI', async () => {
    await renderDetail('weight', [...WEEKLY_WEIGHTS, HEIGHT])
    await pressTestId('tile-bmi')
    expect(screen.getByTestId('latest-value')).toHaveTextContent('20.0')
  })

  test('denied access to body fat affects only its tile', async () => {
    await renderDetail('weight', WEEKLY_WEIGHTS, {behavior: {platform: 'healthConnect', deniedReadTypes: ['bodyFat']}})
    expect(screen.getByTestId('tile-bodyFat')).toHaveTextContent(/Access not granted/)
    expect(screen.getByTestId('latest-value')).toHaveTextContent('80.0 kg')
  })

  test('a failed read can be retried', async () => {
    const {services} = await renderDetail('weight', WEEKLY_WEIGHTS, {behavior: {readError: 'failed'}})
    services.healthStore.configure({readError: null})
    await pressButton('Try again')

    expect(screen.getByTestId('latest-value')).toHaveTextContent('80.0 kg')
    expect(screen.getByTestId('weight-trend')).toBeOnTheScreen()
  })
})

describe('body fat', () => {
  test('fat mass and lean mass come from the latest day with both values', async () => {
    await renderDetail('bodyFat', [
      ...WEEKLY_WEIGHTS,
      createMeasurement('bodyFat', 20, 7),
      createMeasurement('bodyFat', 19, 1)
    ])
    expect(screen.getByTestId('fat-mass')).toHaveTextContent('16.1 kg')
    expect(screen.getByTestId('lean-mass')).toHaveTextContent('64.4 kg')
  })

  test('without such a day, the composition says what to log', async () => {
    await renderDetail('bodyFat', [...WEEKLY_WEIGHTS, createMeasurement('bodyFat', 19, 1)])
    expect(screen.getByText(/on the same day/)).toBeOnTheScreen()
  })
})

describe('BMI', () => {
  test('names the height that it uses', async () => {
    await renderDetail('bmi', [...WEEKLY_WEIGHTS, HEIGHT])
    expect(screen.getByTestId('bmi-height')).toHaveTextContent(/2 Dec 2022 · Phone200 cm/)
  })

  test('explains that a height newer than the weight is not used yet', async () => {
    await renderDetail('bmi', [...WEEKLY_WEIGHTS, HEIGHT, createMeasurement('height', 1.905, 0, {timeOfDay: '12:00'})])
    expect(screen.getByTestId('bmi-height')).toHaveTextContent(/190\.5 cm applies from your next weight200 cm/)
  })

  test.each([
    ['only weights', WEEKLY_WEIGHTS, 'Log height', 'Height (cm)'],
    ['no samples', [], 'Log height', 'Height (cm)'],
    ['only a height', [HEIGHT], 'Log weight', 'Weight (kg)']
  ])('with %s, offers to log what is missing', async (_description, samples, buttonName, expectedLabel) => {
    await renderDetail('bmi', samples)
    await pressButton(buttonName)
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
  })
})

test('the chart names the usual range of the previous 30 days', async () => {
  const samples = [71, 73, 71, 73, 71, 73, 72].map((weightKg, index) =>
    createMeasurement('weight', weightKg, index + 1)
  )
  await renderDetail('weight', samples)
  expect(screen.getByText(/^Usual range 71\.0–73\.0$/)).toBeOnTheScreen()
})
