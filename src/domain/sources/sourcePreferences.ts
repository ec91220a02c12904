import type {DashboardConfig} from '@data/models/config'
import type {SampleType} from '@data/models/metric'

/** The user's choices for one metric. Both lists may hold ids that this phone does not have. */
export interface SourcePreferences {
  priorityIds: string[]
  disabledIds: string[]
}

export function getSourcePreferences(
  {sourcePriority, disabledSources}: Pick<DashboardConfig, 'sourcePriority' | 'disabledSources'>,
  type: SampleType | 'sleep'
): SourcePreferences {
  if (type === 'height') return {priorityIds: [], disabledIds: []}
  return {priorityIds: sourcePriority[type] ?? [], disabledIds: disabledSources[type] ?? []}
}

/** Sources that `priorityIds` does not list share the last rank. */
export function getPriorityRank(priorityIds: readonly string[], sourceId: string): number {
  return priorityIds.includes(sourceId) ? priorityIds.indexOf(sourceId) : priorityIds.length
}
