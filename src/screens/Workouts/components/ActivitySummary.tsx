import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Divider} from '@components/Divider'
import {StatRow} from '@components/StatRow'
import type {DayRange} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import type {ActivityTotals} from '@domain/workoutHistory/totals'
import {sumByWeek} from '@domain/workoutHistory/weeks'
import {useLocalization} from '@i18n/localization'

import {formatTotals} from '../index.util'
import {ActivityCount} from './ActivityCount'
import {WeeklyChart} from './WeeklyChart'

interface Props {
  totals: ActivityTotals
  workouts: Workout[]
  range: DayRange
}

/** The totals and the weekly chart of the selected type. */
export function ActivitySummary({totals, workouts, range}: Props): ReactElement {
  const localization = useLocalization()
  const {t, firstWeekday} = localization
  const {distance, duration, energy} = formatTotals(totals, localization)
  const weeks = sumByWeek(workouts, range, firstWeekday)
  const stats = [
    {label: t('workoutDetail.metric.distanceM'), quantity: distance},
    {label: t('workoutDetail.metric.durationS'), quantity: duration},
    {label: t('workoutDetail.metric.energyKcal'), quantity: energy}
  ]

  return (
    <Card testID={`workout-totals-${totals.activityType}`}>
      <ActivityCount totals={totals} />
      <StatRow stats={stats.filter(({quantity}) => quantity !== null)} />
      {weeks.length > 1 && (
        <>
          <Divider />
          <WeeklyChart activityType={totals.activityType} weeks={weeks} hasDistance={distance !== null} />
        </>
      )}
    </Card>
  )
}
