import {useState} from 'react'

import type {MetricType} from '@data/models/metric'
import type {HealthSource} from '@data/models/sample'
import {useIsPro} from '@hooks/useIsPro'
import {useMetricSources} from '@queries/sources/useMetricSources'

export type SourcePair = [HealthSource, HealthSource]

/** No id is all sources, one id is that source, and two ids are a comparison. */
type ChosenIds = [] | [string] | [string, string]

export interface SourceChoice {
  /** The enabled sources in priority order. Undefined while they load. */
  sources?: HealthSource[]
  sourceId?: string
  comparedSources?: SourcePair
  setChosenIds: (ids: ChosenIds) => void
}

/** A chosen source that disappears or is turned off drops out of the choice. A comparison ends with Pro. */
export function useSourceChoice(type: MetricType): SourceChoice {
  const sources = useMetricSources(type).data?.filter(({isEnabled}) => isEnabled)
  const [chosenIds, setChosenIds] = useState<ChosenIds>([])
  const isPro = useIsPro()
  const allowedIds: string[] = chosenIds.length === 2 && !isPro ? [] : chosenIds
  const chosenSources = allowedIds.flatMap(chosenId => sources?.find(({id}) => id === chosenId) ?? [])
  return {
    sources,
    sourceId: chosenSources.length === 1 ? chosenSources[0].id : undefined,
    comparedSources: chosenSources.length === 2 ? [chosenSources[0], chosenSources[1]] : undefined,
    setChosenIds
  }
}
