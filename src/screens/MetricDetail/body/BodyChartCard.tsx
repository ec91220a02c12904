import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {QueryBoundary} from '@components/QueryBoundary'
import {hasDailyBuckets} from '@domain/ranges/periods'
import {getRangeStatistics} from '@domain/ranges/rangeStatistics'
import {type BodySeries, useBodySeries} from '@queries/body/useBodySeries'

import {ChartCardSkeleton} from '../components/ChartCardSkeleton'
import {RangeSummary} from '../components/RangeSummary'
import {useOwnSelection} from '../hooks/useOwnSelection'
import type {MetricView} from '../metricView'
import {BodyChart} from './BodyChart'
import {BodyEmptyState, isEmptyState} from './BodyEmptyState'
import {BodyReadout} from './BodyReadout'

/** The chart card of weight, body fat and BMI. */
export function BodyChartCard({view}: {view: MetricView}): ReactElement {
  const {type, period, day, sourceId} = view
  const query = useBodySeries(type, period, day, sourceId)
  // This chart has one index for each day, where `view.selection` has one for each week or month of 6M and Year.
  const dailySelection = useOwnSelection(view)
  const selection = hasDailyBuckets(period) ? view.selection : dailySelection

  function renderSeries(series: BodySeries): ReactElement {
    if (isEmptyState(series, view)) return <BodyEmptyState view={view} />
    const statistics = getRangeStatistics(series.values, period)
    return (
      <Card>
        <BodyReadout view={view} series={series} selection={selection} />
        <BodyChart view={view} series={series} selection={selection} />
        {statistics && <RangeSummary view={view} statistics={statistics} />}
      </Card>
    )
  }

  return (
    <QueryBoundary query={query} skeleton={<ChartCardSkeleton />}>
      {renderSeries}
    </QueryBoundary>
  )
}
