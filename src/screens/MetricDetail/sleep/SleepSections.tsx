import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {QueryBoundary} from '@components/QueryBoundary'
import {Skeleton} from '@components/Skeleton'
import {listMainSleeps} from '@domain/sleep/sleepDays'
import {isDayInRange} from '@domain/time/days'

import type {MetricView} from '../metricView'
import {ScheduleCard} from './ScheduleCard'
import {SleepDebtCard} from './SleepDebtCard'
import type {SleepCardProps} from './sleepView'
import {StagesCard} from './StagesCard'
import {useSleepHistory} from './useSleepHistory'
import {WeekComparisonCard} from './WeekComparisonCard'

function LoadedSections({view, sleepDays}: SleepCardProps): ReactElement {
  const mainSleeps = listMainSleeps(sleepDays).filter(({day}) => isDayInRange(day, view.period))
  return (
    <>
      <StagesCard view={view} sleepDays={sleepDays} />
      <SleepDebtCard view={view} sleepDays={sleepDays} />
      {mainSleeps.length > 0 && (
        <>
          <ScheduleCard view={view} mainSleeps={mainSleeps} />
          <WeekComparisonCard mainSleeps={mainSleeps} />
        </>
      )}
    </>
  )
}

export function SleepSections({view}: {view: MetricView}): ReactElement {
  return (
    <QueryBoundary
      query={useSleepHistory(view)}
      skeleton={
        <Card>
          <Skeleton width={88} height={16} />
          <Skeleton height={134} />
          <Skeleton height={116} />
        </Card>
      }
      // The chart card shows the error of the same query.
      renderError={() => null}>
      {sleepDays => <LoadedSections view={view} sleepDays={sleepDays} />}
    </QueryBoundary>
  )
}
