import {mean} from 'd3-array'

import type {SessionStage, SleepDay, SleepSession} from '@data/models/sleep'

import {sumNapMinutes} from './sleepDebt'
import {sumMinutes} from './sleepSessions'

/** Only `asleep` enters calculations. The other kinds are what days without a main sleep can show. */
export interface SleepDuration {
  kind: 'asleep' | 'shortSleep' | 'inBed'
  minutes: number
  napMin: number
}

/** The mean over the days with a main sleep. Without any, over the days with a shorter session, else with time in bed. */
export function averageSleepDuration(sleepDays: readonly SleepDay[]): SleepDuration | null {
  const asleepMin = mean(sleepDays, ({main}) => main?.asleepMin)
  if (asleepMin !== undefined) {
    const nights = sleepDays.filter(({main}) => main !== undefined)
    return {kind: 'asleep', minutes: asleepMin, napMin: mean(nights, sumNapMinutes) ?? 0}
  }

  const shortSleepMin = mean(
    sleepDays.filter(({naps}) => naps.length > 0),
    sumNapMinutes
  )
  if (shortSleepMin !== undefined) return {kind: 'shortSleep', minutes: shortSleepMin, napMin: 0}

  const inBedMin = mean(sleepDays, ({inBed}) => inBed?.inBedMin)
  return inBedMin === undefined ? null : {kind: 'inBed', minutes: inBedMin, napMin: 0}
}

export function sumStageMinutes({segments}: SleepSession, stage: SessionStage): number {
  return sumMinutes(segments.filter(segment => segment.stage === stage))
}
