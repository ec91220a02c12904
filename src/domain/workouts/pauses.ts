import type {TimeInterval} from '@data/models/time'
import type {Workout} from '@data/models/workout'

/** A stretch of a workout between two pauses. */
export interface ActiveInterval extends TimeInterval {
  /** The workout's active time at `start`. */
  offsetMs: number
}

export type PausableWorkout = Pick<Workout, 'start' | 'end' | 'pauses'>

/**
 * The workout's time range without its pauses, in ascending order. Pauses may be unordered, overlap or
 * exceed the workout, and one without `end` lasts until the workout ends.
 */
export function getActiveIntervals(workout: PausableWorkout): ActiveInterval[] {
  const pauses = workout.pauses
    .map(({start, end = workout.end}) => ({start, end: Math.min(end, workout.end)}))
    .filter(({start, end}) => end > start)
    .sort((first, second) => first.start - second.start)

  const intervals: ActiveInterval[] = []
  let resumeTime = workout.start
  let offsetMs = 0
  for (const pause of [...pauses, {start: workout.end, end: workout.end}]) {
    if (pause.start > resumeTime) {
      intervals.push({start: resumeTime, end: pause.start, offsetMs})
      offsetMs += pause.start - resumeTime
    }
    resumeTime = Math.max(resumeTime, pause.end)
  }
  return intervals
}

/** The active time from the workout's start until `time`. It is constant during a pause and outside the workout. */
export function getActiveMs(intervals: ActiveInterval[], time: number): number {
  // Bisects inline: this runs once per sample, and an accessor call per step triples its cost without a JIT.
  let low = 0
  let high = intervals.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (intervals[middle].start <= time) low = middle + 1
    else high = middle
  }
  if (low === 0) return 0
  const {start, end, offsetMs} = intervals[low - 1]
  return offsetMs + (time < end ? time : end) - start
}

export function getTotalActiveMs(intervals: ActiveInterval[]): number {
  return getActiveMs(intervals, Infinity)
}
