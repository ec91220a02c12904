import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {useChartSelection} from '@components/charts/selection'
import type {YAxis} from '@components/charts/types'
import {SectionBoundary} from '@components/SectionBoundary'
import {Skeleton} from '@components/Skeleton'
import type {RingGoals} from '@data/models/access'
import type {AccentColor} from '@data/models/appearance'
import type {DayKey} from '@data/models/time'
import {toDayRange} from '@domain/time/days'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useDailyValues} from '@queries/metrics/useDailyValues'
import {useHourlyValues} from '@queries/metrics/useHourlyValues'
import {useTheme} from '@styles/theme'

import {formatHour, listHourValues} from '../index.util'
import {HourlyReadout} from './HourlyReadout'

const CHART_HEIGHT = 116
/** An hour either counts as stood or does not, so the axis needs no labels. */
const STAND_AXIS: YAxis = {domain: {low: 0, high: 1}, ticks: [0], formatTick: () => ''}
/** The four charts reserve the width of this tick, so that their hours line up. */
const WIDEST_TICK = 10_000
const LABELLED_HOURS = [0, 6, 12, 18]

interface Props {
  type: keyof RingGoals
  day: DayKey
  color: AccentColor
  goal?: number
}

export function HourlyCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={120} height={48} />
      <Skeleton height={CHART_HEIGHT} />
    </Card>
  )
}

/** Renders nothing on a day without data of `type`. */
export function HourlyCard({type, day, color, goal}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills} = useTheme()
  const selection = useChartSelection(day)
  // The store's own day total, which the dashboard shows too. Its hours can add up to a slightly different figure.
  const total = useDailyValues(type, toDayRange(day)).data?.at(0)?.value
  const metric = t(`common.ring.${type}`)
  const yAxis = type === 'standHours' ? STAND_AXIS : {formatTick: format.number}
  const formatValue = (value: number | null | undefined): string => joinQuantity(format.metric(type, value ?? 0))

  return (
    <SectionBoundary title={metric} query={useHourlyValues(type, day)} skeleton={<HourlyCardSkeleton />}>
      {buckets => {
        if (buckets.length === 0) return null
        const hours = listHourValues(day, buckets)
        const ticks = LABELLED_HOURS.map(hour => hours.findIndex(({start}) => new Date(start).getHours() >= hour))
        return (
          <Card>
            <HourlyReadout type={type} color={color} goal={goal} total={total} hours={hours} selection={selection} />
            <Chart
              testID={`hourly-chart-${type}`}
              height={type === 'standHours' ? CHART_HEIGHT / 2 : CHART_HEIGHT}
              xAxis={{
                kind: 'buckets',
                count: hours.length,
                ticks,
                formatTick: index => format.time(hours[index].start)
              }}
              yAxis={{...yAxis, widestLabel: format.number(WIDEST_TICK)}}
              layers={[{kind: 'bars', values: hours.map(({value}) => value), color: fills[color]}]}
              selection={selection}
              accessibilityLabel={t('dashboard.activity.chart', {metric, total: formatValue(total)})}
              describeIndex={index => `${formatHour(hours[index], localization)}: ${formatValue(hours[index].value)}`}
            />
          </Card>
        )
      }}
    </SectionBoundary>
  )
}
