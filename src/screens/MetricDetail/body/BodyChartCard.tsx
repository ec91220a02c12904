import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {useChartSelection} from '@components/charts/selection'
import {QueryBoundary} from '@components/QueryBoundary'
import {StateView} from '@components/StateView'
import {METRICS} from '@data/models/metricTable'
import {getRangeStatistics} from '@domain/ranges/rangeStatistics'
import {useLocalization} from '@i18n/localization'
import {type BodySeries, useBodySeries} from '@queries/body/useBodySeries'

import {ChartCardSkeleton} from '../components/ChartCardSkeleton'
import {StatisticsRow} from '../components/StatisticsRow'
import {SummaryText} from '../components/SummaryText'
import type {MetricView} from '../metricView'
import {BodyChart} from './BodyChart'
import {BodyReadout} from './BodyReadout'

/** The chart card of weight, body fat and BMI. */
export function BodyChartCard({view}: {view: MetricView}): ReactElement {
  const {type, period, day, today, sourceId} = view
  const {t} = useLocalization()
  const query = useBodySeries(type, period, day, sourceId)
  // `view.selection` counts buckets, and this chart counts days in every range.
  const selection = useChartSelection([period.firstDay, period.lastDay, sourceId].join())

  function renderSeries(series: BodySeries): ReactElement {
    const {kind} = series.reading
    if (kind === 'noHeight' || (kind === 'noData' && day === today)) {
      return (
        <StateView
          testID="latest-value"
          icon={METRICS[type].icon}
          color="body"
          title={t('common.state.noData')}
          message={t(`body.empty.${type === 'bmi' || type === 'bodyFat' ? type : 'weight'}`)}
        />
      )
    }
    return (
      <Card>
        <BodyReadout view={view} series={series} selection={selection} />
        <BodyChart view={view} series={series} selection={selection} />
        <StatisticsRow type={type} statistics={getRangeStatistics(series.values, period)} />
        <SummaryText view={view} />
      </Card>
    )
  }

  return (
    <QueryBoundary query={query} skeleton={<ChartCardSkeleton />}>
      {renderSeries}
    </QueryBoundary>
  )
}
