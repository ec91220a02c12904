import type {RootState} from '@store/loadStore'

import type {HealthSettings} from './healthContext'

export function selectHealthSettings({config, profile}: RootState): HealthSettings {
  const {sourcePriority, disabledSources, maxHR, restingHR, ringGoals} = config
  return {sourcePriority, disabledSources, maxHR, restingHR, ringGoals, birthYear: profile.birthYear}
}
