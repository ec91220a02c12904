import {screen} from '@testing-library/react-native'

import {createBaseline} from '@test/healthRecords'
import {pressTestId} from '@test/pressControl'
import {renderApp} from '@test/renderApp'
import {createRunData} from '@test/workoutRecords'

/** Two of the five runs in the 28 days fall in the last 7. */
const RUN_OPTIONS = {data: createRunData([1, 4, 10, 15, 20, 40]), config: {maxHR: 200}}

describe('TrainingLoadTile', () => {
  it('shows the ratio and its band', async () => {
    await renderApp(RUN_OPTIONS)
    expect(screen.getByTestId('training-load-ratio')).toHaveTextContent('1.60')
    expect(screen.getByTestId('training-load-band')).toHaveTextContent('High')
  })

  it('has no ratio without workouts', async () => {
    await renderApp({data: {samples: createBaseline('hrv', 60)}})
    expect(screen.getByTestId('training-load-ratio')).toHaveTextContent('No workouts')
  })

  it('opens the Training Load screen', async () => {
    await renderApp(RUN_OPTIONS)
    await pressTestId('training-load-ratio')
    expect(screen.getByTestId('acute-load')).toHaveTextContent('240')
  })

  it('says that the workouts could not be read', async () => {
    await renderApp({...RUN_OPTIONS, behavior: {readError: 'failed', failingTypes: ['workouts']}})
    expect(screen.getByTestId('training-load-ratio')).toHaveTextContent('Couldn’t load')
  })
})
