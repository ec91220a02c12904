import {fsum, group, groups} from 'd3-array'

import type {DailyValue, HealthSample} from '@data/models/sample'
import type {SleepSession} from '@data/models/sleep'
import type {DayKey} from '@data/models/time'
import {getDayStart, shiftDay, toDayKey} from '@domain/time/days'

export const MORNING_CUTOFF_HOUR = 8

/** The samples of a metric's enabled sources, and those sources in priority order. */
interface OrderedSamples {
  samples: readonly HealthSample[]
  sourceIds: readonly string[]
}

export interface ReadinessInputs {
  hrv: OrderedSamples
  restingHR: OrderedSamples
  mainSleeps: readonly SleepSession[]
}

/** `sleep` is the day's main sleep. `morning` runs from after 08:00 on the day before until 08:00. */
export type HrvWindow = 'sleep' | 'morning'

/** One source's daily means. */
export interface SourceSeries {
  sourceName: string
  values: DailyValue[]
}

export interface HrvSource {
  /** In order of preference. */
  windows: (SourceSeries & {window: HrvWindow})[]
  calendarDayValues: DailyValue[]
}

/** Daily values per source in priority order, built once for any number of days. */
export interface ReadinessSeries {
  hrvSources: HrvSource[]
  restingHRSources: SourceSeries[]
  sleepByDay: Map<DayKey, SleepSession>
}

/** Samples for which `getDay` gives undefined are left out. `fsum` makes the mean independent of sample order. */
function averageByDay(samples: readonly HealthSample[], getDay: (time: number) => DayKey | undefined): DailyValue[] {
  return groups(samples, sample => getDay(sample.end))
    .flatMap(([day, daySamples]) =>
      day === undefined ? [] : {day, value: fsum(daySamples, sample => sample.value) / daySamples.length}
    )
    .sort((left, right) => (left.day < right.day ? -1 : 1))
}

function getMorningDay(time: number): DayKey {
  const day = toDayKey(time)
  const cutoff = new Date(getDayStart(day)).setHours(MORNING_CUTOFF_HOUR)
  return time <= cutoff ? day : shiftDay(day, 1)
}

function getSleepDay(time: number, sleepByDay: Map<DayKey, SleepSession>): DayKey | undefined {
  const day = toDayKey(time)
  return [day, shiftDay(day, 1)].find(candidateDay => {
    const sleep = sleepByDay.get(candidateDay)
    return sleep !== undefined && sleep.start <= time && time <= sleep.end
  })
}

function splitBySource({samples, sourceIds}: OrderedSamples): HealthSample[][] {
  const samplesBySource = group(samples, sample => sample.sourceId)
  return sourceIds.map(sourceId => samplesBySource.get(sourceId) ?? []).filter(ownSamples => ownSamples.length > 0)
}

export function buildReadinessSeries({hrv, restingHR, mainSleeps}: ReadinessInputs): ReadinessSeries {
  const sleepByDay = new Map(mainSleeps.map(sleep => [sleep.day, sleep]))

  const hrvSources = splitBySource(hrv).map((samples): HrvSource => {
    const {sourceName} = samples[0]
    return {
      windows: [
        {window: 'sleep', sourceName, values: averageByDay(samples, time => getSleepDay(time, sleepByDay))},
        {window: 'morning', sourceName, values: averageByDay(samples, getMorningDay)}
      ],
      calendarDayValues: averageByDay(samples, toDayKey)
    }
  })
  const restingHRSources = splitBySource(restingHR).map(samples => ({
    sourceName: samples[0].sourceName,
    values: averageByDay(samples, toDayKey)
  }))
  return {hrvSources, restingHRSources, sleepByDay}
}
