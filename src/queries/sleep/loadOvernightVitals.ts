import type {DayKey} from '@data/models/time'
import type {VitalType} from '@domain/metrics/metricTypes'
import {calculateOvernightValue, type OvernightValue, selectHoursAsleep} from '@domain/sleep/overnightVitals'
import {listMainSleeps} from '@domain/sleep/sleepDays'
import {BASELINE_DAY_COUNT} from '@domain/statistics/baseline'
import {getTrailingRange} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {loadIfGranted} from '../core/loadIfGranted'
import {loadSamples} from '../metrics/loadSamples'
import {loadSourceOrder} from '../sources/loadSourceOrder'
import {readSourceBuckets} from '../sources/storeReads'
import {loadSleepDays} from './loadSleepDays'

/** Resting heart rate is one value for a whole day, so heart rate stands for it overnight. */
export type OvernightType = Exclude<VitalType, 'restingHR'>

export interface OvernightVital extends OvernightValue {
  type: OvernightType
  hasMainSleep: boolean
}

const OVERNIGHT_TYPES: OvernightType[] = ['heartRate', 'hrv', 'respRate', 'spo2', 'skinTempDelta']

export async function loadOvernightVital(
  context: HealthContext,
  type: OvernightType,
  day: DayKey,
  sourceId?: string
): Promise<OvernightVital> {
  const mainSleeps = listMainSleeps(await loadSleepDays(context, getTrailingRange(day, BASELINE_DAY_COUNT + 1)))
  const hasMainSleep = mainSleeps.some(session => session.day === day)
  // The earliest night starts on the day before it ends.
  const range = getTrailingRange(day, BASELINE_DAY_COUNT + 2)

  if (type === 'heartRate') {
    const read = await readSourceBuckets(context, type, range, 'hour')
    const sourceIds = await loadSourceOrder(context, read, sourceId)
    const hours = selectHoursAsleep(read.rows, mainSleeps)
    return {type, hasMainSleep, ...calculateOvernightValue(hours, sourceIds, mainSleeps, day)}
  }

  const {samples, sourceIds} = await loadSamples(context, type, range, sourceId)
  return {type, hasMainSleep, ...calculateOvernightValue(samples, sourceIds, mainSleeps, day)}
}

/** The vitals that are readable and have a value on `day` or on one of the 30 nights before it. */
export async function loadOvernightVitals(context: HealthContext, day: DayKey): Promise<OvernightVital[]> {
  const vitals = await Promise.all(OVERNIGHT_TYPES.map(type => loadIfGranted(loadOvernightVital(context, type, day))))
  return vitals.flatMap(vital => (vital && vital.nights.length > 0 ? vital : []))
}
