import {splitAtAntimeridian} from '../geometry'
import {fitRoute} from '../viewport'

const SIZE = {width: 300, height: 200}
const PADDING = {top: 60, right: 10, bottom: 20, left: 10}
const PACIFIC_ROUTE = [
  {lat: -17, lon: 179.99},
  {lat: -16.998, lon: -179.99}
]

const fitCoordinates = coordinates => fitRoute({lines: [{coordinates, color: ''}], padding: PADDING}, SIZE)

describe('fitRoute', () => {
  it('fills the padded height with north at the top', () => {
    const coordinates = [50, 50.01].map(lat => ({lat, lon: 8}))

    expect(coordinates.map(fitCoordinates(coordinates).project)).toEqual([
      {x: 150, y: expect.closeTo(180)},
      {x: 150, y: expect.closeTo(60)}
    ])
  })

  it('reports the bounds whose centre is the centre of the view', () => {
    const {bounds, project} = fitCoordinates(PACIFIC_ROUTE)

    expect(project(bounds.center)).toEqual({x: expect.closeTo(150), y: expect.closeTo(100)})
  })

  it('frames a route across the 180th meridian the short way', () => {
    expect(fitCoordinates(PACIFIC_ROUTE).bounds.lonSpan).toBeLessThan(0.03)
  })

  it('centres a route that does not move', () => {
    const coordinate = {lat: 50, lon: 8}

    expect(fitCoordinates([coordinate, coordinate]).project(coordinate)).toEqual({x: 150, y: 120})
  })
})

describe('splitAtAntimeridian', () => {
  it('ends one line and starts the next on the meridian', () => {
    const lat = expect.closeTo(-16.999, 6)

    expect(splitAtAntimeridian(PACIFIC_ROUTE)).toEqual([
      [PACIFIC_ROUTE[0], {lat, lon: 180}],
      [{lat, lon: -180}, PACIFIC_ROUTE[1]]
    ])
  })
})
