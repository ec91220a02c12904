import type {SeriesPoint, Workout} from '@data/models/workout'

import {interpolate} from './interpolate'
import {sortSamples} from './ordering'
import {type ActiveInterval, getActiveIntervals, getActiveMs, getTotalActiveMs, type PausableWorkout} from './pauses'
import type {IndexRange, Track} from './track'

const MIN_SAMPLE_COUNT = 10
const MIN_COVERAGE_RATIO = 0.8

/** Cumulative distance over active time, as two parallel, non-decreasing arrays. */
export interface DistanceCurve {
  timesMs: number[]
  distancesM: number[]
}

function isPaused(intervals: ActiveInterval[], {start, end}: SeriesPoint): boolean {
  // A sample without duration is widened by 1 ms, so that one on the edge of a pause counts as active.
  const marginMs = end > start ? 0 : 1
  return getActiveMs(intervals, start - marginMs) === getActiveMs(intervals, end + marginMs)
}

function accumulateSamples(samples: readonly SeriesPoint[], intervals: ActiveInterval[]): DistanceCurve {
  const timesMs: number[] = []
  const distancesM: number[] = []
  let timeMs = 0
  let distanceM = 0
  let coveredUntil = -Infinity
  for (const sample of sortSamples(samples)) {
    if (sample.end <= coveredUntil) continue
    coveredUntil = sample.end
    const startMs = getActiveMs(intervals, sample.start)
    const endMs = getActiveMs(intervals, sample.end)
    if (endMs === startMs && isPaused(intervals, sample)) continue
    // Time between two intervals is standstill; a sample without duration counts from the previous one.
    if (endMs > startMs && (startMs > timeMs || timesMs.length === 0)) {
      timesMs.push(startMs)
      distancesM.push(distanceM)
    }
    timeMs = endMs
    distanceM += sample.value
    timesMs.push(timeMs)
    distancesM.push(distanceM)
  }
  return {timesMs, distancesM}
}

export function getTotalDistanceM({distancesM}: DistanceCurve): number {
  return distancesM.at(-1) ?? 0
}

/** The distance of the active time between two sections, at the mean speed of an equal time on each side. */
function estimateGapDistanceM(track: Track, before: IndexRange, after: IndexRange): number {
  const {timesMs} = track
  const gapMs = timesMs[after.firstIndex] - timesMs[before.lastIndex]
  if (gapMs === 0) return 0
  const startMs = Math.max(timesMs[before.lastIndex] - gapMs, timesMs[before.firstIndex])
  const endMs = Math.min(timesMs[after.firstIndex] + gapMs, timesMs[after.lastIndex])
  const measuredM = getDistanceAtTime(track, endMs) - getDistanceAtTime(track, startMs)
  return (measuredM * gapMs) / (endMs - startMs - gapMs)
}

/**
 * A step that overlaps a pause has no measured distance, but part of it is active time. That time gets an estimated
 * distance, so that it does not count as a standstill in the split that holds the pause.
 */
function bridgeGaps(track: Track): DistanceCurve {
  const {timesMs, sections} = track
  let sectionIndex = 1
  let bridgedM = 0
  const distancesM = track.distancesM.map((distanceM, index) => {
    if (index === sections[sectionIndex]?.firstIndex) {
      bridgedM += estimateGapDistanceM(track, sections[sectionIndex - 1], sections[sectionIndex])
      sectionIndex++
    }
    return distanceM + bridgedM
  })
  return {timesMs, distancesM}
}

/** False for a recording that misses much of both the time and the distance, since scaling would distort it. */
function isRepresentative(recording: DistanceCurve, activeMs: number, storedM = 0): boolean {
  const recordedM = getTotalDistanceM(recording)
  const recordedMs = recording.timesMs[recording.timesMs.length - 1] - recording.timesMs[0]
  return recordedM > 0 && (recordedMs >= activeMs * MIN_COVERAGE_RATIO || recordedM >= storedM * MIN_COVERAGE_RATIO)
}

/**
 * The curve from the workout's distance samples when there are at least 10, else from its route. It is scaled
 * to the stored distance and spans the whole active time. Null when neither recording is usable.
 */
export function createDistanceCurve(
  workout: PausableWorkout & Pick<Workout, 'distanceM'>,
  distanceSamples: readonly SeriesPoint[],
  track: Track | null
): DistanceCurve | null {
  const intervals = getActiveIntervals(workout)
  const activeMs = getTotalActiveMs(intervals)
  const sampleCurve = distanceSamples.length >= MIN_SAMPLE_COUNT ? accumulateSamples(distanceSamples, intervals) : null
  const recording = [sampleCurve, track].find(curve => curve && isRepresentative(curve, activeMs, workout.distanceM))
  if (!recording) return null

  const curve = recording === track ? bridgeGaps(track) : recording
  const curveM = getTotalDistanceM(curve)
  const totalM = workout.distanceM || getTotalDistanceM(recording)
  const scaledDistancesM = curve.distancesM.map(distanceM => (distanceM / curveM) * totalM)
  return {timesMs: [0].concat(curve.timesMs, activeMs), distancesM: [0].concat(scaledDistancesM, totalM)}
}

export function getDistanceAtTime({timesMs, distancesM}: DistanceCurve, timeMs: number): number {
  return interpolate(timesMs, distancesM, timeMs)
}

/** The active time at which `distanceM` is first reached. */
export function getTimeAtDistance({timesMs, distancesM}: DistanceCurve, distanceM: number): number {
  return interpolate(distancesM, timesMs, distanceM)
}
