import {setHours} from 'date-fns/setHours'
import type {ReactElement} from 'react'

import {Chart} from '@components/charts/Chart'
import {getExtent} from '@components/charts/geometry/layerValues'
import {Legend, type LegendItem} from '@components/charts/Legend'
import {getMetricAxis} from '@components/charts/metricAxis'
import {ReadoutArea} from '@components/charts/ReadoutArea'
import {type ChartSelection, useChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {ChartLayer} from '@components/charts/types'
import type {ValueRange} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import type {TimeSlot} from '@domain/metrics/timeSlots'
import {getDayEnd, getDayStart} from '@domain/time/days'
import {joinQuantity, type Quantity} from '@i18n/format/quantity'
import {type Localization, useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

import {CardFigure} from '../components/CardFigure'
import {useShadedIntervals} from './useShadedIntervals'

const TICK_HOURS = [0, 6, 12, 18]

function formatRange(range: ValueRange | null, {format}: Localization): Quantity {
  if (!range) return []
  return [{value: format.metricRange('heartRate', range), unit: format.metricUnit('heartRate')}]
}

function SlotReadout({slots, selection}: {slots: TimeSlot[]; selection: ChartSelection}): ReactElement {
  const localization = useLocalization()
  const index = useSelectedIndex(selection)
  const displayedSlots = index === null ? slots : [slots[index]]
  const range = getExtent(displayedSlots.flatMap(slot => (slot.range ? [slot.range.low, slot.range.high] : [])))

  return (
    <CardFigure
      testID="heart-rate-range"
      quantity={formatRange(range, localization)}
      caption={
        index === null
          ? localization.t('sleep.heartRateDay.lowestToHighest')
          : localization.format.timeRange(slots[index])
      }
    />
  )
}

export function HeartRateDayChart({day, slots}: {day: DayKey; slots: TimeSlot[]}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills} = useTheme()
  const selection = useChartSelection(day)
  const {sleep, workouts} = useShadedIntervals(day)
  const intervalGroups = [
    {label: t('common.metric.sleep'), color: fills.sleep, intervals: sleep},
    {label: t('sleep.heartRateDay.workout'), color: fills.exercise, intervals: workouts}
  ].filter(({intervals}) => intervals.length > 0)

  return (
    <>
      <ReadoutArea>
        <SlotReadout slots={slots} selection={selection} />
      </ReadoutArea>
      <Chart
        testID="heart-rate-day-chart"
        height={170}
        xAxis={{
          kind: 'continuous',
          values: slots.map(({start, end}) => (start + end) / 2),
          domain: {low: getDayStart(day), high: getDayEnd(day)},
          ticks: TICK_HOURS.map(hour => setHours(getDayStart(day), hour).getTime()),
          formatTick: format.time
        }}
        yAxis={getMetricAxis('heartRate', localization)}
        layers={[
          ...intervalGroups.map(({color, intervals}): ChartLayer => ({kind: 'intervals', color, intervals})),
          {kind: 'rangeBars', ranges: slots.map(slot => slot.range), color: fills.heart}
        ]}
        selection={selection}
        accessibilityLabel={t('sleep.heartRateDay.chartLabel', {date: format.date(day, 'long')})}
        describeIndex={index =>
          t('sleep.labelledValue', {
            label: format.timeRange(slots[index]),
            value: joinQuantity(formatRange(slots[index].range, localization))
          })
        }
      />
      {intervalGroups.length > 0 && (
        <Legend items={intervalGroups.map(({label, color}): LegendItem => ({label, color, shape: 'band'}))} />
      )}
    </>
  )
}
