import type {DayKey} from '@data/models/time'
import {shiftDay} from '@domain/time/days'
import {useToday} from '@queries/core/useToday'

const DAY_KEY_PATTERN = /^\d{4}-\d{2}-\d{2}$/

/** The day that a route's `day` param names. An absent, invalid or future day is today. */
export function useRouteDay(day: string | undefined): DayKey {
  const today = useToday()
  const isValid = day !== undefined && DAY_KEY_PATTERN.test(day) && shiftDay(day, 0) === day
  return isValid && day < today ? day : today
}
