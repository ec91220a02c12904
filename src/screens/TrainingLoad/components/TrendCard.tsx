import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {Legend} from '@components/charts/Legend'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import {useChartSelection} from '@components/charts/selection'
import {Divider} from '@components/Divider'
import {Skeleton} from '@components/Skeleton'
import {StatRow} from '@components/StatRow'
import {hasDailyBuckets, type Period} from '@domain/ranges/periods'
import {getOptimalLoadRange, type TrainingLoad} from '@domain/trainingLoad/trainingLoad'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import type {TrainingHistory} from '@queries/scores/loadTrainingLoad'
import {useTheme} from '@styles/theme'

import {getLoadSeries} from '../index.util'
import {LoadReadout} from './LoadReadout'

const CHART_HEIGHT = 180

interface Props {
  period: Period
  history: TrainingHistory
  load: TrainingLoad
}

export function TrendSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={180} height={45} />
      <Skeleton height={CHART_HEIGHT} />
      <Skeleton width="80%" height={17} />
      <Divider />
      <Skeleton height={39} />
    </Card>
  )
}

/** Acute load against chronic load and the optimal band that follows it. */
export function TrendCard({period, history, load}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {colors, fills} = useTheme()
  const today = useToday()
  const selection = useChartSelection(`${period.range} ${period.lastDay}`)
  const acuteLoads = getLoadSeries(history, period, 'acuteLoad')
  const chronicLoads = getLoadSeries(history, period, 'chronicLoad')
  const getCaption = (index: number): string =>
    t(hasDailyBuckets(period) ? 'scores.load.trendCaption' : 'scores.load.trendAverageCaption', {
      load: format.number(chronicLoads[index] ?? 0)
    })

  return (
    <Card>
      <LoadReadout
        testID="trend-readout"
        period={period}
        loads={acuteLoads}
        selection={selection}
        getCaption={getCaption}
      />
      <Chart
        testID="load-trend-chart"
        height={CHART_HEIGHT}
        xAxis={getPeriodAxis(period, localization)}
        yAxis={{formatTick: tick => format.number(tick)}}
        layers={[
          {
            kind: 'band',
            range: chronicLoads.map(chronic => (chronic === null ? null : getOptimalLoadRange(chronic))),
            color: fills.accent
          },
          {kind: 'line', values: chronicLoads, color: colors.textMuted, isDashed: true},
          {kind: 'line', values: acuteLoads, color: fills.accent, hasEndDot: true}
        ]}
        selection={selection}
        accessibilityLabel={t('scores.load.trendSummary', {range: format.dayRange(period)})}
        describeIndex={index =>
          t('scores.load.spokenTrend', {
            date: formatBucketLabel(period, index, today, localization),
            acute: format.number(acuteLoads[index] ?? 0),
            chronic: format.number(chronicLoads[index] ?? 0)
          })
        }
      />
      <Legend
        items={[
          {label: t('scores.load.acuteLegend'), color: fills.accent, shape: 'line'},
          {label: t('scores.load.chronicLegend'), color: colors.textMuted, shape: 'dashedLine'},
          {label: t('scores.load.optimalLegend'), color: fills.accent, shape: 'band'}
        ]}
      />
      <Divider />
      <StatRow
        stats={[
          {label: t('scores.load.acute'), quantity: [{value: format.number(load.acuteLoad)}], testID: 'acute-load'},
          {
            label: t('scores.load.chronic'),
            quantity: [{value: format.number(load.chronicLoad)}],
            testID: 'chronic-load'
          },
          {
            label: t(load.day === today ? 'common.today' : 'scores.load.dayLoad'),
            quantity: [{value: format.number(load.dayLoad)}],
            testID: 'day-load'
          }
        ]}
      />
    </Card>
  )
}
