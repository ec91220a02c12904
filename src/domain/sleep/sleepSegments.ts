import type {SessionStage, SleepInterval, SleepSegment} from '@data/models/sleep'

/** Where one source's intervals overlap, the earliest stage in this list applies. */
const STAGE_PRECEDENCE: SessionStage[] = ['deep', 'rem', 'core', 'asleep', 'awake']

/** Turns one source's overlapping intervals into disjoint segments in ascending time order, without in-bed time. */
export function buildSleepSegments(intervals: readonly SleepInterval[]): SleepSegment[] {
  const boundaries = intervals
    .flatMap(({stage, start, end}) => [
      {stage, time: start, change: 1},
      {stage, time: end, change: -1}
    ])
    .sort((a, b) => a.time - b.time)

  const openCounts = {inBed: 0, awake: 0, asleep: 0, core: 0, deep: 0, rem: 0}
  const segments: SleepSegment[] = []

  boundaries.forEach((boundary, index) => {
    openCounts[boundary.stage] += boundary.change
    const start = boundary.time
    const end = boundaries[index + 1]?.time ?? start
    const stage = STAGE_PRECEDENCE.find(candidate => openCounts[candidate] > 0)
    if (stage === undefined || end === start) return

    const previous = segments.at(-1)
    if (previous?.stage === stage && previous.end === start) previous.end = end
    else segments.push({stage, start, end})
  })

  return segments
}
