import type {ReactElement} from 'react'

import {useChartSelection} from '@components/charts/selection'
import {HistoryLimitNotice} from '@components/HistoryLimitNotice'
import {RangeSelector} from '@components/RangeSelector'
import type {MetricType} from '@data/models/metric'
import type {DayKey} from '@data/models/time'
import {isDayInRange} from '@domain/time/days'
import {useToday} from '@queries/core/useToday'

import {getDetailParts} from '../detailParts'
import {usePeriodNavigation} from '../hooks/usePeriodNavigation'
import {useSourceChoice} from '../hooks/useSourceChoice'
import type {MetricView} from '../metricView'
import {ComparisonCard} from '../sources/ComparisonCard'
import {SourceControls} from '../sources/SourceControls'
import {EmptyMetric} from './EmptyMetric'
import {PeriodStepper} from './PeriodStepper'

export function MetricContent({type, routeDay}: {type: MetricType; routeDay: DayKey}): ReactElement {
  const {ChartCard, Sections, initialRange} = getDetailParts(type)
  const today = useToday()
  const periodNavigation = usePeriodNavigation(initialRange, today, routeDay)
  const sourceChoice = useSourceChoice(type)
  const {period, setRange} = periodNavigation
  const {sourceId, comparedSources} = sourceChoice
  const selection = useChartSelection(JSON.stringify([period.range, period.lastDay, sourceId, comparedSources]))
  const day = isDayInRange(routeDay, period) ? routeDay : period.lastDay
  const view: MetricView = {type, today, period, day, sourceId, selection}
  if (sourceChoice.sources?.length === 0) return <EmptyMetric view={view} />

  return (
    <>
      <RangeSelector value={period.range} onChange={setRange} />
      <PeriodStepper navigation={periodNavigation} />
      {comparedSources ? <ComparisonCard view={view} sources={comparedSources} /> : <ChartCard view={view} />}
      <SourceControls view={view} choice={sourceChoice} />
      <HistoryLimitNotice period={period} />
      {Sections && <Sections view={view} />}
    </>
  )
}
