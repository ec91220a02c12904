import type {ChartSelection} from '@components/charts/selection'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {DayKey} from '@data/models/time'
import type {Period} from '@domain/ranges/periods'

/** What Metric Detail shows at the moment. Each chart card and section takes it as `view`. */
export interface MetricView {
  type: MetricType
  today: DayKey
  period: Period
  /** The route's day if the period holds it, else the period's last day. */
  day: DayKey
  /** Absent for all sources. */
  sourceId?: string
  /** The selected bucket of `period`. */
  selection: ChartSelection
}

/** The day that statistics leave out, because its value still changes. */
export function getIncompleteDay({type, today}: MetricView): DayKey | undefined {
  return METRICS[type].isTodayIncomplete ? today : undefined
}

/** Measurements are occasional by nature, so their line bridges every gap. Other lines break at a missing day. */
export function getLineMaxGap(type: MetricType): number | undefined {
  return METRICS[type].aggregation === 'measurement' ? Infinity : undefined
}
