import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {Legend} from '@components/charts/Legend'
import {getMetricAxis} from '@components/charts/metricAxis'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import {QueryBoundary} from '@components/QueryBoundary'
import {METRICS} from '@data/models/metricTable'
import type {DailyValue} from '@data/models/sample'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useDailyValues} from '@queries/metrics/useDailyValues'
import {useMetricOverview} from '@queries/metrics/useMetricOverview'
import {useTheme} from '@styles/theme'

import {ChartCardSkeleton} from '../components/ChartCardSkeleton'
import {RangeSummary} from '../components/RangeSummary'
import type {MetricView} from '../metricView'
import {createUsualRangeLegend} from '../usualRange'
import {createChartData} from './chartData'
import {createChartLayers} from './chartLayers'
import {formatCaption, MetricReadout} from './MetricReadout'

function LoadedChartCard({view, values}: {view: MetricView; values: DailyValue[]}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const theme = useTheme()
  const {type, period, day, today, sourceId, selection} = view
  const overview = useMetricOverview(type, day, sourceId).data
  const data = createChartData(view, values)
  const {statistics} = data
  const usualRange = statistics ? overview?.usualRange : undefined
  const formatValue = (value: number | null = null): string =>
    value === null ? '' : joinQuantity(format.metric(type, value))

  const chartLabel = t('metrics.chartLabel', {
    metric: t(`common.metric.${type}`),
    period: format.dayRange(period),
    average: formatValue(statistics?.mean),
    minimum: formatValue(statistics?.min),
    maximum: formatValue(statistics?.max)
  })

  function describeIndex(index: number): string {
    return t('metrics.spokenValue', {
      date: formatBucketLabel(period, index, today, localization),
      value: formatValue(data.means[index]),
      caption: formatCaption(view, data, index, localization)
    })
  }

  return (
    <Card>
      <MetricReadout view={view} data={data} overview={overview} />
      <Chart
        testID="metric-chart"
        xAxis={getPeriodAxis(period, localization)}
        yAxis={getMetricAxis(type, localization)}
        layers={createChartLayers({type, data, usualRange, localization, theme})}
        selection={selection}
        accessibilityLabel={chartLabel}
        describeIndex={describeIndex}
      />
      {usualRange && (
        <Legend items={[createUsualRangeLegend(type, usualRange, theme.fills[METRICS[type].color], localization)]} />
      )}
      {statistics && <RangeSummary view={view} statistics={statistics} />}
    </Card>
  )
}

/** The chart card of every metric that the metric table describes in full. */
export function MetricChartCard({view}: {view: MetricView}): ReactElement {
  const query = useDailyValues(view.type, view.period, {sourceId: view.sourceId})
  return (
    <QueryBoundary query={query} skeleton={<ChartCardSkeleton />}>
      {values => <LoadedChartCard view={view} values={values} />}
    </QueryBoundary>
  )
}
