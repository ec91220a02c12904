import {screen} from '@testing-library/react-native'

import {pressTestId} from '@test/pressControl'
import {renderWorkout} from '@test/workoutScreens'

it.each(['share-workout', 'share-card'])('%s opens the paywall without Pro', async testId => {
  await renderWorkout()

  await pressTestId(testId)

  expect(screen.getByTestId('paywall')).toBeOnTheScreen()
})

it('has no Pro mark with Pro', async () => {
  await renderWorkout({}, {isPro: true})

  expect(screen.getAllByRole('button', {name: 'Share card'})).toHaveLength(2)
})

it('opens the Card Composer with Pro', async () => {
  await renderWorkout({}, {isPro: true})

  await pressTestId('share-card')

  expect(screen.getByTestId('card-preview')).toBeOnTheScreen()
})
