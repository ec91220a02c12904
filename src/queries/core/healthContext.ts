import type {DashboardConfig} from '@data/models/config'
import type {ScoreCache} from '@data/models/scores'
import type {DayKey} from '@data/models/time'
import {toDayKey} from '@domain/time/days'
import type {HealthStore} from '@service/healthStore/HealthStore'
import {createScoreCache} from '@store/createScoreCache'
import type {AppStore, RootState} from '@store/loadStore'

import {createHealthReader, type HealthReader} from './healthReader'

/** The settings that change a calculated value. */
export interface HealthSettings extends Pick<
  DashboardConfig,
  'sourcePriority' | 'disabledSources' | 'maxHR' | 'restingHR' | 'ringGoals'
> {
  birthYear?: number
  /** Ratings kept in the app, by workout id. */
  effortRatings: Record<string, number>
}

/** Everything that a loader may depend on. */
export interface HealthContext {
  reader: HealthReader
  settings: HealthSettings
  scoreCache: ScoreCache
  now: number
  today: DayKey
}

export function selectHealthSettings({config, profile, effortRatings}: RootState): HealthSettings {
  const {sourcePriority, disabledSources, maxHR, restingHR, ringGoals} = config
  return {
    sourcePriority,
    disabledSources,
    maxHR,
    restingHR,
    ringGoals,
    birthYear: profile.birthYear,
    effortRatings: effortRatings.effortByWorkoutId
  }
}

/** A context with its own reader, for work outside React such as a background task. */
export function createHealthContext(healthStore: HealthStore, store: AppStore, now: number): HealthContext {
  return {
    reader: createHealthReader(healthStore),
    settings: selectHealthSettings(store.getState()),
    scoreCache: createScoreCache(store),
    now,
    today: toDayKey(now)
  }
}
