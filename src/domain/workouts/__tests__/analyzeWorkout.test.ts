import {createPause, createRoute, createRoutePoint, createSeries, createSeriesPoint} from '@test/recordings'
import {createWorkout} from '@test/workoutRecords'

import {joinSegments, sliceRoute} from '../routeSegments'
import {analyzeRecording} from './analyzeRecording'

describe('summary', () => {
  it('prefers the stored distance and elevation gain', () => {
    const workout = createWorkout({distanceM: 3100, elevGainM: 12})

    expect(analyzeRecording({workout, route: createRoute()}).summary).toMatchObject({distanceM: 3100, elevGainM: 12})
  })

  it('measures the route when no distance is stored', () => {
    expect(analyzeRecording({route: createRoute()}).summary.distanceM).toBeCloseTo(3000)
  })

  it('takes the speed from the active time that the store gives', () => {
    const workout = createWorkout({elapsedS: 1200, durationS: 1000, distanceM: 3000})

    expect(analyzeRecording({workout}).summary).toMatchObject({speedMps: 3, elapsedS: 1200})
  })

  it('has no speed at zero duration', () => {
    expect(analyzeRecording({workout: createWorkout({elapsedS: 0, distanceM: 5})}).summary.speedMps).toBeUndefined()
  })

  it('treats a stored total of 0 as not recorded', () => {
    expect(analyzeRecording({workout: createWorkout({distanceM: 0, energyKcal: 0})}).summary).toEqual({durationS: 900})
  })

  it('leaves heart rate dropouts out of the mean', () => {
    const heartRate = createSeries([140, 0, 160], 300)

    expect(analyzeRecording({heartRate}).summary).toMatchObject({avgHR: 150, maxHR: 160})
  })
})

describe('charts', () => {
  const createHeartRate = getBpm =>
    Array.from({length: 900}, (_, seconds) => createSeriesPoint(seconds, getBpm(seconds)))

  it('downsamples to at most 182 points', () => {
    const {charts} = analyzeRecording({heartRate: createHeartRate(seconds => 140 + (seconds % 7))})

    expect(charts.heartRate.length).toBeLessThanOrEqual(182)
  })

  it('marks the gap that a heart rate dropout leaves', () => {
    const {charts} = analyzeRecording({
      heartRate: createHeartRate(seconds => (seconds >= 300 && seconds < 600 ? 0 : 140))
    })

    expect(charts.heartRate.filter(point => point.followsGap)).toMatchObject([{timeMs: 600_000}])
  })

  it('derives speed from the route', () => {
    const speeds = analyzeRecording({route: createRoute()}).charts.speed.map(({value}) => value.toFixed(2))

    expect(new Set(speeds)).toEqual(new Set(['3.33']))
  })

  it('prefers recorded speed', () => {
    const {charts} = analyzeRecording({route: createRoute(), speed: createSeries(Array(10).fill(4), 90)})

    expect(charts.speed[0].value).toBe(4)
  })

  it('leaves a gap in the pace at a standstill', () => {
    const getNorthM = seconds => (Math.min(seconds, 300) + Math.max(seconds - 600, 0)) * 3
    const {charts} = analyzeRecording({route: createRoute({getNorthM})})

    expect(charts.speed.filter(point => point.followsGap)).toHaveLength(1)
  })

  it('connects the altitudes of a sparse route', () => {
    const {charts} = analyzeRecording({route: createRoute({stepS: 60})})

    expect(charts.elevation.map(point => point.followsGap)).toEqual(Array(16).fill(false))
  })

  it('has no elevation for a swim', () => {
    const {charts} = analyzeRecording({workout: createWorkout({activityType: 'swimming'}), route: createRoute()})

    expect(charts.elevation).toEqual([])
  })

  it('has none for values that were not recorded', () => {
    expect(Object.values(analyzeRecording().charts).flat()).toEqual([])
  })
})

describe('route', () => {
  const analyzePausedRoute = () =>
    analyzeRecording({workout: createWorkout({pauses: [createPause(300, 600)]}), route: createRoute()}).route

  it('is simplified', () => {
    const [line] = joinSegments(analyzeRecording({route: createRoute()}).route.segments, () => null)

    expect(line.coordinates.length).toBeLessThan(60)
  })

  it('keeps a turning point', () => {
    const route = createRoute({getNorthM: seconds => 3 * Math.min(seconds, 886 - seconds)})
    const [line] = joinSegments(analyzeRecording({route}).route.segments, () => null)

    expect(Math.max(...line.coordinates.map(({lat}) => lat))).toBe(route[443].lat)
  })

  it('has a gap at a pause', () => {
    expect(joinSegments(analyzePausedRoute().segments, () => null)).toHaveLength(2)
  })

  it('is sliced at the exact times, on both sides of a pause', () => {
    const {track, segments} = analyzePausedRoute()
    const getLat = seconds => createRoutePoint(seconds, seconds / 0.3).lat

    const ends = sliceRoute(track, segments, 101_000, 401_000).map(line => [line[0].lat, line.at(-1).lat])

    expect(ends).toEqual([
      [getLat(101), getLat(300)],
      [getLat(600), getLat(701)]
    ])
  })
})
