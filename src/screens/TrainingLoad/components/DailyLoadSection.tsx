import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import {useChartSelection} from '@components/charts/selection'
import {SectionHeader} from '@components/SectionHeader'
import {hasDailyBuckets, type Period} from '@domain/ranges/periods'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import type {TrainingHistory} from '@queries/scores/loadTrainingLoad'
import {useTheme} from '@styles/theme'

import {getLoadSeries} from '../index.util'
import {LoadReadout} from './LoadReadout'

const CHART_HEIGHT = 130

export function DailyLoadSection({period, history}: {period: Period; history: TrainingHistory}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills} = useTheme()
  const today = useToday()
  const selection = useChartSelection(`${period.range} ${period.lastDay}`)
  const loads = getLoadSeries(history, period, 'dayLoad')
  const caption = t(hasDailyBuckets(period) ? 'scores.load.workouts.load' : 'scores.load.dailyAverage')

  return (
    <>
      <SectionHeader title={t('scores.load.perDay')} />
      <Card>
        <LoadReadout
          testID="daily-load-readout"
          period={period}
          loads={loads}
          selection={selection}
          getCaption={() => caption}
        />
        <Chart
          testID="daily-load-chart"
          height={CHART_HEIGHT}
          xAxis={getPeriodAxis(period, localization)}
          yAxis={{formatTick: tick => format.number(tick)}}
          layers={[{kind: 'bars', values: loads, color: fills.exercise, highlightedIndex: loads.length - 1}]}
          selection={selection}
          accessibilityLabel={t('scores.load.perDaySummary', {range: format.dayRange(period)})}
          describeIndex={index =>
            t('scores.load.spokenLoad', {
              date: formatBucketLabel(period, index, today, localization),
              load: format.number(loads[index] ?? 0)
            })
          }
        />
      </Card>
    </>
  )
}
