import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {DayKey} from '@data/models/time'
import {hasDailyBuckets, type Period} from '@domain/ranges/periods'
import {useDebouncedValue} from '@hooks/useDebouncedValue'

const SCRUB_DEBOUNCE_MS = 200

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

/** The day that is selected on a Week or Month chart, else `view.day`. A scrub renders the caller. */
function useSelectedDay({period, selection, day}: MetricView): DayKey {
  const index = useSelectedIndex(selection)
  return index !== null && hasDailyBuckets(period) ? period.buckets[index].firstDay : day
}

/** The selected day once a scrub has paused, for a caller that reads the store for each day. */
export function useDebouncedDay(view: MetricView): DayKey {
  return useDebouncedValue(useSelectedDay(view), SCRUB_DEBOUNCE_MS)
}

/** The day that statistics leave out, because its value still changes. */
export function getIncompleteDay({type, today}: MetricView): DayKey | undefined {
  return METRICS[type].isTodayIncomplete ? today : undefined
}

/** Measurements are occasional by nature, so their line bridges every gap. Other lines break at a missing day. */
export function getLineMaxGap(type: MetricType): number | undefined {
  return METRICS[type].aggregation === 'measurement' ? Infinity : undefined
}
