import {cumsum, extent, sum} from 'd3-array'
import fc from 'fast-check'

import {sumZoneDurations} from '@domain/trainingLoad/zones'
import {createPause, createRoutePoint, createSeriesPoint, toTime} from '@test/recordings'
import {createWorkout} from '@test/workoutRecords'

import {calculateSplits} from '../splits'
import {analyzeRecording} from './analyzeRecording'

const stepsArbitrary = fc.array(
  fc.record({
    durationS: fc.integer({min: 1, max: 200}),
    speedMps: fc.integer({min: 1, max: 7}),
    altM: fc.integer({min: 0, max: 50}),
    bpm: fc.integer({min: 60, max: 200})
  }),
  {minLength: 12, maxLength: 80}
)
const sourceArbitrary = fc.constantFrom('route', 'samples')

/** A run of `steps`. A pause of `pauseS` seconds, during which the runner is carried 5 km, precedes step `pauseIndex`. */
function createRecording(steps, source, {pauseIndex = Infinity, pauseS = 0, distanceM = undefined} = {}) {
  const timesS = [0, ...cumsum(steps, step => step.durationS)]
  const northsM = [0, ...cumsum(steps, step => step.durationS * step.speedMps)]
  const altitudesM = [0, ...steps.map(step => step.altM)]
  const route = timesS.flatMap((timeS, index) => [
    ...(index <= pauseIndex ? [createRoutePoint(timeS, northsM[index], altitudesM[index])] : []),
    ...(index >= pauseIndex ? [createRoutePoint(timeS + pauseS, northsM[index] + 5000, altitudesM[index])] : [])
  ])
  const createStepSamples = getValue =>
    steps.map((step, index) => {
      const startS = timesS[index] + (index >= pauseIndex ? pauseS : 0)
      return createSeriesPoint(startS, getValue(step), startS + step.durationS)
    })
  const pauses = pauseS ? [createPause(timesS[pauseIndex], timesS[pauseIndex] + pauseS)] : []
  return {
    workout: createWorkout({elapsedS: timesS.at(-1) + pauseS, durationS: timesS.at(-1), pauses, distanceM}),
    heartRate: createStepSamples(step => step.bpm),
    ...(source === 'route' ? {route} : {distance: createStepSamples(step => step.durationS * step.speedMps)})
  }
}

const getSplits = run => calculateSplits(analyzeRecording(run), 1000)
const storedDistanceArbitrary = fc
  .tuple(fc.nat(40), fc.integer({min: 50, max: 999}))
  .map(([kilometres, metres]) => kilometres * 1000 + metres)

it('splits add up to the distance', () => {
  fc.assert(
    fc.property(stepsArbitrary, sourceArbitrary, storedDistanceArbitrary, (steps, source, distanceM) => {
      expect(sum(getSplits(createRecording(steps, source, {distanceM})), split => split.distanceM)).toBeCloseTo(
        distanceM
      )
    })
  )
})

it('splits add up to the active time', () => {
  fc.assert(
    fc.property(stepsArbitrary, sourceArbitrary, storedDistanceArbitrary, (steps, source, distanceM) => {
      const run = createRecording(steps, source, {distanceM, pauseIndex: 6, pauseS: 300})

      expect(sum(getSplits(run), split => split.endMs - split.startMs)).toBeCloseTo(run.workout.durationS * 1000)
    })
  )
})

it('inserting a pause changes no split', () => {
  const pauseArbitrary = fc.record({pauseIndex: fc.integer({min: 1, max: 11}), pauseS: fc.integer({min: 1, max: 3600})})
  fc.assert(
    fc.property(stepsArbitrary, sourceArbitrary, pauseArbitrary, (steps, source, pause) => {
      const distanceM = sum(steps, step => step.durationS * step.speedMps)
      const expected = getSplits(createRecording(steps, source, {distanceM})).map(({endMs, avgHR}) => ({
        endMs: expect.closeTo(endMs, 1),
        avgHR: expect.closeTo(avgHR, 1)
      }))

      expect(getSplits(createRecording(steps, source, {distanceM, ...pause}))).toMatchObject(expected)
    })
  )
})

it('zone times add up to the covered time', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      const run = createRecording(steps, 'route', {pauseIndex: 6, pauseS: 300})
      const heartRate = run.heartRate.map(sample => ({...sample, end: sample.start}))
      const coveredS = sum(steps, step => Math.min(step.durationS, 120))

      expect(sum(sumZoneDurations(analyzeRecording({...run, heartRate}).heartRate, 190))).toBeCloseTo(coveredS)
    })
  )
})

it('the best kilometre is no slower than any full split', () => {
  fc.assert(
    fc.property(stepsArbitrary, sourceArbitrary, (steps, source) => {
      const analysis = analyzeRecording(createRecording(steps, source, {distanceM: 7300}))

      for (const {startMs, endMs} of calculateSplits(analysis, 1000).slice(0, -1)) {
        expect(analysis.bestEfforts[0].durationMs).toBeLessThanOrEqual(endMs - startMs + 0.001)
      }
    })
  )
})

it('downsampling keeps the lowest and the highest value', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({min: 40, max: 220}), {minLength: 600, maxLength: 900}), values => {
      const {charts} = analyzeRecording({heartRate: values.map((value, seconds) => createSeriesPoint(seconds, value))})

      expect(extent(charts.heartRate, point => point.value)).toEqual(extent(values))
    })
  )
})

it('no recording produces NaN or Infinity', () => {
  const secondsArbitrary = fc.integer({min: -20, max: 120})
  const samplesArbitrary = fc.array(
    fc
      .tuple(secondsArbitrary, fc.nat(300), fc.nat(3))
      .map(([s, value, lengthS]) => createSeriesPoint(s, value, s + lengthS)),
    {maxLength: 30, size: 'max'}
  )
  const pointArbitrary = fc.record({
    lat: fc.constantFrom(0, 0.00001, 0.0002, 45, NaN, 100),
    lon: fc.constantFrom(180, -180, 179.9999),
    altM: fc.constantFrom(undefined, NaN, 3, 900),
    t: secondsArbitrary.map(toTime)
  })
  const recordingArbitrary = fc.record({
    workout: fc
      .record({
        elapsedS: fc.nat(100),
        distanceM: fc.constantFrom(undefined, 0, 2500),
        pauses: fc.array(fc.tuple(secondsArbitrary, fc.option(secondsArbitrary, {nil: undefined})), {maxLength: 2})
      })
      .map(({pauses, ...fields}) => createWorkout({...fields, pauses: pauses.map(pause => createPause(...pause))})),
    route: fc.array(pointArbitrary, {maxLength: 40, size: 'max'}),
    heartRate: samplesArbitrary,
    distance: samplesArbitrary,
    speed: samplesArbitrary
  })
  const listNumbers = value =>
    value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [value]

  fc.assert(
    fc.property(recordingArbitrary, recording => {
      const {route, ...analysis} = analyzeRecording(recording)
      const numbers = listNumbers([analysis, route?.segments, calculateSplits(analysis, 1000)])

      expect(numbers.filter(value => typeof value === 'number' && !Number.isFinite(value))).toEqual([])
    }),
    {numRuns: 1000}
  )
})
