import {useSelectedIndex} from '@components/charts/selection'
import type {DayKey} from '@data/models/time'
import {hasDailyBuckets} from '@domain/ranges/periods'
import {useDebouncedValue} from '@hooks/useDebouncedValue'

import type {MetricView} from '../metricView'

const SCRUB_DEBOUNCE_MS = 200

/** The day that is selected on a Week or Month chart, else `view.day`. A scrub renders the caller. */
function useSelectedDay({period, selection, day}: MetricView): DayKey {
  const index = useSelectedIndex(selection)
  return index !== null && hasDailyBuckets(period) ? period.buckets[index].firstDay : day
}

/** The selected day once a scrub has paused, for a caller that reads the store for each day. */
export function useDebouncedDay(view: MetricView): DayKey {
  return useDebouncedValue(useSelectedDay(view), SCRUB_DEBOUNCE_MS)
}
