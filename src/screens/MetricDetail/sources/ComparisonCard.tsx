import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {convertSeries, getMetricAxis} from '@components/charts/metricAxis'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import type {LineLayer} from '@components/charts/types'
import {Divider} from '@components/Divider'
import {QueryBoundary} from '@components/QueryBoundary'
import {METRICS} from '@data/models/metricTable'
import type {DailyValue} from '@data/models/sample'
import {getBucketMeans} from '@domain/ranges/buckets'
import {compareSources} from '@domain/ranges/sourceComparison'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useDailyValues} from '@queries/metrics/useDailyValues'
import {useTheme} from '@styles/theme'

import {ChartCardSkeleton} from '../components/ChartCardSkeleton'
import type {SourcePair} from '../hooks/useSourceChoice'
import {getIncompleteDay, getLineMaxGap, type MetricView} from '../metricView'
import {type ComparedSeries, ComparisonReadout} from './ComparisonReadout'
import {DifferenceSummary} from './DifferenceSummary'

interface Props {
  view: MetricView
  sources: SourcePair
}

function ComparisonChart({view, sources, values}: Props & {values: [DailyValue[], DailyValue[]]}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {colors, fills} = useTheme()
  const {type, period, today, selection} = view
  const {firstMean, secondMean, difference} = compareSources(...values, period, getIncompleteDay(view))
  const [first, second] = sources.map(({name}) => name)
  const series: ComparedSeries[] = [
    {name: first, mean: firstMean, means: getBucketMeans(values[0], period), color: fills[METRICS[type].color]},
    {
      name: second,
      mean: secondMean,
      means: getBucketMeans(values[1], period),
      color: colors.textPrimary,
      isDashed: true
    }
  ]
  const layers = series.map(({means, color, isDashed}): LineLayer => {
    return {
      kind: 'line',
      values: convertSeries(type, means, localization),
      color,
      isDashed,
      hasPoints: true,
      maxGap: getLineMaxGap(type)
    }
  })

  function describeIndex(index: number): string {
    const [firstValue, secondValue] = series.map(({means}) =>
      means[index] === null ? t('common.state.noData') : joinQuantity(format.metric(type, means[index]))
    )
    const date = formatBucketLabel(period, index, today, localization)
    return t('metrics.comparison.spokenValues', {date, first, firstValue, second, secondValue})
  }

  const metric = t(`common.metric.${type}`)
  return (
    <Card>
      <ComparisonReadout view={view} series={series} />
      <Chart
        testID="comparison-chart"
        xAxis={getPeriodAxis(period, localization)}
        yAxis={getMetricAxis(type, localization)}
        layers={layers}
        selection={selection}
        accessibilityLabel={t('metrics.comparison.chartLabel', {
          metric,
          first,
          second,
          period: format.dayRange(period)
        })}
        describeIndex={describeIndex}
      />
      <Divider />
      <DifferenceSummary type={type} sources={sources} difference={difference} />
    </Card>
  )
}

export function ComparisonCard({view, sources}: Props): ReactElement {
  const firstQuery = useDailyValues(view.type, view.period, {sourceId: sources[0].id})
  const secondQuery = useDailyValues(view.type, view.period, {sourceId: sources[1].id})
  return (
    <QueryBoundary query={firstQuery} skeleton={<ChartCardSkeleton />}>
      {firstValues => (
        <QueryBoundary query={secondQuery} skeleton={<ChartCardSkeleton />}>
          {secondValues => <ComparisonChart view={view} sources={sources} values={[firstValues, secondValues]} />}
        </QueryBoundary>
      )}
    </QueryBoundary>
  )
}
