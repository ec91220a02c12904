import {useState} from 'react'

import type {MetricType} from '@data/models/metric'
import type {HealthSource} from '@data/models/sample'
import {useIsPro} from '@hooks/useIsPro'
import {useMetricSources} from '@queries/sources/useMetricSources'

export type SourcePair = [HealthSource, HealthSource]

/** No id is all sources, one id is that source, and two ids are a comparison. */
type SelectedIds = [] | [string] | [string, string]

export interface SourceChoice {
  /** The enabled sources in priority order. Undefined while they load. */
  sources?: HealthSource[]
  sourceId?: string
  comparedSources?: SourcePair
  setSelectedIds: (ids: SelectedIds) => void
}

/** A chosen source that disappears or is turned off drops out of the choice. A comparison ends with Pro. */
export function useSourceChoice(type: MetricType): SourceChoice {
  const sources = useMetricSources(type).data?.filter(({isEnabled}) => isEnabled)
  const [selectedIds, setSelectedIds] = useState<SelectedIds>([])
  const isPro = useIsPro()
  const allowedIds: string[] = selectedIds.length === 2 && !isPro ? [] : selectedIds
  const selectedSources = allowedIds.flatMap(selectedId => sources?.find(({id}) => id === selectedId) ?? [])
  return {
    sources,
    sourceId: selectedSources.length === 1 ? selectedSources[0].id : undefined,
    comparedSources: selectedSources.length === 2 ? [selectedSources[0], selectedSources[1]] : undefined,
    setSelectedIds
  }
}
