import {createPause, createRoute, createRoutePoint, METRES_PER_DEGREE, toTime} from '@test/recordings'
import {createWorkout} from '@test/workoutRecords'

import {getTotalDistanceM} from '../distanceCurve'
import {cleanRoute, getPosition} from '../track'

const cleanRun = (route, fields?) => cleanRoute(createWorkout(fields), route)
const displacePoints = (route, indexes) =>
  route.map((point, index) => (indexes.includes(index) ? {...point, lon: point.lon + 0.05} : point))

describe('cleanRoute', () => {
  it.each([
    ['a spike', [400], 3000],
    ['four consecutive spikes', [400, 401, 402, 403], 3000],
    ['a bad first fix', [0], 2996.7],
    ['five bad first fixes', [0, 1, 2, 3, 4], 2983.3],
    ['a bad last fix', [900], 2996.7]
  ])('drops %s', (_, indexes, expectedM) => {
    const track = cleanRun(displacePoints(createRoute(), indexes))

    expect(track.points).toHaveLength(901 - indexes.length)
    expect(getTotalDistanceM(track)).toBeCloseTo(expectedM, 0)
  })

  it('accepts a new position on which five points agree, without counting the jump', () => {
    const track = cleanRun(createRoute({getNorthM: seconds => seconds / 0.3 + (seconds > 450 ? 20_000 : 0)}))

    expect(track.sections).toHaveLength(2)
    expect(getTotalDistanceM(track)).toBeCloseTo(2996.7, 0)
  })

  it('allows 20 m/s on a bicycle', () => {
    const route = createRoute({getNorthM: seconds => seconds * 20})

    expect(cleanRun(route, {activityType: 'cycling'}).points).toHaveLength(901)
  })

  it('rejects 20 m/s on foot', () => {
    expect(cleanRun(createRoute({getNorthM: seconds => seconds * 20}))).toBeNull()
  })

  it('keeps the first of two points with the same time', () => {
    const route = createRoute()

    expect(cleanRun(route.flatMap(point => [point, {...point, lon: 8.00001}])).points).toEqual(route)
  })

  it('orders points by time', () => {
    expect(cleanRun(createRoute().reverse())).toEqual(cleanRun(createRoute()))
  })

  it.each([{lat: NaN}, {lat: 91}, {lon: -181}, {lon: Infinity}, {t: NaN}])('drops a point with %p', fields => {
    const route = createRoute().map((point, index) => (index === 5 ? {...point, ...fields} : point))

    expect(cleanRun(route).points).toHaveLength(900)
  })

  it.each([0, 1])('finds no track in %i points', pointCount => {
    expect(cleanRun(createRoute().slice(0, pointCount))).toBeNull()
  })

  it('keeps a route of two points', () => {
    expect(getTotalDistanceM(cleanRun([createRoutePoint(0, 0), createRoutePoint(60, 200)]))).toBeCloseTo(200)
  })

  it('adds no distance for a step that overlaps a pause', () => {
    const track = cleanRun(createRoute({stepS: 30}), {pauses: [createPause(310, 320)]})

    expect(getTotalDistanceM(track)).toBeCloseTo(2900)
  })

  it('counts the steps that only touch a pause', () => {
    const track = cleanRun(createRoute({stepS: 30}), {pauses: [createPause(300, 600)]})

    expect(getTotalDistanceM(track)).toBeCloseTo(2000)
  })

  it('drops a bad first fix after a pause', () => {
    const route = displacePoints(createRoute(), [800])

    expect(cleanRun(route, {pauses: [createPause(100, 800)]}).points).not.toContainEqual(route[800])
  })

  it('measures a route across the 180th meridian the short way', () => {
    const route = [179.999, -179.999].map((lon, index) => ({lat: 0, lon, t: toTime(index * 60)}))

    expect(getTotalDistanceM(cleanRun(route))).toBeCloseTo(0.002 * METRES_PER_DEGREE)
  })
})

describe('getPosition', () => {
  it('interpolates between two points', () => {
    const position = getPosition(cleanRun(createRoute({stepS: 30})), 45_000)

    expect(position.lat).toBeCloseTo(createRoutePoint(45, 150).lat, 9)
  })

  it('stays on the route in a gap', () => {
    const track = cleanRun(createRoute({stepS: 30}), {pauses: [createPause(310, 320)]})

    expect(getPosition(track, 315_000).lat).toBeCloseTo(createRoutePoint(300, 1000).lat, 9)
  })
})
