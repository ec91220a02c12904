import {analyzeWorkout} from '../analyzeWorkout'

export const START = Date.UTC(2026, 4, 2, 8)
export const METRES_PER_DEGREE = 111_195.08

export const toTime = seconds => START + seconds * 1000

export const createPause = (startS, endS?) => ({start: toTime(startS), end: endS && toTime(endS)})

export function createWorkout({elapsedS = 900, ...fields} = {}) {
  return {
    id: 'run',
    activityType: 'running',
    start: START,
    end: toTime(elapsedS),
    durationS: elapsedS,
    pauses: [],
    sourceId: 'watch',
    sourceName: 'Watch',
    hasTotals: true,
    ...fields
  }
}

/** A point `northM` metres north of 50° N, 8° E. */
export const createPoint = (seconds, northM, altM?) => ({
  lat: 50 + northM / METRES_PER_DEGREE,
  lon: 8,
  altM,
  t: toTime(seconds)
})

/** A route due north. The default is 3 km at 5:00 per km. */
export function createRoute({
  elapsedS = 900,
  stepS = 1,
  getNorthM = seconds => seconds / 0.3,
  getAltM = _ => 100
} = {}) {
  return Array.from({length: elapsedS / stepS + 1}, (_, index) =>
    createPoint(index * stepS, getNorthM(index * stepS), getAltM(index * stepS))
  )
}

export const createSample = (startS, value, endS = startS) => ({start: toTime(startS), end: toTime(endS), value})

/** Back-to-back samples of `stepS` seconds each. */
export const createSamples = (values, stepS) =>
  values.map((value, index) => createSample(index * stepS, value, (index + 1) * stepS))

export function analyzeRecording({workout = createWorkout(), route = [], ...series} = {}) {
  return analyzeWorkout({
    workout,
    route,
    series: {heartRate: [], distance: [], speed: [], cadence: [], power: [], ...series}
  })
}
