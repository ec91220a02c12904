import {screen} from '@testing-library/react-native'

import {createBaseline, createSample, getTime} from '@test/healthRecords'
import {pressTestId} from '@test/pressControl'
import {renderApp} from '@test/renderApp'
import {createRunData} from '@test/workoutRecords'

const TODAYS_HRV = createSample('hrv', 62, getTime(0, '03:00'))
const SCORED_DATA = {samples: [...createBaseline('hrv', 60), TODAYS_HRV]}

describe('ReadinessTile', () => {
  it('acceptance 4: reads "Calibrating (4/7)" with 4 days of HRV', async () => {
    await renderApp({data: {samples: [...createBaseline('hrv', 60, 3), TODAYS_HRV]}})
    expect(screen.getByTestId('readiness-value')).toHaveTextContent('Calibrating (4/7)')
  })

  it('shows the score and its label', async () => {
    await renderApp({data: SCORED_DATA})
    expect(screen.getByTestId('readiness-value')).toHaveTextContent('65')
    expect(screen.getByText('Well recovered')).toBeVisible()
  })

  it("marks the score as provisional before today's resting heart rate", async () => {
    await renderApp({data: {samples: [...SCORED_DATA.samples, ...createBaseline('restingHR', 55)]}})
    expect(screen.getByText('Provisional')).toBeVisible()
  })

  it('opens the Readiness screen', async () => {
    await renderApp({data: SCORED_DATA})
    await pressTestId('readiness-value')
    expect(screen.getByTestId('readiness-score')).toHaveTextContent('65')
  })

  it('leaves Training Load readable when access to HRV is denied', async () => {
    await renderApp({data: createRunData([0]), behavior: {platform: 'healthConnect', deniedReadTypes: ['hrv']}})
    expect(screen.getByTestId('readiness-value')).toHaveTextContent('Access not granted')
    expect(screen.getByTestId('training-load-ratio')).toHaveTextContent('4.00')
  })
})
