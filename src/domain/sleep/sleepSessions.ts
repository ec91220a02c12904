import {bisector, groups, sum} from 'd3-array'

import type {InBedPeriod, SleepInterval, SleepSegment, SleepSession} from '@data/models/sleep'
import {HOUR_MS, MINUTE_MS, type TimeInterval} from '@data/models/time'

import {toDayKey} from '../time/days'
import {sortByStart} from '../time/intervals'
import {buildSleepSegments} from './sleepSegments'

const MAX_SESSION_GAP_MS = 2 * HOUR_MS

const bisectStart = bisector((segment: SleepSegment) => segment.start).left

export function sumMinutes(intervals: readonly TimeInterval[]): number {
  return sum(intervals, ({start, end}) => end - start) / MINUTE_MS
}

/** `segments` must be disjoint and in ascending time order. */
function splitAtLongGaps(segments: readonly SleepSegment[]): SleepSegment[][] {
  const runs: SleepSegment[][] = []
  segments.forEach((segment, index) => {
    if (index === 0 || segment.start - segments[index - 1].end > MAX_SESSION_GAP_MS) runs.push([])
    runs[runs.length - 1].push(segment)
  })
  return runs
}

function buildSourceSessions(intervals: readonly SleepInterval[]): SleepSession[] {
  const {sourceId, sourceName} = intervals[0]
  const segments = buildSleepSegments(intervals)
  const awakeSegments = segments.filter(({stage}) => stage === 'awake')

  return splitAtLongGaps(segments.filter(({stage}) => stage !== 'awake')).map(asleepSegments => {
    const {start} = asleepSegments[0]
    const {end} = asleepSegments[asleepSegments.length - 1]
    const interruptions = awakeSegments.slice(bisectStart(awakeSegments, start), bisectStart(awakeSegments, end))
    return {
      start,
      end,
      day: toDayKey(end),
      asleepMin: sumMinutes(asleepSegments),
      segments: sortByStart([...asleepSegments, ...interruptions]),
      hasStages: asleepSegments.some(({stage}) => stage !== 'asleep'),
      sourceId,
      sourceName
    }
  })
}

/** The sessions of every source. Intervals may overlap and come in any order. */
export function buildSleepSessions(intervals: readonly SleepInterval[]): SleepSession[] {
  return groups(intervals, interval => interval.sourceId).flatMap(([, ownIntervals]) =>
    buildSourceSessions(ownIntervals)
  )
}

/** In-bed time is united and split at gaps by the same rules as sleep. */
export function buildInBedPeriods(intervals: readonly SleepInterval[]): InBedPeriod[] {
  const inBedIntervals = intervals.filter(({stage}) => stage === 'inBed')
  return buildSleepSessions(inBedIntervals.map(interval => ({...interval, stage: 'asleep'}))).map(
    ({start, end, day, asleepMin, sourceId, sourceName}) => ({
      start,
      end,
      day,
      inBedMin: asleepMin,
      sourceId,
      sourceName
    })
  )
}
