import {screen} from '@testing-library/react-native'

import {advanceTime, renderApp, returnToForeground} from '@test/renderApp'
import {createRunData} from '@test/workoutRecords'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'

it('does not keep a load whose heart rate was read after access was revoked', async () => {
  const services = createFakeServices({data: createRunData([0])})
  const {healthStore} = services
  let answerSeriesRead
  jest.spyOn(healthStore, 'getWorkoutSeries').mockReturnValueOnce(new Promise(resolve => (answerSeriesRead = resolve)))
  await renderApp({services, path: '/training-load', config: {maxHR: 200}})

  healthStore.configure({deniedReadTypes: ['heartRate']})
  await returnToForeground()
  // HealthKit answers a denied read with no samples.
  answerSeriesRead([])
  await advanceTime()
  healthStore.configure({deniedReadTypes: []})
  await returnToForeground()
  await advanceTime()

  expect(screen.getByTestId('day-load')).toHaveTextContent('120')
})
