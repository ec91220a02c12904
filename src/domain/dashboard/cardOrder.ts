import {METRIC_TYPES, type MetricType} from '@data/models/metric'

/** Drops repeats and appends the metrics that `cardOrder` lacks, in their default order. */
export function completeCardOrder(cardOrder: readonly MetricType[]): MetricType[] {
  return [...new Set([...cardOrder, ...METRIC_TYPES])]
}

/** Puts the visible cards in the order of `visibleOrder`. Every other card keeps its index. */
export function applyVisibleOrder(cardOrder: readonly MetricType[], visibleOrder: readonly MetricType[]): MetricType[] {
  let visibleIndex = 0
  return completeCardOrder(cardOrder).map(type => (visibleOrder.includes(type) ? visibleOrder[visibleIndex++] : type))
}
