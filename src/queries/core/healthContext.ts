import type {DashboardConfig} from '@data/models/config'
import type {DayKey} from '@data/models/time'
import {toDayKey} from '@domain/time/days'
import type {HealthStore} from '@service/healthStore/HealthStore'

import {createHealthReader, type HealthReader} from './healthReader'

/** The settings that change a calculated value. */
export interface HealthSettings extends Pick<
  DashboardConfig,
  'sourcePriority' | 'disabledSources' | 'maxHR' | 'restingHR' | 'ringGoals'
> {
  birthYear?: number
}

/** Everything that a loader may depend on. */
export interface HealthContext {
  reader: HealthReader
  settings: HealthSettings
  now: number
  today: DayKey
}

/** A context with its own reader, for work outside React such as a background task. */
export function createHealthContext(healthStore: HealthStore, settings: HealthSettings, now: number): HealthContext {
  return {reader: createHealthReader(healthStore), settings, now, today: toDayKey(now)}
}
