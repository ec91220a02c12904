import {type ChartSelection, useChartSelection} from '@components/charts/selection'

import type {MetricView} from '../metricView'

/** A selection for a chart that does not follow `view.selection`. It clears when the period or the source changes. */
export function useOwnSelection({period, sourceId}: MetricView): ChartSelection {
  return useChartSelection([period.firstDay, period.lastDay, sourceId].join())
}
