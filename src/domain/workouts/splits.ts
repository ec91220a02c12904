import {greatest, range} from 'd3-array'

import {SECOND_MS} from '@data/models/time'

import {type DistanceCurve, getTimeAtDistance, getTotalDistanceM} from './distanceCurve'
import {type ElevationProfile, getElevationChangeM} from './elevation'
import {getMeanValue, type StepSeries} from './stepSeries'

const MIN_PARTIAL_SPLIT_M = 50
/** Lets one pool length count as the partial split of a swim. */
const MIN_PARTIAL_SPLIT_RATIO = 0.2
/** Absorbs the rounding error of summed distances. */
const DISTANCE_TOLERANCE_M = 0.01
const MIN_NEGATIVE_SPLIT_RATIO = 0.01

export interface Split {
  /** Active time. */
  startMs: number
  endMs: number
  distanceM: number
  isPartial: boolean
  /** Absent when the split took no time, which only faulty samples cause. */
  speedMps?: number
  avgHR?: number
  elevationChangeM?: number
}

interface SplitInputs {
  distance: DistanceCurve | null
  heartRate: StepSeries
  elevation: ElevationProfile | null
}

export function calculateSplits({distance, heartRate, elevation}: SplitInputs, splitLengthM: number): Split[] {
  if (!distance) return []
  const totalM = getTotalDistanceM(distance)
  const fullCount = Math.floor((totalM + DISTANCE_TOLERANCE_M) / splitLengthM)
  const remainderM = totalM - fullCount * splitLengthM
  const hasPartial = remainderM >= Math.min(MIN_PARTIAL_SPLIT_M, splitLengthM * MIN_PARTIAL_SPLIT_RATIO)

  const boundariesMs = range(fullCount + 1).map(index =>
    getTimeAtDistance(distance, Math.min(index * splitLengthM, totalM))
  )
  if (hasPartial) boundariesMs.push(distance.timesMs[distance.timesMs.length - 1])

  return boundariesMs.slice(1).map((endMs, index) => {
    const startMs = boundariesMs[index]
    const isPartial = index === fullCount
    const distanceM = isPartial ? remainderM : splitLengthM
    return {
      startMs,
      endMs,
      distanceM,
      isPartial,
      speedMps: endMs > startMs ? (distanceM * SECOND_MS) / (endMs - startMs) : undefined,
      avgHR: getMeanValue(heartRate, startMs, endMs),
      elevationChangeM: elevation ? getElevationChangeM(elevation, startMs, endMs) : undefined
    }
  })
}

/** The fastest full split, or undefined when there are fewer than two to compare. */
export function findFastestSplit(splits: readonly Split[]): Split | undefined {
  const fullSplits = splits.filter(({isPartial}) => !isPartial)
  return fullSplits.length > 1 ? greatest(fullSplits, ({speedMps}) => speedMps) : undefined
}

/** True when the second half of the distance took at least 1% less time than the first. */
export function isNegativeSplit(distance: DistanceCurve): boolean {
  const totalM = getTotalDistanceM(distance)
  const firstHalfMs = getTimeAtDistance(distance, totalM / 2)
  const secondHalfMs = getTimeAtDistance(distance, totalM) - firstHalfMs
  return secondHalfMs <= firstHalfMs * (1 - MIN_NEGATIVE_SPLIT_RATIO)
}
