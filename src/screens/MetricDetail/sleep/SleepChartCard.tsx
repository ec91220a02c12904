import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {Legend} from '@components/charts/Legend'
import {getMetricAxis} from '@components/charts/metricAxis'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import {QueryBoundary} from '@components/QueryBoundary'
import {groupByBucket} from '@domain/ranges/buckets'
import {findBucketIndex} from '@domain/ranges/periods'
import {getRangeStatistics} from '@domain/ranges/rangeStatistics'
import {listSleepValues} from '@domain/sleep/sleepDays'
import {averageSleepDuration} from '@domain/sleep/sleepDurations'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useMetricOverview} from '@queries/metrics/useMetricOverview'
import {useTheme} from '@styles/theme'

import {ChartCardSkeleton} from '../components/ChartCardSkeleton'
import {RangeSummary} from '../components/RangeSummary'
import type {MetricView} from '../metricView'
import {createDurationLayers, listDurationLegend, listDurationTicks} from './durationChart'
import {SleepReadout} from './SleepReadout'
import {findLatestSleepDay, type SleepCardProps} from './sleepView'
import {useSleepHistory} from './useSleepHistory'

function DurationCard({view, sleepDays}: SleepCardProps): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const theme = useTheme()
  const {period, day, today, sourceId, selection} = view
  const overview = useMetricOverview('sleep', day, sourceId).data

  const daysByBucket = groupByBucket(sleepDays, period)
  const durations = daysByBucket.map(averageSleepDuration)
  const statistics = getRangeStatistics(listSleepValues(sleepDays), period)
  const latestDay = findLatestSleepDay({view, sleepDays})?.day
  const highlightedIndex = latestDay ? findBucketIndex(period, latestDay) : null
  const usualRange = statistics ? overview?.usualRange : undefined
  const chartInput = {durations, highlightedIndex, usualRange, localization, theme}
  const legendItems = listDurationLegend(chartInput)

  function describeIndex(index: number): string {
    const {kind = 'asleep', minutes = 0, napMin = 0} = durations[index] ?? {}
    const formatPart = (label: string, partMinutes: number): string =>
      t('sleep.labelledValue', {label, value: joinQuantity(format.duration(partMinutes))})
    return [
      formatBucketLabel(period, index, today, localization),
      formatPart(t(`sleep.duration.${kind}`), minutes),
      ...(napMin > 0 ? [formatPart(t('sleep.duration.naps'), napMin)] : [])
    ].join(', ')
  }

  return (
    <Card>
      <SleepReadout view={view} daysByBucket={daysByBucket} durations={durations} latestIndex={highlightedIndex} />
      <Chart
        testID="metric-chart"
        xAxis={getPeriodAxis(period, localization)}
        yAxis={{...getMetricAxis('sleep', localization), ticks: listDurationTicks(durations)}}
        layers={createDurationLayers(chartInput)}
        selection={selection}
        accessibilityLabel={t('sleep.duration.chartLabel', {period: format.dayRange(period)})}
        describeIndex={describeIndex}
      />
      {legendItems.length > 0 && <Legend items={legendItems} />}
      {statistics && <RangeSummary view={view} statistics={statistics} />}
    </Card>
  )
}

export function SleepChartCard({view}: {view: MetricView}): ReactElement {
  return (
    <QueryBoundary query={useSleepHistory(view)} skeleton={<ChartCardSkeleton />}>
      {sleepDays => <DurationCard view={view} sleepDays={sleepDays} />}
    </QueryBoundary>
  )
}
