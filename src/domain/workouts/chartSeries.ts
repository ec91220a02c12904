import type {StepSeries} from './stepSeries'

const BUCKET_COUNT = 90

export interface ChartPoint {
  /** Active time. */
  timeMs: number
  value: number
  /** True when a gap in the recording precedes the point. */
  followsGap: boolean
}

/**
 * Keeps the lowest and the highest value of each of 90 equal time buckets, so every peak survives.
 * A gap is marked when it is longer than a bucket. The last point extends to the end of its span.
 */
export function downsampleSeries({startsMs, endsMs, values}: StepSeries, activeMs: number): ChartPoint[] {
  const bucketMs = activeMs / BUCKET_COUNT
  const points: ChartPoint[] = []
  const appendPoint = (timeMs: number, value: number, followsGap = false): void => {
    if (followsGap || timeMs !== points.at(-1)?.timeMs) points.push({timeMs, value, followsGap})
  }

  let startsLine = true
  for (let index = 0; index < values.length;) {
    const bucketEndMs = (Math.floor(startsMs[index] / bucketMs) + 1) * bucketMs
    if (startsLine) appendPoint(startsMs[index], values[index], index > 0)

    let lowIndex = index
    let highIndex = index
    for (index++; index < values.length && startsMs[index] < bucketEndMs; index++) {
      if (values[index] < values[lowIndex]) lowIndex = index
      else if (values[index] > values[highIndex]) highIndex = index
    }
    for (const extremeIndex of lowIndex < highIndex ? [lowIndex, highIndex] : [highIndex, lowIndex]) {
      appendPoint(startsMs[extremeIndex], values[extremeIndex])
    }

    startsLine = index === values.length || startsMs[index] - endsMs[index - 1] > bucketMs
    if (startsLine) appendPoint(endsMs[index - 1], values[index - 1])
  }
  return points
}
