import {Text} from 'react-native'
import {screen, within} from '@testing-library/react-native'

import {pressTestId, pressText} from '@test/pressControl'
import {renderWorkout} from '@test/workoutScreens'

const STRENGTH = {activityType: 'strength', distanceM: undefined, route: undefined}

const getCard = () => within(screen.getByTestId('card-preview'))

function listBarTexts() {
  return screen.getAllByTestId('card-bar').map(bar =>
    within(bar)
      .getAllByText(/./)
      .map(text => text.props.children)
  )
}

function renderComposer(fields?, options?) {
  return renderWorkout(fields, {path: '/workouts/workout/card', isPro: true, ...options})
}

test('a deep link shows no card without Pro', async () => {
  await renderComposer({}, {isPro: false})
  expect(screen.getByTestId('card-locked')).toBeOnTheScreen()
  expect(screen.queryByTestId('card-preview')).toBeNull()
})

test('a purchase from the locked screen opens the card', async () => {
  await renderComposer({}, {isPro: false})
  await pressText('See Pro plans')
  await pressTestId('paywall-purchase')
  expect(screen.getByTestId('card-preview')).toBeOnTheScreen()
})

test('starts with the first four recorded metrics', async () => {
  await renderComposer()
  expect(screen.getByTestId('card-preview')).toHaveAccessibleName(
    'Running, 10 Jan 2027, Distance 3.20 km, Time 16:00, Avg pace 5:00 /km, Avg heart 145 bpm'
  )
})

test('a deselected metric leaves the card', async () => {
  await renderComposer()
  await pressTestId('card-metric-durationS')
  expect(getCard().queryByText('Time')).toBeNull()
})

test('a fifth metric replaces the fourth', async () => {
  await renderComposer()
  await pressTestId('card-metric-maxHR')
  expect(getCard().getByText('Max heart')).toBeOnTheScreen()
  expect(getCard().queryByText('Avg heart')).toBeNull()
})

test('the last metric cannot be removed', async () => {
  await renderComposer()
  for (const key of ['avgHR', 'speedMps', 'durationS']) await pressTestId(`card-metric-${key}`)
  expect(screen.getByTestId('card-metric-distanceM')).toBeDisabled()
})

test.each(['route', 'bold', 'splits'])('the map switch removes the route from the %s template', async template => {
  await renderComposer()
  await pressTestId(`segment-${template}`)
  expect(within(screen.getByTestId(`card-${template}`)).getByTestId('route-outline')).toBeOnTheScreen()

  await pressTestId('card-map')
  expect(getCard().queryByTestId('route-outline')).toBeNull()
})

test('a workout without a route has no map switch', async () => {
  await renderComposer(STRENGTH)
  expect(screen.queryByTestId('card-map')).toBeNull()
})

test('the splits template gives the pace of each split', async () => {
  await renderComposer()
  await pressTestId('segment-splits')
  expect(listBarTexts()).toEqual([
    ['1', '5:20'],
    ['2', '5:00'],
    ['3', '4:40'],
    ['3.20', '5:00']
  ])
})

test('the splits template uses longer splits for a long distance', async () => {
  await renderComposer({activityType: 'swimming'})
  await pressTestId('segment-splits')
  expect(listBarTexts().map(([label]) => label)).toEqual(['500', '1,000', '1,500', '2,000', '2,500', '3,000', '3,200'])
})

test('the splits template shows time in zones for a workout without distance', async () => {
  await renderComposer(STRENGTH)
  await pressTestId('segment-splits')
  expect(listBarTexts()).toContainEqual(['Zone 2', '10:00'])
})

test.each(['route', 'bold', 'splits'])('the %s template ignores the system text size', async template => {
  await renderComposer(STRENGTH, {fontScale: 2})
  await pressTestId(`segment-${template}`)
  const settings = getCard()
    .UNSAFE_getAllByType(Text)
    .map(text => text.props.allowFontScaling)
  expect(new Set(settings)).toEqual(new Set([false]))
})

test('shares an image that is 1080 px wide', async () => {
  const {services} = await renderComposer()
  await pressTestId('card-share')
  expect(services.fileSharing.sharedFiles).toEqual([
    {fileName: 'tidemark-running-2027-01-10.png', size: {width: 1080, height: 1350}}
  ])
})

test('a failed share says so and can be repeated', async () => {
  const {services} = await renderComposer()
  services.fileSharing.error = new Error('The disk is full.')
  await pressTestId('card-share')
  expect(screen.getByText('Couldn’t share the card')).toBeOnTheScreen()
  expect(screen.getByTestId('card-share')).toBeEnabled()
})
