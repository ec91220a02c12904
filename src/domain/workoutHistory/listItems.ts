import type {DayKey} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {getDayStart, toDayKey} from '@domain/time/days'
import {getMonthRange} from '@domain/time/months'

export interface MonthItem {
  kind: 'month'
  key: string
  firstDay: DayKey
}

/** `isFirst` and `isLast` refer to the workout's month. */
export interface WorkoutItem {
  kind: 'workout'
  key: string
  workout: Workout
  isFirst: boolean
  isLast: boolean
}

export type HistoryItem = MonthItem | WorkoutItem

/** A header for each month, followed by its workouts. `workouts` must be newest first. */
export function createHistoryItems(workouts: readonly Workout[]): HistoryItem[] {
  const items: HistoryItem[] = []
  let monthStart = Infinity
  workouts.forEach((workout, index) => {
    const isFirst = workout.start < monthStart
    if (isFirst) {
      const {firstDay} = getMonthRange(toDayKey(workout.start))
      monthStart = getDayStart(firstDay)
      items.push({kind: 'month', key: firstDay, firstDay})
    }
    const isLast = index === workouts.length - 1 || workouts[index + 1].start < monthStart
    items.push({kind: 'workout', key: workout.id, workout, isFirst, isLast})
  })
  return items
}
