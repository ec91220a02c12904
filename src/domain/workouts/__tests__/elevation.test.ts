import {createPause, createRoute, createRoutePoint} from '@test/recordings'
import {createWorkout} from '@test/workoutRecords'

import {getElevationChangeM} from '../elevation'
import {analyzeRecording} from './analyzeRecording'

const getProfile = (getAltM, workout?) => analyzeRecording({workout, route: createRoute({getAltM})}).elevation

/** Points are 20 s apart, so the 11 s mean leaves them unchanged. */
const getSparseGainM = altitudesM =>
  analyzeRecording({route: altitudesM.map((altM, index) => createRoutePoint(index * 20, index * 60, altM))}).elevation
    .gainM

describe('elevation gain', () => {
  it('sums trough-to-peak rises', () => {
    expect(getSparseGainM([100, 99, 110, 104, 120, 90])).toBeCloseTo(27)
  })

  it('bridges a dip of less than 2 m', () => {
    expect(getSparseGainM([100, 110, 108.5, 120])).toBeCloseTo(20)
  })

  it('ignores a rise of less than 2 m', () => {
    expect(getSparseGainM([100, 101.5, 100, 101.9, 95])).toBe(0)
  })

  it('smooths out noise on a flat route', () => {
    expect(getProfile(seconds => 100 + (seconds % 2) * 4).gainM).toBe(0)
  })

  it('skips points without an altitude', () => {
    expect(getSparseGainM([100, undefined, 105, undefined, 110])).toBeCloseTo(10)
  })

  it('ignores a lift ride during a pause', () => {
    const profile = getProfile(seconds => (seconds < 450 ? 100 : 900), createWorkout({pauses: [createPause(300, 600)]}))

    expect([profile.gainM, getElevationChangeM(profile, 0, 600_000)]).toEqual([0, 0])
  })

  it('has no profile without altitudes', () => {
    expect(getProfile(() => undefined)).toBeNull()
  })
})
