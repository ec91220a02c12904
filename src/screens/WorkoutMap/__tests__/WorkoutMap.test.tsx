import {fireEvent, screen} from '@testing-library/react-native'

import {fireLayout} from '@test/fireLayout'
import {renderWorkout, scrubToEnd} from '@test/workoutScreens'

const renderMap = (fields?) => renderWorkout(fields, {path: '/workouts/workout/map'})

it('colors the route by zone', async () => {
  await renderMap()

  expect(screen.getByText('Zone 5')).toBeOnTheScreen()
})

it('colors the route by pace while the pace chart is selected', async () => {
  await renderMap()

  fireEvent.press(screen.getByRole('radio', {name: 'Pace'}))

  expect(screen.getByText('Faster')).toBeOnTheScreen()
})

it('colors the route by pace without heart rate', async () => {
  await renderMap({series: undefined})

  expect(screen.getByText('Faster')).toBeOnTheScreen()
})

it('moves the marker to the finish when the chart is scrubbed to its end', async () => {
  await renderMap()
  fireLayout(screen.getByTestId('route-outline'))

  scrubToEnd()

  expect(screen.getByTestId('route-marker-cursor')).toHaveStyle(screen.getByTestId('route-marker-finish').props.style)
})

it('explains a link to a workout without a route', async () => {
  await renderMap({route: undefined})

  expect(screen.getByText('No route recorded')).toBeOnTheScreen()
})
