import type {DailyValue} from '@data/models/sample'
import type {DayKey} from '@data/models/time'

export interface BodyComposition {
  day: DayKey
  fatMassKg: number
  leanMassKg: number
}

/** Fat and lean mass on the days that have both a weight and a body fat percentage. */
export function calculateComposition(
  weights: readonly DailyValue[],
  bodyFatValues: readonly DailyValue[]
): BodyComposition[] {
  const weightByDay = new Map(weights.map(({day, value}) => [day, value]))
  return bodyFatValues.flatMap(({day, value: bodyFatPercent}) => {
    const weightKg = weightByDay.get(day)
    if (weightKg === undefined) return []
    const fatMassKg = (weightKg * bodyFatPercent) / 100
    return [{day, fatMassKg, leanMassKg: weightKg - fatMassKg}]
  })
}
