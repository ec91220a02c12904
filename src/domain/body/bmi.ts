import type {DailyValue, HealthSample} from '@data/models/sample'
import {getDayEnd} from '@domain/time/days'

type HeightSample = Pick<HealthSample, 'end' | 'value'>

export function computeBmi(weightKg: number, heightM: number): number {
  return weightKg / heightM ** 2
}

/** The latest height at or before `time`, else the earliest one. `heights` must be in ascending time order. */
export function findHeightAt<Height extends HeightSample>(
  heights: readonly Height[],
  time: number
): Height | undefined {
  return heights.findLast(({end}) => end <= time) ?? heights.at(0)
}

/** A BMI for each weight, with that weight's day, time and source. Empty when `heights` is empty. */
export function computeBmiSeries(weights: readonly DailyValue[], heights: readonly HeightSample[]): DailyValue[] {
  return weights.flatMap(weight => {
    const height = findHeightAt(heights, weight.time ?? getDayEnd(weight.day) - 1)
    return height ? [{...weight, value: computeBmi(weight.value, height.value)}] : []
  })
}
