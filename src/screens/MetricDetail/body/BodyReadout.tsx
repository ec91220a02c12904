import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {DailyValue} from '@data/models/sample'
import {calculateTrendChange} from '@domain/body/trend'
import {shiftDay} from '@domain/time/days'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import type {BodySeries} from '@queries/body/useBodySeries'

import {Readout} from '../components/Readout'
import type {MetricView} from '../metricView'

interface Props {
  view: MetricView
  series: BodySeries
  selection: ChartSelection
}

/** The selected entry with its trend, or else the latest entry with the trend's change over the period. */
export function BodyReadout({
  view: {type, period, today},
  series: {values, trend, reading},
  selection
}: Props): ReactElement {
  const {t, format} = useLocalization()
  const index = useSelectedIndex(selection)

  const selectedDay = index === null ? undefined : shiftDay(period.firstDay, index)
  const selectedTrend = trend.find(({day}) => day === selectedDay)
  const entry = values.find(({day}) => day === selectedDay) ?? (reading.kind === 'value' ? reading.value : undefined)

  const formatTrend = ({value}: DailyValue): string =>
    t('body.trend.value', {value: joinQuantity(format.metric(type, value))})

  function renderBadge(): ReactElement | null {
    if (selectedTrend) return <Badge color="body" label={formatTrend(selectedTrend)} />
    const change = calculateTrendChange(trend, period)
    if (change === null) return null
    const label = t('body.trend.changeSince', {
      change: joinQuantity(format.metricChange(type, change)),
      date: format.date(trend[0].day, 'dayMonth')
    })
    return <Badge testID="range-change" color="body" label={label} />
  }

  return (
    <Readout
      label={entry?.time === undefined ? t(`common.metric.${type}`) : format.dayAndTime(entry.time, today)}
      quantity={entry ? format.metric(type, entry.value) : null}
      badge={renderBadge()}
      reservedBadgeLabel={trend.length > 0 ? formatTrend(trend[0]) : undefined}
    />
  )
}
