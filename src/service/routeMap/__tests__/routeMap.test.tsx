import {Platform} from 'react-native'
import {render, screen} from '@testing-library/react-native'
import Constants from 'expo-constants'

import {RouteOutline} from '@components/RouteOutline'
import {fireLayout} from '@test/fireLayout'

import {NativeRouteMap} from '../NativeRouteMap'
import {selectRouteMap} from '../selectRouteMap'

// The library's views exist only in a native build.
jest.mock('react-native-maps', () => ({__esModule: true, default: 'MapView', Marker: 'Marker', Polyline: 'Polyline'}))
jest.mock('expo-constants', () => ({__esModule: true, default: {expoConfig: {}}}))

const PADDING = {top: 10, right: 10, bottom: 10, left: 10}

function renderMap(longitudes, props?) {
  const coordinates = longitudes.map(lon => ({lat: 10, lon}))
  render(<NativeRouteMap lines={[{coordinates, color: '#112233'}]} padding={PADDING} {...props} />)
  fireLayout(screen.getByTestId('native-route-map'))
}

describe('NativeRouteMap', () => {
  it('draws a line as a polyline in its color', () => {
    renderMap([8, 8.01])

    expect(screen.UNSAFE_getByType('Polyline').props).toMatchObject({
      strokeColor: '#112233',
      coordinates: [
        {latitude: 10, longitude: 8},
        {latitude: 10, longitude: 8.01}
      ]
    })
  })

  it('starts on a region that holds the route and its padding', () => {
    renderMap([8, 8.034])

    expect(screen.UNSAFE_getByType('MapView').props.initialRegion).toMatchObject({
      longitude: expect.closeTo(8.017, 6),
      longitudeDelta: expect.closeTo(0.036, 6)
    })
  })

  it('splits a line on the 180th meridian', () => {
    renderMap([179.99, -179.99])

    expect(screen.UNSAFE_getAllByType('Polyline')).toHaveLength(2)
  })

  it('gives a marker one child that stays a native view', () => {
    renderMap([8, 8.01], {start: {lat: 10, lon: 8}})

    const childProps = screen.UNSAFE_getByType('Marker').children.map(child => child.props)
    expect(childProps).toMatchObject([{collapsable: false}])
  })

  it('cannot be moved unless it is interactive', () => {
    renderMap([8, 8.01])

    expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({scrollEnabled: false, zoomEnabled: false})
  })
})

describe('selectRouteMap', () => {
  afterEach(() => jest.restoreAllMocks())

  it.each([
    ['ios', false, NativeRouteMap],
    ['android', true, NativeRouteMap],
    ['android', false, RouteOutline]
  ])('on %s with hasGoogleMapsKey %p selects %p', (os, hasGoogleMapsKey, expected) => {
    jest.replaceProperty(Platform, 'OS', os)
    Constants.expoConfig.extra = {hasGoogleMapsKey}

    expect(selectRouteMap()).toBe(expected)
  })
})
