import type {SleepDay} from '@data/models/sleep'

import {sumNapMinutes} from './sleepDebt'

/** Time that is shown, with its own label, on a day without a main sleep. No calculation uses it. */
export interface PartialSleep {
  kind: 'shortSleep' | 'inBed'
  minutes: number
}

export function getPartialSleep(sleepDay: SleepDay): PartialSleep | undefined {
  if (sleepDay.main) return undefined
  return sleepDay.inBed
    ? {kind: 'inBed', minutes: sleepDay.inBed.inBedMin}
    : {kind: 'shortSleep', minutes: sumNapMinutes(sleepDay)}
}
