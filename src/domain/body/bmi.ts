import type {DailyValue, HealthSample} from '@data/models/sample'
import {getDayEnd} from '@domain/time/days'

export const BMI_BOUNDARIES = [18.5, 25, 30]

type HeightSample = Pick<HealthSample, 'end' | 'value'>

function calculateBmi(weightKg: number, heightM: number): number {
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
export function calculateBmiSeries(weights: readonly DailyValue[], heights: readonly HeightSample[]): DailyValue[] {
  return weights.flatMap(weight => {
    const height = findHeightAt(heights, weight.time ?? getDayEnd(weight.day) - 1)
    return height ? [{...weight, value: calculateBmi(weight.value, height.value)}] : []
  })
}

/** The count of `BMI_BOUNDARIES` at or below `bmi` as displayed, so that 24.96 lies in the band that starts at 25. */
export function getBmiBandIndex(bmi: number): number {
  return BMI_BOUNDARIES.filter(boundary => boundary <= Math.round(bmi * 10) / 10).length
}

/** The weight in kg at which a person of `heightM` has `bmi`. */
export function calculateWeightAtBmi(bmi: number, heightM: number): number {
  return bmi * heightM ** 2
}
