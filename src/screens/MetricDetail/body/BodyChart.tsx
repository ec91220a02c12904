import type {ReactElement} from 'react'

import {Chart} from '@components/charts/Chart'
import {Legend, type LegendItem} from '@components/charts/Legend'
import {getMetricAxis} from '@components/charts/metricAxis'
import type {ChartSelection} from '@components/charts/selection'
import type {ChartLayer, Series} from '@components/charts/types'
import type {DailyValue} from '@data/models/sample'
import {TREND_LOOKBACK_DAYS} from '@domain/body/trend'
import {shiftDay} from '@domain/time/days'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import type {BodySeries} from '@queries/body/useBodySeries'
import {useMetricOverview} from '@queries/metrics/useMetricOverview'
import {useAppSelector} from '@store/hooks'
import {useTheme} from '@styles/theme'

import type {MetricView} from '../metricView'
import {createUsualRangeLayer, createUsualRangeLegend} from '../usualRange'
import {getDailyAxis, getGoalPosition, indexByDay} from './chartModel'

/** BMI moves about a third as far as weight in kg. */
const BMI_TICK_STEP = 0.2

interface Props {
  view: MetricView
  series: BodySeries
  selection: ChartSelection
}

/** Entries as dots under the trend line, with the usual range and the weight goal. */
export function BodyChart({
  view: {type, period, day, today, sourceId},
  series: {values, trend},
  selection
}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {colors, fills} = useTheme()
  const usualRange = useMetricOverview(type, day, sourceId).data?.usualRange
  const goalKg = useAppSelector(state => (type === 'weight' ? state.profile.weightGoal?.targetKg : undefined))

  const toSeries = (dailyValues: DailyValue[]): Series =>
    indexByDay(dailyValues, period).map(daily => (daily ? format.convertMetric(type, daily.value) : null))

  const layers: ChartLayer[] = [
    {
      kind: 'line',
      values: toSeries(trend),
      color: fills.body,
      hasArea: !usualRange,
      hasEndDot: true,
      maxGap: TREND_LOOKBACK_DAYS
    },
    {kind: 'dots', values: toSeries(values), color: fills.body}
  ]
  const legendItems: LegendItem[] = [
    {label: t('body.entries.heading'), color: fills.body, shape: 'dot'},
    {label: t('body.trend.title'), color: fills.body, shape: 'line'}
  ]
  if (usualRange) {
    layers.unshift(createUsualRangeLayer(type, usualRange, fills.body, localization))
    legendItems.push(createUsualRangeLegend(type, usualRange, fills.body, localization))
  }
  if (goalKg !== undefined) {
    const position = getGoalPosition(goalKg, values)
    const label = t(`body.goal.legend.${position}`, {value: joinQuantity(format.metric(type, goalKg))})
    legendItems.push({label, color: colors.accent, shape: 'dashedLine'})
    if (position === 'inside')
      layers.unshift({kind: 'referenceLine', value: format.convertMetric(type, goalKg), color: colors.accent})
  }

  function describeIndex(index: number): string {
    const pointDay = shiftDay(period.firstDay, index)
    const formatValueOfDay = (dailyValues: DailyValue[]): string =>
      joinQuantity(dailyValues.filter(daily => daily.day === pointDay).flatMap(({value}) => format.metric(type, value)))
    return t('body.chart.point', {
      day: format.relativeDay(pointDay, today),
      value: formatValueOfDay(values),
      trend: formatValueOfDay(trend)
    })
  }

  return (
    <>
      <Chart
        xAxis={getDailyAxis(period, localization)}
        yAxis={
          type === 'bmi'
            ? {minTickStep: BMI_TICK_STEP, formatTick: tick => format.number(tick, 1)}
            : getMetricAxis(type, localization)
        }
        layers={layers}
        selection={selection}
        accessibilityLabel={t('body.chart.label', {metric: t(`common.metric.${type}`), range: format.dayRange(period)})}
        describeIndex={describeIndex}
      />
      {values.length > 0 && <Legend items={legendItems} />}
    </>
  )
}
