import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Divider} from '@components/Divider'
import type {DayRange} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import type {ActivityTotals} from '@domain/workoutHistory/totals'
import {sumByWeek} from '@domain/workoutHistory/weeks'
import {useLocalization} from '@i18n/localization'

import {TotalsSummary} from './TotalsSummary'
import {WeeklyChart} from './WeeklyChart'

interface Props {
  totals: ActivityTotals
  workouts: Workout[]
  range: DayRange
}

/** The totals and the weekly chart of the selected type. */
export function ActivitySummary({totals, workouts, range}: Props): ReactElement {
  const {firstWeekday} = useLocalization()
  const weeks = sumByWeek(workouts, range, firstWeekday)
  return (
    <Card testID={`workout-totals-${totals.activityType}`}>
      <TotalsSummary totals={totals} variant="headlineLarge" />
      {weeks.length > 1 && (
        <>
          <Divider />
          <WeeklyChart activityType={totals.activityType} weeks={weeks} hasDistance={Boolean(totals.distanceM)} />
        </>
      )}
    </Card>
  )
}
