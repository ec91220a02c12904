import {createPause, createRoute, createSeries, createSeriesPoint} from '@test/recordings'
import {createWorkout} from '@test/workoutRecords'

import {getSplitLengthM} from '../distanceUnit'
import {calculateSplits, findFastestSplit, isNegativeSplit} from '../splits'
import {analyzeRecording} from './analyzeRecording'

const getSplits = (recording, splitLengthM = 1000) => calculateSplits(analyzeRecording(recording), splitLengthM)
const getDurationsS = (recording, splitLengthM?) =>
  getSplits(recording, splitLengthM).map(({startMs, endMs}) => Math.round((endMs - startMs) / 1000))

describe('calculateSplits', () => {
  it('interpolates a boundary between sparse points', () => {
    expect(getDurationsS({route: createRoute({stepS: 180})})).toEqual([300, 300, 300])
  })

  it('splits by the mile', () => {
    expect(getDurationsS({route: createRoute()}, getSplitLengthM('running', 'imperial'))).toEqual([483, 417])
  })

  it('scales the route to the stored distance', () => {
    const workout = createWorkout({distanceM: 2500})

    expect(getDurationsS({workout, route: createRoute()})).toEqual([360, 360, 180])
  })

  it('prefers ten distance samples to the route', () => {
    const distance = createSeries([500, 500, 250, 250, 250, 250, 250, 250, 250, 250], 90)

    expect(getDurationsS({route: createRoute(), distance})).toEqual([180, 360, 360])
  })

  it('prefers the route to nine distance samples', () => {
    const distance = createSeries([1000, 250, 250, 250, 250, 250, 250, 250, 250], 100)

    expect(getDurationsS({route: createRoute(), distance})).toEqual([300, 300, 300])
  })

  it('splits a treadmill run from its samples', () => {
    expect(getDurationsS({distance: createSeries(Array(15).fill(200), 60)})).toEqual([300, 300, 300])
  })

  it('counts a sample without duration from the previous one', () => {
    const distance = Array.from({length: 15}, (_, index) => createSeriesPoint((index + 1) * 60, 200))

    expect(getDurationsS({distance})).toEqual([300, 300, 300])
  })

  it('ignores distance samples during a pause', () => {
    const workout = createWorkout({pauses: [createPause(300, 600)]})

    expect(getDurationsS({workout, distance: createSeries(Array(15).fill(200), 60)})).toEqual([300, 300])
  })

  it('ignores a ferry ride during a pause', () => {
    const workout = createWorkout({elapsedS: 1200, pauses: [createPause(400, 700)]})
    const getNorthM = seconds => seconds / 0.3 + Math.min(Math.max(seconds - 400, 0), 300) * 6

    expect(getDurationsS({workout, route: createRoute({elapsedS: 1200, getNorthM})})).toEqual([300, 300, 300])
  })

  it('keeps the pace of a split whose pause falls between two points', () => {
    const workout = createWorkout({elapsedS: 1020, distanceM: 3000, pauses: [createPause(390, 510)]})
    const getNorthM = seconds => (seconds - Math.min(Math.max(seconds - 390, 0), 120)) / 0.3

    expect(getDurationsS({workout, route: createRoute({elapsedS: 1020, stepS: 60, getNorthM})})).toEqual([
      300, 300, 300
    ])
  })

  it('covers a pause between two points at the pace around it', () => {
    const workout = createWorkout({elapsedS: 1020, distanceM: 4000, pauses: [createPause(390, 510)]})
    const getNorthM = seconds => {
      const activeS = seconds - Math.min(Math.max(seconds - 390, 0), 120)
      return activeS / 0.3 + Math.max(activeS - 600, 0) / 0.3
    }
    const route = createRoute({elapsedS: 1020, stepS: 60, getNorthM})

    expect(getDurationsS({workout, route})).toEqual([300, 300, 150, 150])
  })

  it('counts a repeated distance sample once', () => {
    const samples = createSeries(Array(15).fill(200), 60)

    expect(getDurationsS({distance: [...samples, samples[2]]})).toEqual([300, 300, 300])
  })

  it('ignores the route after an open pause', () => {
    const workout = createWorkout({pauses: [createPause(600)]})

    expect(getDurationsS({workout, route: createRoute()})).toEqual([300, 300])
  })

  it('gives no splits for a route that stops halfway', () => {
    expect(getSplits({workout: createWorkout({distanceM: 3000}), route: createRoute({elapsedS: 450})})).toEqual([])
  })

  it('shows a last partial split of 50 m', () => {
    const splits = getSplits({workout: createWorkout({distanceM: 3050}), route: createRoute()})

    expect(splits.at(-1)).toMatchObject({distanceM: 50, isPartial: true, endMs: 900_000})
  })

  it('omits a last partial split of 49 m', () => {
    expect(getSplits({workout: createWorkout({distanceM: 3049}), route: createRoute()})).toHaveLength(3)
  })

  it('splits a swim by 100 m and keeps a last length of 25 m', () => {
    const workout = createWorkout({activityType: 'swimming', elapsedS: 390})
    const distance = createSeries(Array(13).fill(25), 30)

    expect(getDurationsS({workout, distance}, getSplitLengthM('swimming', 'metric'))).toEqual([120, 120, 120, 30])
  })

  it('weights the heart rate of a split by time', () => {
    const heartRate = [createSeriesPoint(0, 120, 200), createSeriesPoint(200, 150), createSeriesPoint(250, 150)]

    expect(getSplits({route: createRoute(), heartRate})[0].avgHR).toBeCloseTo(130)
  })

  it('has no heart rate for a split inside a dropout', () => {
    expect(getSplits({route: createRoute(), heartRate: [createSeriesPoint(0, 120)]})[1].avgHR).toBeUndefined()
  })

  it('gives the net elevation change of a split', () => {
    const route = createRoute({getAltM: seconds => 500 - seconds / 10})

    expect(getSplits({route})[1].elevationChangeM).toBeCloseTo(-30)
  })
})

describe('findFastestSplit', () => {
  it('passes over a faster partial split', () => {
    const splits = getSplits({distance: createSeries([200, 200, 200, 200, 200, 250, 250, 250, 250, 900], 90)})

    expect(findFastestSplit(splits)).toBe(splits[1])
  })

  it('marks nothing when there is one full split', () => {
    expect(findFastestSplit(getSplits({route: createRoute()}, 2000))).toBeUndefined()
  })
})

describe('isNegativeSplit', () => {
  it.each([
    ['an accelerating run', true, seconds => seconds * 3 + seconds ** 2 / 2000],
    ['an even run', false, seconds => seconds * 3]
  ])('for %s is %p', (_, expected, getNorthM) => {
    expect(isNegativeSplit(analyzeRecording({route: createRoute({getNorthM})}).distance)).toBe(expected)
  })
})
