import {SECOND_MS} from '@data/models/time'

import type {DistanceCurve} from './distanceCurve'
import {interpolateStep} from './interpolate'
import type {StepSeries} from './stepSeries'

const STEP_MS = 10 * SECOND_MS

/**
 * Speed in steps of 10 s. Each value is the mean over its step and both neighbours, which evens out GPS noise.
 * A step slower than `minSpeedMps` leaves a gap.
 */
export function deriveSpeedSeries({timesMs, distancesM}: DistanceCurve, minSpeedMps: number): StepSeries {
  const activeMs = timesMs[timesMs.length - 1]
  const stepCount = Math.ceil(activeMs / STEP_MS)
  const gridTimesMs = [0]
  const gridDistancesM = [0]
  for (let step = 1, index = 1; step <= stepCount; step++) {
    const timeMs = Math.min(step * STEP_MS, activeMs)
    while (timesMs[index] < timeMs) index++
    gridTimesMs.push(timeMs)
    gridDistancesM.push(interpolateStep(timesMs, distancesM, timeMs, index))
  }

  const series: StepSeries = {startsMs: [], endsMs: [], values: []}
  for (let step = 0; step < stepCount; step++) {
    const from = Math.max(step - 1, 0)
    const to = Math.min(step + 2, stepCount)
    const speedMps = ((gridDistancesM[to] - gridDistancesM[from]) * SECOND_MS) / (gridTimesMs[to] - gridTimesMs[from])
    if (speedMps >= minSpeedMps) {
      series.startsMs.push(gridTimesMs[step])
      series.endsMs.push(gridTimesMs[step + 1])
      series.values.push(speedMps)
    }
  }
  return series
}
