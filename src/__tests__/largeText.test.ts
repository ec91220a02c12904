import {screen, within} from '@testing-library/react-native'

import {renderApp} from '@test/renderApp'

import {REFERENCE_TIME} from '../../dev/fakes/createFakeServices'
import {GeneratedHistory} from '../../dev/generator/GeneratedHistory'

it('a workout row keeps its distance, time and pace at 200% text', async () => {
  await renderApp({path: '/workouts', history: new GeneratedHistory(REFERENCE_TIME, 7), fontScale: 2})

  const row = within(screen.getByTestId('workout-row-run-2027-01-10'))
  expect(row.getByText(/^[\d.]+ km \d+:\d\d · \d:\d\d \/km$/)).toBeOnTheScreen()
})
