import {greatest, group, sort} from 'd3-array'

import type {DailyValue} from '@data/models/sample'
import type {InBedPeriod, SleepDay, SleepSession} from '@data/models/sleep'
import type {DayKey} from '@data/models/time'
import {getPriorityRank} from '@domain/sources/sourcePreferences'

const MIN_MAIN_SLEEP_MIN = 180

function canBeMainSleep(session: SleepSession): boolean {
  return session.asleepMin >= MIN_MAIN_SLEEP_MIN
}

/** The source order rests on the last 30 days, so it does not know the stages of a device that is no longer used. */
function orderByStages(
  sourceIds: readonly string[],
  priorityIds: readonly string[],
  sessions: readonly SleepSession[]
): string[] {
  const hasStages = (id: string): boolean =>
    sessions.some(session => session.sourceId === id && session.hasStages && canBeMainSleep(session))
  return sort(
    sourceIds,
    id => getPriorityRank(priorityIds, id),
    id => !hasStages(id)
  )
}

/** The items of the first source in `sourceIds` that has an item which matches `predicate`. */
function selectFirstSource<Item extends {sourceId: string}>(
  items: readonly Item[],
  sourceIds: readonly string[],
  predicate: (item: Item) => boolean = () => true
): Item[] {
  const firstId = sourceIds.find(id => items.some(item => item.sourceId === id && predicate(item)))
  return items.filter(item => item.sourceId === firstId)
}

function buildSleepDay(
  day: DayKey,
  sessions: readonly SleepSession[],
  inBedPeriods: readonly InBedPeriod[],
  sourceIds: readonly string[]
): SleepDay {
  const ownSessions = selectFirstSource(sessions, sourceIds, canBeMainSleep)
  const main = greatest(ownSessions, session => session.asleepMin)
  if (main) return {day, main, naps: ownSessions.filter(session => session !== main)}

  const naps = selectFirstSource(sessions, sourceIds)
  if (naps.length > 0) return {day, naps}

  return {day, naps, inBed: greatest(selectFirstSource(inBedPeriods, sourceIds), period => period.inBedMin)}
}

/**
 * One entry for each day on which a source in `sourceIds` recorded sleep or time in bed, in ascending order.
 * Among the sources that `priorityIds` does not list, a main sleep with stages comes first.
 */
export function buildSleepDays(
  sessions: readonly SleepSession[],
  inBedPeriods: readonly InBedPeriod[],
  sourceIds: readonly string[],
  priorityIds: readonly string[]
): SleepDay[] {
  const sessionsByDay = group(sessions, session => session.day)
  const periodsByDay = group(inBedPeriods, period => period.day)

  return sort(new Set([...sessionsByDay.keys(), ...periodsByDay.keys()]))
    .map(day => {
      const daySessions = sessionsByDay.get(day) ?? []
      return buildSleepDay(
        day,
        daySessions,
        periodsByDay.get(day) ?? [],
        orderByStages(sourceIds, priorityIds, daySessions)
      )
    })
    .filter(({main, naps, inBed}) => main !== undefined || naps.length > 0 || inBed !== undefined)
}

export function listMainSleeps(sleepDays: readonly SleepDay[]): SleepSession[] {
  return sleepDays.flatMap(({main}) => main ?? [])
}

/** The sleep metric's daily values: the minutes asleep in each main sleep. */
export function listSleepValues(sleepDays: readonly SleepDay[]): DailyValue[] {
  return listMainSleeps(sleepDays).map(({day, asleepMin, sourceId}) => ({day, value: asleepMin, sourceId}))
}
