import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {ChartLayer} from '@components/charts/types'
import {Text} from '@components/Text'
import type {SleepSession} from '@data/models/sleep'
import {groupByBucket} from '@domain/ranges/buckets'
import {hasDailyBuckets} from '@domain/ranges/periods'
import {calculateSleepSchedule, type SleepSchedule, toScheduleRange} from '@domain/sleep/sleepSchedule'
import {joinQuantityNoBreak, MISSING_VALUE} from '@i18n/format/quantity'
import {type Localization, useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

import {CardReadout} from '../components/CardReadout'
import {useOwnSelection} from '../hooks/useOwnSelection'
import type {MetricView} from '../metricView'

function formatSchedule(schedule: SleepSchedule | null, {t, format}: Localization): string {
  if (!schedule) return MISSING_VALUE
  return t('common.range', {from: format.timeOfDay(schedule.bedtime), to: format.timeOfDay(schedule.wakeTime)})
}

interface ReadoutProps {
  view: MetricView
  periodSchedule: SleepSchedule | null
  bucketSchedules: (SleepSchedule | null)[]
  selection: ChartSelection
}

function ScheduleReadout({view, periodSchedule, bucketSchedules, selection}: ReadoutProps): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const index = useSelectedIndex(selection)
  const schedule = index === null ? periodSchedule : bucketSchedules[index]
  const isOneNight = index !== null && hasDailyBuckets(view.period)

  return (
    <CardReadout
      testID="sleep-schedule"
      title={t('sleep.schedule.title')}
      hint={
        index === null ? format.dayRange(view.period) : formatBucketLabel(view.period, index, view.today, localization)
      }
      quantity={[{value: formatSchedule(schedule, localization)}]}
      caption={t(isOneNight ? 'sleep.schedule.night' : 'sleep.schedule.average')}
    />
  )
}

/** Bedtime to wake time for each bucket, between lines at the period's means. `mainSleeps` must not be empty. */
export function ScheduleCard({view, mainSleeps}: {view: MetricView; mainSleeps: SleepSession[]}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills, colors} = useTheme()
  const {period, today} = view
  const selection = useOwnSelection(view)

  const periodSchedule = calculateSleepSchedule(mainSleeps)
  const bucketSchedules = groupByBucket(mainSleeps, period).map(calculateSleepSchedule)
  const referenceBedtime = periodSchedule?.bedtime ?? 0
  const ranges = bucketSchedules.map(schedule => schedule && toScheduleRange(schedule, referenceBedtime))
  const meanTimes = periodSchedule ? Object.values(toScheduleRange(periodSchedule, referenceBedtime)) : []
  const meanLines = meanTimes.map((value): ChartLayer => ({kind: 'referenceLine', value, color: colors.textMuted}))

  return (
    <Card>
      <ScheduleReadout
        view={view}
        periodSchedule={periodSchedule}
        bucketSchedules={bucketSchedules}
        selection={selection}
      />
      <Chart
        testID="sleep-schedule-chart"
        height={170}
        xAxis={getPeriodAxis(period, localization)}
        yAxis={{isInverted: true, isDuration: true, minTickStep: 60, formatTick: format.timeOfDay}}
        layers={[...meanLines, {kind: 'rangeBars', ranges, color: fills.sleep}]}
        selection={selection}
        accessibilityLabel={t('sleep.schedule.chartLabel', {period: format.dayRange(period)})}
        describeIndex={index =>
          t('sleep.labelledValue', {
            label: formatBucketLabel(period, index, today, localization),
            value: formatSchedule(bucketSchedules[index], localization)
          })
        }
      />
      {periodSchedule && periodSchedule.nightCount > 1 && (
        <Text variant="bodyMedium" color="textSecondary">
          {t('sleep.schedule.variation', {
            bedtime: joinQuantityNoBreak(format.duration(periodSchedule.bedtimeVariationMin)),
            wakeTime: joinQuantityNoBreak(format.duration(periodSchedule.wakeTimeVariationMin))
          })}
        </Text>
      )}
    </Card>
  )
}
