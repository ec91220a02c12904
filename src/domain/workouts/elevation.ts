import {SECOND_MS} from '@data/models/time'

import {interpolate} from './interpolate'
import type {IndexRange, Track} from './track'

const SMOOTHING_WINDOW_MS = 11 * SECOND_MS
const REVERSAL_THRESHOLD_M = 2

/** `timesMs`, `altitudesM` and `netChangesM` are parallel arrays. */
export interface ElevationProfile {
  /** Active time. */
  timesMs: number[]
  /** Smoothed altitude. */
  altitudesM: number[]
  /** The altitude change since the start, without the changes during pauses. */
  netChangesM: number[]
  gainM: number
}

interface Altitudes {
  timesMs: number[]
  valuesM: number[]
}

function selectAltitudes(track: Track, {firstIndex, lastIndex}: IndexRange): Altitudes {
  const timesMs: number[] = []
  const valuesM: number[] = []
  for (let index = firstIndex; index <= lastIndex; index++) {
    const {altM} = track.points[index]
    if (altM !== undefined && Number.isFinite(altM)) {
      timesMs.push(track.timesMs[index])
      valuesM.push(altM)
    }
  }
  return {timesMs, valuesM}
}

/** The centred moving mean, kept as a sliding sum. */
function smoothAltitudes({timesMs, valuesM}: Altitudes): number[] {
  const halfWindowMs = SMOOTHING_WINDOW_MS / 2
  let startIndex = 0
  let endIndex = 0
  let sumM = 0
  return timesMs.map(timeMs => {
    while (endIndex < timesMs.length && timesMs[endIndex] <= timeMs + halfWindowMs) sumM += valuesM[endIndex++]
    while (timesMs[startIndex] < timeMs - halfWindowMs) sumM -= valuesM[startIndex++]
    return sumM / (endIndex - startIndex)
  })
}

/** The sum of trough-to-peak rises. A rise starts and ends only with a reversal of at least 2 m. */
function sumRises(altitudesM: number[]): number {
  let gainM = 0
  let extremeM = altitudesM[0]
  let isRising = false
  for (let index = 1; index < altitudesM.length; index++) {
    const changeM = altitudesM[index] - extremeM
    const continuesTrend: boolean = isRising ? changeM > 0 : changeM < 0
    if (continuesTrend || changeM >= REVERSAL_THRESHOLD_M || changeM <= -REVERSAL_THRESHOLD_M) {
      isRising = changeM > 0
      if (isRising) gainM += changeM
      extremeM = altitudesM[index]
    }
  }
  return gainM
}

/** Null when fewer than two points have an altitude. */
export function createElevationProfile(track: Track): ElevationProfile | null {
  const timesMs: number[] = []
  const altitudesM: number[] = []
  const netChangesM: number[] = []
  let gainM = 0
  for (const section of track.sections) {
    const altitudes = selectAltitudes(track, section)
    const smoothedM = smoothAltitudes(altitudes)
    const baselineM = smoothedM[0] - (netChangesM.at(-1) ?? 0)
    for (let index = 0; index < smoothedM.length; index++) {
      timesMs.push(altitudes.timesMs[index])
      altitudesM.push(smoothedM[index])
      netChangesM.push(smoothedM[index] - baselineM)
    }
    gainM += sumRises(smoothedM)
  }
  return timesMs.length > 1 ? {timesMs, altitudesM, netChangesM, gainM} : null
}

export function getElevationChangeM({timesMs, netChangesM}: ElevationProfile, fromMs: number, toMs: number): number {
  return interpolate(timesMs, netChangesM, toMs) - interpolate(timesMs, netChangesM, fromMs)
}
