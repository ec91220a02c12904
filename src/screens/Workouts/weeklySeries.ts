import type {YAxis} from '@components/charts/types'
import type {ActivityType} from '@data/models/activityTable'
import type {WeekTotals} from '@domain/workoutHistory/weeks'
import {getDistanceUnitM} from '@domain/workouts/distanceUnit'
import type {Quantity} from '@i18n/format/quantity'
import type {Localization} from '@i18n/localization'

export const WEEKLY_MEASURES = ['distanceM', 'durationS'] as const

export type WeeklyMeasure = (typeof WEEKLY_MEASURES)[number]

export interface WeeklySeries {
  /** In display units. */
  values: number[]
  yAxis: YAxis
  formatWeek: (index: number) => Quantity
}

export function createWeeklySeries(
  weeks: WeekTotals[],
  measure: WeeklyMeasure,
  activityType: ActivityType,
  {format, units}: Localization
): WeeklySeries {
  if (measure === 'durationS') {
    const minutes = weeks.map(({durationS}) => durationS / 60)
    return {
      values: minutes,
      yAxis: {formatTick: format.hoursAndMinutes, isDuration: true},
      formatWeek: index => format.duration(minutes[index])
    }
  }

  const unitM = getDistanceUnitM(activityType, units)
  const distancesM = weeks.map(({distanceM}) => distanceM ?? 0)
  return {
    values: distancesM.map(distanceM => distanceM / unitM),
    yAxis: {formatTick: tick => format.number(tick)},
    formatWeek: index => format.distance(distancesM[index], activityType)
  }
}
