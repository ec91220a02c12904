import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import {type ChartSelection, useChartSelection, useSelectedIndex} from '@components/charts/selection'
import {Divider} from '@components/Divider'
import {getReadinessColor, getReadinessLabel} from '@components/readinessAppearance'
import {Skeleton} from '@components/Skeleton'
import {StatRow} from '@components/StatRow'
import {getBucketMeans} from '@domain/ranges/buckets'
import {hasDailyBuckets, type Period} from '@domain/ranges/periods'
import {getRangeStatistics} from '@domain/ranges/rangeStatistics'
import {listReadinessScores, type Readiness} from '@domain/readiness/readiness'
import {BASE_SCORE, MAX_SCORE} from '@domain/readiness/readinessScore'
import type {Quantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useTheme} from '@styles/theme'

import {DatedBreakdown} from './Breakdown'
import {HistoryReadout} from './HistoryReadout'

const CHART_HEIGHT = 150

interface Props {
  period: Period
  /** One entry per day of `period`. */
  history: Readiness[]
}

interface SelectedDayProps {
  history: Readiness[]
  selection: ChartSelection
}

export function HistorySkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={140} height={45} />
      <Skeleton height={CHART_HEIGHT} />
      <Divider />
      <Skeleton height={39} />
    </Card>
  )
}

function SelectedDayBreakdown({history, selection}: SelectedDayProps): ReactElement | null {
  const index = useSelectedIndex(selection)
  const readiness = index === null ? undefined : history[index]
  return readiness?.status === 'scored' ? <DatedBreakdown readiness={readiness} /> : null
}

export function HistoryCard({period, history}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills} = useTheme()
  const today = useToday()
  const selection = useChartSelection(`${period.range} ${period.lastDay}`)

  const dailyScores = listReadinessScores(history)
  // Rounded first, so that a bar's color agrees with the number in the readout.
  const scores = getBucketMeans(dailyScores, period).map(mean => (mean === null ? null : Math.round(mean)))
  const statistics = getRangeStatistics(dailyScores, period)
  const toQuantity = (score: number): Quantity => [{value: format.number(score)}]

  return (
    <Card>
      <HistoryReadout period={period} scores={scores} selection={selection} />
      <Chart
        testID="readiness-chart"
        height={CHART_HEIGHT}
        xAxis={getPeriodAxis(period, localization)}
        yAxis={{
          formatTick: tick => format.number(tick),
          domain: {low: 0, high: MAX_SCORE},
          ticks: [0, BASE_SCORE, MAX_SCORE]
        }}
        layers={[
          {
            kind: 'bars',
            values: scores,
            color: scores.map(score => fills[getReadinessColor(score ?? 0)]),
            highlightedIndex: scores.findLastIndex(score => score !== null)
          }
        ]}
        selection={selection}
        accessibilityLabel={t('scores.readiness.history.summary', {range: format.dayRange(period)})}
        describeIndex={index =>
          t('scores.readiness.history.spokenScore', {
            date: formatBucketLabel(period, index, today, localization),
            score: scores[index] ?? 0,
            level: getReadinessLabel(scores[index] ?? 0, localization)
          })
        }
      />
      {statistics && (
        <>
          <Divider />
          <StatRow
            stats={[
              {label: t('common.average'), quantity: toQuantity(statistics.mean), testID: 'readiness-average'},
              {label: t('scores.readiness.history.lowest'), quantity: toQuantity(statistics.min)},
              {label: t('scores.readiness.history.highest'), quantity: toQuantity(statistics.max)}
            ]}
          />
        </>
      )}
      {hasDailyBuckets(period) && <SelectedDayBreakdown history={history} selection={selection} />}
    </Card>
  )
}
