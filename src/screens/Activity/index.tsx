import type {ReactElement} from 'react'

import {RING_COLORS} from '@components/ActivityRings'
import {Card} from '@components/Card'
import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {QueryBoundary} from '@components/QueryBoundary'
import {RingSummary, RingSummarySkeleton} from '@components/RingSummary'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {Text} from '@components/Text'
import {toDayRange} from '@domain/time/days'
import {useRouteDay} from '@hooks/useRouteDay'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useActivityRings} from '@queries/metrics/useActivityRings'
import {useDailyValues} from '@queries/metrics/useDailyValues'

import {HourlyCard, HourlyCardSkeleton} from './components/HourlyCard'
import {NoActivityView} from './components/NoActivityView'

/** The rings of one day, hour by hour. */
export function ActivityScreen({route}: ScreenProps<'Activity'>): ReactElement {
  const {t, format} = useLocalization()
  const day = useRouteDay(route.params?.day)
  const hasNoSteps = useDailyValues('steps', toDayRange(day)).data?.length === 0
  const dayTitle = <Text variant="overline">{format.date(day, 'full')}</Text>

  return (
    <Screen header={<ScreenHeader title={t('dashboard.activity.title')} />} refreshControl={<HealthRefreshControl />}>
      <QueryBoundary
        query={useActivityRings(day)}
        skeleton={
          <>
            <Card>
              {dayTitle}
              <RingSummarySkeleton />
            </Card>
            {RING_COLORS.map(color => (
              <HourlyCardSkeleton key={color} />
            ))}
          </>
        }>
        {rings => (
          <>
            <Card>
              {dayTitle}
              <RingSummary rings={rings} />
            </Card>
            {hasNoSteps && rings.every(({value}) => value === null) && <NoActivityView />}
            {rings.map(({type, goal}, index) => (
              <HourlyCard key={type} type={type} day={day} goal={goal} color={RING_COLORS[index]} />
            ))}
            {rings.every(({type}) => type !== 'steps') && <HourlyCard type="steps" day={day} color="energy" />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  )
}
