import {createPause, createRoute, METRES_PER_DEGREE, toTime} from '@test/recordings'
import {createWorkout} from '@test/workoutRecords'

import {decodeOutline, encodeOutline} from '../outline'
import {cleanRoute} from '../track'

const getOutline = (route, fields?) => decodeOutline(encodeOutline(cleanRoute(createWorkout(fields), route)))

describe('encodeOutline', () => {
  it('starts at 0, 0', () => {
    expect(getOutline(createRoute())[0][0]).toEqual({lat: 0, lon: 0})
  })

  it('omits 200 m at both ends', () => {
    const lengthM = getOutline(createRoute())[0].at(-1).lat * METRES_PER_DEGREE

    expect(lengthM).toBeGreaterThan(2590)
    expect(lengthM).toBeLessThan(2601)
  })

  it('omits a pass by the start in the middle of the route', () => {
    const route = createRoute({getNorthM: seconds => 500 * Math.sin((seconds / 900) * 2 * Math.PI)})

    expect(getOutline(route)).toHaveLength(2)
  })

  it('leaves a gap at a pause', () => {
    expect(getOutline(createRoute(), {pauses: [createPause(300, 600)]})).toHaveLength(2)
  })

  it('is empty for a route that stays near its start', () => {
    expect(getOutline(createRoute({getNorthM: seconds => seconds / 5}))).toEqual([])
  })

  it('scales longitudes by the cosine of the latitude', () => {
    const route = [0, 0.01, 0.03, 0.04].map((lon, index) => ({lat: 60, lon, t: toTime(index * 300)}))

    expect(getOutline(route)[0].at(-1).lon).toBeCloseTo(0.01, 5)
  })
})
