import type {DayKey, TimeInterval} from '@data/models/time'
import {getTrailingRange, shiftDay, toDayRange, toTimeInterval} from '@domain/time/days'
import {useSleepDays} from '@queries/sleep/useSleepDays'
import {useWorkouts} from '@queries/workoutList/useWorkouts'

/** The sleep and workouts that overlap `day`. One that cannot be read leaves the heart rate chart without that interval. */
export function useShadedIntervals(day: DayKey): {sleep: TimeInterval[]; workouts: TimeInterval[]} {
  // The evening's sleep belongs to the next day, and a workout across midnight to the previous one.
  const sleepDays = useSleepDays({firstDay: day, lastDay: shiftDay(day, 1)}).data ?? []
  const workouts = useWorkouts(getTrailingRange(day, 2)).data ?? []

  const dayInterval = toTimeInterval(toDayRange(day))
  const overlapsDay = ({start, end}: TimeInterval): boolean => start < dayInterval.end && end > dayInterval.start
  const sessions = sleepDays.flatMap(({main, naps}) => (main ? [main, ...naps] : naps))
  return {sleep: sessions.filter(overlapsDay), workouts: workouts.filter(overlapsDay)}
}
