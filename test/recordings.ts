import {SECOND_MS} from '@data/models/time'

/** The start of the default workout. The builders in this file take seconds since then. */
export const START = Date.parse('2027-01-10T09:00:00+01:00')
export const METRES_PER_DEGREE = 111_195.08

export const toTime = seconds => START + seconds * SECOND_MS

export const createPause = (startS, endS?) => ({start: toTime(startS), end: endS && toTime(endS)})

/** A point `northM` metres north of 50° N, 8° E. */
export function createRoutePoint(seconds, northM, altM?) {
  return {lat: 50 + northM / METRES_PER_DEGREE, lon: 8, altM, t: toTime(seconds)}
}

/** A route due north. The default is 3 km at 5:00 per km. */
export function createRoute({
  elapsedS = 900,
  stepS = 1,
  getNorthM = seconds => seconds / 0.3,
  getAltM = _ => 100
} = {}) {
  return Array.from({length: elapsedS / stepS + 1}, (_, index) =>
    createRoutePoint(index * stepS, getNorthM(index * stepS), getAltM(index * stepS))
  )
}

export const createSeriesPoint = (startS, value, endS = startS) => ({start: toTime(startS), end: toTime(endS), value})

/** Back-to-back points of `stepS` seconds each. */
export function createSeries(values, stepS = 60) {
  return values.map((value, index) => createSeriesPoint(index * stepS, value, (index + 1) * stepS))
}
