import {fireEvent, screen, within} from '@testing-library/react-native'

import {fireLayout} from '@test/fireLayout'
import {pressButton, pressTestId} from '@test/pressControl'
import {advanceTime, returnToForeground} from '@test/renderApp'
import {renderWorkout, ROUTE, scrubToEnd} from '@test/workoutScreens'

const ANDROID = {behavior: {platform: 'healthConnect'}}

function layOutMap() {
  const map = within(screen.getByTestId('route-map'))
  fireLayout(map.getByTestId('route-outline'))
  return map
}

async function pressShowRoute() {
  await pressButton('Show route')
  await advanceTime()
}

it('acceptance 8: a workout with a route draws a polyline', async () => {
  await renderWorkout()

  expect(layOutMap().getAllByTestId('route-line')).not.toHaveLength(0)
})

it('acceptance 8: a workout without a route has no map section', async () => {
  await renderWorkout({route: undefined})

  expect(screen.getByTestId('workout-distance')).toBeOnTheScreen()
  expect(screen.queryByTestId('route-map')).toBeNull()
})

it('has no map for a route of one point', async () => {
  await renderWorkout({route: ROUTE.slice(0, 1)})

  expect(screen.getByTestId('workout-distance')).toBeOnTheScreen()
  expect(screen.queryByTestId('route-map')).toBeNull()
})

it('draws one line per zone that the route passes through', async () => {
  await renderWorkout()

  expect(layOutMap().getAllByTestId('route-line')).toHaveLength(2)
})

it('marks every kilometre', async () => {
  await renderWorkout()

  expect(layOutMap().getAllByTestId('route-marker-distance')).toHaveLength(3)
})

it('puts a marker on the map during a scrub', async () => {
  await renderWorkout()
  const map = layOutMap()
  expect(map.queryByTestId('route-marker-cursor')).toBeNull()

  scrubToEnd()

  expect(map.getByTestId('route-marker-cursor')).toBeOnTheScreen()
})

it('highlights a tapped split on the map', async () => {
  await renderWorkout()
  const map = layOutMap()

  fireEvent.press(screen.getByRole('button', {name: /^Split 2,/}))

  expect(map.getAllByTestId('route-line')).toHaveLength(3)
})

it('opens the full-screen map without reading the route again', async () => {
  const {services} = await renderWorkout()
  const getRoute = jest.spyOn(services.healthStore, 'getRoute')

  await pressTestId('route-map')

  expect(screen.getByTestId('full-screen-map')).toBeOnTheScreen()
  expect(getRoute).not.toHaveBeenCalled()
})

describe('on Health Connect', () => {
  it('shows the route after consent', async () => {
    await renderWorkout({}, ANDROID)
    expect(screen.queryByTestId('route-map')).toBeNull()

    await pressShowRoute()

    expect(screen.getByTestId('route-map')).toBeOnTheScreen()
  })

  it('asks for consent with the translated name of the store', async () => {
    await renderWorkout({}, {...ANDROID, config: {language: 'fr'}})

    expect(screen.getByText(/^Santé Connect demande/)).toBeOnTheScreen()
  })

  it('keeps the route across a refresh', async () => {
    await renderWorkout({}, ANDROID)
    await pressShowRoute()

    await returnToForeground()

    expect(screen.getByTestId('route-map')).toBeOnTheScreen()
  })

  it('says so when consent is declined', async () => {
    await renderWorkout({}, {behavior: {...ANDROID.behavior, grantsRouteConsent: false}})

    await pressShowRoute()

    expect(screen.getByText(/The route wasn’t shared/)).toBeOnTheScreen()
  })
})
