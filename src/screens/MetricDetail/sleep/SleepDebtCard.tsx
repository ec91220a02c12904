import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {convertSeries, getMetricAxis} from '@components/charts/metricAxis'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {Series} from '@components/charts/types'
import {Text} from '@components/Text'
import {getBucketMeans} from '@domain/ranges/buckets'
import {findBucketIndex, hasDailyBuckets} from '@domain/ranges/periods'
import {calculateSleepDebt, listSleepDebtValues, SLEEP_DEBT_DAY_COUNT} from '@domain/sleep/sleepDebt'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

import {CardReadout} from '../components/CardReadout'
import {useOwnSelection} from '../hooks/useOwnSelection'
import type {SleepCardProps} from './sleepView'

/** Keeps a debt of a few minutes from filling the chart. */
const MIN_AXIS_HOURS = 2

interface ReadoutProps extends SleepCardProps {
  means: Series
  selection: ChartSelection
}

function DebtReadout({view: {period, day, today}, sleepDays, means, selection}: ReadoutProps): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const index = useSelectedIndex(selection)
  const title = t('common.sleepDebt')

  if (index !== null && !hasDailyBuckets(period)) {
    const meanMin = means[index]
    return (
      <CardReadout
        testID="sleep-debt"
        title={title}
        hint={formatBucketLabel(period, index, today, localization)}
        quantity={meanMin === null ? null : format.duration(meanMin)}
        caption={t('common.average')}
      />
    )
  }

  const displayedDay = index === null ? day : period.buckets[index].firstDay
  const {debtMin, nightCount} = calculateSleepDebt(sleepDays, displayedDay)
  const hint =
    displayedDay === today
      ? t('sleep.debt.window', {total: SLEEP_DEBT_DAY_COUNT})
      : format.relativeDay(displayedDay, today)
  return (
    <CardReadout
      testID="sleep-debt"
      title={title}
      hint={hint}
      quantity={nightCount > 0 ? format.duration(debtMin) : null}
      caption={t('sleep.debt.basis', {nights: nightCount, total: SLEEP_DEBT_DAY_COUNT})}
    />
  )
}

export function SleepDebtCard({view, sleepDays}: SleepCardProps): ReactElement | null {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills} = useTheme()
  const {period, day, today} = view
  const selection = useOwnSelection(view)
  const means = getBucketMeans(listSleepDebtValues(sleepDays, period), period)
  if (means.every(mean => mean === null)) return null

  const hours = convertSeries('sleep', means, localization)
  const maxHours = Math.ceil(Math.max(MIN_AXIS_HOURS, ...hours.map(value => value ?? 0)))
  // The resting readout shows one day, which has no point among the means of 6M and Year.
  const highlightedIndex = hasDailyBuckets(period) ? findBucketIndex(period, day) : null

  return (
    <Card>
      <DebtReadout view={view} sleepDays={sleepDays} means={means} selection={selection} />
      <Chart
        testID="sleep-debt-chart"
        height={120}
        xAxis={getPeriodAxis(period, localization)}
        yAxis={{...getMetricAxis('sleep', localization), domain: {low: 0, high: maxHours}}}
        layers={[{kind: 'line', values: hours, color: fills.sleep, hasArea: true, highlightedIndex}]}
        selection={selection}
        accessibilityLabel={t('sleep.debt.chartLabel', {period: format.dayRange(period)})}
        describeIndex={index =>
          t('sleep.labelledValue', {
            label: formatBucketLabel(period, index, today, localization),
            value: joinQuantity(format.duration(means[index] ?? 0))
          })
        }
      />
      <Text variant="bodySmall" color="textMuted">
        {t('sleep.debt.explanation')}
      </Text>
    </Card>
  )
}
