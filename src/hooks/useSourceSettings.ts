import type {StoredMetricType} from '@domain/metrics/metricTypes'
import {getSourcePreferences, type SourcePreferences} from '@domain/sources/sourcePreferences'
import {updateConfig} from '@store/configSlice'
import {useAppSelector, useAppStore} from '@store/hooks'

interface SourceSettings extends SourcePreferences {
  isCustomized: boolean
  saveSourceSettings: (changes: Partial<SourcePreferences>) => void
}

/** The user's source order and turned-off sources for one metric. */
export function useSourceSettings(type: StoredMetricType): SourceSettings {
  const store = useAppStore()
  const sourcePriority = useAppSelector(state => state.config.sourcePriority)
  const disabledSources = useAppSelector(state => state.config.disabledSources)
  const preferences = getSourcePreferences({sourcePriority, disabledSources}, type)

  function saveSourceSettings(changes: Partial<SourcePreferences>): void {
    // An undo can run after other changes, so the configuration is read when it is saved.
    const {config} = store.getState()
    const {priorityIds, disabledIds} = {...getSourcePreferences(config, type), ...changes}
    store.dispatch(
      updateConfig({
        sourcePriority: {...config.sourcePriority, [type]: priorityIds},
        disabledSources: {...config.disabledSources, [type]: disabledIds}
      })
    )
  }

  const isCustomized = preferences.priorityIds.length > 0 || preferences.disabledIds.length > 0
  return {...preferences, isCustomized, saveSourceSettings}
}
