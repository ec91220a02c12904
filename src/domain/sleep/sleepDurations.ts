import {mean} from 'd3-array'

import type {SessionStage, SleepDay, SleepSession} from '@data/models/sleep'

import {roundPreservingSum} from '../statistics/roundPreservingSum'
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

export interface StageTotal {
  stage: SessionStage
  minutes: number
  /** The percentage of the time asleep. Absent for time awake. */
  sharePct?: number
}

/** Whole minutes and percentages for each of `stages`, rounded so that they add up to the time asleep and to 100. */
export function listStageTotals({segments, asleepMin}: SleepSession, stages: readonly SessionStage[]): StageTotal[] {
  const sumStage = (stage: SessionStage): number => sumMinutes(segments.filter(segment => segment.stage === stage))
  const stageMinutes = stages.map(stage => (stage === 'awake' ? 0 : sumStage(stage)))
  const wholeMinutes = roundPreservingSum(stageMinutes)
  const sharesPct = roundPreservingSum(stageMinutes.map(minutes => (100 * minutes) / asleepMin))

  return stages.map((stage, index) =>
    stage === 'awake'
      ? {stage, minutes: Math.round(sumStage(stage))}
      : {stage, minutes: wholeMinutes[index], sharePct: sharesPct[index]}
  )
}
