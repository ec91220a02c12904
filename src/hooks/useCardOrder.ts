import {useMemo} from 'react'

import type {MetricType} from '@data/models/metric'
import {completeCardOrder} from '@domain/dashboard/cardOrder'
import {useSupportedMetrics} from '@queries/metrics/useSupportedMetrics'
import {useAppSelector} from '@store/hooks'

/** The metrics that this platform has, in the user's order, hidden ones included. */
export function useCardOrder(): MetricType[] {
  const cardOrder = useAppSelector(state => state.config.cardOrder)
  const supportedTypes = useSupportedMetrics()
  return useMemo(
    () => completeCardOrder(cardOrder).filter(type => supportedTypes.includes(type)),
    [cardOrder, supportedTypes]
  )
}
