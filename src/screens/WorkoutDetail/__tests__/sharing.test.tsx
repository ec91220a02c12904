import {fireEvent, screen} from '@testing-library/react-native'

import {advanceTime} from '@test/renderApp'
import {renderWorkout} from '@test/workoutScreens'

it.each(['share-workout', 'share-card'])('%s opens the paywall without Pro', async testId => {
  await renderWorkout()

  fireEvent.press(screen.getByTestId(testId))
  await advanceTime()

  expect(screen.getByTestId('paywall')).toBeOnTheScreen()
})

it('has no Pro mark with Pro', async () => {
  await renderWorkout({}, {isPro: true})

  expect(screen.getAllByRole('button', {name: 'Share card'})).toHaveLength(2)
})

it('opens the Card Composer with Pro', async () => {
  await renderWorkout({}, {isPro: true})

  fireEvent.press(screen.getByTestId('share-card'))
  await advanceTime()

  expect(screen.getByTestId('card-preview')).toBeOnTheScreen()
})
